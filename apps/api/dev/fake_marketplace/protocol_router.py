"""The routes that the API calls."""

from fastapi import APIRouter, Depends, HTTPException, Request, status
from standardwebhooks import Webhook, WebhookVerificationError

from dev.fake_marketplace.schemas import ListedBed, MarketplaceMode, PartnerRequest
from dev.fake_marketplace.state import MarketplaceState


def create_protocol_router(state: MarketplaceState, *, secret: str) -> APIRouter:
    async def verify_signature(request: Request) -> None:
        try:
            Webhook(secret).verify(await request.body(), dict(request.headers))
        # A malformed webhook-signature header raises ValueError.
        except (WebhookVerificationError, ValueError) as error:
            raise HTTPException(status.HTTP_401_UNAUTHORIZED, str(error)) from error

    def apply_mode(message: ListedBed | PartnerRequest) -> None:
        state.wait_while_slow(message.property_id)
        if state.get_mode(message.property_id) == MarketplaceMode.FAILING:
            raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "mode is failing")

    router = APIRouter(dependencies=[Depends(verify_signature)])

    @router.post("/beds", status_code=status.HTTP_204_NO_CONTENT)
    def receive_bed(bed: ListedBed) -> None:
        apply_mode(bed)
        state.save_bed(bed)

    @router.post("/partner-requests", status_code=status.HTTP_204_NO_CONTENT)
    def receive_partner_request(partner_request: PartnerRequest) -> None:
        apply_mode(partner_request)
        state.save_partner_request(partner_request)

    return router
