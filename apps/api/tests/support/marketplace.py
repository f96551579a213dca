import json

import pytest

from tests.support.clock import TODAY


class MarketplaceClient:
    """Posts to the API as the marketplace does, with a valid signature."""

    def __init__(self, http_client, *, sender):
        self._http_client = http_client
        self._sender = sender

    def post(self, path, payload):
        body = json.dumps(payload)
        return self._http_client.post(path, content=body, headers=self._sender.build_headers(body))


def build_online_booking_payload(bed):
    return {
        "externalId": "booking-1",
        "bedId": bed["id"],
        "tenantName": "Faisal Ahmed",
        "tenantPhone": "9000000008",
        "checkInDate": TODAY,
        "rent": "9000.00",
        "advance": "5000.00",
    }


def post_online_booking(marketplace_client, bed, **overrides):
    payload = build_online_booking_payload(bed) | overrides
    return marketplace_client.post("/marketplace/bookings", payload)


@pytest.fixture
def marketplace_client(http_client, marketplace_server):
    return MarketplaceClient(http_client, sender=marketplace_server.sender)
