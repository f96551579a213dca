from datetime import timedelta
from inspect import iscoroutinefunction, signature, unwrap

import pytest
from pydantic import BaseModel

from roostdesk.models import IdempotencyKey
from roostdesk.modules.idempotency.jobs import delete_expired_idempotency_keys
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.routers import ROUTERS
from tests.support.billing import build_payment_payload, get_due
from tests.support.database import count_records
from tests.support.http import assert_error, assert_fields, call_concurrently, get_json
from tests.support.inventory import get_bed

HEADERS = {"Idempotency-Key": "key-1"}


def post_keyed_payment(client, due, amount="1000.00"):
    return client.post("/payments", json=build_payment_payload(due, amount=amount), headers=HEADERS)


def test_repeat_returns_the_first_response(owner_client, rent_due):
    first_response = post_keyed_payment(owner_client, rent_due)

    response = post_keyed_payment(owner_client, rent_due)

    assert (response.status_code, response.json()) == (201, first_response.json())


def test_first_response_equals_the_record(owner_client, rent_due):
    payment = post_keyed_payment(owner_client, rent_due).json()

    assert payment == get_json(owner_client, f"/payments/{payment['id']}")


def test_repeated_action_keeps_status_200(owner_client, bed):
    options = {"json": {"reason": "Painting"}, "headers": HEADERS}

    responses = [owner_client.post(f"/beds/{bed['id']}/block", **options) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]


def test_keyed_request_runs_its_after_commit_job(owner_client, bed):
    owner_client.post(f"/beds/{bed['id']}/block", json={"reason": "Painting"}, headers=HEADERS)

    assert_fields(get_bed(owner_client, bed), status="blocked", syncState="synced")


def test_simultaneous_repeats_write_once(owner_client, rent_due):
    responses = call_concurrently([lambda: post_keyed_payment(owner_client, rent_due)] * 10)

    assert {(response.status_code, response.text) for response in responses} == {
        (201, responses[0].text)
    }
    assert get_due(owner_client, rent_due)["paidAmount"] == "1000.00"


def test_key_with_another_body_is_rejected(owner_client, rent_due):
    post_keyed_payment(owner_client, rent_due)

    assert_error(post_keyed_payment(owner_client, rent_due, "2000.00"), "idempotency_key_reused")


def test_key_with_another_path_is_rejected(owner_client, bed, second_bed):
    options = {"json": {"reason": "Painting"}, "headers": HEADERS}
    owner_client.post(f"/beds/{bed['id']}/block", **options)

    response = owner_client.post(f"/beds/{second_bed['id']}/block", **options)

    assert_error(response, "idempotency_key_reused")


def test_keys_are_scoped_to_the_user(owner_client, manager_client, rent_due):
    post_keyed_payment(owner_client, rent_due)
    post_keyed_payment(manager_client, rent_due)

    assert get_due(owner_client, rent_due)["paidAmount"] == "2000.00"


def test_rejected_request_releases_its_key(owner_client, rent_due):
    post_keyed_payment(owner_client, rent_due, "9001.00")

    assert post_keyed_payment(owner_client, rent_due).status_code == 201


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_key_is_kept_for_ninety_days(
    owner_client, rent_due, resources, clock, age_days, expected_count
):
    post_keyed_payment(owner_client, rent_due)
    clock.shift(timedelta(days=age_days))

    delete_expired_idempotency_keys(resources)

    assert count_records(resources, IdempotencyKey) == expected_count


def test_every_post_endpoint_fits_the_wrapper():
    routes = [route for router in ROUTERS for route in router.routes]
    endpoints = [
        unwrap(route.endpoint)
        for route in routes
        if isinstance(route, IdempotentRoute) and "POST" in route.methods
    ]

    assert endpoints
    for endpoint in endpoints:
        assert not iscoroutinefunction(endpoint), endpoint
        assert {"actor", "session"} <= signature(endpoint).parameters.keys(), endpoint
        assert issubclass(signature(endpoint).return_annotation, BaseModel), endpoint
