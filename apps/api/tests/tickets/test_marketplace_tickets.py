from datetime import timedelta
from functools import partial

import pytest

from dev.fake_marketplace.schemas import MarketplaceMode
from roostdesk.core.clock import get_now
from roostdesk.core.deadline import MAX_RUN_DURATION
from roostdesk.models import Ticket
from roostdesk.modules.marketplace.jobs import retry_ticket_deliveries
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
    parse_response,
)
from tests.support.tickets import create_ticket, list_comments, post_status

REPLY_PATH = "/marketplace/ticket-replies"


def get_ticket(client, ticket):
    return get_json(client, f"/tickets/{ticket['id']}")


def build_reply(ticket, **overrides):
    reply = {"externalId": "reply-1", "status": "resolved", "message": "Listing updated"}
    return {"ticketId": ticket["id"]} | reply | overrides


def send_reply(marketplace_client, ticket, **overrides):
    response = marketplace_client.post(REPLY_PATH, build_reply(ticket, **overrides))
    return parse_response(response, 201)


@pytest.fixture
def partner_ticket(owner_client, property_):
    return create_ticket(owner_client, property_, kind="to_marketplace")


@pytest.fixture
def failed_ticket(owner_client, marketplace, property_):
    """A ticket whose first delivery failed. The marketplace is still failing."""
    marketplace.set_mode(MarketplaceMode.FAILING)
    return create_ticket(owner_client, property_, kind="to_marketplace")


def test_ticket_is_pending_and_then_synced(owner_client, partner_ticket):
    assert partner_ticket["syncState"] == "pending"
    assert get_ticket(owner_client, partner_ticket)["syncState"] == "synced"


@pytest.mark.usefixtures("ticket")
def test_only_partner_tickets_are_delivered(marketplace, partner_ticket):
    ticket_ids = [str(request.ticket_id) for request in marketplace.list_partner_requests()]

    assert ticket_ids == [partner_ticket["id"]]


def test_failed_delivery_backs_off(resources, clock, failed_ticket):
    delays_in_minutes = []
    for _ in range(4):
        with resources.session_factory() as session:
            next_attempt_at = session.get_one(Ticket, failed_ticket["id"]).next_attempt_at
        delays_in_minutes.append(round((next_attempt_at - get_now()) / timedelta(minutes=1)))
        clock.move_to(next_attempt_at.timestamp() + 1)
        retry_ticket_deliveries(resources)

    assert delays_in_minutes == [1, 5, 15, 15]


def test_retry_delivers_after_recovery(owner_client, resources, marketplace, clock, failed_ticket):
    assert get_ticket(owner_client, failed_ticket)["syncState"] == "failed"
    marketplace.set_mode(MarketplaceMode.WORKING)
    clock.shift(timedelta(minutes=1))

    retry_ticket_deliveries(resources)

    assert get_ticket(owner_client, failed_ticket)["syncState"] == "synced"


@pytest.mark.usefixtures("failed_ticket")
def test_retry_job_stops_at_its_deadline(owner_client, resources, clock, monkeypatch, property_):
    create_ticket(owner_client, property_, kind="to_marketplace")
    monkeypatch.setattr(
        resources.marketplace, "post_message", lambda *_: clock.shift(MAX_RUN_DURATION)
    )
    clock.shift(timedelta(minutes=1))

    retry_ticket_deliveries(resources)

    tickets = list_items(owner_client, "/tickets")
    assert [ticket["syncState"] for ticket in tickets] == ["failed", "synced"]


@pytest.mark.parametrize("status", ["in_progress", "resolved", "closed"])
def test_owner_cannot_change_the_status(owner_client, partner_ticket, status):
    assert_error(post_status(owner_client, partner_ticket, status), "marketplace_ticket_status")


def test_reply_sets_the_status(owner_client, marketplace_client, partner_ticket):
    send_reply(marketplace_client, partner_ticket)

    assert get_ticket(owner_client, partner_ticket)["status"] == "resolved"


@pytest.mark.parametrize(
    ("status", "expected_name"), [("open", None), ("in_progress", None), ("closed", "Suresh")]
)
def test_reply_clears_a_removed_assignee_only_when_it_reopens(
    owner_client, staff_client, marketplace_client, partner_ticket, status, expected_name
):
    assignment = {"assigneeId": str(staff_client.user.id)}
    owner_client.patch(f"/tickets/{partner_ticket['id']}", json=assignment)
    send_reply(marketplace_client, partner_ticket)
    memberships = list_items(owner_client, "/memberships")
    [staff_membership] = [member for member in memberships if member["role"] == "staff"]
    owner_client.delete(f"/memberships/{staff_membership['id']}")

    send_reply(marketplace_client, partner_ticket, externalId="reply-2", status=status)

    assert get_ticket(owner_client, partner_ticket)["assigneeName"] == expected_name


def test_reply_notifies_the_managers(manager_client, marketplace_client, partner_ticket):
    send_reply(marketplace_client, partner_ticket)

    notifications = list_items(manager_client, "/notifications")

    assert [notification["kind"] for notification in notifications] == ["marketplace_replied"]


def test_concurrent_repeats_add_one_reply(owner_client, marketplace_client, partner_ticket):
    call_concurrently([partial(send_reply, marketplace_client, partner_ticket)] * 2)

    [comment] = list_comments(owner_client, partner_ticket)

    assert_fields(comment, kind="marketplace_reply", body="Listing updated", authorName=None)


def test_late_repeat_keeps_the_newer_status(owner_client, marketplace_client, partner_ticket):
    send_reply(marketplace_client, partner_ticket, status="in_progress")
    send_reply(marketplace_client, partner_ticket, externalId="reply-2", status="closed")

    send_reply(marketplace_client, partner_ticket, status="in_progress")

    assert get_ticket(owner_client, partner_ticket)["status"] == "closed"


def test_reply_to_a_local_ticket_is_not_found(marketplace_client, ticket):
    assert_error(marketplace_client.post(REPLY_PATH, build_reply(ticket)), "not_found", status=404)


def test_unsigned_reply_is_refused(http_client, partner_ticket):
    response = http_client.post(REPLY_PATH, json=build_reply(partner_ticket))

    assert_error(response, "invalid_signature", status=401)
