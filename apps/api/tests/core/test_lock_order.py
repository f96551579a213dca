"""Writes of different modules on the same rows. PostgreSQL ends a deadlock, which gives a 503."""

from functools import partial

from tests.support.billing import list_dues, post_payment, record_payment
from tests.support.bookings import create_booking, patch_booking
from tests.support.clock import set_today
from tests.support.corrections import post_cancellation, post_swap, post_void, post_waiver
from tests.support.http import call_concurrently
from tests.support.imports import HEADER, build_csv, build_row, post_import
from tests.support.memberships import get_membership_path
from tests.support.notices import post_exit
from tests.support.properties import patch_property
from tests.support.tasks import post_completion, post_task
from tests.support.tickets import create_ticket, post_status


def list_server_errors(requests):
    return [
        response.url.path for response in call_concurrently(requests) if response.is_server_error
    ]


def test_tenancy_and_ledger_writes_do_not_deadlock(
    owner_client, clock, property_, room, second_bed, active_booking, approved_notice
):
    other_booking = create_booking(owner_client, second_bed, checkInDate="2027-01-03")
    [due] = list_dues(owner_client, active_booking, kind="rent")
    payment = record_payment(owner_client, due, amount="100")
    set_today(clock, "2027-02-06")

    requests = [
        partial(post_payment, owner_client, due, amount="100"),
        partial(post_void, owner_client, payment),
        partial(post_waiver, owner_client, due, amount="100"),
        partial(post_swap, owner_client, active_booking, other_booking),
        partial(post_exit, owner_client, approved_notice),
        partial(post_cancellation, owner_client, other_booking),
        partial(patch_booking, owner_client, active_booking, rent="9500"),
        partial(patch_property, owner_client, property_, rentDueDay=25),
        partial(post_import, owner_client, property_, build_csv([HEADER, build_row(bed="C")])),
        partial(owner_client.delete, f"/rooms/{room['id']}"),
        partial(owner_client.delete, f"/properties/{property_['id']}"),
    ]

    assert list_server_errors(requests) == []


def test_task_and_ticket_writes_do_not_deadlock(
    owner_client, staff_client, property_, room, asset, daily_task
):
    references = {
        "roomId": room["id"],
        "assetId": asset["id"],
        "assigneeId": str(staff_client.user.id),
    }
    ticket = create_ticket(owner_client, property_, kind="reactive", **references)

    requests = [
        partial(post_completion, owner_client, daily_task),
        partial(post_task, owner_client, property_, recurrence="daily", **references),
        partial(post_status, owner_client, ticket, "resolved", assetCondition="poor"),
        partial(owner_client.patch, f"/tasks/{daily_task['id']}", json=references),
        partial(owner_client.patch, f"/task-series/{daily_task['seriesId']}", json=references),
        partial(owner_client.delete, f"/task-series/{daily_task['seriesId']}?scope=all"),
        partial(owner_client.delete, f"/rooms/{room['id']}"),
        partial(owner_client.delete, f"/assets/{asset['id']}"),
        partial(owner_client.delete, get_membership_path(owner_client, staff_client)),
    ]

    assert list_server_errors(requests) == []
