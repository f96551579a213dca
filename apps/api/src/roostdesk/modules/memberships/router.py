from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Membership, Role
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.memberships import invites, queries, service
from roostdesk.modules.memberships.schemas import (
    MembershipBatchResponse,
    MembershipCreate,
    MembershipPage,
    MembershipResponse,
    MembershipUpdate,
    RemovalScope,
)

PERMISSION = Permission.MANAGE_TEAM

router = APIRouter(tags=["memberships"], route_class=IdempotentRoute)


@router.get("/memberships")
def list_memberships(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
) -> MembershipPage:
    """List invited and active memberships, by e-mail address and property."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return queries.list_memberships(session, property_ids=property_ids, page_params=page_params)


@router.post("/memberships", status_code=201)
def invite_member(
    actor: ActorDep, session: SessionDep, payload: MembershipCreate
) -> MembershipBatchResponse:
    """Add a person to all of propertyIds or to none, and send them one mail."""
    for property_id in payload.property_ids:
        actor.require_permission(PERMISSION, property_id)
    return MembershipBatchResponse(
        items=invites.invite_member(session, actor=actor, payload=payload)
    )


@router.get("/memberships/{id}")
def get_membership(
    actor: ActorDep, session: SessionDep, membership_id: IdPath
) -> MembershipResponse:
    return _get_authorized_membership(session, membership_id, actor)


@router.patch("/memberships/{id}")
def update_membership(
    actor: ActorDep, session: SessionDep, membership_id: IdPath, payload: MembershipUpdate
) -> MembershipResponse:
    """Change a role. It applies from the member's next request."""
    _get_authorized_membership(session, membership_id, actor)
    for membership in service.lock_memberships(session, Membership.id == membership_id):
        service.change_role(session, actor=actor, membership=membership, role=payload.role)
    return queries.get_membership(session, membership_id=membership_id)


@router.delete("/memberships/{id}", status_code=204)
def delete_membership(
    actor: ActorDep,
    session: SessionDep,
    membership_id: IdPath,
    scope: RemovalScope = RemovalScope.PROPERTY,
) -> None:
    """Remove a member or cancel an invite.

    With scope `all`, the person also leaves every other property whose team the caller manages,
    except those that the person owns.
    """
    email = _get_authorized_membership(session, membership_id, actor).invite_email
    condition = Membership.id == membership_id
    if scope is RemovalScope.ALL:
        condition |= (
            (Membership.invite_email == email)
            & (Membership.role != Role.OWNER)
            & Membership.property_id.in_(actor.require_property_ids(PERMISSION, None))
        )
    for membership in service.lock_memberships(session, condition):
        service.remove_member(session, actor=actor, membership=membership)


@router.post("/memberships/{id}/resend-invite")
def resend_invite(
    actor: ActorDep, session: SessionDep, membership_id: IdPath
) -> MembershipResponse:
    invite = _get_authorized_membership(session, membership_id, actor)
    property_ids = actor.require_property_ids(PERMISSION, None)
    invites.resend_invite(
        session, actor=actor, email=invite.invite_email, property_ids=property_ids
    )
    return invite


def _get_authorized_membership(
    session: Session, membership_id: UUID, actor: Actor
) -> MembershipResponse:
    membership = queries.get_membership(session, membership_id=membership_id)
    actor.require_permission(PERMISSION, membership.property_id)
    return membership
