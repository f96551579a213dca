import pytest

from roostdesk.models import Notification
from tests.support.bookings import get_booking
from tests.support.clock import set_today
from tests.support.database import count_records
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
    parse_response,
)
from tests.support.inventory import get_bed
from tests.support.notices import create_notice, get_notice, post_notice, post_notice_action
from tests.support.properties import patch_property


@pytest.mark.parametrize(
    ("exit_date", "is_short"),
    [("2027-01-20", True), ("2027-01-30", True), ("2027-02-18", True), ("2027-02-19", False)],
)
def test_gap_below_notice_days_is_short(manager_client, active_booking, exit_date, is_short):
    notice = create_notice(manager_client, active_booking, exitDate=exit_date)

    assert_fields(notice, status="submitted", isShortNotice=is_short)


def test_changing_notice_days_leaves_existing_notices(owner_client, property_, notice):
    patch_property(owner_client, property_, noticeDays=60)

    assert_fields(get_notice(owner_client, notice), noticeDays=30, isShortNotice=False)


@pytest.mark.parametrize(
    ("notice_date", "exit_date", "expected_code"),
    [
        ("2027-01-20", "2027-01-19", "exit_before_notice"),
        ("2026-12-01", "2027-01-02", "exit_before_check_in"),
    ],
)
def test_exit_date_has_a_lower_bound(
    manager_client, active_booking, notice_date, exit_date, expected_code
):
    response = post_notice(
        manager_client, active_booking, noticeDate=notice_date, exitDate=exit_date
    )

    assert_error(response, expected_code, field_name="exitDate")


def test_reserved_booking_cannot_give_notice(manager_client, booking):
    assert_error(post_notice(manager_client, booking), "booking_not_active")


def test_simultaneous_notices_leave_one_open(manager_client, active_booking):
    responses = call_concurrently([lambda: post_notice(manager_client, active_booking)] * 2)

    [refusal] = [response for response in responses if response.is_error]
    assert_error(refusal, "notice_already_open")


def test_new_notice_notifies_the_other_members(manager_client, resources, active_booking):
    create_notice(manager_client, active_booking)

    assert count_records(resources, Notification) == 1


def test_approval_sets_the_booking_on_notice(manager_client, active_booking, notice):
    approved_notice = parse_response(post_notice_action(manager_client, notice, "approve"))

    assert_fields(approved_notice, status="approved", approvedByName="Meera")
    assert get_booking(manager_client, active_booking)["status"] == "on_notice"


@pytest.mark.usefixtures("approved_notice")
def test_bed_stays_occupied_after_the_exit_date(manager_client, clock, bed):
    set_today(clock, "2027-03-01")

    assert_fields(get_bed(manager_client, bed), status="occupied", freeFrom="2027-02-19")


def test_changed_exit_date_reaches_the_bed(manager_client, bed, approved_notice):
    manager_client.patch(f"/notices/{approved_notice['id']}", json={"exitDate": "2027-02-28"})

    assert get_bed(manager_client, bed)["freeFrom"] == "2027-02-28"


@pytest.mark.parametrize("changes", [{"noticeDate": "2027-01-19"}, {"exitDate": "2027-02-28"}])
def test_update_notice_keeps_the_omitted_date(manager_client, notice, changes):
    expected_dates = {"noticeDate": notice["noticeDate"], "exitDate": notice["exitDate"]} | changes

    response = manager_client.patch(f"/notices/{notice['id']}", json=changes)

    assert_fields(parse_response(response), **expected_dates)


def test_rejection_stores_its_reason(manager_client, notice):
    response = post_notice_action(manager_client, notice, "reject", reason="Lock-in period")

    assert_fields(parse_response(response), status="rejected", rejectionReason="Lock-in period")


def test_approved_notice_cannot_be_rejected(manager_client, approved_notice):
    response = post_notice_action(manager_client, approved_notice, "reject", reason="Too short")

    assert_error(response, "notice_not_submitted")


def test_withdrawal_returns_the_booking_to_active(manager_client, active_booking, approved_notice):
    post_notice_action(manager_client, approved_notice, "withdraw")

    assert_fields(
        get_booking(manager_client, active_booking), status="active", expectedExitDate=None
    )


def test_withdrawn_notice_cannot_be_edited(manager_client, notice):
    post_notice_action(manager_client, notice, "withdraw")

    response = manager_client.patch(f"/notices/{notice['id']}", json={"exitDate": "2027-02-28"})

    assert_error(response, "notice_closed")


def test_list_filters_by_status(manager_client, active_booking, notice):
    post_notice_action(manager_client, notice, "withdraw")
    second_notice = create_notice(manager_client, active_booking)

    assert list_items(manager_client, "/notices", status="submitted") == [second_notice]


@pytest.mark.usefixtures("notice")
def test_dashboard_counts_a_submitted_notice(manager_client):
    assert get_json(manager_client, "/dashboard")["pendingNoticeCount"] == 1


@pytest.mark.usefixtures("approved_notice")
def test_dashboard_omits_an_approved_notice(manager_client):
    assert get_json(manager_client, "/dashboard")["pendingNoticeCount"] == 0
