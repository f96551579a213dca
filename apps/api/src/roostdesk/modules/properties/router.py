from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from roostdesk.core.errors import ForbiddenError
from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, SessionDep
from roostdesk.models import Property
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.memberships import service as membership_service
from roostdesk.modules.properties import queries, service
from roostdesk.modules.properties.schemas import (
    OwnershipTransfer,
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
    service.update_property(session, property_=property_, payload=payload)
    return queries.get_property(session, user_id=actor.user_id, property_id=property_id)


@router.delete("/properties/{id}", status_code=204)
def delete_property(actor: ActorDep, session: SessionDep, property_id: IdPath) -> None:
    """Archive a property that has no reserved, active or on-notice booking."""
    service.archive_property(session, property_=_lock_owned_property(session, property_id, actor))


@router.post("/properties/{id}/transfer-ownership")
def transfer_ownership(
    actor: ActorDep, session: SessionDep, property_id: IdPath, payload: OwnershipTransfer
) -> PropertyResponse:
    """Make an active member the owner, and the caller a head."""
    property_ = _lock_owned_property(session, property_id, actor)
    membership_service.transfer_ownership(
        session, actor=actor, property_=property_, new_owner_id=payload.user_id
    )
    return queries.get_property(session, user_id=actor.user_id, property_id=property_id)


def _lock_owned_property(session: Session, property_id: UUID, actor: Actor) -> Property:
    property_ = get_record(session, Property, property_id, for_update=True)
    # The actor's permissions were read before the lock, so a concurrent transfer can outdate them.
    if property_.owner_id != actor.user_id:
        raise ForbiddenError
    return property_
