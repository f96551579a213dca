from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import RequiredText
from roostdesk.core.schemas import Schema
from roostdesk.models import AssetCondition, BookingStatus, TicketStatus, VisitOutcome, VisitStatus


class SearchRequest(Schema):
    query: Annotated[RequiredText, Field(max_length=80)]
    property_id: UUID | None = None


class SearchResult(Schema):
    id: UUID
    property_id: UUID
    property_name: str


class TenantSearchResult(SearchResult):
    """id is the booking's."""

    tenant_name: str
    tenant_phone: str
    room_number: str
    bed_label: str
    status: BookingStatus


class RoomSearchResult(SearchResult):
    number: str
    floor: int
    bed_count: int
    vacant_bed_count: int


class VisitSearchResult(SearchResult):
    visitor_name: str
    visitor_phone: str
    scheduled_at: datetime
    status: VisitStatus
    outcome: VisitOutcome | None


class TicketSearchResult(SearchResult):
    title: str
    status: TicketStatus
    created_at: datetime


class AssetSearchResult(SearchResult):
    name: str
    location: str
    condition: AssetCondition


class SearchResponse(Schema):
    """hasMore is true when a group has more matches than it lists."""

    tenants: list[TenantSearchResult]
    rooms: list[RoomSearchResult]
    visits: list[VisitSearchResult]
    tickets: list[TicketSearchResult]
    assets: list[AssetSearchResult]
    has_more: bool
