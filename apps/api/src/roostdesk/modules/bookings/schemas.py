from datetime import date, datetime
from uuid import UUID

from roostdesk.core.fields import (
    Amount,
    BoundedDate,
    Name,
    NonNegativeAmount,
    PhoneNumber,
    PositiveAmount,
    Reason,
)
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import BookingSource, BookingStatus


class BookingCreate(Schema):
    """firstRentAmount is the rent for the check-in month, and defaults to the full rent."""

    bed_id: UUID
    tenant_name: Name
    tenant_phone: PhoneNumber
    check_in_date: BoundedDate
    rent: PositiveAmount
    advance: PositiveAmount
    first_rent_amount: PositiveAmount | None = None


class BookingUpdate(Schema):
    """An omitted or null field keeps its value.

    checkInDate, advance and firstRentAmount can change only while the booking is reserved. There,
    a new rent also becomes the first rent, unless firstRentAmount is given.
    """

    tenant_name: Name | None = None
    tenant_phone: PhoneNumber | None = None
    check_in_date: BoundedDate | None = None
    rent: PositiveAmount | None = None
    advance: PositiveAmount | None = None
    first_rent_amount: PositiveAmount | None = None


class BedTransfer(Schema):
    bed_id: UUID


class BedSwap(Schema):
    other_booking_id: UUID


class BookingCancel(Schema):
    """refund is the part of the money received that was returned, and defaults to 0."""

    reason: Reason
    refund: NonNegativeAmount | None = None


class BookingResponse(Schema):
    """advanceHeld is the part of the advance that was paid, and 0 once the booking has ended."""

    id: UUID
    property_id: UUID
    property_name: str
    room_id: UUID
    room_number: str
    bed_id: UUID
    bed_label: str
    external_id: str | None
    source: BookingSource
    status: BookingStatus
    tenant_name: str
    tenant_phone: str
    check_in_date: date
    rent: Amount
    advance: Amount
    advance_held: Amount
    first_rent_amount: Amount | None
    first_billing_period: str
    is_existing_tenant: bool
    reminder_opened_at: datetime | None
    expected_exit_date: date | None
    exited_on: date | None
    cancelled_at: datetime | None
    cancellation_reason: str | None
    cancellation_refund: Amount | None
    created_at: datetime


class BookingPage(Page[BookingResponse]):
    pass
