import json

import pytest


class MarketplaceClient:
    """Posts to the API as the marketplace does, with a valid signature."""

    def __init__(self, http_client, *, sender):
        self._http_client = http_client
        self._sender = sender

    def post(self, path, payload):
        body = json.dumps(payload)
        return self._http_client.post(path, content=body, headers=self._sender.build_headers(body))


@pytest.fixture
def marketplace_client(http_client, marketplace_server):
    return MarketplaceClient(http_client, sender=marketplace_server.sender)
