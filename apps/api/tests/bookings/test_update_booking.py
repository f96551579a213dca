import pytest

from roostdesk.models import Booking, BookingStatus
from tests.support.billing import list_dues, record_payment
from tests.support.bookings import create_booking, get_booking, patch_booking
from tests.support.clock import set_today
from tests.support.database import update_record
from tests.support.http import assert_error, assert_fields
from tests.support.inventory import get_bed


def test_editing_a_reserved_booking_updates_both_dues(manager_client, booking):
    patch_booking(manager_client, booking, rent="8000", advance="7000", checkInDate="2027-02-02")

    advance_due, rent_due = list_dues(manager_client, booking)
    assert_fields(advance_due, amount="7000.00", dueDate="2027-02-02")
    assert_fields(rent_due, amount="8000.00", dueDate="2027-02-02", period="2027-02")


def test_unchanged_rent_keeps_a_prorated_first_rent(manager_client, bed):
    booking = create_booking(manager_client, bed, firstRentAmount="3484")

    response = patch_booking(manager_client, booking, tenantName="Rohan I", rent="9000")

    assert_fields(response.json(), tenantName="Rohan I", firstRentAmount="3484.00")


def test_first_rent_amount_takes_precedence_over_a_new_rent(manager_client, booking):
    response = patch_booking(manager_client, booking, rent="9500", firstRentAmount="9000")

    assert_fields(response.json(), rent="9500.00", firstRentAmount="9000.00")


@pytest.mark.parametrize("kind", ["rent", "advance"])
def test_amount_below_what_is_paid_is_rejected(manager_client, booking, kind):
    record_payment(manager_client, list_dues(manager_client, booking, kind=kind)[0], amount="5000")

    response = patch_booking(manager_client, booking, **{kind: "4999"})

    assert_error(response, "amount_below_paid", field_name=kind)
    assert get_booking(manager_client, booking)[kind] == "9000.00"


def test_edited_check_in_date_is_validated(manager_client, booking):
    assert_error(
        patch_booking(manager_client, booking, checkInDate="2027-06-01"), "check_in_too_late"
    )


def test_new_rent_does_not_apply_to_months_already_due(manager_client, clock, active_booking):
    set_today(clock, "2027-02-10")

    response = patch_booking(manager_client, active_booking, rent="9500", advance="9000")

    assert response.json()["rent"] == "9500.00"
    rent_dues = list_dues(manager_client, active_booking, kind="rent")
    assert [due["amount"] for due in rent_dues] == ["9000.00", "9000.00"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("advance", "1"), ("checkInDate", "2027-01-04"), ("firstRentAmount", "1")],
)
def test_check_in_terms_are_read_only_once_active(
    manager_client, active_booking, field_name, value
):
    response = patch_booking(manager_client, active_booking, **{field_name: value})

    assert_error(response, "read_only_after_check_in", field_name=field_name)


def test_rent_of_an_ended_booking_is_read_only(manager_client, resources, active_booking):
    update_record(resources, Booking, active_booking["id"], status=BookingStatus.EXITED)

    assert_error(patch_booking(manager_client, active_booking, rent="1"), "booking_ended")


def test_check_in_activates_the_booking_and_occupies_the_bed(manager_client, bed, booking):
    response = manager_client.post(f"/bookings/{booking['id']}/check-in")

    assert response.json()["status"] == "active"
    assert get_bed(manager_client, bed)["status"] == "occupied"


def test_active_booking_cannot_be_checked_in(manager_client, active_booking):
    response = manager_client.post(f"/bookings/{active_booking['id']}/check-in")

    assert_error(response, "booking_not_reserved")
