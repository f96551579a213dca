"""Rules for payments. The caller locks each due that it passes, which serializes its payments."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.core.database import acquire_advisory_lock
from roostdesk.core.errors import NotFoundError
from roostdesk.core.money import format_rupees
from roostdesk.models import Due, Payment, PaymentMode
from roostdesk.models.billing import SYSTEM_PAYMENT_MODES
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.dues import describe_due
from roostdesk.modules.billing.schemas import PaymentCreate


def record_payment(session: Session, *, actor: Actor, due: Due, payload: PaymentCreate) -> Payment:
    """Record money received, or return the identical payment that already has `payload.id`."""
    existing_payment = session.get(Payment, payload.id) if payload.id else None
    if existing_payment is not None:
        if not _is_same_payment(existing_payment, payload):
            raise errors.PaymentIdReusedError
        return existing_payment
    return apply_payment(
        session,
        actor=actor,
        due=due,
        amount=payload.amount,
        mode=PaymentMode(payload.mode),
        paid_on=payload.paid_on,
        reference=payload.reference or None,
        payment_id=payload.id,
    )


def record_payment_batch(
    session: Session, *, actor: Actor, dues: Sequence[Due], payloads: Sequence[PaymentCreate]
) -> list[Payment]:
    due_by_id = {due.id: due for due in dues}
    if any(payload.due_id not in due_by_id for payload in payloads):
        raise NotFoundError
    if len({due.booking_id for due in dues}) > 1:
        raise errors.MultipleBookingsInBatchError
    return [
        record_payment(session, actor=actor, due=due_by_id[payload.due_id], payload=payload)
        for payload in payloads
    ]


def apply_payment(
    session: Session,
    *,
    actor: Actor,
    due: Due,
    amount: Decimal,
    mode: PaymentMode,
    paid_on: date,
    reference: str | None = None,
    payment_id: UUID | None = None,
) -> Payment:
    """Insert a payment of any `mode`, system modes included, and add it to `due.paid_amount`."""
    if paid_on > get_today():
        raise errors.PaymentDateInFutureError
    if amount > due.balance:
        raise errors.PaymentExceedsBalanceError(balance=format_rupees(due.balance))

    payment = Payment(
        id=payment_id or uuid4(),
        property_id=due.property_id,
        booking_id=due.booking_id,
        due_id=due.id,
        due_kind=due.kind,
        amount=amount,
        mode=mode,
        paid_on=paid_on,
        reference=reference,
        recorded_by=actor.user_id,
    )
    if mode not in SYSTEM_PAYMENT_MODES:
        payment.receipt_number = _allocate_receipt_number(session, property_id=due.property_id)
    due.paid_amount += amount
    session.add(payment)
    session.flush()
    record_audit_event(
        session,
        actor=actor,
        action="payment_recorded",
        subject=payment,
        details={
            "payment_id": payment.id,
            "amount": amount,
            "mode": mode,
            "paid_on": paid_on,
            **describe_due(due),
        },
    )
    return payment


def _allocate_receipt_number(session: Session, *, property_id: UUID) -> int:
    # The lock lasts until the commit, so the numbers of a property have no gaps or duplicates.
    acquire_advisory_lock(session, f"receipt_number:{property_id}")
    last_number = session.scalar(
        select(func.max(Payment.receipt_number)).where(Payment.property_id == property_id)
    )
    return (last_number or 0) + 1


def _is_same_payment(payment: Payment, payload: PaymentCreate) -> bool:
    return (
        payment.due_id == payload.due_id
        and payment.amount == payload.amount
        and payment.mode is PaymentMode(payload.mode)
        and payment.paid_on == payload.paid_on
        and payment.reference == (payload.reference or None)
    )
