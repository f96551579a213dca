from fastapi import APIRouter

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, SessionDep
from roostdesk.models import Property
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.properties import queries, service
from roostdesk.modules.properties.schemas import (
    PropertyCreate,
    PropertyPage,
    PropertyResponse,
    PropertyUpdate,
)

router = APIRouter(tags=["properties"], route_class=IdempotentRoute)


@router.get("/properties")
def list_properties(
    actor: ActorDep, session: SessionDep, page_params: PageParamsDep
) -> PropertyPage:
    """List the caller's properties by name. The list is empty for a new account."""
    return queries.list_properties(session, user_id=actor.user_id, page_params=page_params)


@router.post("/properties", status_code=201)
def create_property(
    actor: ActorDep, session: SessionDep, payload: PropertyCreate
) -> PropertyResponse:
    property_ = service.create_property(session, actor=actor, payload=payload)
    return queries.get_property(session, user_id=actor.user_id, property_id=property_.id)


@router.get("/properties/{id}")
def get_property(actor: ActorDep, session: SessionDep, property_id: IdPath) -> PropertyResponse:
    property_ = get_record(session, Property, property_id)
    return queries.get_property(session, user_id=actor.user_id, property_id=property_.id)


@router.patch("/properties/{id}")
def update_property(
    actor: ActorDep, session: SessionDep, property_id: IdPath, payload: PropertyUpdate
) -> PropertyResponse:
    """Edit a property. Only its owner may change managerCanCompleteExit."""
    property_ = get_record(session, Property, property_id, for_update=True)
    actor.require_permission(Permission.EDIT_PROPERTY, property_id)
    if payload.manager_can_complete_exit not in (None, property_.manager_can_complete_exit):
        actor.require_permission(Permission.OWN_PROPERTY, property_id)
    service.update_property(property_, payload=payload)
    return queries.get_property(session, user_id=actor.user_id, property_id=property_id)
