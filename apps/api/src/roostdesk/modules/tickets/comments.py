"""Adds members' comments and the marketplace's replies to a ticket's thread."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.errors import DuplicateRecordError, NotFoundError
from roostdesk.models import Comment, CommentKind, NotificationKind, Ticket, TicketKind
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.notifications.service import notify_members
from roostdesk.modules.tickets.schemas import CommentCreate, TicketReply
from roostdesk.modules.tickets.service import find_removed_assignee_id


def create_comment(
    session: Session, *, actor: Actor, ticket: Ticket, payload: CommentCreate
) -> Comment:
    comment = session.get(Comment, payload.id) if payload.id else None
    if comment is not None:
        if (comment.ticket_id, comment.author_id) != (ticket.id, actor.user_id):
            raise DuplicateRecordError(field_name="id")
        return comment

    comment = Comment(
        **payload.model_dump(exclude_none=True),
        property_id=ticket.property_id,
        ticket_id=ticket.id,
        kind=CommentKind.MESSAGE,
        author_id=actor.user_id,
    )
    session.add(comment)
    session.flush()
    notify_members(
        session,
        actor=actor,
        kind=NotificationKind.TICKET_COMMENTED,
        subject=ticket,
        params={"title": ticket.title, "author_name": actor.name or actor.email},
        user_ids=[ticket.assignee_id, ticket.created_by],
    )
    return comment


def record_marketplace_reply(session: Session, *, payload: TicketReply) -> Comment:
    ticket = get_record(session, Ticket, payload.ticket_id)
    removed_assignee_id = find_removed_assignee_id(session, ticket=ticket, status=payload.status)
    # The lock serializes repeats of external_id.
    ticket = get_record(session, Ticket, payload.ticket_id, for_update=True)
    if ticket.kind is not TicketKind.TO_MARKETPLACE:
        raise NotFoundError
    comment = session.scalar(select(Comment).where(Comment.external_id == payload.external_id))
    if comment is not None:
        return comment

    comment = Comment(
        property_id=ticket.property_id,
        ticket_id=ticket.id,
        kind=CommentKind.MARKETPLACE_REPLY,
        body=payload.message,
        status=None if payload.status is ticket.status else payload.status,
        external_id=payload.external_id,
    )
    ticket.status = payload.status
    if ticket.assignee_id == removed_assignee_id:
        ticket.assignee_id = None
    session.add(comment)
    session.flush()
    notify_members(
        session,
        actor=None,
        kind=NotificationKind.MARKETPLACE_REPLIED,
        subject=ticket,
        params={"title": ticket.title},
    )
    return comment
