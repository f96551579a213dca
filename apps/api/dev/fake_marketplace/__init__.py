from dev.fake_marketplace.schemas import MarketplaceMode, OnlineBooking, TicketReply, VisitRequest
from dev.fake_marketplace.server import FakeMarketplaceServer

__all__ = [
    "FakeMarketplaceServer",
    "MarketplaceMode",
    "OnlineBooking",
    "TicketReply",
    "VisitRequest",
]
