"""Rules for dues. The caller locks each `booking` that it passes."""

from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, insert, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_now
from roostdesk.core.money import ZERO_AMOUNT, format_rupees
from roostdesk.models import Booking, BookingStatus, Due, DueKind
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.schemas import ChargeCreate

LOCKING_DUE_SELECT = (
    select(Due)
    .order_by(Due.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
LOCK_DUES_BY_ID_STATEMENT = LOCKING_DUE_SELECT.where(Due.id.in_(bindparam("due_ids")))
INSERT_DUES_STATEMENT = insert(Due)


def lock_dues(session: Session, *conditions: ColumnElement[bool]) -> list[Due]:
    """Load and lock the dues that match `conditions`, in order of id."""
    return list(session.scalars(LOCKING_DUE_SELECT.where(*conditions)))


def lock_dues_by_id(session: Session, *, due_ids: list[UUID]) -> list[Due]:
    return list(session.scalars(LOCK_DUES_BY_ID_STATEMENT, {"due_ids": due_ids}))


def describe_due(due: Due) -> dict[str, object]:
    """Return the audit event details that identify `due`."""
    return {"due_kind": due.kind, "due_period": due.period, "due_description": due.description}


def is_rent_due_after(due: Due, day: date) -> bool:
    return due.kind is DueKind.RENT and due.due_date > day


def create_check_in_dues(session: Session, *, booking: Booking, first_rent_amount: Decimal) -> None:
    """Create the advance due and the first rent due, both dated at check-in."""
    shared_values = {
        "property_id": booking.property_id,
        "booking_id": booking.id,
        "due_date": booking.check_in_date,
    }
    period = booking.first_billing_period
    advance_due = {"kind": DueKind.ADVANCE, "period": None, "amount": booking.advance}
    rent_due = {"kind": DueKind.RENT, "period": period, "amount": first_rent_amount}
    session.connection().execute(
        INSERT_DUES_STATEMENT, [shared_values | advance_due, shared_values | rent_due]
    )


def update_check_in_dues(
    session: Session, *, booking: Booking, first_rent_amount: Decimal | None
) -> None:
    """Align both check-in dues and first_billing_period with an edited, reserved `booking`.

    A `first_rent_amount` of None keeps the amount of the first rent due.
    """
    dues = lock_dues(session, Due.booking_id == booking.id)
    due_by_key = {(due.kind, due.period): due for due in dues}
    advance_due = due_by_key[DueKind.ADVANCE, None]
    rent_due = due_by_key[DueKind.RENT, booking.first_billing_period]

    set_due_amount(advance_due, booking.advance, field_name="advance")
    set_due_amount(rent_due, first_rent_amount or rent_due.amount, field_name="rent")
    advance_due.due_date = rent_due.due_date = booking.check_in_date
    booking.first_billing_period = rent_due.period = format_period(booking.check_in_date)


def create_charge(
    session: Session, *, actor: Actor, booking: Booking, payload: ChargeCreate
) -> Due:
    if booking.status is BookingStatus.CANCELLED:
        raise errors.BookingCancelledError
    # With these defaults set, the due is usable before a flush, and several charges share one.
    due = Due(
        id=uuid4(),
        created_at=get_now(),
        paid_amount=ZERO_AMOUNT,
        waived_amount=ZERO_AMOUNT,
        property_id=booking.property_id,
        booking_id=booking.id,
        kind=DueKind.OTHER,
        description=payload.description,
        amount=payload.amount,
        due_date=payload.due_date,
    )
    session.add(due)
    record_audit_event(
        session,
        actor=actor,
        action="charge_added",
        subject=due,
        details={"due_id": due.id, "amount": due.amount, "description": due.description},
    )
    return due


def set_due_amount(due: Due, amount: Decimal, *, field_name: str) -> None:
    settled_amount = due.paid_amount + due.waived_amount
    if amount < settled_amount:
        raise errors.AmountBelowPaidError(
            field_name=field_name, amount=format_rupees(settled_amount)
        )
    due.amount = amount
