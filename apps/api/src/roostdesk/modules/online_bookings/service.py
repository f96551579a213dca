"""Bookings that the marketplace sends. The bookings module holds the rules that they follow."""

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from roostdesk.core.database import acquire_advisory_lock
from roostdesk.core.errors import NotFoundError
from roostdesk.models import Bed, Booking, BookingConflict, BookingSource, NotificationKind, Room
from roostdesk.modules.bookings.errors import BedNotAvailableError
from roostdesk.modules.bookings.schemas import BookingCreate
from roostdesk.modules.bookings.service import create_booking
from roostdesk.modules.marketplace.service import queue_bed_sync
from roostdesk.modules.notifications.service import notify_members
from roostdesk.modules.online_bookings.schemas import OnlineBookingCreate


def receive_online_booking(session: Session, *, payload: OnlineBookingCreate) -> Booking | None:
    """Return the booking of `payload.external_id`, or None if its bed was not vacant.

    A conflict raises nothing, because its notification and its bed sync must be committed.
    """
    external_id = payload.external_id
    acquire_advisory_lock(session, f"booking:{external_id}")
    existing_booking = session.scalar(select(Booking).where(Booking.external_id == external_id))
    if existing_booking is not None:
        return existing_booking
    if session.scalar(select(exists().where(BookingConflict.external_id == external_id))):
        return None

    # Unlike get_record, this finds an archived bed, which the marketplace may still be listing.
    bed = session.get(Bed, payload.bed_id, with_for_update={"key_share": True})
    if bed is None:
        raise NotFoundError
    try:
        return _book_bed(session, bed=bed, payload=payload)
    except BedNotAvailableError:
        _record_conflict(session, bed=bed, payload=payload)
        return None


def _book_bed(session: Session, *, bed: Bed, payload: OnlineBookingCreate) -> Booking:
    booking = create_booking(
        session,
        actor=None,
        bed=bed,
        payload=BookingCreate.model_validate(payload),
        source=BookingSource.ONLINE,
        external_id=payload.external_id,
    )
    params = _build_notification_params(session, bed=bed, payload=payload)
    notify_members(
        session,
        actor=None,
        kind=NotificationKind.BOOKING_RECEIVED,
        subject=booking,
        params=params | {"check_in_date": booking.check_in_date},
    )
    return booking


def _record_conflict(session: Session, *, bed: Bed, payload: OnlineBookingCreate) -> None:
    session.add(
        BookingConflict(property_id=bed.property_id, bed_id=bed.id, external_id=payload.external_id)
    )
    queue_bed_sync(session, bed=bed)
    notify_members(
        session,
        actor=None,
        kind=NotificationKind.BOOKING_CONFLICTED,
        subject=bed,
        params=_build_notification_params(session, bed=bed, payload=payload),
    )


def _build_notification_params(
    session: Session, *, bed: Bed, payload: OnlineBookingCreate
) -> dict[str, object]:
    return {
        "tenant_name": payload.tenant_name,
        "room_number": session.get_one(Room, bed.room_id).number,
        "bed_label": bed.label,
    }
