"""A rent due that is created before its due day, for a tenant who pays early."""

from datetime import date

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_period_bounds, get_today
from roostdesk.models import Booking, Due, DueKind, Property
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.dues import describe_due
from roostdesk.modules.billing.rent import BILLABLE_STATUSES

MAX_MONTHS_AHEAD = 12


def create_next_rent_due(
    session: Session, *, actor: Actor, booking: Booking, expected_period: str | None
) -> Due:
    """Bill the first unbilled month of the locked `booking`.

    If `expected_period` is already billed, return its due and create nothing.
    """
    if booking.status not in BILLABLE_STATUSES:
        raise errors.BookingNotBillableError
    rent_dues = session.scalars(
        select(Due).where(Due.booking_id == booking.id, Due.kind == DueKind.RENT)
    )
    due_by_period = {due.period: due for due in rent_dues}
    if expected_period in due_by_period:
        return due_by_period[expected_period]

    first_day, _ = get_period_bounds(booking.first_billing_period)
    while format_period(first_day) in due_by_period:
        first_day += relativedelta(months=1)
    _validate_month(first_day, expected_period)

    rent_due_day = get_record(session, Property, booking.property_id).rent_due_day
    due = Due(
        property_id=booking.property_id,
        booking_id=booking.id,
        kind=DueKind.RENT,
        period=format_period(first_day),
        due_date=first_day.replace(day=rent_due_day),
        amount=booking.rent,
    )
    session.add(due)
    session.flush()
    details = {"amount": due.amount, **describe_due(due)}
    record_audit_event(session, actor=actor, action="rent_due_added", subject=due, details=details)
    return due


def _validate_month(first_day: date, expected_period: str | None) -> None:
    if expected_period not in (None, format_period(first_day)):
        raise errors.EarlierRentNotBilledError
    if first_day > get_today() + relativedelta(months=MAX_MONTHS_AHEAD):
        raise errors.RentTooFarAheadError(months=MAX_MONTHS_AHEAD)
