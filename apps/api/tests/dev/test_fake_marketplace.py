import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest
from fastapi import FastAPI, Request
from standardwebhooks import Webhook

from dev.config import generate_marketplace_secret
from dev.fake_marketplace import FakeMarketplaceServer
from dev.http_server import BackgroundHttpServer
from dev.polling import wait_until

SECRET = generate_marketplace_secret()
BED = {
    "bedId": str(uuid4()),
    "propertyId": str(uuid4()),
    "status": "vacant",
    "rent": "9000.00",
    "updatedAt": "2026-01-05T10:00:00Z",
}
PARTNER_REQUEST = {
    "ticketId": str(uuid4()),
    "propertyId": BED["propertyId"],
    "category": "listing",
    "title": "<script>alert(1)</script>",
    "description": "Replace the photos",
    "priority": "low",
}
MESSAGE_BY_RESOURCE = {
    "visits": {
        "propertyId": BED["propertyId"],
        "visitorName": "Nandini Rao",
        "visitorPhone": "9000000001",
        "scheduledAt": "2026-01-06T11:00:00+05:30",
    },
    "bookings": {
        "bedId": BED["bedId"],
        "tenantName": "Siddharth Menon",
        "tenantPhone": "9000000002",
        "checkInDate": "2026-01-20",
        "rent": "9000.00",
        "advance": "9000.00",
    },
    "ticket-replies": {"ticketId": str(uuid4()), "status": "resolved", "message": "हो गया"},
}


@pytest.fixture(scope="module")
def running_marketplace():
    echo_api = FastAPI()

    @echo_api.post("/marketplace/{resource}")
    async def echo_verified_message(resource: str, request: Request):
        return {resource: Webhook(SECRET).verify(await request.body(), dict(request.headers))}

    with (
        BackgroundHttpServer(echo_api, port=0) as api,
        FakeMarketplaceServer(secret=SECRET, api_base_url=api.url, slow_delay_seconds=60) as server,
    ):
        yield server


@pytest.fixture
def server(running_marketplace):
    running_marketplace.state.reset()
    return running_marketplace


def post_signed(server, path, payload):
    body = json.dumps(payload)
    headers = server.sender.build_headers(body)
    return httpx.post(server.url + path, content=body, headers=headers, timeout=60)


def put_mode(server, mode, property_id=None):
    body = {"mode": mode, "propertyId": property_id}
    httpx.put(f"{server.url}/control/mode", json=body).raise_for_status()


def test_signed_bed_is_listed(server):
    post_signed(server, "/beds", BED)

    assert httpx.get(f"{server.url}/control/beds").json() == [BED]


def test_unsigned_bed_returns_401(server):
    assert httpx.post(f"{server.url}/beds", json=BED).status_code == 401


def test_altered_bed_returns_401(server):
    headers = server.sender.build_headers(json.dumps(BED))

    response = httpx.post(f"{server.url}/beds", json=BED | {"rent": "1.00"}, headers=headers)

    assert response.status_code == 401


def test_older_bed_state_does_not_replace_newer_state(server):
    post_signed(server, "/beds", BED | {"status": "reserved", "updatedAt": "2026-01-05T11:00:00Z"})

    post_signed(server, "/beds", BED)

    assert server.state.get_bed(BED["bedId"]).status == "reserved"


def test_repeated_partner_request_is_listed_once(server):
    post_signed(server, "/partner-requests", PARTNER_REQUEST)
    post_signed(server, "/partner-requests", PARTNER_REQUEST)

    assert httpx.get(f"{server.url}/control/partner-requests").json() == [PARTNER_REQUEST]


def test_failing_mode_returns_503_and_saves_nothing(server):
    put_mode(server, "failing")

    assert post_signed(server, "/beds", BED).status_code == 503
    assert server.state.list_beds() == []


def test_property_mode_applies_to_that_property_only(server):
    put_mode(server, "failing", BED["propertyId"])

    assert post_signed(server, "/beds", BED).status_code == 503
    assert post_signed(server, "/beds", BED | {"propertyId": str(uuid4())}).status_code == 204


def test_slow_mode_delays_request_until_mode_changes(server):
    put_mode(server, "slow")

    with ThreadPoolExecutor() as executor:
        delivery = executor.submit(post_signed, server, "/beds", BED)
        wait_until(lambda: server.state.delayed_request_count == 1, description="the delivery")
        assert not delivery.done()

        put_mode(server, "working")

        assert delivery.result().status_code == 204


@pytest.mark.parametrize(("resource", "message"), list(MESSAGE_BY_RESOURCE.items()))
def test_control_route_sends_signed_message(server, resource, message):
    result = httpx.post(f"{server.url}/control/{resource}", json=message, timeout=60).json()

    assert result["body"] == {resource: message | {"externalId": result["externalId"]}}


@pytest.mark.parametrize(("resource", "message"), list(MESSAGE_BY_RESOURCE.items()))
def test_page_form_sends_signed_message(server, resource, message):
    httpx.post(f"{server.url}/forms/{resource}", data=message | {"externalId": "form"}, timeout=60)

    assert server.sender.results[-1].body == {resource: message | {"externalId": "form"}}


def test_page_escapes_received_text(server):
    post_signed(server, "/beds", BED)
    post_signed(server, "/partner-requests", PARTNER_REQUEST)

    html = httpx.get(server.url).text

    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in html
    assert "<script>" not in html
