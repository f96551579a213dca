"""Loaded by the Schemathesis process, to authenticate each request that it sends."""

import os

import schemathesis
from requests import PreparedRequest
from requests.auth import AuthBase

from dev.databases import open_connection
from dev.fake_marketplace.sender import WebhookSender
from roostdesk.core.settings import Settings, load_settings
from roostdesk.modules.access.tokens import create_access_token


class OwnerOrMarketplaceAuth(AuthBase):
    def __init__(self, settings: Settings, *, property_id: str) -> None:
        self._jwt_secret = settings.jwt_secret
        self._property_id = property_id
        self._connection = open_connection(settings.database_url)
        self._sender = WebhookSender(
            secret=settings.marketplace_secret.get_secret_value(), api_base_url=None
        )

    def __call__(self, request: PreparedRequest) -> PreparedRequest:
        if not request.path_url.startswith("/marketplace/"):
            request.headers["Authorization"] = f"Bearer {self._create_owner_token()}"
        elif isinstance(request.body, bytes | str):
            request.headers.update(self._sender.build_headers(request.body))
        return request

    def _create_owner_token(self) -> str:
        """A new token for the current owner outlasts a fuzzed sign-out or ownership transfer."""
        query = "SELECT owner_id FROM properties WHERE id = %s"
        [(owner_id,)] = self._connection.execute(query, [self._property_id])
        return create_access_token(user_id=owner_id, role=None, secret=self._jwt_secret)


AUTH = OwnerOrMarketplaceAuth(load_settings(Settings), property_id=os.environ["FUZZED_PROPERTY_ID"])


@schemathesis.hook("before_call")
def add_auth(_context: object, _case: object, request_options: dict[str, object]) -> None:
    request_options["auth"] = AUTH
