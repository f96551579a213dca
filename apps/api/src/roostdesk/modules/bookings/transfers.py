"""Moves tenants between the beds of one property. The caller locks each booking that it passes."""

from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.orm import Session

from roostdesk.models import Bed, BedStatus, Booking, BookingStatus, Room
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.bookings import errors
from roostdesk.modules.inventory.beds import set_bed_status


def transfer_bed(session: Session, *, actor: Actor, booking: Booking, bed_id: UUID) -> None:
    if not booking.is_current:
        raise errors.BookingEndedError
    previous_bed, bed = _lock_bed_pair(session, booking.bed_id, bed_id)
    if bed.status is not BedStatus.VACANT:
        raise errors.BedNotAvailableError

    booking.bed_id = bed.id
    set_bed_status(session, bed=previous_bed, status=BedStatus.VACANT)
    _record_move(session, actor=actor, booking=booking, previous_bed=previous_bed, bed=bed)


def swap_beds(session: Session, *, actor: Actor, booking: Booking, other_booking: Booking) -> None:
    if booking.id == other_booking.id:
        raise errors.SwapWithSameBookingError
    if not (booking.is_current and other_booking.is_current):
        raise errors.BookingEndedError
    bed, other_bed = _lock_bed_pair(session, booking.bed_id, other_booking.bed_id)

    # One statement, because ex_bookings_current_bed is checked when each statement ends.
    session.execute(
        update(Booking)
        .where(Booking.id.in_([booking.id, other_booking.id]))
        .values(bed_id=case((Booking.id == booking.id, other_bed.id), else_=bed.id))
    )
    _record_move(session, actor=actor, booking=booking, previous_bed=bed, bed=other_bed)
    _record_move(session, actor=actor, booking=other_booking, previous_bed=other_bed, bed=bed)


def _lock_bed_pair(session: Session, bed_id: UUID, other_bed_id: UUID) -> tuple[Bed, Bed]:
    """Lock two beds of one property in order of id, and return them in argument order."""
    bed_by_id = {
        id_: get_record(session, Bed, id_, for_update=True)
        for id_ in sorted([bed_id, other_bed_id])
    }
    bed, other_bed = bed_by_id[bed_id], bed_by_id[other_bed_id]
    if bed.property_id != other_bed.property_id:
        raise errors.BedInOtherPropertyError
    return bed, other_bed


def _record_move(
    session: Session, *, actor: Actor, booking: Booking, previous_bed: Bed, bed: Bed
) -> None:
    is_reserved = booking.status is BookingStatus.RESERVED
    bed_status = BedStatus.RESERVED if is_reserved else BedStatus.OCCUPIED
    set_bed_status(session, bed=bed, status=bed_status)
    record_audit_event(
        session,
        actor=actor,
        action="bed_transferred",
        subject=booking,
        details={
            "previous_room_number": session.get_one(Room, previous_bed.room_id).number,
            "previous_bed_label": previous_bed.label,
            "room_number": session.get_one(Room, bed.room_id).number,
            "bed_label": bed.label,
        },
    )
