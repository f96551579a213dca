from datetime import date, datetime, timedelta, timezone
from enum import StrEnum
from typing import ClassVar, Literal
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, JsonValue, field_validator

from dev.json_model import JsonModel

MARKETPLACE_TIME_ZONE = timezone(timedelta(hours=5, minutes=30))


class MarketplaceMode(StrEnum):
    WORKING = "working"
    FAILING = "failing"
    SLOW = "slow"


class ModeChange(JsonModel):
    mode: MarketplaceMode
    property_id: UUID | None = None


class ListedBed(JsonModel):
    bed_id: UUID
    property_id: UUID
    status: Literal["vacant", "reserved", "occupied", "blocked"]
    rent: str = Field(pattern=r"^\d+\.\d{2}$")
    updated_at: AwareDatetime


class PartnerRequest(JsonModel):
    ticket_id: UUID
    property_id: UUID
    category: str
    title: str
    description: str
    priority: Literal["low", "medium", "high"]


class WebhookMessage(JsonModel):
    """A message to the API. Text fields are unconstrained, so tests can send invalid values."""

    api_path: ClassVar[str]

    external_id: str = Field(default_factory=lambda: f"mkt_{uuid4().hex}")


class VisitRequest(WebhookMessage):
    api_path = "/marketplace/visits"

    property_id: UUID
    visitor_name: str
    visitor_phone: str
    scheduled_at: datetime

    @field_validator("scheduled_at")
    @classmethod
    def add_missing_offset(cls, value: datetime) -> datetime:
        # A datetime-local input submits no UTC offset.
        return value if value.tzinfo else value.replace(tzinfo=MARKETPLACE_TIME_ZONE)


class OnlineBooking(WebhookMessage):
    api_path = "/marketplace/bookings"

    bed_id: UUID
    tenant_name: str
    tenant_phone: str
    check_in_date: date
    rent: str
    advance: str


class TicketReply(WebhookMessage):
    api_path = "/marketplace/ticket-replies"

    ticket_id: UUID
    status: str
    message: str


class WebhookResult(JsonModel):
    """The API's response to a WebhookMessage."""

    api_path: str
    external_id: str
    status_code: int
    body: JsonValue
