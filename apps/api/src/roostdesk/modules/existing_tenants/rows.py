"""The database rows that represent an existing tenant."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta

from roostdesk.core.clock import get_period_bounds, get_today
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.models import BookingSource, BookingStatus, DueKind, PaymentMode, Property

Row = dict[str, object]


@dataclass(frozen=True, slots=True)
class ExistingTenant:
    name: str
    phone: str
    check_in_date: date
    rent: Decimal
    advance_held: Decimal
    outstanding_amount: Decimal


def calculate_opening_due_date(
    *, check_in_date: date, first_billing_period: str, rent_due_day: int
) -> date:
    """Return the rent day before `first_billing_period`, clamped between check-in and today.

    That makes the outstanding amount the oldest due, which a payment settles first.
    """
    first_billed_day, _ = get_period_bounds(first_billing_period)
    previous_rent_date = first_billed_day + relativedelta(months=-1, day=rent_due_day)
    return min(max(previous_rent_date, check_in_date), get_today())


@dataclass(frozen=True, slots=True)
class Stay:
    """A tenant in a bed, with the ids by which their rows refer to each other."""

    tenant: ExistingTenant
    bed_id: UUID
    booking_id: UUID = field(default_factory=uuid4)
    advance_due_id: UUID = field(default_factory=uuid4)


@dataclass(frozen=True)
class TenantRows:
    """Yields rows one at a time, which bounds an import's memory. A balance of 0 gets no due."""

    stays: Sequence[Stay]
    property_: Property
    user_id: UUID
    first_billing_period: str

    def iterate_bookings(self) -> Iterator[Row]:
        for stay in self.stays:
            yield self._build_row(
                id=stay.booking_id,
                bed_id=stay.bed_id,
                source=BookingSource.OFFLINE,
                status=BookingStatus.ACTIVE,
                tenant_name=stay.tenant.name,
                tenant_phone=stay.tenant.phone,
                check_in_date=stay.tenant.check_in_date,
                rent=stay.tenant.rent,
                advance=stay.tenant.advance_held,
                first_billing_period=self.first_billing_period,
                is_existing_tenant=True,
            )

    def iterate_dues(self) -> Iterator[Row]:
        for stay in self.stays:
            if stay.tenant.advance_held:
                yield self._build_advance_due(stay)
            if stay.tenant.outstanding_amount:
                yield self._build_opening_due(stay)

    def iterate_payments(self) -> Iterator[Row]:
        for stay in self.stays:
            if stay.tenant.advance_held:
                yield self._build_row(
                    id=uuid4(),
                    booking_id=stay.booking_id,
                    due_id=stay.advance_due_id,
                    due_kind=DueKind.ADVANCE,
                    amount=stay.tenant.advance_held,
                    mode=PaymentMode.OPENING_BALANCE,
                    paid_on=stay.tenant.check_in_date,
                    recorded_by=self.user_id,
                )

    def iterate_audit_events(self) -> Iterator[Row]:
        for stay in self.stays:
            yield self._build_row(
                id=uuid4(),
                booking_id=stay.booking_id,
                actor_id=self.user_id,
                action="existing_tenant_added",
                details={
                    "rent": str(stay.tenant.rent),
                    "advanceHeld": str(stay.tenant.advance_held),
                    "outstandingAmount": str(stay.tenant.outstanding_amount),
                    "firstBillingPeriod": self.first_billing_period,
                },
            )

    def _build_advance_due(self, stay: Stay) -> Row:
        return self._build_row(
            id=stay.advance_due_id,
            booking_id=stay.booking_id,
            kind=DueKind.ADVANCE,
            due_date=stay.tenant.check_in_date,
            amount=stay.tenant.advance_held,
            paid_amount=stay.tenant.advance_held,
        )

    def _build_opening_due(self, stay: Stay) -> Row:
        due_date = calculate_opening_due_date(
            check_in_date=stay.tenant.check_in_date,
            first_billing_period=self.first_billing_period,
            rent_due_day=self.property_.rent_due_day,
        )
        return self._build_row(
            id=uuid4(),
            booking_id=stay.booking_id,
            kind=DueKind.OTHER,
            due_date=due_date,
            amount=stay.tenant.outstanding_amount,
            paid_amount=ZERO_AMOUNT,
        )

    def _build_row(self, **values: object) -> Row:
        return {"property_id": self.property_.id, **values}
