"""active_booking checked in on 3 January, with a rent and an advance of 9,000."""

import pytest

from roostdesk.modules.billing.jobs import bill_monthly_rent
from tests.support.billing import create_charge, list_dues, post_payment, record_payment
from tests.support.bookings import get_booking
from tests.support.clock import set_today
from tests.support.corrections import post_void, void_payment
from tests.support.http import assert_error, assert_fields, call_concurrently, get_json, list_items
from tests.support.inventory import get_bed
from tests.support.notices import CHECKLIST, complete_exit, get_notice, get_settlement, post_exit
from tests.support.properties import patch_property


@pytest.fixture
def pay_latest_due(owner_client, active_booking):
    def pay_due(kind, **overrides):
        due = list_dues(owner_client, active_booking, kind=kind)[-1]
        return record_payment(owner_client, due, **overrides)

    return pay_due


@pytest.fixture
def paid_notice(pay_latest_due, approved_notice):
    """The approved notice of a tenant who has paid the advance and January's rent."""
    pay_latest_due("advance")
    pay_latest_due("rent")
    return approved_notice


def test_exit_ends_the_booking_and_frees_the_bed(head_client, active_booking, bed, paid_notice):
    complete_exit(head_client, paid_notice, deduction="1000", expectedRefund="8000")

    assert_fields(get_booking(head_client, active_booking), status="exited", advanceHeld="0.00")
    assert_fields(get_bed(head_client, bed), status="vacant", freeFrom=None)


def test_exit_stays_readable_as_a_statement(head_client, paid_notice):
    complete_exit(head_client, paid_notice, deduction="1000", expectedRefund="8000")

    assert_fields(
        get_notice(head_client, paid_notice),
        status="exited",
        checklist=CHECKLIST,
        advanceReceived="9000.00",
        deductionItems=[{"description": "Cupboard lock", "amount": "1000.00"}],
        refund="8000.00",
        refundMode="upi",
        completedByName="Harish",
    )


def test_refund_counts_only_the_advance_received(
    head_client, active_booking, approved_notice, pay_latest_due
):
    pay_latest_due("advance", amount="5000")
    pay_latest_due("rent")

    complete_exit(head_client, approved_notice, deduction="1000", expectedRefund="4000")

    [advance_due] = list_dues(head_client, active_booking, kind="advance")
    assert_fields(advance_due, waivedAmount="4000.00", balance="0.00")


def test_dues_above_the_advance_stay_collectable(
    head_client, active_booking, approved_notice, pay_latest_due
):
    pay_latest_due("advance")
    create_charge(head_client, active_booking, amount="3000")

    notice = complete_exit(head_client, approved_notice, deduction="1000")

    assert_fields(notice, refund="0.00", unpaidDueAmount="12000.00", outstandingAmount="4000.00")
    [balance] = list_items(head_client, "/balances")
    assert_fields(balance, bookingStatus="exited", outstandingAmount="4000.00")


def test_advance_pays_the_oldest_due_first(
    head_client, active_booking, approved_notice, pay_latest_due
):
    pay_latest_due("advance")
    create_charge(head_client, active_booking, amount="500", dueDate="2027-01-02")

    complete_exit(head_client, approved_notice)

    assert list_dues(head_client, active_booking, kind="rent")[0]["balance"] == "500.00"


def test_rent_paid_from_the_advance_is_not_money_received(
    head_client, approved_notice, pay_latest_due
):
    pay_latest_due("advance")

    complete_exit(head_client, approved_notice)

    assert_fields(
        get_json(head_client, "/dues/summary"), paidAmount="9000.00", receivedAmount="0.00"
    )


def test_changed_refund_is_refused_with_the_new_figure(head_client, active_booking, paid_notice):
    create_charge(head_client, active_booking, amount="500")

    response = post_exit(head_client, paid_notice, deduction="1000", expectedRefund="8000")

    assert_fields(response.json(), code="refund_changed", params={"refund": "₹7,500"})
    assert get_booking(head_client, active_booking)["status"] == "on_notice"


@pytest.mark.parametrize(
    ("today", "expected_date"), [("2027-01-25", "2027-01-25"), ("2027-03-01", "2027-02-19")]
)
def test_exited_on_defaults_to_the_earlier_of_today_and_the_exit_date(
    head_client, clock, approved_notice, today, expected_date
):
    set_today(clock, today)

    assert complete_exit(head_client, approved_notice)["exitedOn"] == expected_date


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"exitedOn": "2027-01-21"}, "exit_in_future"),
        ({"exitedOn": "2027-01-02"}, "exit_before_check_in"),
        ({"deduction": "-5"}, "amount_not_positive"),
        (
            {"deductionItems": [{"description": "Fire", "amount": "9999999"}] * 2},
            "number_too_large",
        ),
        ({"rentWaiver": "1"}, "rent_waiver_exceeds_balance"),
        ({"expectedRefund": "9000", "refundMode": None}, "required"),
    ],
)
def test_exit_rejects_invalid_input(head_client, paid_notice, overrides, expected_code):
    assert_error(post_exit(head_client, paid_notice, **overrides), expected_code)


