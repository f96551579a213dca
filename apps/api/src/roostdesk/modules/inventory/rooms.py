"""Rules for rooms. The caller locks each `room` that it passes."""

from string import ascii_uppercase
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Bed, Property, Room
from roostdesk.modules.access.service import get_record
from roostdesk.modules.inventory import errors
from roostdesk.modules.inventory.beds import archive_bed, insert_beds, is_bed_in_use
from roostdesk.modules.inventory.schemas import RoomCreate, RoomUpdate
from roostdesk.modules.tasks.removal import cancel_room_tasks


def create_room(session: Session, *, payload: RoomCreate) -> Room:
    # The lock serializes the check of the number, and excludes archiving of the property.
    property_ = get_record(session, Property, payload.property_id, for_update=True)
    if _find_room_id(session, property_id=property_.id, number=payload.number):
        raise errors.DuplicateRoomNumberError(number=payload.number)

    room = Room(property_id=property_.id, number=payload.number, floor=payload.floor)
    session.add(room)
    session.flush()
    labels = list(ascii_uppercase[: payload.sharing])
    insert_beds(session, room=room, labels=labels, monthly_rent=payload.monthly_rent)
    return room


def update_room(session: Session, *, room: Room, payload: RoomUpdate) -> None:
    if payload.number is not None:
        existing_id = _find_room_id(session, property_id=room.property_id, number=payload.number)
        if existing_id not in (None, room.id):
            raise errors.DuplicateRoomNumberError(number=payload.number)
        room.number = payload.number
    if payload.floor is not None:
        room.floor = payload.floor


def remove_room(session: Session, *, room: Room) -> None:
    beds = session.scalars(
        select(Bed)
        .where(Bed.room_id == room.id, Bed.archived_at.is_(None))
        .order_by(Bed.id)
        .with_for_update(key_share=True)
    ).all()
    if any(is_bed_in_use(bed) for bed in beds):
        raise errors.RoomInUseError
    for bed in beds:
        archive_bed(session, bed=bed)
    room.archived_at = get_now()
    cancel_room_tasks(session, property_id=room.property_id, room_id=room.id)


def _find_room_id(session: Session, *, property_id: UUID, number: str) -> UUID | None:
    return session.scalar(
        select(Room.id).where(
            Room.property_id == property_id,
            func.lower(Room.number) == func.lower(number),
            Room.archived_at.is_(None),
        )
    )
