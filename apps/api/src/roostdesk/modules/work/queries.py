from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows
from roostdesk.models import Asset, Membership, MembershipStatus, Role, Room, User
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.work.schemas import WorkOptionsResponse


def select_user_name(user_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str]:
    return select(User.display_name).where(User.id == user_id).scalar_subquery()


def get_work_options(session: Session, *, actor: Actor, property_id: UUID) -> WorkOptionsResponse:
    rooms = (
        select(Room.id, Room.number, Room.floor)
        .where(Room.property_id == property_id, Room.archived_at.is_(None))
        # The length puts room 9 before room 10.
        .order_by(Room.floor, func.length(Room.number), Room.number)
    )
    assets = (
        select(Asset.id, Asset.name, Asset.category)
        .where(Asset.property_id == property_id, Asset.archived_at.is_(None))
        .order_by(func.lower(Asset.name))
    )
    assignees = (
        select(User.id, User.display_name.label("name"), Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.property_id == property_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.role != Role.STAFF, func.lower(User.display_name))
    )
    if not actor.has_permission(Permission.MANAGE_WORK, property_id):
        assignees = assignees.where(User.id == actor.user_id)
    return WorkOptionsResponse.model_validate(
        {
            "rooms": fetch_rows(session, rooms),
            "assets": fetch_rows(session, assets),
            "assignees": fetch_rows(session, assignees),
        }
    )
