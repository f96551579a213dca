"""Who sees a task or a ticket: members with MANAGE_WORK, its assignee and its creator."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, or_
from sqlalchemy.orm import Session

from roostdesk.core.database import match_ids
from roostdesk.models import Task, Ticket
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record

WorkRecordT = TypeVar("WorkRecordT", Task, Ticket)


def build_visibility_condition(
    model: type[Task | Ticket], actor: Actor, property_id: UUID | None
) -> ColumnElement[bool]:
    """Match the rows that `actor` sees in `property_id`, or in all their properties."""
    property_ids = actor.require_property_ids(Permission.DO_OWN_WORK, property_id)
    managed_ids = [id_ for id_ in property_ids if actor.has_permission(Permission.MANAGE_WORK, id_)]
    is_managed = match_ids(model.property_id, managed_ids)
    if managed_ids == property_ids:
        return is_managed
    return match_ids(model.property_id, property_ids) & or_(
        is_managed, model.assignee_id == actor.user_id, model.created_by == actor.user_id
    )


def get_visible_record(
    session: Session,
    model: type[WorkRecordT],
    record_id: UUID,
    actor: Actor,
    *,
    for_update: bool = False,
) -> WorkRecordT:
    """Load a record as get_record does. Raises ForbiddenError unless `actor` sees it."""
    record = get_authorized_record(
        session, model, record_id, actor, Permission.DO_OWN_WORK, for_update=for_update
    )
    if actor.user_id not in (record.assignee_id, record.created_by):
        actor.require_permission(Permission.MANAGE_WORK, record.property_id)
    return record
