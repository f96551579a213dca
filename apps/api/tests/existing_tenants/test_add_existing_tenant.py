import pytest

from tests.support.billing import list_dues
from tests.support.existing_tenants import add_existing_tenant, post_existing_tenant
from tests.support.http import assert_error, assert_fields, call_concurrently, get_json, list_items
from tests.support.inventory import get_bed


def summarize_dues(client, booking):
    return [(due["kind"], due["dueDate"], due["balance"]) for due in list_dues(client, booking)]


def test_existing_tenant_starts_active_in_an_occupied_bed(owner_client, bed, existing_tenant):
    assert_fields(existing_tenant, status="active", isExistingTenant=True, advanceHeld="18000.00")
    assert_fields(get_bed(owner_client, bed), status="occupied", syncState="synced")


def test_billing_from_next_month_creates_no_rent_due(owner_client, existing_tenant):
    assert summarize_dues(owner_client, existing_tenant) == [
        ("advance", "2025-06-11", "0.00"),
        ("other", "2027-01-05", "4500.00"),
    ]


def test_billing_from_this_month_bills_it_after_the_outstanding_amount(owner_client, bed):
    booking = add_existing_tenant(owner_client, bed, firstBillingPeriod="2027-01", advanceHeld="0")

    assert summarize_dues(owner_client, booking) == [
        ("other", "2026-12-05", "4500.00"),
        ("rent", "2027-01-05", "9000.00"),
    ]


def test_zero_balances_create_no_dues(owner_client, bed):
    booking = add_existing_tenant(owner_client, bed, advanceHeld="0", outstandingAmount="0")

    assert list_dues(owner_client, booking) == []


def test_advance_held_is_not_money_received(owner_client, bed):
    add_existing_tenant(owner_client, bed, checkInDate="2027-01-02")

    summary = get_json(owner_client, "/dues/summary", month="2027-01")
    assert_fields(summary, receivedAmount="0.00", advanceReceivedAmount="0.00")


def test_history_records_who_entered_the_balances(owner_client, existing_tenant):
    [event] = list_items(owner_client, f"/bookings/{existing_tenant['id']}/history")

    assert_fields(event, action="existing_tenant_added", actorName="Asha")
    assert_fields(event["details"], advanceHeld="18000.00", outstandingAmount="4500.00")


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("checkInDate", "2027-01-21", "check_in_in_future"),
        ("firstBillingPeriod", "2026-12", "invalid_first_billing_period"),
        ("firstBillingPeriod", "2027-03", "invalid_first_billing_period"),
        ("outstandingAmount", "-1", "amount_not_positive"),
    ],
)
def test_invalid_field_is_refused(owner_client, bed, field_name, value, expected_code):
    response = post_existing_tenant(owner_client, bed, **{field_name: value})

    assert_error(response, expected_code, field_name=field_name)


def test_simultaneous_requests_fill_a_bed_once(owner_client, bed):
    responses = call_concurrently([lambda: post_existing_tenant(owner_client, bed)] * 2)

    saved, refused = sorted(responses, key=lambda response: response.status_code)
    assert saved.status_code == 201
    assert_error(refused, "bed_not_available")


def test_first_rent_is_not_dated_before_check_in(owner_client, bed):
    booking = add_existing_tenant(
        owner_client, bed, checkInDate="2027-01-09", firstBillingPeriod="2027-01"
    )

    [rent_due] = list_dues(owner_client, booking, kind="rent")

    assert rent_due["dueDate"] == "2027-01-09"
