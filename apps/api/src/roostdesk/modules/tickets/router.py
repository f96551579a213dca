from typing import Annotated

from fastapi import APIRouter, Query

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Comment, Ticket, TicketKind, TicketStatus
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record, get_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.tickets import comments, queries, service
from roostdesk.modules.tickets.schemas import (
    CommentCreate,
    CommentPage,
    CommentResponse,
    TicketCreate,
    TicketPage,
    TicketResponse,
    TicketStatusChange,
    TicketUpdate,
)
from roostdesk.modules.work.visibility import build_visibility_condition, get_visible_record

router = APIRouter(tags=["tickets"], route_class=IdempotentRoute)


@router.get("/tickets")
def list_tickets(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    kind: TicketKind | None = None,
    statuses: Annotated[list[TicketStatus] | None, Query(alias="status")] = None,
) -> TicketPage:
    """List tickets, newest first. Staff get only their own. `status` can be repeated."""
    return queries.list_tickets(
        session,
        visibility_condition=build_visibility_condition(Ticket, actor, property_id),
        kind=kind,
        statuses=statuses,
        page_params=page_params,
    )


@router.post("/tickets", status_code=201)
def create_ticket(actor: ActorDep, session: SessionDep, payload: TicketCreate) -> TicketResponse:
    """Raise a ticket. Staff can neither write to the marketplace nor assign another member."""
    actor.require_permission(Permission.DO_OWN_WORK, payload.property_id)
    assigns_another_member = payload.assignee_id not in (None, actor.user_id)
    if payload.kind is TicketKind.TO_MARKETPLACE or assigns_another_member:
        actor.require_permission(Permission.MANAGE_WORK, payload.property_id)
    ticket = service.create_ticket(session, actor=actor, payload=payload)
    return queries.get_ticket(session, ticket_id=ticket.id)


@router.get("/tickets/{id}")
def get_ticket(actor: ActorDep, session: SessionDep, ticket_id: IdPath) -> TicketResponse:
    get_visible_record(session, Ticket, ticket_id, actor)
    return queries.get_ticket(session, ticket_id=ticket_id)


@router.patch("/tickets/{id}")
def update_ticket(
    actor: ActorDep, session: SessionDep, ticket_id: IdPath, payload: TicketUpdate
) -> TicketResponse:
    """Assign the ticket to a member, or to nobody."""
    ticket = get_authorized_record(session, Ticket, ticket_id, actor, Permission.MANAGE_WORK)
    service.assign_ticket(session, actor=actor, ticket=ticket, assignee_id=payload.assignee_id)
    return queries.get_ticket(session, ticket_id=ticket_id)


@router.post("/tickets/{id}/status")
def change_ticket_status(
    actor: ActorDep, session: SessionDep, ticket_id: IdPath, payload: TicketStatusChange
) -> TicketResponse:
    """Move the ticket forward, or reopen a resolved one with the status `open`."""
    ticket = get_visible_record(session, Ticket, ticket_id, actor)
    service.change_ticket_status(session, actor=actor, ticket=ticket, payload=payload)
    return queries.get_ticket(session, ticket_id=ticket_id)


@router.get("/tickets/{id}/comments")
def list_comments(
    actor: ActorDep, session: SessionDep, ticket_id: IdPath, page_params: PageParamsDep
) -> CommentPage:
    """List the ticket's comments, status changes and marketplace replies, oldest first."""
    get_visible_record(session, Ticket, ticket_id, actor)
    return queries.list_comments(session, ticket_id=ticket_id, page_params=page_params)


@router.post("/tickets/{id}/comments", status_code=201)
def create_comment(
    actor: ActorDep, session: SessionDep, ticket_id: IdPath, payload: CommentCreate
) -> CommentResponse:
    ticket = get_visible_record(session, Ticket, ticket_id, actor, for_update=True)
    comment = comments.create_comment(session, actor=actor, ticket=ticket, payload=payload)
    return queries.get_comment(session, comment_id=comment.id)


@router.get("/comments/{id}")
def get_comment(actor: ActorDep, session: SessionDep, comment_id: IdPath) -> CommentResponse:
    get_visible_record(session, Ticket, get_record(session, Comment, comment_id).ticket_id, actor)
    return queries.get_comment(session, comment_id=comment_id)
