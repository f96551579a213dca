from fastapi import APIRouter, Response

from roostdesk.core.error_handlers import build_error_response
from roostdesk.dependencies import SessionDep
from roostdesk.modules.bookings.errors import BedNotAvailableError
from roostdesk.modules.marketplace.inbound import SignedRoute
from roostdesk.modules.online_bookings import service
from roostdesk.modules.online_bookings.schemas import OnlineBookingCreate, OnlineBookingResponse

router = APIRouter(tags=["marketplace"], route_class=SignedRoute)


@router.post("/marketplace/bookings", status_code=201, response_model=OnlineBookingResponse)
def receive_online_booking(
    session: SessionDep, payload: OnlineBookingCreate
) -> OnlineBookingResponse | Response:
    """Called by the marketplace. A repeated `externalId` returns the same booking or conflict."""
    booking = service.receive_online_booking(session, payload=payload)
    if booking is None:
        # Returned and not raised, so that the transaction commits.
        return build_error_response(BedNotAvailableError())
    return OnlineBookingResponse.model_validate(booking)
