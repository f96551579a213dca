from datetime import date, timedelta
from decimal import Decimal

import pytest

from tests.support.billing import create_charge, list_dues, record_payment
from tests.support.bookings import create_booking
from tests.support.clock import TODAY
from tests.support.corrections import void_payment
from tests.support.http import assert_error, assert_fields, get_json, list_items
from tests.support.inventory import create_room
from tests.support.properties import create_property

JANUARY = {"startDate": "2027-01-01", "endDate": "2027-01-31"}


def sum_field(records, field_name):
    return sum(Decimal(record[field_name]) for record in records)


def get_income(client, **params):
    return get_json(client, "/reports/month", **params)["income"]


def add_property_with_paid_rent(client, amount):
    property_ = create_property(client, name=f"House {amount}")
    booking = create_booking(client, create_room(client, property_)["beds"][0])
    record_payment(client, list_dues(client, booking, kind="rent")[0], amount=amount)
    return property_


def test_dues_by_month_covers_last_six_months_oldest_first(owner_client, property_):
    months = get_json(owner_client, "/reports/overview")["duesByMonth"]

    assert [month["month"][5:] for month in months] == ["08", "09", "10", "11", "12", "01"]


def test_dues_by_month_equals_sum_of_rent_and_other_dues(owner_client, mixed_ledger):
    dues = [due for due in list_items(owner_client, "/dues") if due["kind"] != "advance"]

    for month in get_json(owner_client, "/reports/overview")["duesByMonth"]:
        month_dues = [due for due in dues if due["dueDate"].startswith(month["month"])]
        expected_billed = sum_field(month_dues, "amount") - sum_field(month_dues, "waivedAmount")
        assert Decimal(month["billedAmount"]) == expected_billed
        assert Decimal(month["paidAmount"]) == sum_field(month_dues, "paidAmount")
        assert Decimal(month["outstandingAmount"]) == sum_field(month_dues, "balance")


def test_overdue_by_age_equals_sum_of_overdue_dues(owner_client, mixed_ledger):
    overdue_dues = [due for due in list_items(owner_client, "/dues") if due["isOverdue"]]

    groups = get_json(owner_client, "/reports/overview")["overdueByAge"]

    assert sum_field(groups, "amount") == sum_field(overdue_dues, "balance") > 0


def test_overdue_by_age_splits_after_30_and_60_days(owner_client, booking):
    for late_days, amount in [(0, 1), (1, 10), (30, 20), (31, 100), (60, 200), (61, 1000)]:
        due_date = date.fromisoformat(TODAY) - timedelta(days=late_days)
        create_charge(owner_client, booking, amount=amount, dueDate=due_date.isoformat())

    groups = get_json(owner_client, "/reports/overview")["overdueByAge"]

    assert [group["amount"] for group in groups] == ["30.00", "300.00", "1000.00"]


def test_income_counts_rent_settlements_and_cancellations_less_expenses(owner_client, mixed_ledger):
    assert get_income(owner_client) == {
        "receivedAmount": "12500.25",
        "paidFromAdvanceAmount": "4000.00",
        "advanceKeptAmount": "1500.00",
        "rentReturnedAmount": "800.00",
        "incomeAmount": "17200.25",
        "expenseAmount": "1200.50",
        "netAmount": "15999.75",
    }


def test_income_of_earlier_month_excludes_advance_and_can_be_a_loss(owner_client, mixed_ledger):
    income = get_income(owner_client, month="2026-12")

    assert_fields(income, incomeAmount="4000.00", netAmount="-1000.00")


def test_voided_advance_adjustment_is_not_income(owner_client, mixed_ledger):
    for payment in list_items(owner_client, "/payments"):
        if payment["mode"] == "advance_adjustment":
            void_payment(owner_client, payment)

    assert get_income(owner_client)["paidFromAdvanceAmount"] == "0.00"


def test_collections_equal_sum_of_unvoided_receipts(owner_client, mixed_ledger):
    receipts = [
        payment
        for payment in list_items(owner_client, "/payments")
        if payment["receiptNumber"] and not payment["voidedAt"] and payment["paidOn"] >= "2027"
    ]

    report = get_json(owner_client, "/reports/collections", **JANUARY)

    assert Decimal(report["totalAmount"]) == sum_field(receipts, "amount") == Decimal("39500.25")
    assert sum_field(report["modes"], "amount") == sum_field(receipts, "amount")
    assert report["advanceAmount"] == "27000.00"


def test_collections_of_today_are_split_by_person_and_mode(owner_client, mixed_ledger):
    collectors = get_json(owner_client, "/reports/collections")["collectors"]

    assert [
        (collector["name"], total["mode"], total["amount"])
        for collector in collectors
        for total in collector["modes"]
    ] == [("Asha", "upi", "18000.00"), ("Asha", "cash", "4000.00"), ("Meera", "cash", "2500.25")]


@pytest.mark.parametrize("end_date", ["2026-12-31", "2027-02-01"])
def test_collections_reject_reversed_or_long_range(owner_client, property_, end_date):
    response = owner_client.get("/reports/collections", params=JANUARY | {"endDate": end_date})

    assert_error(response, "invalid_date_range")


def test_reports_cover_one_property_or_all_own_properties(owner_client, other_owner_client):
    first_property = add_property_with_paid_rent(owner_client, "100")
    add_property_with_paid_rent(owner_client, "20")
    add_property_with_paid_rent(other_owner_client, "3")

    for params, expected in [({"propertyId": first_property["id"]}, "100.00"), ({}, "120.00")]:
        overview = get_json(owner_client, "/reports/overview", **params)
        assert overview["duesByMonth"][-1]["paidAmount"] == expected
        assert get_income(owner_client, **params)["incomeAmount"] == expected
        assert get_json(owner_client, "/reports/collections", **params)["totalAmount"] == expected
