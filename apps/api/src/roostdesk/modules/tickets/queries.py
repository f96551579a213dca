from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from roostdesk.core.database import RowSelect
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import (
    Asset,
    Comment,
    Property,
    Room,
    Ticket,
    TicketKind,
    TicketPriority,
    TicketStatus,
)
from roostdesk.modules.photos.queries import select_photo_url
from roostdesk.modules.tickets.schemas import (
    CommentPage,
    CommentResponse,
    TicketPage,
    TicketResponse,
)
from roostdesk.modules.work.queries import select_user_name

CURRENT_STATUSES = frozenset({TicketStatus.OPEN, TicketStatus.IN_PROGRESS})

PROPERTY_NAME = select(Property.name).where(Property.id == Ticket.property_id).scalar_subquery()
ROOM_NUMBER = select(Room.number).where(Room.id == Ticket.room_id).scalar_subquery()
ASSET_NAME = select(Asset.name).where(Asset.id == Ticket.asset_id).scalar_subquery()
TICKET_SELECT = select(
    Ticket.__table__,
    PROPERTY_NAME.label("property_name"),
    ROOM_NUMBER.label("room_number"),
    ASSET_NAME.label("asset_name"),
    select_user_name(Ticket.assignee_id).label("assignee_name"),
    select_user_name(Ticket.created_by).label("created_by_name"),
    select_photo_url(Ticket.photo_id),
)
COMMENT_SELECT = select(Comment.__table__, select_user_name(Comment.author_id).label("author_name"))


def list_tickets(
    session: Session,
    *,
    visibility_condition: ColumnElement[bool],
    kind: TicketKind | None,
    statuses: Sequence[TicketStatus] | None,
    page_params: PageParams,
) -> TicketPage:
    statement = TICKET_SELECT.where(visibility_condition)
    if kind:
        statement = statement.where(Ticket.kind == kind)
    if statuses:
        statement = statement.where(Ticket.status.in_(statuses))
        if CURRENT_STATUSES.issuperset(statuses):
            # Implied by statuses, but the planner needs it to choose the partial index.
            statement = statement.where(Ticket.is_current)
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[Ticket.created_at, Ticket.id],
        is_descending=True,
    )
    return TicketPage.model_validate(page)


def get_ticket(session: Session, *, ticket_id: UUID) -> TicketResponse:
    row = session.execute(TICKET_SELECT.where(Ticket.id == ticket_id)).one()
    return TicketResponse.model_validate(row._asdict())


def list_comments(session: Session, *, ticket_id: UUID, page_params: PageParams) -> CommentPage:
    page = fetch_page(
        session,
        COMMENT_SELECT.where(Comment.ticket_id == ticket_id),
        page_params=page_params,
        sort_keys=[Comment.sequence_number],
    )
    return CommentPage.model_validate(page)


def get_comment(session: Session, *, comment_id: UUID) -> CommentResponse:
    row = session.execute(COMMENT_SELECT.where(Comment.id == comment_id)).one()
    return CommentResponse.model_validate(row._asdict())


def select_ticket_counts() -> RowSelect:
    is_high_priority = Ticket.priority == TicketPriority.HIGH
    return select(
        func.count().label("open_ticket_count"),
        func.count().filter(is_high_priority).label("high_priority_ticket_count"),
    ).where(Ticket.is_current)
