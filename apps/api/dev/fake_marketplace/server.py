from collections.abc import Callable, Mapping
from uuid import UUID

from fastapi import FastAPI

from dev.fake_mail import FakeMailServer
from dev.fake_marketplace.control_router import create_control_router
from dev.fake_marketplace.page_router import create_page_router
from dev.fake_marketplace.protocol_router import create_protocol_router
from dev.fake_marketplace.schemas import MarketplaceMode
from dev.fake_marketplace.sender import WebhookSender
from dev.fake_marketplace.state import MarketplaceState
from dev.http_server import BackgroundHttpServer


class FakeMarketplaceServer(BackgroundHttpServer):
    """The marketplace's side of the protocol: `state` receives and `sender` sends.

    The protocol carries only ids, so `load_labels` supplies the names that the page shows.
    """

    def __init__(
        self,
        *,
        secret: str,
        port: int = 0,
        api_base_url: str | None = None,
        mail_server: FakeMailServer | None = None,
        load_labels: Callable[[], Mapping[UUID, str]] = dict,
        slow_delay_seconds: float = 8,
    ) -> None:
        self.secret = secret
        self.state = MarketplaceState(slow_delay_seconds=slow_delay_seconds)
        self.sender = WebhookSender(secret=secret, api_base_url=api_base_url)

        app = FastAPI(title="Fake marketplace")
        app.include_router(create_protocol_router(self.state, secret=secret))
        app.include_router(create_control_router(self.state, self.sender))
        app.include_router(create_page_router(self.state, self.sender, mail_server, load_labels))
        super().__init__(app, port=port)

    def __exit__(self, *exception_info: object) -> None:
        # Shutdown waits for open requests, so the delayed ones are released first.
        self.state.set_mode(MarketplaceMode.WORKING)
        super().__exit__(*exception_info)
