"""Rules for changing memberships. The caller locks each record that it passes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from roostdesk.models import Membership, MembershipStatus, Property, Role
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.memberships import errors
from roostdesk.modules.memberships.queries import IS_CURRENT
from roostdesk.modules.work.assignments import unassign_open_work


def lock_memberships(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Membership]:
    """Lock and return the invited and active memberships that satisfy `conditions`."""
    statement = (
        select(Membership)
        .where(IS_CURRENT, *conditions)
        .order_by(Membership.id)
        .with_for_update(key_share=True)
    )
    return session.scalars(statement, execution_options={"populate_existing": True}).all()


def change_role(session: Session, *, actor: Actor, membership: Membership, role: Role) -> None:
    if Role.OWNER in (membership.role, role):
        raise errors.OwnerMembershipError
    if role is not membership.role:
        _set_role(session, actor=actor, membership=membership, role=role)


def remove_member(session: Session, *, actor: Actor, membership: Membership) -> None:
    if membership.role is Role.OWNER:
        raise errors.OwnerMembershipError
    membership.status = MembershipStatus.REMOVED
    if membership.user_id is not None:
        unassign_open_work(session, property_id=membership.property_id, user_id=membership.user_id)
    record_membership_event(
        session, actor=actor, action="membership_removed", membership=membership
    )


def transfer_ownership(
    session: Session, *, actor: Actor, property_: Property, new_owner_id: UUID
) -> None:
    memberships = lock_memberships(
        session,
        Membership.property_id == property_.id,
        Membership.user_id.in_([property_.owner_id, new_owner_id]),
    )
    membership_by_user_id = {membership.user_id: membership for membership in memberships}
    previous_owner = membership_by_user_id.pop(property_.owner_id)
    new_owner = membership_by_user_id.get(new_owner_id)
    if new_owner is None:
        raise errors.NewOwnerNotMemberError

    _set_role(session, actor=actor, membership=previous_owner, role=Role.HEAD)
    # uq_memberships_owner allows one owner, so the demotion must be written first.
    session.flush()
    _set_role(session, actor=actor, membership=new_owner, role=Role.OWNER)
    property_.owner_id = new_owner_id


def record_membership_event(
    session: Session,
    *,
    actor: Actor,
    action: str,
    membership: Membership,
    previous_role: Role | None = None,
) -> None:
    record_audit_event(
        session,
        actor=actor,
        action=action,
        subject=membership,
        details={
            "membership_id": membership.id,
            "role": membership.role,
            "previous_role": previous_role,
        },
    )


def _set_role(session: Session, *, actor: Actor, membership: Membership, role: Role) -> None:
    previous_role = membership.role
    membership.role = role
    record_membership_event(
        session,
        actor=actor,
        action="membership_updated",
        membership=membership,
        previous_role=previous_role,
    )
