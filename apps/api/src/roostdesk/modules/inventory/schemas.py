from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import Amount, PositiveAmount, Reason, RequiredText
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import BedStatus, SyncState
from roostdesk.models.inventory import MAX_BEDS_PER_ROOM

RoomNumber = Annotated[RequiredText, Field(max_length=20)]
Floor = Annotated[int, Field(ge=-5, le=200)]
Sharing = Annotated[int, Field(ge=1, le=MAX_BEDS_PER_ROOM)]
BedLabel = Annotated[RequiredText, Field(max_length=20)]


class RoomCreate(Schema):
    property_id: UUID
    number: RoomNumber
    floor: Floor
    sharing: Sharing
    monthly_rent: PositiveAmount


class RoomBatchItem(Schema):
    number: RoomNumber
    floor: Floor


class RoomBatchCreate(Schema):
    property_id: UUID
    rooms: Annotated[list[RoomBatchItem], Field(min_length=1, max_length=500)]
    sharing: Sharing
    monthly_rent: PositiveAmount


class RoomUpdate(Schema):
    number: RoomNumber | None = None
    floor: Floor | None = None


class BedCreate(Schema):
    """label defaults to the first letter that the room does not use."""

    room_id: UUID
    label: BedLabel | None = None
    monthly_rent: PositiveAmount


class BedUpdate(Schema):
    label: BedLabel | None = None
    monthly_rent: PositiveAmount | None = None


class BedBlock(Schema):
    reason: Reason


class BedResponse(Schema):
    """bookingId, tenantName, checkInDate and freeFrom describe the bed's current booking."""

    id: UUID
    property_id: UUID
    room_id: UUID
    label: str
    status: BedStatus
    block_reason: str | None
    monthly_rent: Amount
    sync_state: SyncState
    synced_at: datetime | None
    booking_id: UUID | None
    tenant_name: str | None
    check_in_date: date | None
    free_from: date | None


class RoomResponse(Schema):
    id: UUID
    property_id: UUID
    property_name: str
    number: str
    floor: int
    sharing: int
    beds: list[BedResponse]


class RoomPage(Page[RoomResponse]):
    pass


class RoomBatchResponse(Schema):
    items: list[RoomResponse]


class BedCounts(Schema):
    bed_count: int
    vacant_bed_count: int
    reserved_bed_count: int
    occupied_bed_count: int
    blocked_bed_count: int
