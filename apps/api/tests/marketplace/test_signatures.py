import json
from datetime import timedelta

import pytest

from dev.config import generate_marketplace_secret
from dev.fake_marketplace.sender import WebhookSender
from roostdesk.core.clock import get_now
from roostdesk.main import build_api
from roostdesk.models import Booking, Notification, Visit
from tests.support.database import count_records
from tests.support.http import assert_error
from tests.support.marketplace import build_online_booking_payload
from tests.support.visits import build_visit_payload


def omit_signature(_sender, _body):
    return {"content-type": "application/json"}


def sign_another_body(sender, body):
    return sender.build_headers(body.replace("9000000", "9111111"))


def sign_six_minutes_ago(sender, body):
    return sender.build_headers(body, signed_at=get_now() - timedelta(minutes=6))


def sign_with_another_secret(_sender, body):
    sender = WebhookSender(secret=generate_marketplace_secret(), api_base_url=None)
    return sender.build_headers(body)


def corrupt_signature(sender, body):
    return sender.build_headers(body) | {"webhook-signature": "not base64"}


@pytest.fixture
def payload_by_path(property_, bed):
    return {
        "/marketplace/visits": build_visit_payload(property_, externalId="visit-1"),
        "/marketplace/bookings": build_online_booking_payload(bed),
    }


@pytest.mark.parametrize("path", ["/marketplace/visits", "/marketplace/bookings"])
@pytest.mark.parametrize(
    "build_headers",
    [
        omit_signature,
        sign_another_body,
        sign_six_minutes_ago,
        sign_with_another_secret,
        corrupt_signature,
    ],
)
def test_invalid_signature_is_unauthorized_and_saves_nothing(
    http_client, marketplace_server, resources, payload_by_path, path, build_headers
):
    body = json.dumps(payload_by_path[path])
    headers = build_headers(marketplace_server.sender, body)

    response = http_client.post(path, content=body, headers=headers)

    assert_error(response, "invalid_signature", status=401)
    assert not any(count_records(resources, model) for model in (Visit, Booking, Notification))


def test_access_token_opens_no_marketplace_route(owner_client):
    paths = [path for path in build_api().openapi()["paths"] if path.startswith("/marketplace/")]

    assert {owner_client.post(path, json={}).status_code for path in paths} == {401}


def test_body_altered_into_invalid_json_is_unauthorized(http_client, marketplace_server):
    headers = marketplace_server.sender.build_headers("{}")

    response = http_client.post("/marketplace/visits", content="{", headers=headers)

    assert_error(response, "invalid_signature", status=401)


def test_unsigned_chunked_body_above_one_megabyte_is_too_large(http_client):
    response = http_client.post("/marketplace/visits", content=iter([b" " * 600_000] * 2))

    assert_error(response, "request_too_large", status=413)
