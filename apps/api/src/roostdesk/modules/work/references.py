"""Checks the records that a task or a ticket refers to."""

from uuid import UUID

from sqlalchemy import select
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

    This locks those rows, so call it before locking a task or a ticket.
    """
    if room_id and not _lock_records(session, Room, {room_id}, property_id):
        raise errors.RoomNotInPropertyError
    if asset_id and not _lock_records(session, Asset, {asset_id}, property_id):
        raise errors.AssetNotInPropertyError
    if assignee_id and lock_membership(session, assignee_id, property_id) is None:
        raise errors.AssigneeNotMemberError


def validate_room_ids(session: Session, *, property_id: UUID, room_ids: set[UUID]) -> None:
    if _lock_records(session, Room, room_ids, property_id) != room_ids:
        raise errors.RoomNotInPropertyError(field_name="roomIds")


def _lock_records(
    session: Session, model: type[Room | Asset], record_ids: set[UUID], property_id: UUID
) -> set[UUID]:
    """Return those of `record_ids` that are current records of `property_id`."""
    # FOR SHARE makes a concurrent removal wait, so that it also cancels the new tasks.
    statement = (
        select(model.id)
        .where(
            model.id.in_(record_ids), model.property_id == property_id, model.archived_at.is_(None)
        )
        .order_by(model.id)
        .with_for_update(read=True)
    )
    return set(session.scalars(statement))


def lock_membership(session: Session, user_id: UUID, property_id: UUID) -> UUID | None:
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
