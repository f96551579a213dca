from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import Email
from roostdesk.core.pagination import MAX_PAGE_SIZE, Page
from roostdesk.core.schemas import Schema
from roostdesk.models import MembershipStatus, Role


class RemovalScope(StrEnum):
    PROPERTY = auto()
    ALL = auto()


class MembershipCreate(Schema):
    email: Email
    role: Role
    property_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PAGE_SIZE)]


class MembershipUpdate(Schema):
    role: Role


class MembershipResponse(Schema):
    """userId is null until the invited person signs in, and userName until they enter it."""

    id: UUID
    property_id: UUID
    property_name: str
    user_id: UUID | None
    user_name: str | None
    invite_email: str
    role: Role
    status: MembershipStatus
    created_at: datetime


class MembershipBatchResponse(Schema):
    items: list[MembershipResponse]


class MembershipPage(Page[MembershipResponse]):
    pass
