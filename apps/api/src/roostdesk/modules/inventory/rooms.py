"""Rules for rooms. The caller locks each `room` that it passes."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Bed, Room
from roostdesk.modules.inventory import errors
from roostdesk.modules.inventory.batch import create_room_batch
from roostdesk.modules.inventory.beds import archive_bed, is_bed_in_use, lock_beds
from roostdesk.modules.inventory.schemas import (
    RoomBatchCreate,
    RoomBatchItem,
    RoomCreate,
    RoomUpdate,
)
from roostdesk.modules.tasks.removal import cancel_room_tasks


def create_room(session: Session, *, payload: RoomCreate) -> Room:
    batch = RoomBatchCreate(
        property_id=payload.property_id,
        rooms=[RoomBatchItem(number=payload.number, floor=payload.floor)],
        sharing=payload.sharing,
        monthly_rent=payload.monthly_rent,
    )
    return create_room_batch(session, payload=batch)[0]


def update_room(session: Session, *, room: Room, payload: RoomUpdate) -> None:
    if payload.number is not None:
        existing_id = _find_room_id(session, property_id=room.property_id, number=payload.number)
        if existing_id not in (None, room.id):
            raise errors.DuplicateRoomNumberError(number=payload.number)
        room.number = payload.number
    if payload.floor is not None:
        room.floor = payload.floor


def remove_room(session: Session, *, room: Room) -> None:
    beds = lock_beds(session, Bed.room_id == room.id)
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
