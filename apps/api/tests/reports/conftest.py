import pytest

from tests.support.billing import create_charge, list_dues, record_payment
from tests.support.bookings import create_booking
from tests.support.corrections import cancel_booking, void_payment, waive_due
from tests.support.expenses import create_expense
from tests.support.http import parse_response
from tests.support.inventory import create_room
from tests.support.notices import complete_exit, create_approved_notice


def add_tenant_with_corrections(owner_client, manager_client, bed):
    """In December: advance 9,000 and rent 4,000 paid. In January: rent 2,500.25 paid in cash."""
    booking = create_booking(owner_client, bed, checkInDate="2026-12-03")
    advance_due, december_due, january_due = list_dues(owner_client, booking)
    record_payment(owner_client, advance_due, paidOn="2026-12-03")
    record_payment(owner_client, december_due, amount="4000", paidOn="2026-12-31")
    waive_due(owner_client, december_due, amount="1000")
    void_payment(owner_client, record_payment(manager_client, january_due, mode="cash"))
    record_payment(manager_client, january_due, amount="2500.25", mode="cash")
    create_charge(owner_client, booking, amount="500", dueDate="2027-01-25")


def add_exited_tenant(client, bed):
    """The advance of 9,000 pays rent of 3,000 and a deduction of 1,000. Rent 6,000 is paid."""
    booking = create_booking(client, bed, checkInDate="2027-01-03")
    advance_due, rent_due = list_dues(client, booking)
    record_payment(client, advance_due, mode="bank", paidOn="2027-01-03")
    record_payment(client, rent_due, amount="6000", paidOn="2027-01-04")
    notice = create_approved_notice(client, booking)
    complete_exit(client, notice, deduction="1000", expectedRefund="5000")


def add_cancelled_booking(client, bed, *, refund):
    """Advance 9,000 and rent 2,000 are paid before the cancellation."""
    booking = create_booking(client, bed)
    advance_due, rent_due = list_dues(client, booking)
    record_payment(client, advance_due)
    record_payment(client, rent_due, amount="2000", mode="cash")
    cancel_booking(client, booking, refund=refund)


def add_existing_tenant(client, bed):
    payload = {
        "bedId": bed["id"],
        "tenantName": "Imran Khan",
        "tenantPhone": "9000000002",
        "checkInDate": "2025-06-01",
        "rent": "8000",
        "advanceHeld": "16000",
        "outstandingAmount": "700",
        "firstBillingPeriod": "2027-02",
    }
    parse_response(client.post("/bookings/existing", json=payload), 201)


@pytest.fixture
def mixed_ledger(owner_client, manager_client, property_):
    """Voided payments, waivers, advances, opening balances, an exit and two cancellations."""
    beds = create_room(owner_client, property_, sharing=5)["beds"]
    add_tenant_with_corrections(owner_client, manager_client, beds[0])
    add_exited_tenant(owner_client, beds[1])
    add_cancelled_booking(owner_client, beds[2], refund="7500")
    add_cancelled_booking(owner_client, beds[3], refund="9800")
    add_existing_tenant(owner_client, beds[4])
    create_expense(owner_client, property_, amount="1200.50")
    create_expense(owner_client, property_, amount="5000", spentOn="2026-12-31")
