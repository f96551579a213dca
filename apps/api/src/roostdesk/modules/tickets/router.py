from typing import Annotated

from fastapi import APIRouter, Depends, Query

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Ticket, TicketKind, TicketStatus
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.marketplace.inbound import verify_marketplace_signature
from roostdesk.modules.tickets import access, comments, queries, service
from roostdesk.modules.tickets.schemas import (
    CommentCreate,
    CommentPage,
    CommentResponse,
    TicketCreate,
    TicketPage,
    TicketReply,
    TicketResponse,
    TicketStatusChange,
    TicketUpdate,
)

router = APIRouter(tags=["tickets"], route_class=IdempotentRoute)
reply_router = APIRouter(tags=["marketplace"], dependencies=[Depends(verify_marketplace_signature)])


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
        visibility_condition=access.build_visibility_condition(actor, property_id),
        kind=kind,
        statuses=statuses,
        page_params=page_params,
    )


@router.post("/tickets", status_code=201)
def create_ticket(actor: ActorDep, session: SessionDep, payload: TicketCreate) -> TicketResponse:
    access.require_create_permission(actor, payload)
    ticket = service.create_ticket(session, actor=actor, payload=payload)
    return queries.get_ticket(session, ticket_id=ticket.id)


@router.get("/tickets/{id}")
def get_ticket(actor: ActorDep, session: SessionDep, ticket_id: IdPath) -> TicketResponse:
    access.get_visible_ticket(session, ticket_id, actor)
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
    ticket = access.get_visible_ticket(session, ticket_id, actor, for_update=True)
    service.change_ticket_status(session, actor=actor, ticket=ticket, payload=payload)
    return queries.get_ticket(session, ticket_id=ticket_id)


@router.get("/tickets/{id}/comments")
def list_comments(
    actor: ActorDep, session: SessionDep, ticket_id: IdPath, page_params: PageParamsDep
) -> CommentPage:
    """List the ticket's comments, status changes and marketplace replies, oldest first."""
    access.get_visible_ticket(session, ticket_id, actor)
    return queries.list_comments(session, ticket_id=ticket_id, page_params=page_params)


@router.post("/tickets/{id}/comments", status_code=201)
def create_comment(
    actor: ActorDep, session: SessionDep, ticket_id: IdPath, payload: CommentCreate
) -> CommentResponse:
    ticket = access.get_visible_ticket(session, ticket_id, actor, for_update=True)
    comment = comments.create_comment(session, actor=actor, ticket=ticket, payload=payload)
    return queries.get_comment(session, comment_id=comment.id)


@reply_router.post("/marketplace/ticket-replies", status_code=201)
def receive_ticket_reply(session: SessionDep, payload: TicketReply) -> CommentResponse:
    """Add a reply and set the ticket's status. A repeated externalId returns the first result."""
    comment = comments.record_marketplace_reply(session, payload=payload)
    return queries.get_comment(session, comment_id=comment.id)
