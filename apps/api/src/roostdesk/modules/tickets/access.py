"""A ticket is visible with MANAGE_WORK, and to the member who raised it or is assigned to it."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlalchemy.orm import Session

from roostdesk.models import Ticket, TicketKind
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.tickets.schemas import TicketCreate


def build_visibility_condition(actor: Actor, property_id: UUID | None) -> ColumnElement[bool]:
    property_ids = actor.require_property_ids(Permission.DO_OWN_WORK, property_id)
    managed_ids = [id_ for id_ in property_ids if actor.has_permission(Permission.MANAGE_WORK, id_)]
    is_managed = Ticket.property_id.in_(managed_ids)
    if managed_ids == property_ids:
        return is_managed
    is_own = or_(Ticket.assignee_id == actor.user_id, Ticket.created_by == actor.user_id)
    return and_(Ticket.property_id.in_(property_ids), or_(is_managed, is_own))


def get_visible_ticket(
    session: Session, ticket_id: UUID, actor: Actor, *, for_update: bool = False
) -> Ticket:
    ticket = get_authorized_record(
        session, Ticket, ticket_id, actor, Permission.DO_OWN_WORK, for_update=for_update
    )
    if actor.user_id not in (ticket.assignee_id, ticket.created_by):
        actor.require_permission(Permission.MANAGE_WORK, ticket.property_id)
    return ticket


def require_create_permission(actor: Actor, payload: TicketCreate) -> None:
    actor.require_permission(Permission.DO_OWN_WORK, payload.property_id)
    assigns_another_member = payload.assignee_id not in (None, actor.user_id)
    if payload.kind is TicketKind.TO_MARKETPLACE or assigns_another_member:
        actor.require_permission(Permission.MANAGE_WORK, payload.property_id)
