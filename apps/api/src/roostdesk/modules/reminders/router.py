from fastapi import APIRouter

from roostdesk.core.clock import get_now
from roostdesk.dependencies import IdPath, SessionDep
from roostdesk.models import Booking
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.idempotency.route import IdempotentRoute
from roostdesk.modules.reminders.schemas import ReminderResponse

router = APIRouter(tags=["reminders"], route_class=IdempotentRoute)


@router.post("/bookings/{id}/reminders")
def record_reminder(actor: ActorDep, session: SessionDep, booking_id: IdPath) -> ReminderResponse:
    """Record that a reminder was opened in a messaging app. The server sends no message."""
    booking = get_authorized_record(
        session, Booking, booking_id, actor, Permission.MANAGE_PAYMENTS, for_update=True
    )
    booking.reminder_opened_at = get_now()
    return ReminderResponse(booking_id=booking.id, opened_at=booking.reminder_opened_at)
