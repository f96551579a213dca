from collections import Counter
from functools import partial
from uuid import uuid4

from tests.support.billing import (
    build_payment_payload,
    create_charge,
    get_due,
    list_dues,
    post_payment,
    record_payment,
)
from tests.support.bookings import create_booking
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    list_items,
    parse_response,
)


def post_batch(client, *payments):
    return client.post("/payments/batch", json={"payments": payments})


def test_payment_below_the_balance_sets_status_partial(manager_client, rent_due):
    record_payment(manager_client, rent_due, amount="4000")

    assert_fields(get_due(manager_client, rent_due), status="partial", balance="5000.00")


def test_payments_that_reach_the_amount_set_status_paid(manager_client, booking):
    due = create_charge(manager_client, booking, amount="1250.30")

    record_payment(manager_client, due, amount="1000.10")
    record_payment(manager_client, due, amount="250.20")

    assert_fields(get_due(manager_client, due), status="paid", balance="0.00")


def test_payment_above_the_balance_is_rejected(manager_client, rent_due):
    record_payment(manager_client, rent_due)

    response = post_payment(manager_client, rent_due, amount="1")

    assert_error(response, "payment_exceeds_balance", field_name="amount")


def test_future_payment_date_is_rejected(manager_client, rent_due):
    response = post_payment(manager_client, rent_due, paidOn="2027-01-21")

    assert_error(response, "payment_date_in_future", field_name="paidOn")


def test_system_mode_is_rejected(manager_client, rent_due):
    response = post_payment(manager_client, rent_due, mode="opening_balance")

    assert_error(response, "invalid_value", field_name="mode")


def test_payment_describes_its_due_and_recorder(manager_client, rent_due):
    payment = record_payment(manager_client, rent_due)

    assert_fields(payment, dueKind="rent", duePeriod="2027-01", recordedByName="Meera")


def test_list_filters_by_due(manager_client, rent_due, advance_due):
    payment = record_payment(manager_client, rent_due)
    record_payment(manager_client, advance_due)

    assert list_items(manager_client, "/payments", dueId=rent_due["id"]) == [payment]


def test_simultaneous_payments_never_exceed_the_balance(manager_client, rent_due):
    responses = call_concurrently(
        [lambda: post_payment(manager_client, rent_due, amount="2000")] * 20
    )

    assert Counter(response.status_code for response in responses) == {201: 4, 422: 16}
    assert get_due(manager_client, rent_due)["paidAmount"] == "8000.00"


def test_repeats_with_one_client_id_record_one_payment(manager_client, rent_due):
    payment_id = str(uuid4())

    call_concurrently([lambda: record_payment(manager_client, rent_due, id=payment_id)] * 5)

    assert [payment["id"] for payment in list_items(manager_client, "/payments")] == [payment_id]


def test_client_id_with_other_details_is_rejected(manager_client, rent_due):
    payment = record_payment(manager_client, rent_due, amount="1000")

    response = post_payment(manager_client, rent_due, id=payment["id"], amount="2000")

    assert_error(response, "payment_id_reused")


def test_simultaneous_payments_get_consecutive_receipt_numbers(manager_client, booking):
    dues = [create_charge(manager_client, booking) for _ in range(5)]

    payments = call_concurrently([partial(record_payment, manager_client, due) for due in dues])

    assert sorted(payment["receiptNumber"] for payment in payments) == [1, 2, 3, 4, 5]


def test_batch_returns_its_payments_in_order(manager_client, rent_due, advance_due):
    response = post_batch(
        manager_client, build_payment_payload(rent_due), build_payment_payload(advance_due)
    )

    assert [item["dueKind"] for item in parse_response(response, 201)["items"]] == [
        "rent",
        "advance",
    ]


def test_batch_with_one_invalid_payment_records_none(manager_client, rent_due):
    payment = build_payment_payload(rent_due, amount="5000")

    assert_error(post_batch(manager_client, payment, payment), "payment_exceeds_balance")
    assert list_items(manager_client, "/payments") == []


def test_batch_for_two_bookings_is_rejected(manager_client, rent_due, second_bed):
    other_due = list_dues(manager_client, create_booking(manager_client, second_bed))[0]

    response = post_batch(
        manager_client, build_payment_payload(rent_due), build_payment_payload(other_due)
    )

    assert_error(response, "multiple_bookings_in_batch")


def test_batch_with_an_unknown_due_is_not_found(manager_client, rent_due):
    response = post_batch(manager_client, build_payment_payload(rent_due, dueId=str(uuid4())))

    assert_error(response, "not_found", status=404)
