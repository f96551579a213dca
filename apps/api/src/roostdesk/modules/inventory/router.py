from fastapi import APIRouter

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Bed, Room
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record, get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.inventory import batch, beds, queries, rooms
from roostdesk.modules.inventory.schemas import (
    BedBlock,
    BedCreate,
    BedResponse,
    BedUpdate,
    RoomBatchCreate,
    RoomBatchResponse,
    RoomCreate,
    RoomPage,
    RoomResponse,
    RoomUpdate,
)

PERMISSION = Permission.MANAGE_INVENTORY

router = APIRouter(tags=["inventory"], route_class=IdempotentRoute)


@router.get("/rooms")
def list_rooms(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
) -> RoomPage:
    """List rooms with their beds, by property, floor and number."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return queries.list_rooms(session, property_ids=property_ids, page_params=page_params)


@router.post("/rooms", status_code=201)
def create_room(actor: ActorDep, session: SessionDep, payload: RoomCreate) -> RoomResponse:
    """Create a room with `sharing` vacant beds, labelled from A."""
    actor.require_permission(PERMISSION, payload.property_id)
    room = rooms.create_room(session, payload=payload)
    return queries.get_room(session, room_id=room.id)


@router.post("/rooms/batch", status_code=201)
def create_room_batch(
    actor: ActorDep, session: SessionDep, payload: RoomBatchCreate
) -> RoomBatchResponse:
    """Create rooms that have the same `sharing` and rent: all of them, or none."""
    actor.require_permission(PERMISSION, payload.property_id)
    room_ids = [room.id for room in batch.create_room_batch(session, payload=payload)]
    return RoomBatchResponse(items=queries.get_rooms(session, room_ids=room_ids))


@router.get("/rooms/{id}")
def get_room(actor: ActorDep, session: SessionDep, room_id: IdPath) -> RoomResponse:
    get_authorized_record(session, Room, room_id, actor, PERMISSION)
    return queries.get_room(session, room_id=room_id)


@router.patch("/rooms/{id}")
def update_room(
    actor: ActorDep, session: SessionDep, room_id: IdPath, payload: RoomUpdate
) -> RoomResponse:
    room = get_authorized_record(session, Room, room_id, actor, PERMISSION, for_update=True)
    rooms.update_room(session, room=room, payload=payload)
    return queries.get_room(session, room_id=room_id)


@router.delete("/rooms/{id}", status_code=204)
def delete_room(actor: ActorDep, session: SessionDep, room_id: IdPath) -> None:
    """Archive a room whose beds are all vacant or blocked."""
    room = get_authorized_record(session, Room, room_id, actor, PERMISSION, for_update=True)
    rooms.remove_room(session, room=room)


@router.post("/beds", status_code=201)
def create_bed(actor: ActorDep, session: SessionDep, payload: BedCreate) -> BedResponse:
    room = get_authorized_record(session, Room, payload.room_id, actor, PERMISSION, for_update=True)
    bed = beds.create_bed(session, room=room, payload=payload)
    return queries.get_bed(session, bed_id=bed.id)


@router.get("/beds/{id}")
def get_bed(actor: ActorDep, session: SessionDep, bed_id: IdPath) -> BedResponse:
    get_authorized_record(session, Bed, bed_id, actor, PERMISSION)
    return queries.get_bed(session, bed_id=bed_id)


@router.patch("/beds/{id}")
def update_bed(
    actor: ActorDep, session: SessionDep, bed_id: IdPath, payload: BedUpdate
) -> BedResponse:
    """Edit a bed. Its listed rent does not affect any booking."""
    bed = get_authorized_record(session, Bed, bed_id, actor, PERMISSION, for_update=True)
    beds.update_bed(session, bed=bed, payload=payload)
    return queries.get_bed(session, bed_id=bed_id)


@router.delete("/beds/{id}", status_code=204)
def delete_bed(actor: ActorDep, session: SessionDep, bed_id: IdPath) -> None:
    """Archive a vacant or blocked bed."""
    # The lock order puts the room before the bed, so the first read takes no lock.
    room_id = get_authorized_record(session, Bed, bed_id, actor, PERMISSION).room_id
    room = get_record(session, Room, room_id, for_update=True)
    bed = get_record(session, Bed, bed_id, for_update=True)
    beds.remove_bed(session, room=room, bed=bed)


@router.post("/beds/{id}/block")
def block_bed(
    actor: ActorDep, session: SessionDep, bed_id: IdPath, payload: BedBlock
) -> BedResponse:
    bed = get_authorized_record(session, Bed, bed_id, actor, PERMISSION, for_update=True)
    beds.block_bed(session, bed=bed, reason=payload.reason)
    return queries.get_bed(session, bed_id=bed_id)


@router.post("/beds/{id}/unblock")
def unblock_bed(actor: ActorDep, session: SessionDep, bed_id: IdPath) -> BedResponse:
    bed = get_authorized_record(session, Bed, bed_id, actor, PERMISSION, for_update=True)
    beds.unblock_bed(session, bed=bed)
    return queries.get_bed(session, bed_id=bed_id)
