"""The monthly rent rule, as one set-based statement."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    Date,
    DateTime,
    cast,
    except_,
    func,
    literal,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now, get_today
from roostdesk.core.database import inline_enum, match_ids
from roostdesk.models import Booking, BookingStatus, Due, DueKind, Property

BILLABLE_STATUSES = (BookingStatus.ACTIVE, BookingStatus.ON_NOTICE)


def generate_rent_dues(session: Session, *, booking_ids: Sequence[UUID] | None = None) -> int:
    """Create the missing rent dues of `booking_ids`, or of all bookings, and return their count.

    A billable booking has one due for each month from first_billing_period whose rent_due_day is
    today or earlier. It is dated at that day, or at a later check_in_date.
    """
    today = get_today()
    months = (
        func.generate_series(
            cast(func.to_date(Booking.first_billing_period, "YYYY-MM"), DateTime),
            cast(literal(today), DateTime),
            literal_column("interval '1 month'"),
        )
        .table_valued("first_day")
        .render_derived("months")
    )
    all_periods = select(func.to_char(months.c.first_day, "YYYY-MM").label("period"))
    billed_periods = select(Due.period).where(
        Due.booking_id == Booking.id, Due.kind == inline_enum(DueKind.RENT)
    )
    # One EXCEPT per booking avoids sorting the months of all bookings together.
    missing_periods = except_(
        all_periods.correlate(Booking), billed_periods.correlate(Booking)
    ).lateral("missing_periods")
    period = missing_periods.c.period
    due_date = func.to_date(period, "YYYY-MM", type_=Date) + (Property.rent_due_day - 1)
    missing_dues = (
        select(
            func.gen_random_uuid().label("id"),
            Booking.property_id,
            Booking.id.label("booking_id"),
            literal(DueKind.RENT.value).label("kind"),
            period,
            func.greatest(due_date, Booking.check_in_date).label("due_date"),
            Booking.rent.label("amount"),
            literal(get_now()).label("created_at"),
        )
        .select_from(Booking)
        .join(Property, Property.id == Booking.property_id)
        .join(missing_periods, true())
        .where(Booking.status.in_(BILLABLE_STATUSES), due_date <= today)
        # FOR SHARE waits for a concurrent exit or rent change, and then reads its result.
        .order_by(Booking.id)
        .with_for_update(read=True, of=Booking)
    )
    if booking_ids is not None:
        missing_dues = missing_dues.where(match_ids(Booking.id, booking_ids))

    inserted_dues = (
        insert(Due)
        .from_select(missing_dues.selected_columns.keys(), missing_dues)
        .on_conflict_do_nothing()
        .returning(Due.id)
        .cte("inserted_dues")
    )
    return session.scalars(select(func.count()).select_from(inserted_dues)).one()
