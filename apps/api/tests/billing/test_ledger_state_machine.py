"""Runs random sequences of operations through the API, and checks the ledger after each one."""

from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from roostdesk.core.clock import get_today
from roostdesk.modules.billing.jobs import bill_monthly_rent
from roostdesk.modules.bookings.jobs import check_in_due_bookings
from tests.support.billing import list_dues, post_charge, post_payment, record_payment
from tests.support.bookings import create_booking, patch_booking, post_booking
from tests.support.clock import TODAY, set_today
from tests.support.corrections import (
    post_cancellation,
    post_swap,
    post_transfer,
    post_void,
    post_waiver,
)
from tests.support.http import list_items
from tests.support.inventory import create_room
from tests.support.ledger_invariants import list_violated_invariants
from tests.support.notices import (
    complete_exit,
    create_approved_notice,
    get_settlement,
    post_notice,
    post_notice_action,
)
from tests.support.properties import create_property

BED_COUNT = 4
CURRENT_STATUSES = ["reserved", "active", "on_notice"]

amounts = st.decimals("0.01", "12000", places=2).map(str)
bed_indexes = st.integers(0, BED_COUNT - 1)
indexes = st.integers(0, 20)


def get_date(day_offset):
    return str(get_today() + timedelta(days=day_offset))


def assert_accepted_or_refused(response):
    assert response.status_code in (200, 201, 422), response.text


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, client, resources, clock):
        super().__init__()
        self.client = client
        self.resources = resources
        self.clock = clock
        set_today(clock, TODAY)
        self.last_rent_run_date = get_today()
        self.property = create_property(client)
        self.beds = create_room(client, self.property, sharing=BED_COUNT)["beds"]

    def select_item(self, path, index, **filters):
        items = list_items(self.client, path, propertyId=self.property["id"], **filters)
        return items[index % len(items)] if items else None

    def select_booking(self, index):
        return self.select_item("/bookings", index, status=CURRENT_STATUSES)

    def select_unpaid_due(self, index):
        # Dues of one date are listed by their random id, so they are sorted to replay the same.
        dues = list_dues(self.client, self.select_item("/bookings", index))
        unpaid_dues = [due for due in dues if Decimal(due["balance"]) > 0]
        unpaid_dues.sort(key=lambda due: (due["dueDate"], due["kind"], due["createdAt"]))
        return unpaid_dues[index % len(unpaid_dues)] if unpaid_dues else None

    @initialize(advance=amounts)
    def create_tenants(self, advance):
        create_booking(self.client, self.beds[0], checkInDate=get_date(-40))
        booking = create_booking(
            self.client, self.beds[1], checkInDate=get_date(-5), rent="4000", advance="12000"
        )
        record_payment(
            self.client, list_dues(self.client, booking, kind="advance")[0], amount=advance
        )
        create_approved_notice(self.client, booking)

    @rule(bed_index=bed_indexes, day_offset=st.integers(-90, 20), rent=amounts, advance=amounts)
    def book_bed(self, bed_index, day_offset, rent, advance):
        values = {"checkInDate": get_date(day_offset), "rent": rent, "advance": advance}
        assert_accepted_or_refused(post_booking(self.client, self.beds[bed_index], **values))

    @rule(index=indexes, rent=amounts)
    def change_rent(self, index, rent):
        if booking := self.select_booking(index):
            assert_accepted_or_refused(patch_booking(self.client, booking, rent=rent))

    @rule(index=indexes, bed_index=bed_indexes)
    def transfer_bed(self, index, bed_index):
        if booking := self.select_booking(index):
            assert_accepted_or_refused(post_transfer(self.client, booking, self.beds[bed_index]))

    @rule(index=indexes)
    def swap_beds(self, index):
        if booking := self.select_booking(index):
            assert_accepted_or_refused(
                post_swap(self.client, booking, self.select_booking(index + 1))
            )

    @rule(index=indexes, refund=st.just("0") | amounts)
    def cancel_booking(self, index, refund):
        if booking := self.select_booking(index):
            assert_accepted_or_refused(post_cancellation(self.client, booking, refund=refund))

    @rule(index=indexes, amount=amounts)
    def add_charge(self, index, amount):
        booking = self.select_item("/bookings", index)
        assert_accepted_or_refused(post_charge(self.client, booking, amount=amount))

    @rule(index=indexes)
    def bill_rent_early(self, index):
        if booking := self.select_booking(index):
            assert_accepted_or_refused(self.client.post(f"/bookings/{booking['id']}/rent-dues"))

    @rule(index=indexes, amount=amounts)
    def pay_due(self, index, amount):
        if due := self.select_unpaid_due(index):
            response = post_payment(
                self.client, due, amount=min(amount, due["balance"], key=Decimal)
            )
            assert response.status_code == 201, response.text

    @rule(index=indexes, amount=amounts)
    def waive_due(self, index, amount):
        if due := self.select_unpaid_due(index):
            assert_accepted_or_refused(post_waiver(self.client, due, amount=amount))

    @rule(index=indexes)
    def void_payment(self, index):
        assert_accepted_or_refused(post_void(self.client, self.select_item("/payments", index)))

    @rule(index=indexes, day_offset=st.integers(0, 40))
    def submit_notice(self, index, day_offset):
        if booking := self.select_booking(index):
            dates = {"noticeDate": get_date(0), "exitDate": get_date(day_offset)}
            assert_accepted_or_refused(post_notice(self.client, booking, **dates))

    @rule(index=indexes, action=st.sampled_from(["approve", "reject", "withdraw"]))
    def decide_notice(self, index, action):
        notice = self.select_item("/notices", index)
        assert_accepted_or_refused(post_notice_action(self.client, notice, action, reason="Other"))

    @rule(index=indexes, deduction=amounts)
    def complete_exit(self, index, deduction):
        if notice := self.select_item("/notices", index, status="approved"):
            refund = get_settlement(self.client, notice, deductions=deduction)["refund"]
            complete_exit(self.client, notice, deduction=deduction, expectedRefund=refund)

    @rule(day_count=st.integers(1, 45))
    def advance_clock(self, day_count):
        set_today(self.clock, get_date(day_count))

    @rule()
    def run_jobs(self):
        check_in_due_bookings(self.resources)
        bill_monthly_rent(self.resources)
        self.last_rent_run_date = get_today()

    @invariant()
    def check_ledger(self):
        assert (
            list_violated_invariants(self.resources, last_rent_run_date=self.last_rent_run_date)
            == []
        )


def test_ledger_invariants_hold_after_every_operation(owner_client, resources, clock):
    @seed(1)
    def create_machine():
        return LedgerMachine(owner_client, resources, clock)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=25,
            stateful_step_count=40,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
