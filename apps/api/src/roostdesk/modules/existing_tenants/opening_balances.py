"""Reads and corrects the advance held and the outstanding amount of an existing tenant."""

from datetime import date
from decimal import Decimal

from sqlalchemy import and_, select, update
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.database import fetch_aggregates
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.models import Booking, Due, DueKind, Payment, PaymentMode, Property
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing.dues import lock_dues, set_due_amount
from roostdesk.modules.billing.payments import apply_payment
from roostdesk.modules.billing.totals import sum_amounts
from roostdesk.modules.bookings.errors import BookingEndedError
from roostdesk.modules.existing_tenants.errors import NotExistingTenantError
from roostdesk.modules.existing_tenants.rows import calculate_opening_due_date
from roostdesk.modules.existing_tenants.schemas import (
    OpeningBalancesResponse,
    OpeningBalancesUpdate,
)

IS_OPENING_PAYMENT = and_(Payment.mode == PaymentMode.OPENING_BALANCE, Payment.voided_at.is_(None))
# Every other due of this kind is a charge, which requires a description.
IS_OPENING_DUE = and_(Due.kind == DueKind.OTHER, Due.description.is_(None))
# The app matches this exact text to translate it.
CORRECTION_VOID_REASON = "Advance held was corrected"


def get_opening_balances(session: Session, *, booking: Booking) -> OpeningBalancesResponse:
    if not booking.is_existing_tenant:
        raise NotExistingTenantError
    amounts = fetch_aggregates(
        session,
        select(sum_amounts(Payment.amount).label("advance_held")).where(
            Payment.booking_id == booking.id, IS_OPENING_PAYMENT
        ),
        select(sum_amounts(Due.amount).label("outstanding_amount")).where(
            Due.booking_id == booking.id, IS_OPENING_DUE
        ),
    )
    return OpeningBalancesResponse.model_validate(amounts)


def correct_opening_balances(
    session: Session, *, actor: Actor, booking: Booking, payload: OpeningBalancesUpdate
) -> None:
    """Apply each amount of `payload` that differs. The caller locks `booking`."""
    if not booking.is_current:
        raise BookingEndedError
    lock_dues(session, Due.booking_id == booking.id)
    previous = get_opening_balances(session, booking=booking)

    def record_correction(action: str, amount: Decimal, previous_amount: Decimal) -> None:
        details = {"amount": amount, "previous_amount": previous_amount}
        record_audit_event(session, actor=actor, action=action, subject=booking, details=details)

    advance_held, outstanding_amount = payload.advance_held, payload.outstanding_amount
    if advance_held is not None and advance_held != previous.advance_held:
        _set_advance_held(session, actor=actor, booking=booking, amount=advance_held)
        record_correction("advance_held_corrected", advance_held, previous.advance_held)
    if outstanding_amount is not None and outstanding_amount != previous.outstanding_amount:
        _set_outstanding_amount(session, booking=booking, amount=outstanding_amount)
        record_correction("opening_due_corrected", outstanding_amount, previous.outstanding_amount)


def _set_advance_held(session: Session, *, actor: Actor, booking: Booking, amount: Decimal) -> None:
    """Void the opening payment and record another, since a payment is never edited."""
    due = session.scalar(
        select(Due).where(Due.booking_id == booking.id, Due.kind == DueKind.ADVANCE)
    )
    if due is None:
        due = _create_empty_due(session, booking, DueKind.ADVANCE, booking.check_in_date)

    voided_amounts = session.scalars(
        update(Payment)
        .where(Payment.due_id == due.id, IS_OPENING_PAYMENT)
        .values(voided_at=get_now(), voided_by=actor.user_id, void_reason=CORRECTION_VOID_REASON)
        .returning(Payment.amount)
    )
    due.paid_amount -= sum(voided_amounts)
    booking.advance = due.amount = due.paid_amount + due.waived_amount + amount
    if amount:
        apply_payment(
            session,
            actor=actor,
            due=due,
            amount=amount,
            mode=PaymentMode.OPENING_BALANCE,
            paid_on=due.due_date,
        )


def _set_outstanding_amount(session: Session, *, booking: Booking, amount: Decimal) -> None:
    due = session.scalar(select(Due).where(Due.booking_id == booking.id, IS_OPENING_DUE))
    if due is None:
        due_date = calculate_opening_due_date(
            check_in_date=booking.check_in_date,
            first_billing_period=booking.first_billing_period,
            rent_due_day=get_record(session, Property, booking.property_id).rent_due_day,
        )
        due = _create_empty_due(session, booking, DueKind.OTHER, due_date)
    set_due_amount(due, amount, field_name="outstandingAmount")


def _create_empty_due(session: Session, booking: Booking, kind: DueKind, due_date: date) -> Due:
    due = Due(
        property_id=booking.property_id,
        booking_id=booking.id,
        kind=kind,
        due_date=due_date,
        amount=ZERO_AMOUNT,
    )
    session.add(due)
    session.flush()
    return due
