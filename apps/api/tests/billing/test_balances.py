import pytest

from roostdesk.models import Booking, BookingStatus
from tests.support.billing import create_charge, list_dues, record_payment
from tests.support.bookings import create_booking
from tests.support.database import update_record
from tests.support.http import assert_fields, list_items
from tests.support.inventory import create_room


@pytest.fixture
def tenants(owner_client, resources, property_):
    beds = iter(create_room(owner_client, property_, sharing=5)["beds"])

    def create_tenant(name, check_in_date, *, has_paid=False, has_exited=False):
        booking = create_booking(
            owner_client, next(beds), tenantName=name, checkInDate=check_in_date
        )
        if has_paid:
            for due in list_dues(owner_client, booking):
                record_payment(owner_client, due)
        if has_exited:
            update_record(resources, Booking, booking["id"], status=BookingStatus.EXITED)

    create_tenant("Paid", "2027-01-01", has_paid=True)
    create_tenant("Upcoming", "2027-01-25")
    create_tenant("Late", "2027-01-10")
    create_tenant("Former", "2026-12-01", has_exited=True)
    create_tenant("Former and paid", "2027-01-01", has_paid=True, has_exited=True)


@pytest.mark.usefixtures("tenants")
@pytest.mark.parametrize(
    ("balance_filter", "expected_names"),
    [
        ("all", ["Former", "Late", "Upcoming", "Paid"]),
        ("unpaid", ["Former", "Late", "Upcoming"]),
        ("overdue", ["Former", "Late"]),
        ("paid", ["Paid"]),
    ],
)
def test_filter_selects_tenants_oldest_debt_first(manager_client, balance_filter, expected_names):
    balances = list_items(manager_client, "/balances", filter=balance_filter)

    assert [balance["tenantName"] for balance in balances] == expected_names


def test_balance_sums_the_unpaid_dues(manager_client, active_booking):
    advance_due, rent_due = list_dues(manager_client, active_booking)
    record_payment(manager_client, advance_due)
    record_payment(manager_client, rent_due, amount="4000")
    create_charge(manager_client, active_booking, amount="500")

    [balance] = list_items(manager_client, "/balances")

    assert_fields(
        balance, outstandingAmount="5500.00", overdueAmount="5000.00", oldestDueDate="2027-01-03"
    )
    assert [due["kind"] for due in balance["unpaidDues"]] == ["rent", "other"]
