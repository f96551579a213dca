from uuid import uuid4

import pytest

from tests.support.assets import create_asset
from tests.support.http import assert_error, assert_fields, get_json, list_items, parse_response
from tests.support.inventory import create_room
from tests.support.properties import create_property
from tests.support.tickets import create_ticket, post_status, post_ticket


def assign_ticket(client, ticket, assignee_client):
    payload = {"assigneeId": str(assignee_client.user.id)}
    return client.patch(f"/tickets/{ticket['id']}", json=payload)


def test_new_ticket_names_its_references(staff_client, property_, room, asset):
    ticket = create_ticket(staff_client, property_, roomId=room["id"], assetId=asset["id"])

    assert_fields(
        ticket, status="open", roomNumber="101", assetName="Lift 1", createdByName="Suresh"
    )


@pytest.mark.parametrize(("field_name", "length"), [("title", 81), ("description", 2001)])
def test_long_text_is_refused(owner_client, property_, field_name, length):
    response = post_ticket(owner_client, property_, **{field_name: "a" * length})

    assert_error(response, "text_too_long", field_name=field_name)


@pytest.mark.parametrize(
    ("field_name", "create_record", "expected_code"),
    [
        ("roomId", create_room, "room_not_in_property"),
        ("assetId", create_asset, "asset_not_in_property"),
    ],
)
def test_reference_to_another_property_is_refused(
    owner_client, property_, field_name, create_record, expected_code
):
    record = create_record(owner_client, create_property(owner_client, name="Cedar Court"))

    response = post_ticket(owner_client, property_, **{field_name: record["id"]})

    assert_error(response, expected_code, field_name=field_name)


def test_repeated_id_returns_the_first_ticket(staff_client, property_):
    ticket = create_ticket(staff_client, property_, id=str(uuid4()))

    assert create_ticket(staff_client, property_, id=ticket["id"]) == ticket


def test_id_of_another_users_ticket_is_refused(staff_client, property_, ticket):
    assert_error(post_ticket(staff_client, property_, id=ticket["id"]), "duplicate_record")


def test_staff_cannot_assign_another_member(owner_client, staff_client, property_):
    response = post_ticket(staff_client, property_, assigneeId=str(owner_client.user.id))

    assert_error(response, "forbidden", status=403)


@pytest.mark.usefixtures("ticket")
def test_staff_list_has_only_raised_and_assigned_tickets(owner_client, staff_client, property_):
    create_ticket(staff_client, property_, title="Raised")
    create_ticket(owner_client, property_, title="Assigned", assigneeId=str(staff_client.user.id))

    tickets = list_items(staff_client, "/tickets")

    assert [ticket["title"] for ticket in tickets] == ["Assigned", "Raised"]


@pytest.mark.usefixtures("ticket")
def test_list_filters_by_kind(owner_client, property_):
    reactive_ticket = create_ticket(owner_client, property_, kind="reactive")

    assert list_items(owner_client, "/tickets", kind="reactive") == [reactive_ticket]


def test_dashboard_count_equals_the_open_list(owner_client, property_):
    for status in ["open", "in_progress", "resolved", "closed"]:
        post_status(owner_client, create_ticket(owner_client, property_), status)

    open_tickets = list_items(owner_client, "/tickets", status=["open", "in_progress"])

    assert get_json(owner_client, "/dashboard")["openTicketCount"] == len(open_tickets) == 2


def test_repeated_assignment_notifies_the_assignee_once(owner_client, staff_client, ticket):
    for _ in range(2):
        parse_response(assign_ticket(owner_client, ticket, staff_client))

    notifications = list_items(staff_client, "/notifications")

    assert [notification["kind"] for notification in notifications] == ["ticket_assigned"]


def test_assignment_to_a_non_member_is_refused(owner_client, other_owner_client, ticket):
    assert_error(assign_ticket(owner_client, ticket, other_owner_client), "assignee_not_member")
