"""Creates many rooms and beds with a few statements."""

from collections.abc import Sequence
from string import ascii_uppercase
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.models import Bed, Property, Room
from roostdesk.modules.access.service import get_record
from roostdesk.modules.inventory.beds import add_beds, build_bed
from roostdesk.modules.inventory.errors import DuplicateRoomNumberError
from roostdesk.modules.inventory.schemas import RoomBatchCreate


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
    add_rooms_and_beds(session, rooms=rooms, beds=beds)
    return rooms


def add_rooms_and_beds(session: Session, *, rooms: Sequence[Room], beds: Sequence[Bed]) -> None:
    """Leave `beds` unflushed, so that a status which the caller sets next costs no UPDATE."""
    session.add_all(rooms)
    session.flush()
    add_beds(session, beds=beds)
