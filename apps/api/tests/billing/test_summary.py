import pytest

from roostdesk.core.clock import get_now
from roostdesk.models import Due, Payment
from roostdesk.models.billing import SYSTEM_PAYMENT_MODES
from tests.support.billing import create_charge, record_payment
from tests.support.clock import set_today
from tests.support.database import update_record
from tests.support.http import assert_fields, get_json


def get_summary(client, month="2027-01"):
    return get_json(client, "/dues/summary", month=month)


def test_billed_totals_cover_rent_and_charges_less_waivers(
    manager_client, resources, booking, rent_due
):
    create_charge(manager_client, booking, amount="500", dueDate="2027-01-31")
    create_charge(manager_client, booking, amount="700", dueDate="2027-02-01")
    record_payment(manager_client, rent_due, amount="4000")
    update_record(resources, Due, rent_due["id"], waived_amount=1000)

    assert_fields(
        get_summary(manager_client),
        billedAmount="8500.00",
        paidAmount="4000.00",
        outstandingAmount="4500.00",
    )


def test_advances_received_are_shown_apart(manager_client, rent_due, advance_due):
    record_payment(manager_client, rent_due, amount="4000")
    record_payment(manager_client, advance_due)

    assert_fields(
        get_summary(manager_client), receivedAmount="4000.00", advanceReceivedAmount="9000.00"
    )


def test_money_is_received_in_the_month_of_paid_on(manager_client, clock, rent_due):
    set_today(clock, "2027-02-03")

    record_payment(manager_client, rent_due, paidOn="2027-01-30")

    assert get_summary(manager_client, "2027-01")["receivedAmount"] == "9000.00"
    assert get_summary(manager_client, "2027-02")["receivedAmount"] == "0.00"


def test_voided_payment_is_not_money_received(manager_client, resources, rent_due):
    payment = record_payment(manager_client, rent_due)

    update_record(resources, Payment, payment["id"], voided_at=get_now())

    assert get_summary(manager_client)["receivedAmount"] == "0.00"


@pytest.mark.parametrize("mode", SYSTEM_PAYMENT_MODES)
def test_system_payment_is_not_money_received(manager_client, resources, rent_due, mode):
    payment = record_payment(manager_client, rent_due)

    update_record(resources, Payment, payment["id"], mode=mode, receipt_number=None)

    assert get_summary(manager_client)["receivedAmount"] == "0.00"


@pytest.mark.parametrize("month", ["2027-13", "0000-01", "January"])
def test_invalid_month_is_rejected(manager_client, month):
    assert manager_client.get("/dues/summary", params={"month": month}).status_code == 422
