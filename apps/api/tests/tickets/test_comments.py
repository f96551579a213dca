from functools import partial
from uuid import uuid4

from tests.support.http import assert_error, call_concurrently, list_items, parse_response
from tests.support.tickets import create_ticket, list_comments, post_comment, post_status


def test_thread_has_comments_and_status_changes_in_order(owner_client, manager_client, ticket):
    post_comment(owner_client, ticket, "Please check")
    post_status(manager_client, ticket, "in_progress")
    post_comment(manager_client, ticket, "Plumber called")

    thread = list_comments(owner_client, ticket)

    assert [(entry["authorName"], entry["body"], entry["status"]) for entry in thread] == [
        ("Asha", "Please check", None),
        ("Meera", "", "in_progress"),
        ("Meera", "Plumber called", None),
    ]


def test_blank_comment_is_refused(owner_client, ticket):
    assert_error(post_comment(owner_client, ticket, "  \n"), "required", field_name="body")


def test_closed_ticket_accepts_a_comment(owner_client, ticket):
    post_status(owner_client, ticket, "closed")

    assert post_comment(owner_client, ticket).status_code == 201


def test_concurrent_repeats_add_one_comment(owner_client, ticket):
    responses = call_concurrently(
        [partial(post_comment, owner_client, ticket, id=str(uuid4()))] * 2
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert len(list_comments(owner_client, ticket)) == 1


def test_id_of_another_tickets_comment_is_refused(owner_client, staff_client, property_, ticket):
    comment = parse_response(post_comment(owner_client, ticket), 201)

    response = post_comment(staff_client, create_ticket(staff_client, property_), id=comment["id"])

    assert_error(response, "duplicate_record")


def test_comment_notifies_the_creator(owner_client, manager_client, ticket):
    post_comment(manager_client, ticket)

    notifications = list_items(owner_client, "/notifications")

    assert [notification["kind"] for notification in notifications] == ["ticket_commented"]
