"""Cancels a stay that did not happen. The caller locks the `booking` that it passes."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now, get_today
from roostdesk.core.money import ZERO_AMOUNT
from roostdesk.models import Bed, BedStatus, Booking, BookingStatus, Due, Notice, NoticeStatus
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.billing.corrections import WaiverCause, waive_balance
from roostdesk.modules.billing.dues import lock_dues
from roostdesk.modules.billing.refunds import record_cancellation_refund
from roostdesk.modules.bookings import errors
from roostdesk.modules.bookings.schemas import BookingCancel
from roostdesk.modules.inventory.beds import set_bed_status


def cancel_booking(
    session: Session, *, actor: Actor, booking: Booking, payload: BookingCancel
) -> None:
    if not booking.is_current:
        raise errors.BookingEndedError
    bed = get_record(session, Bed, booking.bed_id, for_update=True)
    dues = lock_dues(session, Due.booking_id == booking.id)
    if booking.status is not BookingStatus.RESERVED and any(due.paid_amount for due in dues):
        actor.require_permission(Permission.COMPLETE_EXIT, booking.property_id)

    record_cancellation_refund(session, booking=booking, refund=payload.refund or ZERO_AMOUNT)
    for due in dues:
        waive_balance(session, actor=actor, due=due, cause=WaiverCause.CANCELLATION)
    notice = session.scalar(select(Notice).where(Notice.booking_id == booking.id, Notice.is_open))
    if notice is not None:
        withdraw_notice(session, actor=actor, booking=booking, notice=notice)

    booking.status = BookingStatus.CANCELLED
    booking.cancelled_at = get_now()
    booking.cancelled_on = get_today()
    booking.cancellation_reason = payload.reason
    set_bed_status(session, bed=bed, status=BedStatus.VACANT)
    record_audit_event(
        session,
        actor=actor,
        action="booking_cancelled",
        subject=booking,
        details={"reason": payload.reason, "refund": booking.cancellation_refund},
    )


def withdraw_notice(session: Session, *, actor: Actor, booking: Booking, notice: Notice) -> None:
    """Withdraw the open `notice`, which returns `booking` to active."""
    notice.status = NoticeStatus.WITHDRAWN
    booking.status = BookingStatus.ACTIVE
    booking.expected_exit_date = None
    record_audit_event(
        session,
        actor=actor,
        action="notice_withdrawn",
        subject=notice,
        details={"notice_id": notice.id},
    )
