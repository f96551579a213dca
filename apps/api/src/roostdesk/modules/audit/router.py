from fastapi import APIRouter

from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, SessionDep
from roostdesk.models import Booking
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.audit import queries
from roostdesk.modules.audit.schemas import AuditEventPage

router = APIRouter(tags=["bookings"])


@router.get("/bookings/{id}/history")
def list_booking_history(
    actor: ActorDep, session: SessionDep, booking_id: IdPath, page_params: PageParamsDep
) -> AuditEventPage:
    """List the changes to a booking and its money, newest first."""
    get_authorized_record(session, Booking, booking_id, actor, Permission.MANAGE_BOOKINGS)
    return queries.list_booking_history(session, booking_id=booking_id, page_params=page_params)
