from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.pagination import MAX_PAGE_SIZE, Page
from roostdesk.core.schemas import Schema
from roostdesk.models import NotificationKind


class NotificationResponse(Schema):
    id: UUID
    property_id: UUID
    kind: NotificationKind
    record_id: UUID
    params: dict[str, str]
    read_at: datetime | None
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass


class NotificationsRead(Schema):
    """A null `ids` marks the whole inbox."""

    ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)] | None


class NotificationSummaryResponse(Schema):
    unread_count: int
