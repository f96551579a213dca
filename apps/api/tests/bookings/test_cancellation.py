import pytest

from roostdesk.models import Booking
from tests.support.billing import get_due, list_dues, post_payment, record_payment
from tests.support.corrections import cancel_booking, post_cancellation, post_void, void_payment
from tests.support.http import assert_error, assert_fields, call_concurrently
from tests.support.inventory import get_bed
from tests.support.notices import get_notice
from tests.support.properties import patch_property


def get_income_amounts(resources, booking):
    with resources.session_factory() as session:
        record = session.get_one(Booking, booking["id"])
        return record.cancellation_advance_kept, record.cancellation_rent_returned


def test_cancellation_frees_the_bed(manager_client, booking, bed):
    cancelled_booking = cancel_booking(manager_client, booking)

    assert_fields(cancelled_booking, status="cancelled", cancellationReason="Changed plans")
    assert get_bed(manager_client, bed)["status"] == "vacant"


def test_cancellation_waives_unpaid_balances(manager_client, booking, advance_due):
    record_payment(manager_client, advance_due, amount="2000")

    cancel_booking(manager_client, booking)

    assert [due["waivedAmount"] for due in list_dues(manager_client, booking)] == [
        "7000.00",
        "9000.00",
    ]


def test_cancellation_withdraws_the_notice(owner_client, active_booking, approved_notice):
    cancelled_booking = cancel_booking(owner_client, active_booking)

    assert_fields(cancelled_booking, status="cancelled", expectedExitDate=None)
    assert get_notice(owner_client, approved_notice)["status"] == "withdrawn"


@pytest.mark.parametrize(
    ("refund", "advance_kept", "rent_returned"),
    [("0", 9000, 0), ("7000", 2000, 0), ("10000", 0, 1000), ("13000", 0, 4000)],
)
def test_refund_is_taken_from_the_advance_before_the_rent(
    owner_client, resources, booking, advance_due, rent_due, refund, advance_kept, rent_returned
):
    record_payment(owner_client, advance_due)
    record_payment(owner_client, rent_due, amount="4000")

    cancel_booking(owner_client, booking, refund=refund)

    assert get_income_amounts(resources, booking) == (advance_kept, rent_returned)


def test_refund_cannot_exceed_the_money_received(owner_client, booking, advance_due):
    record_payment(owner_client, advance_due, amount="2000")

    response = post_cancellation(owner_client, booking, refund="2000.01")

    assert_error(response, "refund_exceeds_received", field_name="refund")


def test_booking_cannot_be_cancelled_twice(owner_client, booking):
    cancel_booking(owner_client, booking)

    assert_error(post_cancellation(owner_client, booking), "booking_ended")


@pytest.mark.parametrize(("is_allowed", "expected_status"), [(False, 403), (True, 200)])
def test_manager_needs_exit_permission_to_cancel_a_paid_stay(
    owner_client, manager_client, property_, active_booking, is_allowed, expected_status
):
    patch_property(owner_client, property_, managerCanCompleteExit=is_allowed)
    record_payment(manager_client, list_dues(manager_client, active_booking)[0])

    assert post_cancellation(manager_client, active_booking).status_code == expected_status


def test_manager_can_cancel_a_stay_without_payments(manager_client, active_booking):
    assert cancel_booking(manager_client, active_booking)["status"] == "cancelled"


def test_void_after_cancellation_reduces_the_advance_kept(
    owner_client, resources, booking, advance_due
):
    payment = record_payment(owner_client, advance_due)
    cancel_booking(owner_client, booking)

    void_payment(owner_client, payment)

    assert get_income_amounts(resources, booking) == (0, 0)
    assert get_due(owner_client, advance_due)["balance"] == "0.00"


def test_returned_payment_cannot_be_voided(owner_client, booking, advance_due):
    payment = record_payment(owner_client, advance_due)
    cancel_booking(owner_client, booking, refund="9000")

    assert_error(post_void(owner_client, payment), "payment_already_returned")


def test_payment_during_cancellation_is_counted_or_refused(
    owner_client, resources, booking, advance_due
):
    payment_response, _ = call_concurrently(
        [
            lambda: post_payment(owner_client, advance_due),
            lambda: cancel_booking(owner_client, booking),
        ]
    )

    expected_advance_kept = 9000 if payment_response.is_success else 0
    assert get_income_amounts(resources, booking) == (expected_advance_kept, 0)
