"""JSON routes through which tests inspect and drive the marketplace."""

from fastapi import APIRouter, status

from dev.fake_marketplace.schemas import (
    ListedBed,
    ModeChange,
    OnlineBooking,
    PartnerRequest,
    TicketReply,
    VisitRequest,
    WebhookResult,
)
from dev.fake_marketplace.sender import WebhookSender
from dev.fake_marketplace.state import MarketplaceState


def create_control_router(state: MarketplaceState, sender: WebhookSender) -> APIRouter:
    router = APIRouter(prefix="/control")

    # The async routes answer even when delayed requests occupy the whole thread pool.
    @router.put("/mode", status_code=status.HTTP_204_NO_CONTENT)
    async def set_mode(change: ModeChange) -> None:
        state.set_mode(change.mode, property_id=change.property_id)

    @router.get("/beds")
    async def list_beds() -> list[ListedBed]:
        return state.list_beds()

    @router.get("/partner-requests")
    async def list_partner_requests() -> list[PartnerRequest]:
        return state.list_partner_requests()

    @router.post("/visits")
    def send_visit_request(message: VisitRequest) -> WebhookResult:
        return sender.send_message(message)

    @router.post("/bookings")
    def send_online_booking(message: OnlineBooking) -> WebhookResult:
        return sender.send_message(message)

    @router.post("/ticket-replies")
    def send_ticket_reply(message: TicketReply) -> WebhookResult:
        return sender.send_message(message)

    return router
