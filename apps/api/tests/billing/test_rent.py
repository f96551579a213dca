import pytest

from roostdesk.models import Booking, BookingStatus
from roostdesk.modules.billing.rent import generate_rent_dues
from tests.support.billing import list_dues
from tests.support.bookings import create_booking, patch_booking
from tests.support.clock import set_today
from tests.support.database import update_record
from tests.support.http import call_concurrently
from tests.support.properties import patch_property


def run_billing(resources):
    with resources.session_factory.begin() as session:
        return generate_rent_dues(session)


def list_rent_due_dates(client, booking):
    return [due["dueDate"] for due in list_dues(client, booking, kind="rent")]


def test_check_in_before_the_due_day_bills_that_month_once(owner_client, resources, active_booking):
    run_billing(resources)

    assert list_rent_due_dates(owner_client, active_booking) == ["2027-01-03"]


def test_past_check_in_is_billed_for_each_month_since(owner_client, bed):
    booking = create_booking(owner_client, bed, checkInDate="2026-11-20")

    assert list_rent_due_dates(owner_client, booking) == ["2026-11-20", "2026-12-05", "2027-01-05"]


@pytest.mark.usefixtures("active_booking")
@pytest.mark.parametrize(
    ("today", "expected_count"), [("2027-02-04", 0), ("2027-02-05", 1), ("2027-04-30", 3)]
)
def test_each_month_whose_due_day_has_come_is_billed(resources, clock, today, expected_count):
    set_today(clock, today)

    assert run_billing(resources) == expected_count


@pytest.mark.usefixtures("active_booking")
def test_simultaneous_runs_bill_a_month_once(resources, clock):
    set_today(clock, "2027-02-05")

    assert sum(call_concurrently([lambda: run_billing(resources)] * 3)) == 1


@pytest.mark.parametrize(
    ("status", "expected_count"),
    [
        (BookingStatus.ON_NOTICE, 1),
        (BookingStatus.RESERVED, 0),
        (BookingStatus.EXITED, 0),
        (BookingStatus.CANCELLED, 0),
    ],
)
def test_status_decides_whether_a_booking_is_billed(
    resources, clock, booking, status, expected_count
):
    update_record(resources, Booking, booking["id"], status=status)
    set_today(clock, "2027-02-05")

    assert run_billing(resources) == expected_count


def test_changed_rent_applies_to_later_months(owner_client, resources, clock, active_booking):
    patch_booking(owner_client, active_booking, rent="9500")
    set_today(clock, "2027-02-05")

    run_billing(resources)

    rent_dues = list_dues(owner_client, active_booking, kind="rent")
    assert [due["amount"] for due in rent_dues] == ["9000.00", "9500.00"]


def test_new_rent_due_day_does_not_apply_to_months_already_due(
    owner_client, clock, property_, active_booking
):
    set_today(clock, "2027-02-06")

    patch_property(owner_client, property_, rentDueDay=25)

    assert list_rent_due_dates(owner_client, active_booking) == ["2027-01-03", "2027-02-05"]
