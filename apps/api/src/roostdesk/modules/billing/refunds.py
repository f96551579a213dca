"""The money of a cancelled booking."""

from decimal import Decimal

from sqlalchemy.orm import Session

from roostdesk.core.money import format_rupees
from roostdesk.models import Booking, Payment
from roostdesk.modules.billing import errors
from roostdesk.modules.billing.totals import RECEIVED_TOTALS_SELECT


def record_cancellation_refund(session: Session, *, booking: Booking, refund: Decimal) -> None:
    """Store `refund`, which is taken from the advance received first and then from rent.

    The caller locks `booking` and the dues whose payments can change.
    """
    totals = session.execute(RECEIVED_TOTALS_SELECT.where(Payment.booking_id == booking.id)).one()
    received_amount = totals.received_amount + totals.advance_received_amount
    if refund > received_amount:
        raise errors.RefundExceedsReceivedError(amount=format_rupees(received_amount))

    advance_returned = min(refund, totals.advance_received_amount)
    booking.cancellation_refund = refund
    booking.cancellation_advance_kept = totals.advance_received_amount - advance_returned
    booking.cancellation_rent_returned = refund - advance_returned
