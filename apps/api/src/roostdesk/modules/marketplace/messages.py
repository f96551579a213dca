"""The messages that the marketplace receives."""

from datetime import UTC, datetime
from typing import ClassVar
from uuid import UUID

from pydantic import field_serializer

from roostdesk.core.fields import Amount
from roostdesk.core.schemas import Schema
from roostdesk.models import Bed, BedStatus, Ticket, TicketPriority


class OutboundMessage(Schema):
    """The body of a POST to `path` below MARKETPLACE_URL."""

    path: ClassVar[str]


class BedMessage(OutboundMessage):
    path = "/beds"

    bed_id: UUID
    property_id: UUID
    status: BedStatus
    rent: Amount
    updated_at: datetime

    @field_serializer("updated_at")
    def serialize_updated_at(self, updated_at: datetime) -> str:
        """Use a fixed offset and width, so that the values also increase as strings."""
        return updated_at.astimezone(UTC).isoformat(timespec="microseconds")


class PartnerRequestMessage(OutboundMessage):
    path = "/partner-requests"

    ticket_id: UUID
    property_id: UUID
    category: str
    title: str
    description: str
    priority: TicketPriority


def build_message(record: Bed | Ticket) -> OutboundMessage:
    if isinstance(record, Bed):
        return BedMessage(
            bed_id=record.id,
            property_id=record.property_id,
            status=record.status,
            rent=record.monthly_rent,
            updated_at=record.updated_at,
        )
    return PartnerRequestMessage(
        ticket_id=record.id,
        property_id=record.property_id,
        category=record.category,
        title=record.title,
        description=record.description,
        priority=record.priority,
    )
