from datetime import date
from uuid import UUID

from roostdesk.core.fields import Amount, BoundedDate, Name, PhoneNumber, PositiveAmount
from roostdesk.core.schemas import Schema
from roostdesk.models import BookingSource, BookingStatus
from roostdesk.modules.marketplace.inbound import ExternalId


class OnlineBookingCreate(Schema):
    external_id: ExternalId
    bed_id: UUID
    tenant_name: Name
    tenant_phone: PhoneNumber
    check_in_date: BoundedDate
    rent: PositiveAmount
    advance: PositiveAmount


class OnlineBookingResponse(Schema):
    """The part of a booking that the marketplace may read. It holds nothing about payments."""

    id: UUID
    external_id: str
    property_id: UUID
    bed_id: UUID
    source: BookingSource
    status: BookingStatus
    tenant_name: str
    tenant_phone: str
    check_in_date: date
    rent: Amount
    advance: Amount
