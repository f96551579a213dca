from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import RequiredText, Text
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import (
    AssetCondition,
    CommentKind,
    SyncState,
    TicketKind,
    TicketPriority,
    TicketStatus,
)
from roostdesk.modules.marketplace.inbound import ExternalId

MAX_BODY_LENGTH = 2000


class TicketCreate(Schema):
    """A repeat of a client-generated id returns the first ticket."""

    id: UUID | None = None
    property_id: UUID
    kind: TicketKind
    category: Annotated[RequiredText, Field(max_length=40)]
    title: Annotated[RequiredText, Field(max_length=80)]
    description: Annotated[Text, Field(max_length=MAX_BODY_LENGTH)]
    priority: TicketPriority
    room_id: UUID | None = None
    asset_id: UUID | None = None
    assignee_id: UUID | None = None
    photo_id: UUID | None = None


class TicketUpdate(Schema):
    """Null unassigns the ticket."""

    assignee_id: UUID | None


class TicketStatusChange(Schema):
    status: TicketStatus
    asset_condition: AssetCondition | None = None


class TicketResponse(Schema):
    """syncState is null unless the ticket goes to the marketplace."""

    id: UUID
    property_id: UUID
    property_name: str
    kind: TicketKind
    category: str
    title: str
    description: str
    priority: TicketPriority
    status: TicketStatus
    room_id: UUID | None
    room_number: str | None
    asset_id: UUID | None
    asset_name: str | None
    assignee_id: UUID | None
    assignee_name: str | None
    photo_id: UUID | None
    photo_url: str | None
    sync_state: SyncState | None
    created_by: UUID
    created_by_name: str
    created_at: datetime


class TicketPage(Page[TicketResponse]):
    pass


class CommentCreate(Schema):
    """A repeat of a client-generated id returns the first comment."""

    id: UUID | None = None
    body: Annotated[RequiredText, Field(max_length=MAX_BODY_LENGTH)]


class TicketReply(Schema):
    external_id: ExternalId
    ticket_id: UUID
    status: TicketStatus
    message: Annotated[Text, Field(max_length=MAX_BODY_LENGTH)]


class CommentResponse(Schema):
    """status is set where the entry changed it. A marketplace reply has no author."""

    id: UUID
    ticket_id: UUID
    kind: CommentKind
    author_id: UUID | None
    author_name: str | None
    body: str
    status: TicketStatus | None
    created_at: datetime


class CommentPage(Page[CommentResponse]):
    pass
