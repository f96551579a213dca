"""A person who owns one property and is staff in another has each role only where it applies."""

from io import BytesIO

import pytest
from openpyxl import load_workbook

from roostdesk.models import Role
from tests.support.billing import list_dues, record_payment
from tests.support.clock import TODAY
from tests.support.properties import create_property


def list_paths_with_optional_property_id(openapi):
    return [
        path
        for path, operations in openapi["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "propertyId" and not parameter["required"]
    ]


def read_content(client, path, **params):
    response = client.get(path, params={"day": TODAY, **params}).raise_for_status()
    if response.headers["content-type"] == "application/json":
        return response.json()
    return [list(sheet.values) for sheet in load_workbook(BytesIO(response.content))]


@pytest.mark.usefixtures("asset", "daily_task", "expense", "notice", "ticket", "visit")
def test_reads_without_property_id_omit_a_property_where_the_caller_is_staff(
    http_client, owner_client, create_member_client, active_booking
):
    record_payment(owner_client, list_dues(owner_client, active_booking, kind="rent")[0])
    client = create_member_client("Kavya", Role.STAFF)
    own_id = create_property(client, name="Cedar Court")["id"]
    paths = list_paths_with_optional_property_id(http_client.app.openapi())

    contents = {path: read_content(client, path) for path in paths}

    assert "/payments" in contents
    assert contents == {path: read_content(client, path, propertyId=own_id) for path in paths}
