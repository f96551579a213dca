"""Checks the records that a task or a ticket refers to."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from roostdesk.models import Asset, Membership, MembershipStatus, Room
from roostdesk.modules.work import errors


def validate_references(
    session: Session,
    *,
    property_id: UUID,
    room_id: UUID | None = None,
    asset_id: UUID | None = None,
    assignee_id: UUID | None = None,
) -> None:
    """Require each id that is not None to be a current room, asset or member of `property_id`.

    This locks the assignee's membership, so call it before locking a task or a ticket.
    """
    if room_id and not _is_in_property(session, Room, room_id, property_id):
        raise errors.RoomNotInPropertyError
    if asset_id and not _is_in_property(session, Asset, asset_id, property_id):
        raise errors.AssetNotInPropertyError
    if assignee_id and _lock_membership(session, assignee_id, property_id) is None:
        raise errors.AssigneeNotMemberError


def _is_in_property(
    session: Session, model: type[Room | Asset], record_id: UUID, property_id: UUID
) -> bool:
    condition = exists().where(
        model.id == record_id, model.property_id == property_id, model.archived_at.is_(None)
    )
    return bool(session.scalar(select(condition)))


def _lock_membership(session: Session, user_id: UUID, property_id: UUID) -> UUID | None:
    # FOR SHARE makes a concurrent removal wait, so that it also unassigns this record.
    return session.scalar(
        select(Membership.id)
        .where(
            Membership.user_id == user_id,
            Membership.property_id == property_id,
            Membership.status == MembershipStatus.ACTIVE,
        )
        .with_for_update(read=True)
    )
