import pytest
from sqlalchemy import event

from roostdesk.modules.billing.jobs import bill_monthly_rent
from roostdesk.modules.bookings.jobs import check_in_due_bookings
from tests.support.billing import list_dues
from tests.support.bookings import create_booking, get_booking
from tests.support.clock import set_today
from tests.support.http import call_concurrently, list_items
from tests.support.inventory import create_room, get_bed


@pytest.mark.parametrize(
    ("check_in_date", "today", "expected_status"),
    [
        ("2027-01-25", "2027-01-24", "reserved"),
        ("2027-01-25", "2027-01-25", "active"),
        ("2027-01-20", "2027-01-20", "reserved"),
        ("2027-01-20", "2027-01-21", "active"),
    ],
)
def test_check_in_job_activates_a_booking_created_on_20_january(
    owner_client, resources, clock, bed, check_in_date, today, expected_status
):
    booking = create_booking(owner_client, bed, checkInDate=check_in_date)
    set_today(clock, today)

    check_in_due_bookings(resources)

    assert get_booking(owner_client, booking)["status"] == expected_status


def test_check_in_job_catches_up_after_downtime(owner_client, resources, clock, bed, booking):
    set_today(clock, "2027-03-06")

    check_in_due_bookings(resources)

    assert get_bed(owner_client, bed)["status"] == "occupied"
    assert len(list_dues(owner_client, booking, kind="rent")) == 3


def test_simultaneous_check_in_jobs_record_one_check_in(owner_client, resources, clock, booking):
    set_today(clock, "2027-01-21")

    call_concurrently([lambda: check_in_due_bookings(resources)] * 3)

    history = list_items(owner_client, f"/bookings/{booking['id']}/history")
    assert [item["action"] for item in history] == ["booking_checked_in", "booking_created"]


def test_rent_job_bills_all_bookings_in_one_statement(owner_client, resources, clock, property_):
    for bed in create_room(owner_client, property_, sharing=4)["beds"]:
        create_booking(owner_client, bed, checkInDate="2027-01-03")
    set_today(clock, "2027-02-05")
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(resources.engine, "before_cursor_execute", record_statement)
    bill_monthly_rent(resources)
    event.remove(resources.engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1
    assert [due["period"] for due in list_items(owner_client, "/dues")].count("2027-02") == 4
