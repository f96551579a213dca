from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, WithJsonSchema

from roostdesk.core.fields import (
    Amount,
    BoundedDate,
    PositiveAmount,
    RequiredText,
    serialize_amount,
)
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models.inventory import MAX_BEDS_PER_ROOM

MeterValue = Annotated[
    Decimal,
    Field(ge=0, max_digits=10, decimal_places=2),
    PlainSerializer(serialize_amount, when_used="json"),
    WithJsonSchema({"type": "string", "examples": ["1250.50"]}),
]


class ElectricityShare(Schema):
    booking_id: UUID
    amount: PositiveAmount


class MeterReadingCreate(Schema):
    """lastReadingId is the room's latest reading as the client knows it, or null for the first.

    Each share becomes a charge with description and dueDate. The shares must add up to
    (reading - previousReading) × rate, rounded half up to the paisa.
    """

    room_id: UUID
    last_reading_id: UUID | None = None
    previous_reading: MeterValue
    reading: MeterValue
    rate: PositiveAmount
    description: Annotated[RequiredText, Field(max_length=200)]
    due_date: BoundedDate
    shares: Annotated[list[ElectricityShare], Field(min_length=1, max_length=MAX_BEDS_PER_ROOM)]


class MeterReadingResponse(Schema):
    id: UUID
    property_id: UUID
    room_id: UUID
    previous_reading: MeterValue
    reading: MeterValue
    rate: Amount
    amount: Amount
    created_at: datetime


class MeterTenant(Schema):
    booking_id: UUID
    tenant_name: str
    bed_label: str


class MeterResponse(Schema):
    """A room's meter. tenants are those who have checked in and not left, in order of bed."""

    room_id: UUID
    room_number: str
    floor: int
    property_id: UUID
    property_name: str
    last_reading: MeterReadingResponse | None
    tenants: list[MeterTenant]


class MeterPage(Page[MeterResponse]):
    pass
