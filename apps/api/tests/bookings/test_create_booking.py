from collections import Counter

import pytest
from sqlalchemy.exc import IntegrityError

from roostdesk.models import Booking
from tests.support.billing import list_dues
from tests.support.bookings import create_booking, post_booking
from tests.support.clock import TODAY
from tests.support.database import update_record
from tests.support.http import assert_error, assert_fields, call_concurrently, list_items
from tests.support.inventory import block_bed, get_bed


@pytest.mark.parametrize(
    ("check_in_date", "expected_status", "expected_bed_status"),
    [
        ("2026-10-22", "active", "occupied"),
        ("2027-01-19", "active", "occupied"),
        (TODAY, "reserved", "reserved"),
        ("2027-04-20", "reserved", "reserved"),
    ],
)
def test_check_in_date_decides_the_initial_status(
    manager_client, bed, check_in_date, expected_status, expected_bed_status
):
    booking = create_booking(manager_client, bed, checkInDate=check_in_date)

    assert booking["status"] == expected_status
    assert get_bed(manager_client, bed)["status"] == expected_bed_status


@pytest.mark.parametrize(
    ("check_in_date", "expected_code"),
    [("2026-10-21", "check_in_too_early"), ("2027-04-21", "check_in_too_late")],
)
def test_check_in_more_than_ninety_days_away_is_rejected(
    manager_client, bed, check_in_date, expected_code
):
    response = post_booking(manager_client, bed, checkInDate=check_in_date)

    assert_error(response, expected_code, field_name="checkInDate")


def test_booking_creates_two_open_dues_dated_at_check_in(manager_client, booking):
    advance_due, rent_due = list_dues(manager_client, booking)

    assert_fields(advance_due, kind="advance", amount="9000.00", dueDate=TODAY, status="open")
    assert_fields(rent_due, period="2027-01", amount="9000.00", dueDate=TODAY, status="open")


def test_first_rent_amount_sets_the_first_rent_due(manager_client, bed):
    booking = create_booking(manager_client, bed, firstRentAmount="3484")

    assert list_dues(manager_client, booking, kind="rent")[0]["amount"] == "3484.00"


def test_typed_input_is_normalized(manager_client, bed):
    booking = create_booking(manager_client, bed, tenantPhone="+91 90000-00001", rent="₹9,000")

    assert_fields(booking, tenantPhone="9000000001", rent="9000.00")


def test_occupied_bed_is_not_available(manager_client, bed, active_booking):
    response = post_booking(manager_client, bed)

    assert_fields(response.json(), reason="Bed not available", fieldName="bedId")
    assert list_items(manager_client, "/bookings") == [active_booking]


def test_blocked_bed_is_not_available(manager_client, bed):
    block_bed(manager_client, bed)

    assert_error(post_booking(manager_client, bed), "bed_not_available")


def test_twenty_simultaneous_bookings_save_one(manager_client, bed):
    responses = call_concurrently([lambda: post_booking(manager_client, bed)] * 20)

    outcomes = Counter(
        (response.status_code, response.json().get("code")) for response in responses
    )
    assert outcomes == {(201, None): 1, (422, "bed_not_available"): 19}
    assert len(list_items(manager_client, "/bookings")) == 1


def test_database_allows_one_current_booking_per_bed(
    manager_client, resources, booking, second_bed
):
    other_booking = create_booking(manager_client, second_bed)

    with pytest.raises(IntegrityError, match="ex_bookings_current_bed"):
        update_record(resources, Booking, other_booking["id"], bed_id=booking["bedId"])
