"""Rules for payments. The caller locks each due that it passes, which serializes its payments."""

from collections.abc import Iterator, Sequence
from datetime import date
from decimal import Decimal
from itertools import count
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.core.database import acquire_advisory_lock, fetch_rows
from roostdesk.core.errors import NotFoundError
from roostdesk.core.money import format_rupees
from roostdesk.models import Due, Payment, PaymentMode
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.dues import describe_due
from roostdesk.modules.billing.schemas import PaymentCreate

EXISTING_PAYMENTS_STATEMENT = select(
    Payment.id, Payment.due_id, Payment.amount, Payment.mode, Payment.paid_on, Payment.reference
).where(Payment.id.in_(bindparam("payment_ids")))
LAST_RECEIPT_NUMBER_STATEMENT = select(func.max(Payment.receipt_number).label("last_number")).where(
    Payment.property_id == bindparam("property_id")
)


def record_payments(
    session: Session, *, actor: Actor, dues: Sequence[Due], payloads: Sequence[PaymentCreate]
) -> list[UUID]:
    """Record money received, and return the ids. A payload with a known id must be identical."""
    due_by_id = {due.id: due for due in dues}
    if any(payload.due_id not in due_by_id for payload in payloads):
        raise NotFoundError
    if len({due.booking_id for due in dues}) > 1:
        raise errors.MultipleBookingsInBatchError

    payment_ids = [payload.id or uuid4() for payload in payloads]
    existing_rows = fetch_rows(session, EXISTING_PAYMENTS_STATEMENT, {"payment_ids": payment_ids})
    row_by_id = {row["id"]: row for row in existing_rows}
    receipt_numbers = lock_receipt_numbers(session, property_id=dues[0].property_id)
    for payment_id, payload in zip(payment_ids, payloads, strict=True):
        row = _build_row(payment_id, payload)
        if payment_id not in row_by_id:
            row_by_id[payment_id] = row
            apply_payment(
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
        elif row != row_by_id[payment_id]:
            raise errors.PaymentIdReusedError
    return payment_ids


def lock_receipt_numbers(session: Session, *, property_id: UUID) -> Iterator[int]:
    """Return the unused receipt numbers of `property_id`, in ascending order."""
    # The lock lasts until the commit, so the numbers of a property have no gaps or duplicates.
    acquire_advisory_lock(session, f"receipt_number:{property_id}")
    [row] = fetch_rows(session, LAST_RECEIPT_NUMBER_STATEMENT, {"property_id": property_id})
    return count((row["last_number"] or 0) + 1)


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


def _build_row(payment_id: UUID, payload: PaymentCreate) -> dict[str, object]:
    """Return the row that EXISTING_PAYMENTS_STATEMENT yields once `payload` is recorded."""
    return {
        "id": payment_id,
        "due_id": payload.due_id,
        "amount": payload.amount,
        "mode": payload.mode,
        "paid_on": payload.paid_on,
        "reference": payload.reference or None,
    }
