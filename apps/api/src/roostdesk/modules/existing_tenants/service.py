"""Adds tenants who already live in a property, with their balances and no past rent dues."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_period_bounds, get_today
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.models import (
    Bed,
    BedStatus,
    Booking,
    BookingSource,
    BookingStatus,
    Due,
    DueKind,
    Payment,
    PaymentMode,
    Property,
)
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing.rent import generate_rent_dues
from roostdesk.modules.bookings.errors import BedNotAvailableError
from roostdesk.modules.existing_tenants import errors
from roostdesk.modules.inventory.beds import set_bed_status


@dataclass(frozen=True, slots=True)
class ExistingTenant:
    name: str
    phone: str
    check_in_date: date
    rent: Decimal
    advance_held: Decimal
    outstanding_amount: Decimal


def add_existing_tenants(
    session: Session,
    *,
    actor: Actor,
    property_: Property,
    tenant_by_bed: Mapping[Bed, ExistingTenant],
    first_billing_period: str,
) -> list[Booking]:
    """Create one active booking per bed. The caller has locked or has just added each bed.

    Each flush inserts the rows of all tenants in batches.
    """
    validate_first_billing_period(first_billing_period)
    for bed, tenant in tenant_by_bed.items():
        validate_check_in_date(tenant.check_in_date)
        if bed.status is not BedStatus.VACANT:
            raise BedNotAvailableError
        set_bed_status(session, bed=bed, status=BedStatus.OCCUPIED)
    session.flush()

    tenant_by_booking = {
        _build_booking(bed, tenant, first_billing_period): tenant
        for bed, tenant in tenant_by_bed.items()
    }
    session.add_all(tenant_by_booking)
    session.flush()

    _insert_advances(session, actor=actor, bookings=list(tenant_by_booking))
    for booking, tenant in tenant_by_booking.items():
        if tenant.outstanding_amount:
            session.add(build_opening_due(booking, property_, amount=tenant.outstanding_amount))
        record_audit_event(
            session,
            actor=actor,
            action="existing_tenant_added",
            subject=booking,
            details={
                "rent": tenant.rent,
                "advance_held": tenant.advance_held,
                "outstanding_amount": tenant.outstanding_amount,
                "first_billing_period": first_billing_period,
            },
        )
    session.flush()
    generate_rent_dues(session, booking_ids=[booking.id for booking in tenant_by_booking])
    return list(tenant_by_booking)


def validate_first_billing_period(period: str) -> None:
    today = get_today()
    if period not in (format_period(today), format_period(today + relativedelta(months=1))):
        raise errors.InvalidFirstBillingPeriodError


def validate_check_in_date(check_in_date: date) -> None:
    if check_in_date > get_today():
        raise errors.CheckInInFutureError


def build_advance_due(booking: Booking, *, amount: Decimal) -> Due:
    """Build a fully paid advance due. The caller adds the payment of `amount`."""
    return Due(
        id=uuid4(),
        property_id=booking.property_id,
        booking_id=booking.id,
        kind=DueKind.ADVANCE,
        due_date=booking.check_in_date,
        amount=amount,
        paid_amount=amount,
        waived_amount=ZERO_AMOUNT,
    )


def build_opening_due(booking: Booking, property_: Property, *, amount: Decimal) -> Due:
    """Build the due for what was outstanding: the only one of kind OTHER with no description.

    It is dated at the rent day before first_billing_period, so that it precedes every rent due.
    The date is clamped between check-in and today.
    """
    first_billed_day, _ = get_period_bounds(booking.first_billing_period)
    previous_rent_date = first_billed_day + relativedelta(months=-1, day=property_.rent_due_day)
    return Due(
        id=uuid4(),
        property_id=booking.property_id,
        booking_id=booking.id,
        kind=DueKind.OTHER,
        due_date=min(max(previous_rent_date, booking.check_in_date), get_today()),
        amount=amount,
        paid_amount=ZERO_AMOUNT,
        waived_amount=ZERO_AMOUNT,
    )


def _build_booking(bed: Bed, tenant: ExistingTenant, first_billing_period: str) -> Booking:
    return Booking(
        property_id=bed.property_id,
        bed_id=bed.id,
        source=BookingSource.OFFLINE,
        status=BookingStatus.ACTIVE,
        tenant_name=tenant.name,
        tenant_phone=tenant.phone,
        check_in_date=tenant.check_in_date,
        rent=tenant.rent,
        advance=tenant.advance_held,
        first_billing_period=first_billing_period,
        is_existing_tenant=True,
    )


def _insert_advances(session: Session, *, actor: Actor, bookings: list[Booking]) -> None:
    dues = [
        build_advance_due(booking, amount=booking.advance)
        for booking in bookings
        if booking.advance
    ]
    session.add_all(dues)
    session.flush()
    session.add_all(
        Payment(
            property_id=due.property_id,
            booking_id=due.booking_id,
            due_id=due.id,
            due_kind=due.kind,
            amount=due.amount,
            mode=PaymentMode.OPENING_BALANCE,
            paid_on=due.due_date,
            recorded_by=actor.user_id,
        )
        for due in dues
    )
    session.flush()
