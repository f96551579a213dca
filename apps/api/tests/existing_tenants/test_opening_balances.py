import pytest

from tests.support.billing import create_charge, get_due, list_dues, record_payment
from tests.support.bookings import get_booking
from tests.support.existing_tenants import add_existing_tenant, patch_opening_balances
from tests.support.http import assert_error, assert_fields, list_items, parse_response
from tests.support.notices import complete_exit, create_approved_notice


@pytest.fixture
def opening_due(owner_client, existing_tenant):
    return list_dues(owner_client, existing_tenant, kind="other")[0]


@pytest.mark.parametrize("amount", ["0.00", "9000.00", "20000.50"])
def test_correction_sets_the_advance_held(owner_client, existing_tenant, amount):
    patch_opening_balances(owner_client, existing_tenant, advanceHeld=amount)

    assert_fields(get_booking(owner_client, existing_tenant), advance=amount, advanceHeld=amount)


@pytest.mark.parametrize("changes", [{"advanceHeld": "0.00"}, {"outstandingAmount": "0.00"}])
def test_correction_keeps_the_omitted_amount(owner_client, bed, changes):
    amounts = {"advanceHeld": "9000.00", "outstandingAmount": "700.00"}
    booking = add_existing_tenant(owner_client, bed, **amounts)

    response = patch_opening_balances(owner_client, booking, **changes)

    assert parse_response(response) == amounts | changes


def test_correction_voids_the_earlier_opening_payment(owner_client, existing_tenant):
    patch_opening_balances(owner_client, existing_tenant, advanceHeld="9000")

    payments = list_items(owner_client, "/payments")
    is_voided_by_amount = {payment["amount"]: bool(payment["voidedAt"]) for payment in payments}
    assert is_voided_by_amount == {"18000.00": True, "9000.00": False}


def test_correction_adds_balances_that_were_zero(owner_client, bed):
    booking = add_existing_tenant(owner_client, bed, advanceHeld="0", outstandingAmount="0")
    amounts = {"advanceHeld": "9000.00", "outstandingAmount": "700.00"}

    assert parse_response(patch_opening_balances(owner_client, booking, **amounts)) == amounts


def test_correction_keeps_payments_on_the_opening_due(owner_client, existing_tenant, opening_due):
    record_payment(owner_client, opening_due, amount="2000")

    patch_opening_balances(owner_client, existing_tenant, outstandingAmount="3000")

    assert get_due(owner_client, opening_due)["balance"] == "1000.00"


def test_correction_leaves_charges_unchanged(owner_client, bed):
    booking = add_existing_tenant(owner_client, bed, outstandingAmount="0")
    charge = create_charge(owner_client, booking)

    patch_opening_balances(owner_client, booking, outstandingAmount="3000")

    assert get_due(owner_client, charge) == charge


def test_outstanding_amount_below_what_is_paid_is_refused(
    owner_client, existing_tenant, opening_due
):
    record_payment(owner_client, opening_due, amount="2000")

    response = patch_opening_balances(owner_client, existing_tenant, outstandingAmount="1999")

    assert_error(response, "amount_below_paid", field_name="outstandingAmount")


def test_history_records_only_the_changed_amount(owner_client, existing_tenant):
    patch_opening_balances(
        owner_client, existing_tenant, advanceHeld="18000", outstandingAmount="0"
    )

    event, _ = list_items(owner_client, f"/bookings/{existing_tenant['id']}/history")
    assert_fields(
        event,
        action="opening_due_corrected",
        details={"amount": "0.00", "previousAmount": "4500.00"},
    )


def test_ordinary_booking_has_no_opening_balances(owner_client, active_booking):
    response = patch_opening_balances(owner_client, active_booking, advanceHeld="1")

    assert_error(response, "not_existing_tenant")


def test_correction_after_the_exit_is_refused(owner_client, existing_tenant):
    notice = create_approved_notice(owner_client, existing_tenant)
    complete_exit(owner_client, notice, expectedRefund="13500.00")

    response = patch_opening_balances(owner_client, existing_tenant, advanceHeld="1")

    assert_error(response, "booking_ended")
