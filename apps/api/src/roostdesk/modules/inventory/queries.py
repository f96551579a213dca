from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows, match_id_parameter
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Bed, BedStatus, Booking, Property, Room
from roostdesk.modules.inventory.schemas import BedResponse, RoomPage, RoomResponse

BED_COUNTS_SELECT = select(
    func.count().label("bed_count"),
    *(
        func.count().filter(Bed.status == status).label(f"{status}_bed_count")
        for status in BedStatus
    ),
).where(Bed.archived_at.is_(None))

ROOM_SELECT = select(
    Room.id, Room.property_id, Room.number, Room.floor, Property.name.label("property_name")
).join(Property, Property.id == Room.property_id)

BED_SELECT = select(
    Bed.id,
    Bed.property_id,
    Bed.room_id,
    Bed.label,
    Bed.status,
    Bed.block_reason,
    Bed.monthly_rent,
    Bed.sync_state,
    Bed.synced_at,
    Booking.id.label("booking_id"),
    Booking.tenant_name,
    Booking.check_in_date,
    Booking.expected_exit_date.label("free_from"),
).outerjoin(Booking, and_(Booking.bed_id == Bed.id, Booking.is_current))
ROOM_BEDS_STATEMENT = BED_SELECT.where(
    match_id_parameter(Bed.room_id, "room_ids"), Bed.archived_at.is_(None)
).order_by(Bed.label)


def list_rooms(
    session: Session, *, property_ids: Sequence[UUID], page_params: PageParams
) -> RoomPage:
    page = fetch_page(
        session,
        ROOM_SELECT.where(Room.property_id.in_(property_ids), Room.archived_at.is_(None)),
        page_params=page_params,
        # Sorting by length first puts room 9 before room 10.
        sort_keys=[
            Property.name,
            Room.property_id,
            Room.floor,
            func.char_length(Room.number),
            Room.number,
        ],
    )
    return RoomPage(items=_build_room_responses(session, page.items), next_cursor=page.next_cursor)


def get_room(session: Session, *, room_id: UUID) -> RoomResponse:
    return get_rooms(session, room_ids=[room_id])[0]


def get_rooms(session: Session, *, room_ids: Sequence[UUID]) -> list[RoomResponse]:
    """Return the rooms in the order of `room_ids`."""
    room_rows = fetch_rows(session, ROOM_SELECT.where(Room.id.in_(room_ids)))
    row_by_id = {row["id"]: row for row in room_rows}
    return _build_room_responses(session, [row_by_id[room_id] for room_id in room_ids])


def get_bed(session: Session, *, bed_id: UUID) -> BedResponse:
    row = session.execute(BED_SELECT.where(Bed.id == bed_id)).one()
    return BedResponse.model_validate(row._asdict())


def _build_room_responses(session: Session, room_rows: list[dict[str, Any]]) -> list[RoomResponse]:
    """Load the beds of all `room_rows` in one statement."""
    room_ids = [room["id"] for room in room_rows]
    beds_by_room_id = defaultdict(list)
    for bed in fetch_rows(session, ROOM_BEDS_STATEMENT, {"room_ids": room_ids}):
        beds_by_room_id[bed["room_id"]].append(bed)

    for room in room_rows:
        room["beds"] = beds_by_room_id[room["id"]]
        room["sharing"] = len(room["beds"])
    return [RoomResponse.model_validate(room) for room in room_rows]
