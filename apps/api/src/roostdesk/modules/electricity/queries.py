from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import Session, aliased

from roostdesk.core.pagination import PageParams
from roostdesk.models import BedStatus, MeterReading, Room
from roostdesk.modules.electricity.schemas import MeterPage, MeterResponse
from roostdesk.modules.inventory.queries import list_rooms
from roostdesk.modules.inventory.schemas import RoomResponse

LAST_READING = aliased(
    MeterReading,
    select(MeterReading)
    .where(MeterReading.room_id == Room.id)
    .order_by(MeterReading.sequence_number.desc())
    .limit(1)
    .lateral(),
)


def get_last_readings(session: Session, *, room_ids: Sequence[UUID]) -> dict[UUID, MeterReading]:
    """Return the latest reading by room id. A room that has none is absent."""
    readings = session.scalars(
        select(LAST_READING)
        .select_from(Room)
        .join(LAST_READING, true())
        .where(Room.id.in_(room_ids))
    )
    return {reading.room_id: reading for reading in readings}


def list_meters(
    session: Session, *, property_ids: Sequence[UUID], page_params: PageParams
) -> MeterPage:
    room_page = list_rooms(session, property_ids=property_ids, page_params=page_params)
    last_readings = get_last_readings(session, room_ids=[room.id for room in room_page.items])
    meters = [_build_meter(room, last_readings.get(room.id)) for room in room_page.items]
    return MeterPage(items=meters, next_cursor=room_page.next_cursor)


def _build_meter(room: RoomResponse, last_reading: MeterReading | None) -> MeterResponse:
    tenants = [
        {"booking_id": bed.booking_id, "tenant_name": bed.tenant_name, "bed_label": bed.label}
        for bed in room.beds
        if bed.status is BedStatus.OCCUPIED
    ]
    return MeterResponse.model_validate(
        {
            "room_id": room.id,
            "room_number": room.number,
            "floor": room.floor,
            "property_id": room.property_id,
            "property_name": room.property_name,
            "last_reading": last_reading,
            "tenants": tenants,
        }
    )
