import pytest

from tests.support.clock import TODAY
from tests.support.http import get_json, parse_response


def post_booking(client, bed, **overrides):
    payload = {
        "bedId": bed["id"],
        "tenantName": "Rohan Iyer",
        "tenantPhone": "9000000001",
        "checkInDate": TODAY,
        "rent": "9000.00",
        "advance": "9000.00",
    }
    return client.post("/bookings", json=payload | overrides)


def create_booking(client, bed, **overrides):
    return parse_response(post_booking(client, bed, **overrides), 201)


def patch_booking(client, booking, **changes):
    return client.patch(f"/bookings/{booking['id']}", json=changes)


def get_booking(client, booking):
    return get_json(client, f"/bookings/{booking['id']}")


@pytest.fixture
def booking(owner_client, bed):
    """A reserved booking of `bed` that checks in today."""
    return create_booking(owner_client, bed)


@pytest.fixture
def active_booking(owner_client, bed):
    """A booking of `bed` that checked in on 3 January."""
    return create_booking(owner_client, bed, checkInDate="2027-01-03")
