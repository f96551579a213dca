"""Messages of the /events WebSocket. They name what changed and carry no tenant data."""

from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from roostdesk.core.schemas import Schema
from roostdesk.models import NotificationKind


class Topic(StrEnum):
    """An area of data. `tenancy` covers rooms, beds, bookings and notices."""

    PROPERTIES = auto()
    TEAM = auto()
    TENANCY = auto()
    LEDGER = auto()
    EXPENSES = auto()
    VISITS = auto()
    TASKS = auto()
    TICKETS = auto()
    ASSETS = auto()
    NOTIFICATIONS = auto()


class HashableSchema(Schema):
    model_config = ConfigDict(frozen=True)


class TopicChange(HashableSchema):
    topic: Topic
    # Null when any property can be affected.
    property_id: UUID | None


class PushMessage(HashableSchema):
    id: UUID
    kind: NotificationKind
    property_id: UUID
    record_id: UUID


class DatabaseEvent(HashableSchema):
    """The payload that a table's trigger passes to pg_notify."""

    topic: Topic
    property_id: UUID
    # The user whom the row concerns: its assignee, creator, member or recipient.
    user_id: UUID | None = None
    notification: PushMessage | None = None


class AuthenticationMessage(Schema):
    token: Annotated[str, Field(max_length=2000)]


class EventMessage(Schema):
    """`ready`: earlier events were missed, so refetch. An empty `update` is a heartbeat."""

    type: Literal["ready", "update", "unauthorized"]
    changes: list[TopicChange]
    notifications: list[PushMessage]
