from sqlalchemy import or_, select

from roostdesk.core.clock import get_day_bounds, get_today
from roostdesk.models import Booking, BookingStatus
from roostdesk.modules.bookings.service import check_in_booking
from roostdesk.resources import Resources


def check_in_due_bookings(resources: Resources) -> None:
    """Activate each reserved booking whose check_in_date has come, one per transaction.

    A booking that was created on its check_in_date stays reserved until the next day.
    """
    today = get_today()
    start_of_today, _ = get_day_bounds(today)
    statement = (
        select(Booking)
        .where(
            Booking.status == BookingStatus.RESERVED,
            Booking.check_in_date <= today,
            or_(Booking.check_in_date < today, Booking.created_at < start_of_today),
        )
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while True:
        with resources.session_factory.begin() as session:
            booking = session.scalar(statement)
            if booking is None:
                return
            check_in_booking(session, actor=None, booking=booking)
