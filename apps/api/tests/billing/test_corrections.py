import pytest

from tests.support.billing import get_due, list_dues, post_payment, record_payment
from tests.support.corrections import post_void, post_waiver, void_payment, waive_due
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
)


def test_void_restores_the_balance(head_client, rent_due):
    payment = record_payment(head_client, rent_due)

    void_payment(head_client, payment)

    assert_fields(get_due(head_client, rent_due), status="open", balance="9000.00")


def test_void_keeps_the_payment_with_its_reason_and_author(head_client, rent_due):
    void_payment(head_client, record_payment(head_client, rent_due))

    [payment] = list_items(head_client, "/payments", dueId=rent_due["id"])

    assert_fields(payment, amount="9000.00", voidReason="Entered twice", voidedByName="Harish")


def test_voided_payment_is_not_money_received(head_client, rent_due):
    void_payment(head_client, record_payment(head_client, rent_due))

    assert get_json(head_client, "/dues/summary")["receivedAmount"] == "0.00"


def test_simultaneous_voids_restore_the_amount_once(head_client, rent_due):
    record_payment(head_client, rent_due, amount="4000")
    payment = record_payment(head_client, rent_due, amount="2000")

    responses = call_concurrently([lambda: post_void(head_client, payment)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]
    assert get_due(head_client, rent_due)["paidAmount"] == "4000.00"


def test_void_requires_a_reason(head_client, rent_due):
    payment = record_payment(head_client, rent_due)

    assert_error(post_void(head_client, payment, reason="  "), "required", field_name="reason")


def test_void_keeps_an_earlier_waiver(head_client, rent_due):
    payment = record_payment(head_client, rent_due, amount="4000")
    waive_due(head_client, rent_due, amount="5000")

    void_payment(head_client, payment)

    assert_fields(get_due(head_client, rent_due), status="open", balance="4000.00")


def test_waived_due_is_not_overdue(head_client, active_booking):
    [overdue_due] = list_dues(head_client, active_booking, kind="rent")

    assert_fields(waive_due(head_client, overdue_due), status="waived", isOverdue=False)


def test_partial_waiver_reduces_the_balance(head_client, rent_due):
    due = waive_due(head_client, rent_due, amount="₹1,500")

    assert_fields(due, status="open", waivedAmount="1500.00", balance="7500.00")


@pytest.mark.parametrize(
    ("amount", "expected_code"),
    [("9000.01", "waiver_exceeds_balance"), ("0", "amount_not_positive")],
)
def test_waiver_rejects_amount_outside_the_balance(head_client, rent_due, amount, expected_code):
    assert_error(
        post_waiver(head_client, rent_due, amount=amount), expected_code, field_name="amount"
    )


def test_simultaneous_payment_and_waiver_settle_a_due_once(head_client, rent_due):
    responses = call_concurrently(
        [lambda: post_payment(head_client, rent_due), lambda: post_waiver(head_client, rent_due)]
    )

    assert [response.status_code for response in responses].count(422) == 1
    assert get_due(head_client, rent_due)["balance"] == "0.00"


def test_history_records_the_due_reason_and_author_of_a_waiver(head_client, booking, rent_due):
    waive_due(head_client, rent_due, amount="500")

    event = list_items(head_client, f"/bookings/{booking['id']}/history")[0]

    assert_fields(event, action="due_waived", actorName="Harish")
    assert_fields(event["details"], amount="500.00", reason="Goodwill", duePeriod="2027-01")
