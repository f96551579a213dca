"""The database rows that represent an existing tenant."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta

from roostdesk.core.clock import get_period_bounds, get_today
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.models import (
    AuditEvent,
    Base,
    Booking,
    BookingSource,
    BookingStatus,
    Due,
    DueKind,
    Payment,
    PaymentMode,
    Property,
)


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


class TenantRows:
    """Collects the rows of many tenants. `rows_by_model` is in foreign key order."""

    def __init__(self, property_: Property, *, user_id: UUID, first_billing_period: str) -> None:
        self._property = property_
        self._user_id = user_id
        self._first_billing_period = first_billing_period
        self.rows_by_model: dict[type[Base], list[dict[str, object]]] = {
            Booking: [],
            Due: [],
            Payment: [],
            AuditEvent: [],
        }

    def add_tenant(self, tenant: ExistingTenant, *, bed_id: UUID) -> UUID:
        """Return the id of the booking. A balance of 0 gets no due."""
        booking_id = self._add_row(
            Booking,
            bed_id=bed_id,
            source=BookingSource.OFFLINE,
            status=BookingStatus.ACTIVE,
            tenant_name=tenant.name,
            tenant_phone=tenant.phone,
            check_in_date=tenant.check_in_date,
            rent=tenant.rent,
            advance=tenant.advance_held,
            first_billing_period=self._first_billing_period,
            is_existing_tenant=True,
        )
        if tenant.advance_held:
            self._add_advance(booking_id, tenant)
        if tenant.outstanding_amount:
            self._add_opening_due(booking_id, tenant)
        self._add_row(
            AuditEvent,
            booking_id=booking_id,
            actor_id=self._user_id,
            action="existing_tenant_added",
            details={
                "rent": str(tenant.rent),
                "advanceHeld": str(tenant.advance_held),
                "outstandingAmount": str(tenant.outstanding_amount),
                "firstBillingPeriod": self._first_billing_period,
            },
        )
        return booking_id

    def _add_advance(self, booking_id: UUID, tenant: ExistingTenant) -> None:
        due_id = self._add_row(
            Due,
            booking_id=booking_id,
            kind=DueKind.ADVANCE,
            due_date=tenant.check_in_date,
            amount=tenant.advance_held,
            paid_amount=tenant.advance_held,
        )
        self._add_row(
            Payment,
            booking_id=booking_id,
            due_id=due_id,
            due_kind=DueKind.ADVANCE,
            amount=tenant.advance_held,
            mode=PaymentMode.OPENING_BALANCE,
            paid_on=tenant.check_in_date,
            recorded_by=self._user_id,
        )

    def _add_opening_due(self, booking_id: UUID, tenant: ExistingTenant) -> None:
        due_date = calculate_opening_due_date(
            check_in_date=tenant.check_in_date,
            first_billing_period=self._first_billing_period,
            rent_due_day=self._property.rent_due_day,
        )
        self._add_row(
            Due,
            booking_id=booking_id,
            kind=DueKind.OTHER,
            due_date=due_date,
            amount=tenant.outstanding_amount,
            paid_amount=ZERO_AMOUNT,
        )

    def _add_row(self, model: type[Base], **values: object) -> UUID:
        row_id = uuid4()
        self.rows_by_model[model].append({"id": row_id, "property_id": self._property.id, **values})
        return row_id
