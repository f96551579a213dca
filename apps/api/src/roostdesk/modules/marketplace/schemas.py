from datetime import UTC, datetime
from uuid import UUID

from pydantic import field_serializer

from roostdesk.core.fields import Amount
from roostdesk.core.schemas import Schema
from roostdesk.models import BedStatus


class BedMessage(Schema):
    """The body of POST {MARKETPLACE_URL}/beds."""

    bed_id: UUID
    property_id: UUID
    status: BedStatus
    rent: Amount
    updated_at: datetime

    @field_serializer("updated_at")
    def serialize_updated_at(self, updated_at: datetime) -> str:
        """Use a fixed offset and width, so that the values also increase as strings."""
        return updated_at.astimezone(UTC).isoformat(timespec="microseconds")


class SyncStatusResponse(Schema):
    failed_count: int
    pending_count: int
    last_synced_at: datetime | None
    failed_property_ids: list[UUID]
