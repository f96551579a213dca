from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows, inline_enum, match_ids
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import (
    Bed,
    Booking,
    BookingSource,
    BookingStatus,
    Due,
    DueKind,
    Property,
    Room,
)
from roostdesk.modules.bookings.schemas import BookingPage, BookingResponse

ENDED_STATUSES = frozenset({BookingStatus.EXITED, BookingStatus.CANCELLED})

ADVANCE_HELD = (
    select(Due.paid_amount)
    .where(
        Due.booking_id == Booking.id, Due.kind == inline_enum(DueKind.ADVANCE), Booking.is_current
    )
    .scalar_subquery()
)
FIRST_RENT_AMOUNT = (
    select(Due.amount)
    .where(
        Due.booking_id == Booking.id,
        Due.kind == inline_enum(DueKind.RENT),
        Due.period == Booking.first_billing_period,
    )
    .scalar_subquery()
)
BOOKING_SELECT = (
    select(
        Booking.__table__,
        Property.name.label("property_name"),
        Bed.room_id,
        Room.number.label("room_number"),
        Bed.label.label("bed_label"),
        func.coalesce(ADVANCE_HELD, 0).label("advance_held"),
        FIRST_RENT_AMOUNT.label("first_rent_amount"),
    )
    .select_from(Booking)
    .join(Property, Property.id == Booking.property_id)
    .join(Bed, Bed.id == Booking.bed_id)
    .join(Room, Room.id == Bed.room_id)
)
BOOKING_BY_ID_STATEMENT = BOOKING_SELECT.where(Booking.id == bindparam("booking_id"))


def list_bookings(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    statuses: Sequence[BookingStatus] | None,
    sources: Sequence[BookingSource] | None,
    page_params: PageParams,
) -> BookingPage:
    statement = BOOKING_SELECT.where(match_ids(Booking.property_id, property_ids))
    if statuses:
        statement = statement.where(Booking.status.in_(statuses))
        if ENDED_STATUSES.isdisjoint(statuses):
            # Implied by statuses, but the planner needs it to choose the partial index.
            statement = statement.where(Booking.is_current)
    if sources:
        statement = statement.where(Booking.source.in_(sources))
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[Booking.created_at, Booking.id],
        is_descending=True,
    )
    return BookingPage.model_validate(page)


def get_booking(session: Session, *, booking_id: UUID) -> BookingResponse:
    [row] = fetch_rows(session, BOOKING_BY_ID_STATEMENT, {"booking_id": booking_id})
    return BookingResponse.model_validate(row)
