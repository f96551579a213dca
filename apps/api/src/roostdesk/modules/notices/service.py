"""Rules for notices. The caller locks `booking` first and then loads its `notice`."""

from datetime import date

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.models import (
    Booking,
    BookingStatus,
    Notice,
    NoticeStatus,
    NotificationKind,
    Property,
)
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.bookings import cancellation
from roostdesk.modules.notices import errors
from roostdesk.modules.notices.schemas import NoticeCreate, NoticeUpdate
from roostdesk.modules.notifications.service import notify_members


def create_notice(
    session: Session, *, actor: Actor, booking: Booking, payload: NoticeCreate
) -> Notice:
    if booking.status not in (BookingStatus.ACTIVE, BookingStatus.ON_NOTICE):
        raise errors.BookingNotActiveError
    if session.scalar(select(exists().where(Notice.booking_id == booking.id, Notice.is_open))):
        raise errors.NoticeAlreadyOpenError
    _validate_dates(booking, notice_date=payload.notice_date, exit_date=payload.exit_date)

    notice = Notice(
        property_id=booking.property_id,
        booking_id=booking.id,
        status=NoticeStatus.SUBMITTED,
        notice_date=payload.notice_date,
        exit_date=payload.exit_date,
        notice_days=get_record(session, Property, booking.property_id).notice_days,
    )
    session.add(notice)
    session.flush()
    record_notice_event(session, actor=actor, action="notice_submitted", notice=notice)
    notify_members(
        session,
        actor=actor,
        kind=NotificationKind.NOTICE_SUBMITTED,
        subject=notice,
        params={"tenant_name": booking.tenant_name, "exit_date": notice.exit_date},
    )
    return notice


def update_notice(
    session: Session, *, actor: Actor, booking: Booking, notice: Notice, payload: NoticeUpdate
) -> None:
    require_open_notice(notice)
    notice_date = payload.notice_date or notice.notice_date
    exit_date = payload.exit_date or notice.exit_date
    if (notice_date, exit_date) == (notice.notice_date, notice.exit_date):
        return
    _validate_dates(booking, notice_date=notice_date, exit_date=exit_date)

    details = {"previous_notice_date": notice.notice_date, "previous_exit_date": notice.exit_date}
    notice.notice_date = notice_date
    notice.exit_date = exit_date
    if notice.status is NoticeStatus.APPROVED:
        booking.expected_exit_date = exit_date
    record_notice_event(session, actor=actor, action="notice_updated", notice=notice, **details)


def approve_notice(session: Session, *, actor: Actor, booking: Booking, notice: Notice) -> None:
    if notice.status is not NoticeStatus.SUBMITTED:
        raise errors.NoticeNotSubmittedError
    notice.status = NoticeStatus.APPROVED
    notice.approved_by = actor.user_id
    booking.status = BookingStatus.ON_NOTICE
    booking.expected_exit_date = notice.exit_date
    record_notice_event(session, actor=actor, action="notice_approved", notice=notice)


def reject_notice(session: Session, *, actor: Actor, notice: Notice, reason: str) -> None:
    if notice.status is not NoticeStatus.SUBMITTED:
        raise errors.NoticeNotSubmittedError
    notice.status = NoticeStatus.REJECTED
    notice.rejection_reason = reason
    record_notice_event(
        session, actor=actor, action="notice_rejected", notice=notice, reason=reason
    )


def withdraw_notice(session: Session, *, actor: Actor, booking: Booking, notice: Notice) -> None:
    require_open_notice(notice)
    cancellation.withdraw_notice(session, actor=actor, booking=booking, notice=notice)


def require_open_notice(notice: Notice) -> None:
    if not notice.is_open:
        raise errors.NoticeClosedError


def validate_exit_date(booking: Booking, exit_date: date, *, field_name: str) -> None:
    # A booking that was checked in early has a check_in_date in the future.
    if exit_date < min(booking.check_in_date, get_today()):
        raise errors.ExitBeforeCheckInError(field_name=field_name)


def record_notice_event(
    session: Session, *, actor: Actor, action: str, notice: Notice, **details: object
) -> None:
    record_audit_event(
        session,
        actor=actor,
        action=action,
        subject=notice,
        details={
            "notice_id": notice.id,
            "notice_date": notice.notice_date,
            "exit_date": notice.exit_date,
            **details,
        },
    )


def _validate_dates(booking: Booking, *, notice_date: date, exit_date: date) -> None:
    if exit_date < notice_date:
        raise errors.ExitBeforeNoticeError
    validate_exit_date(booking, exit_date, field_name="exitDate")
