from fastapi import APIRouter

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import PropertyIdQuery, SessionDep
from roostdesk.models import Room
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.electricity import queries, service
from roostdesk.modules.electricity.schemas import (
    MeterPage,
    MeterReadingCreate,
    MeterReadingResponse,
)
from roostdesk.modules.idempotency.route import IdempotentRoute

PERMISSION = Permission.MANAGE_PAYMENTS

router = APIRouter(tags=["electricity"], route_class=IdempotentRoute)


@router.get("/meters")
def list_meters(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
) -> MeterPage:
    """List each room with its latest meter reading and its tenants."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return queries.list_meters(session, property_ids=property_ids, page_params=page_params)


@router.post("/meter-readings", status_code=201)
def create_meter_reading(
    actor: ActorDep, session: SessionDep, payload: MeterReadingCreate
) -> MeterReadingResponse:
    """Save a room's meter reading, and add one charge per share: all of them or none."""
    room = get_authorized_record(session, Room, payload.room_id, actor, PERMISSION, for_update=True)
    reading = service.create_meter_reading(session, actor=actor, room=room, payload=payload)
    return MeterReadingResponse.model_validate(reading)
