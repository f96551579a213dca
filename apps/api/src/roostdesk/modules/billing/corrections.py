"""Waivers and voids. The caller locks each `booking` and `due` that it passes."""

from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.money import ZERO_AMOUNT, format_rupees
from roostdesk.models import (
    Booking,
    BookingStatus,
    Due,
    DueKind,
    Notice,
    NoticeStatus,
    Payment,
    PaymentMode,
)
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.dues import describe_due, is_rent_due_after
from roostdesk.modules.billing.refunds import record_cancellation_refund


class WaiverCause(StrEnum):
    """Why the server waived an amount. The app has a text for each value."""

    CANCELLATION = auto()
    EXIT = auto()
    DAYS_NOT_STAYED = auto()


def waive_due(
    session: Session, *, actor: Actor, due: Due, amount: Decimal, reason: str | WaiverCause
) -> None:
    if amount > due.balance:
        raise errors.WaiverExceedsBalanceError(balance=format_rupees(due.balance))
    due.waived_amount += amount
    reason_key = "cause" if isinstance(reason, WaiverCause) else "reason"
    record_audit_event(
        session,
        actor=actor,
        action="due_waived",
        subject=due,
        details={"amount": amount, reason_key: reason, **describe_due(due)},
    )


def waive_balance(session: Session, *, actor: Actor, due: Due, cause: WaiverCause) -> None:
    if due.balance > 0:
        waive_due(session, actor=actor, due=due, amount=due.balance, reason=cause)


def void_payment(
    session: Session, *, actor: Actor, booking: Booking, payment_id: UUID, reason: str
) -> None:
    """Mark a payment of `booking` as void, and add its amount back to the balance of its due."""
    due_id = get_record(session, Payment, payment_id).due_id
    due = get_record(session, Due, due_id, for_update=True)
    payment = get_record(session, Payment, payment_id, for_update=True)
    if payment.voided_at is not None:
        raise errors.PaymentAlreadyVoidedError
    if booking.status is BookingStatus.EXITED and due.kind is DueKind.ADVANCE:
        raise errors.AdvanceAlreadySettledError

    payment.voided_at = get_now()
    payment.voided_by = actor.user_id
    payment.void_reason = reason
    due.paid_amount -= payment.amount
    record_audit_event(
        session,
        actor=actor,
        action="payment_voided",
        subject=payment,
        details={
            "payment_id": payment.id,
            "amount": payment.amount,
            "mode": payment.mode,
            "reason": reason,
            **describe_due(due),
        },
    )
    _revise_final_settlement(session, actor=actor, booking=booking, due=due, payment=payment)


def _revise_final_settlement(
    session: Session, *, actor: Actor, booking: Booking, due: Due, payment: Payment
) -> None:
    """Apply the voided `payment` to the cancellation or exit of `booking`, if it has ended."""
    if booking.status is BookingStatus.CANCELLED:
        refund = booking.cancellation_refund or ZERO_AMOUNT
        try:
            record_cancellation_refund(session, booking=booking, refund=refund)
        except errors.RefundExceedsReceivedError:
            raise errors.PaymentAlreadyReturnedError from None
        waive_balance(session, actor=actor, due=due, cause=WaiverCause.CANCELLATION)
    elif payment.mode is PaymentMode.ADVANCE_ADJUSTMENT:
        notice = session.scalars(
            select(Notice).where(
                Notice.booking_id == booking.id, Notice.status == NoticeStatus.EXITED
            )
        ).one()
        notice.refund += payment.amount
        notice.refund_correction += payment.amount
    elif booking.exited_on is not None and is_rent_due_after(due, booking.exited_on):
        waive_balance(session, actor=actor, due=due, cause=WaiverCause.EXIT)