def test_exit_requires_an_approved_notice(head_client, notice):
    assert_error(post_exit(head_client, notice), "notice_not_approved")


def test_settlement_bills_an_overstay_without_the_rent_job(head_client, clock, paid_notice):
    set_today(clock, "2027-03-10")

    settlement = get_settlement(head_client, paid_notice, exitedOn="2027-03-10", deductions="1,000")

    assert_fields(
        settlement, unpaidDueAmount="18000.00", refund="0.00", outstandingAmount="10000.00"
    )


def test_rent_dated_after_the_exit_is_waived(head_client, clock, active_booking, paid_notice):
    set_today(clock, "2027-02-10")

    complete_exit(head_client, paid_notice, exitedOn="2027-02-04", expectedRefund="9000")

    assert_fields(list_dues(head_client, active_booking)[-1], period="2027-02", status="waived")


def test_exited_booking_is_not_billed(
    head_client, resources, clock, active_booking, approved_notice
):
    complete_exit(head_client, approved_notice)
    set_today(clock, "2027-02-05")

    bill_monthly_rent(resources)

    assert len(list_dues(head_client, active_booking, kind="rent")) == 1


def test_settlement_reports_rent_paid_for_after_the_exit(
    head_client, active_booking, paid_notice, pay_latest_due
):
    head_client.post(f"/bookings/{active_booking['id']}/rent-dues")
    pay_latest_due("rent")

    assert_fields(
        get_settlement(head_client, paid_notice), refund="9000.00", prepaidRentAmount="9000.00"
    )


def test_voiding_rent_paid_for_after_the_exit_leaves_no_debt(
    head_client, active_booking, paid_notice, pay_latest_due
):
    head_client.post(f"/bookings/{active_booking['id']}/rent-dues")
    payment = pay_latest_due("rent")
    complete_exit(head_client, paid_notice, expectedRefund="9000")

    void_payment(head_client, payment)

    assert list_items(head_client, "/balances") == []


def test_rent_waiver_reduces_the_last_rent(
    head_client, active_booking, approved_notice, pay_latest_due
):
    pay_latest_due("advance")

    complete_exit(head_client, approved_notice, rentWaiver="3194", expectedRefund="3194")

    [rent_due] = list_dues(head_client, active_booking, kind="rent")
    assert_fields(rent_due, waivedAmount="3194.00", paidAmount="5806.00")


@pytest.mark.parametrize(("is_allowed", "expected_status"), [(False, 403), (True, 200)])
def test_manager_exit_needs_the_property_setting(
    owner_client, manager_client, property_, approved_notice, is_allowed, expected_status
):
    patch_property(owner_client, property_, managerCanCompleteExit=is_allowed)

    assert post_exit(manager_client, approved_notice).status_code == expected_status


@pytest.mark.parametrize(("rent_waiver", "expected_status"), [("0.00", 200), ("100", 403)])
def test_manager_exit_cannot_waive_rent(
    owner_client, manager_client, property_, approved_notice, rent_waiver, expected_status
):
    patch_property(owner_client, property_, managerCanCompleteExit=True)

    response = post_exit(manager_client, approved_notice, rentWaiver=rent_waiver)

    assert response.status_code == expected_status


def test_simultaneous_exits_charge_deductions_once(head_client, active_booking, approved_notice):
    call_concurrently([lambda: post_exit(head_client, approved_notice, deduction="1000")] * 3)

    assert len(list_dues(head_client, active_booking, kind="other")) == 1


def test_payment_during_an_exit_refuses_one_of_them(
    head_client, active_booking, approved_notice, pay_latest_due
):
    pay_latest_due("advance")
    [rent_due] = list_dues(head_client, active_booking, kind="rent")

    responses = call_concurrently(
        [
            lambda: post_payment(head_client, rent_due),
            lambda: post_exit(head_client, approved_notice),
        ]
    )

    assert [response.status_code for response in responses] in ([201, 422], [422, 200])


def test_advance_payment_cannot_be_voided_after_the_exit(
    head_client, approved_notice, pay_latest_due
):
    payment = pay_latest_due("advance")
    complete_exit(head_client, approved_notice)

    assert_error(post_void(head_client, payment), "advance_already_settled")


def test_voiding_an_advance_adjustment_adds_it_to_the_refund(
    head_client, active_booking, approved_notice, pay_latest_due
):
    pay_latest_due("advance")
    complete_exit(head_client, approved_notice)
    [rent_due] = list_dues(head_client, active_booking, kind="rent")
    [adjustment] = list_items(head_client, "/payments", dueId=rent_due["id"])

    void_payment(head_client, adjustment)

    assert_fields(
        get_notice(head_client, approved_notice), refund="9000.00", refundCorrection="9000.00"
    )
    assert list_dues(head_client, active_booking, kind="rent")[0]["balance"] == "9000.00"
