"""Rules for payments. The caller locks each due that it passes, which serializes its payments."""

from collections.abc import Iterator, Sequence
from datetime import date
from decimal import Decimal
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.core.database import acquire_advisory_lock
from roostdesk.core.errors import NotFoundError
from roostdesk.core.money import format_rupees
from roostdesk.models import Due, Payment, PaymentMode
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.dues import describe_due
from roostdesk.modules.billing.schemas import PaymentCreate

EXISTING_PAYMENTS_STATEMENT = select(Payment).where(Payment.id.in_(bindparam("payment_ids")))
LAST_RECEIPT_NUMBER_STATEMENT = select(func.max(Payment.receipt_number)).where(
    Payment.property_id == bindparam("property_id")
)


def record_payments(
    session: Session, *, actor: Actor, dues: Sequence[Due], payloads: Sequence[PaymentCreate]
) -> list[Payment]:
    """Record money received. A payload whose id exists yields that payment, if it is identical."""
    due_by_id = {due.id: due for due in dues}
    if any(payload.due_id not in due_by_id for payload in payloads):
        raise NotFoundError
    if len({due.booking_id for due in dues}) > 1:
        raise errors.MultipleBookingsInBatchError

    payment_ids = [payload.id or uuid4() for payload in payloads]
    existing_payments = session.scalars(EXISTING_PAYMENTS_STATEMENT, {"payment_ids": payment_ids})
    payment_by_id = {payment.id: payment for payment in existing_payments}
    receipt_numbers = lock_receipt_numbers(session, property_id=dues[0].property_id)
    for payment_id, payload in zip(payment_ids, payloads, strict=True):
        if payment_id not in payment_by_id:
            payment_by_id[payment_id] = apply_payment(
                session,
                actor=actor,
                due=due_by_id[payload.due_id],
                amount=payload.amount,
                mode=PaymentMode(payload.mode),
                paid_on=payload.paid_on,
                reference=payload.reference or None,
                receipt_number=next(receipt_numbers),
                payment_id=payment_id,
            )
        elif not _is_same_payment(payment_by_id[payment_id], payload):
            raise errors.PaymentIdReusedError
    return [payment_by_id[payment_id] for payment_id in payment_ids]


def lock_receipt_numbers(session: Session, *, property_id: UUID) -> Iterator[int]:
    """Return the unused receipt numbers of `property_id`, in ascending order."""
    # The lock lasts until the commit, so the numbers of a property have no gaps or duplicates.
    acquire_advisory_lock(session, f"receipt_number:{property_id}")
    last_number = session.scalar(LAST_RECEIPT_NUMBER_STATEMENT, {"property_id": property_id})
    return count((last_number or 0) + 1)


def apply_payment(
    session: Session,
    *,
    actor: Actor,
    due: Due,
    amount: Decimal,
    mode: PaymentMode,
    paid_on: date,
    reference: str | None = None,
    receipt_number: int | None = None,
    payment_id: UUID | None = None,
) -> Payment:
    """Add a payment and raise `due.paid_amount`. Only a system `mode` has no `receipt_number`."""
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
        receipt_number=receipt_number,
        recorded_by=actor.user_id,
    )
    due.paid_amount += amount
    session.add(payment)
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


def _is_same_payment(payment: Payment, payload: PaymentCreate) -> bool:
    return (
        payment.due_id == payload.due_id
        and payment.amount == payload.amount
        and payment.mode is PaymentMode(payload.mode)
        and payment.paid_on == payload.paid_on
        and payment.reference == (payload.reference or None)
    )
