import json
import traceback
from uuid import uuid4

import pytest
from sqlalchemy import text

from roostdesk.core.errors import list_error_classes
from roostdesk.main import build_api
from tests.support.bookings import post_booking
from tests.support.http import assert_error
from tests.support.properties import PROPERTY_PAYLOAD, post_property

JSON_HEADERS = {"Content-Type": "application/json"}


def test_error_codes_are_unique():
    codes = [error_class.code for error_class in list_error_classes()]

    assert sorted(codes) == sorted(set(codes))


def test_validation_error_has_code_reason_params_and_field_name(owner_client):
    response = post_property(owner_client, rentDueDay=29)

    assert response.json() == {
        "code": "number_too_large",
        "reason": "Enter 28 or less",
        "params": {"maximum": "28"},
        "fieldName": "rentDueDay",
    }


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("tenantName", "   ", "required"),
        ("tenantName", "x" * 81, "text_too_long"),
        ("tenantName", "a\x00b", "invalid_value"),
        ("tenantPhone", "12345", "invalid_phone_number"),
        ("rent", "0", "amount_not_positive"),
        ("advance", "0", "amount_not_positive"),
        ("rent", "nine", "invalid_amount"),
        ("rent", "10000001", "number_too_large"),
        ("checkInDate", "2027-02-30", "invalid_date"),
        ("checkInDate", "9999-12-31", "invalid_date"),
        ("bedId", "1", "invalid_value"),
    ],
)
def test_invalid_input_names_its_field(owner_client, bed, field_name, value, expected_code):
    response = post_booking(owner_client, bed, **{field_name: value})

    assert_error(response, expected_code, field_name=field_name)


def test_lone_surrogate_is_rejected(owner_client):
    body = json.dumps(PROPERTY_PAYLOAD | {"name": "\ud800"})

    response = owner_client.post("/properties", content=body, headers=JSON_HEADERS)

    assert_error(response, "invalid_value", field_name="name")


@pytest.mark.parametrize("body", [b"{", b"", b"[]", b"\xff\xfe\xfa"])
def test_malformed_body_is_rejected(owner_client, body):
    response = owner_client.post("/properties", content=body, headers=JSON_HEADERS)

    assert_error(response, "invalid_request")


def test_body_above_one_megabyte_is_rejected(owner_client):
    response = post_property(owner_client, name="x" * 1_100_000)

    assert_error(response, "request_too_large", status=413)


def test_chunked_body_above_one_megabyte_is_rejected(owner_client):
    chunks = iter([b" " * 600_000] * 2)

    response = owner_client.post("/properties", content=chunks, headers=JSON_HEADERS)

    assert_error(response, "request_too_large", status=413)


def list_bodiless_record_routes():
    """Return the method and path of each operation whose only required input is its `{id}`."""
    return [
        (method, path)
        for path, operations in build_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if "requestBody" not in operation
        and [item["name"] for item in operation.get("parameters", []) if item["required"]] == ["id"]
    ]


@pytest.mark.parametrize(("method", "path"), list_bodiless_record_routes())
def test_unknown_id_is_not_found(owner_client, method, path):
    assert_error(owner_client.request(method, path.format(id=uuid4())), "not_found", status=404)


def test_unknown_route_is_not_found(owner_client):
    assert_error(owner_client.get("/unknown"), "not_found", status=404)


@pytest.fixture
def failing_booking_constraint(resources):
    with resources.engine.begin() as connection:
        connection.execute(text("ALTER TABLE bookings ADD CONSTRAINT ck_failing CHECK (false)"))
    yield
    with resources.engine.begin() as connection:
        connection.execute(text("ALTER TABLE bookings DROP CONSTRAINT ck_failing"))


@pytest.mark.usefixtures("failing_booking_constraint")
def test_traceback_of_a_constraint_violation_omits_the_phone_number(owner_client, bed):
    phone_number = "9000000042"

    with pytest.raises(Exception, match="ck_failing") as error_info:
        post_booking(owner_client, bed, tenantPhone=phone_number)

    assert phone_number not in "".join(traceback.format_exception(error_info.value))
