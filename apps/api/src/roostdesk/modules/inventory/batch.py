"""Creates many rooms and beds with a few statements."""

from collections.abc import Iterator, Sequence
from string import ascii_uppercase
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.bulk_insert import insert_rows
from roostdesk.models import Bed, Property, Room
from roostdesk.modules.access.service import get_record
from roostdesk.modules.inventory.beds import build_bed
from roostdesk.modules.inventory.errors import DuplicateRoomNumberError
from roostdesk.modules.inventory.schemas import RoomBatchCreate
from roostdesk.modules.marketplace.service import queue_bed_sync

ROOM_COLUMN_NAMES = ("id", "property_id", "number", "floor")
BED_COLUMN_NAMES = (
    "id",
    "property_id",
    "room_id",
    "label",
    "status",
    "monthly_rent",
    "updated_at",
    "sync_state",
    "next_attempt_at",
)


def create_room_batch(session: Session, *, payload: RoomBatchCreate) -> list[Room]:
    # The lock serializes the check of the numbers, and excludes archiving of the property.
    property_ = get_record(session, Property, payload.property_id, for_update=True)
    existing_numbers = session.scalars(
        select(Room.number).where(Room.property_id == property_.id, Room.archived_at.is_(None))
    )
    used_numbers = {number.lower() for number in existing_numbers}
    for item in payload.rooms:
        if item.number.lower() in used_numbers:
            raise DuplicateRoomNumberError(number=item.number)
        used_numbers.add(item.number.lower())

    rooms = [
        Room(id=uuid4(), property_id=property_.id, number=item.number, floor=item.floor)
        for item in payload.rooms
    ]
    beds = [
        build_bed(room, label=label, monthly_rent=payload.monthly_rent)
        for room in rooms
        for label in ascii_uppercase[: payload.sharing]
    ]
    insert_rooms_and_beds(session, rooms=rooms, beds=beds)
    return rooms


def insert_rooms_and_beds(session: Session, *, rooms: Sequence[Room], beds: Sequence[Bed]) -> None:
    """`rooms` and `beds` stay outside the session, so a later change to them is not saved."""
    for bed in beds:
        queue_bed_sync(session, bed=bed)
    insert_rows(session, Room, _iterate_rows(rooms, ROOM_COLUMN_NAMES))
    insert_rows(session, Bed, _iterate_rows(beds, BED_COLUMN_NAMES))


def _iterate_rows(
    records: Sequence[object], column_names: Sequence[str]
) -> Iterator[dict[str, object]]:
    return ({name: getattr(record, name) for name in column_names} for record in records)
