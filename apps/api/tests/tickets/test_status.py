from functools import partial

import pytest

from tests.support.http import assert_error, call_concurrently, get_json, list_items, parse_response
from tests.support.tickets import create_ticket, list_comments, post_status


@pytest.mark.parametrize(
    ("initial_status", "status"),
    [
        ("open", "in_progress"),
        ("open", "resolved"),
        ("open", "closed"),
        ("in_progress", "resolved"),
        ("in_progress", "closed"),
        ("resolved", "closed"),
        ("resolved", "open"),
        ("closed", "closed"),
    ],
)
def test_allowed_transition_sets_the_status(owner_client, ticket, initial_status, status):
    post_status(owner_client, ticket, initial_status)

    assert parse_response(post_status(owner_client, ticket, status))["status"] == status


@pytest.mark.parametrize(
    ("initial_status", "status", "expected_code"),
    [
        ("in_progress", "open", "ticket_in_progress"),
        ("resolved", "in_progress", "ticket_resolved"),
        ("closed", "open", "ticket_closed"),
        ("closed", "resolved", "ticket_closed"),
    ],
)
def test_backward_transition_is_refused(
    owner_client, ticket, initial_status, status, expected_code
):
    post_status(owner_client, ticket, initial_status)

    assert_error(post_status(owner_client, ticket, status), expected_code)


def test_concurrent_resolutions_add_one_thread_entry(owner_client, manager_client, ticket):
    clients = [owner_client, manager_client]

    call_concurrently([partial(post_status, client, ticket, "resolved") for client in clients])

    assert [comment["status"] for comment in list_comments(owner_client, ticket)] == ["resolved"]


def test_resolving_a_reactive_ticket_sets_the_condition(
    owner_client, staff_client, property_, asset
):
    ticket = create_ticket(staff_client, property_, kind="reactive", assetId=asset["id"])

    post_status(staff_client, ticket, "resolved", assetCondition="out_of_service")

    assert get_json(owner_client, f"/assets/{asset['id']}")["condition"] == "out_of_service"


def test_refused_resolution_keeps_the_condition(owner_client, property_, asset):
    ticket = create_ticket(owner_client, property_, kind="reactive", assetId=asset["id"])
    post_status(owner_client, ticket, "closed")

    post_status(owner_client, ticket, "resolved", assetCondition="poor")

    assert get_json(owner_client, f"/assets/{asset['id']}")["condition"] == "good"


@pytest.mark.parametrize(
    ("kind", "has_asset", "status"),
    [("tenant", True, "resolved"), ("reactive", False, "resolved"), ("reactive", True, "closed")],
)
def test_condition_needs_a_resolved_repair(owner_client, property_, asset, kind, has_asset, status):
    asset_id = asset["id"] if has_asset else None
    ticket = create_ticket(owner_client, property_, kind=kind, assetId=asset_id)

    response = post_status(owner_client, ticket, status, assetCondition="poor")

    assert_error(response, "asset_condition_not_allowed")


@pytest.fixture
def resolved_staff_ticket(owner_client, staff_client, property_):
    ticket = create_ticket(owner_client, property_, assigneeId=str(staff_client.user.id))
    return parse_response(post_status(staff_client, ticket, "resolved"))


def test_reopening_keeps_a_current_assignee(owner_client, resolved_staff_ticket):
    response = post_status(owner_client, resolved_staff_ticket, "open")

    assert parse_response(response)["assigneeName"] == "Suresh"


def test_reopening_clears_a_removed_assignee(owner_client, resolved_staff_ticket):
    memberships = list_items(owner_client, "/memberships")
    [staff_membership] = [member for member in memberships if member["role"] == "staff"]
    owner_client.delete(f"/memberships/{staff_membership['id']}")

    response = post_status(owner_client, resolved_staff_ticket, "open")

    assert parse_response(response)["assigneeId"] is None
