from operator import itemgetter

import pytest

from tests.support.clock import TODAY
from tests.support.http import get_json, list_items, parse_response


def list_dues(client, booking, *, kind=None):
    """Return the booking's dues, oldest first."""
    dues = list_items(client, "/dues", bookingId=booking["id"])
    matching_dues = [due for due in dues if kind in (None, due["kind"])]
    return sorted(matching_dues, key=itemgetter("dueDate", "kind"))


def get_due(client, due):
    return get_json(client, f"/dues/{due['id']}")


def post_charge(client, booking, **overrides):
    payload = {
        "bookingId": booking["id"],
        "description": "Electricity",
        "amount": "500.00",
        "dueDate": TODAY,
    }
    return client.post("/dues", json=payload | overrides)


def create_charge(client, booking, **overrides):
    return parse_response(post_charge(client, booking, **overrides), 201)


def build_payment_payload(due, **overrides):
    """The amount defaults to the whole balance of `due`."""
    return {
        "dueId": due["id"],
        "amount": due["balance"],
        "mode": "upi",
        "paidOn": TODAY,
    } | overrides


def post_payment(client, due, **overrides):
    return client.post("/payments", json=build_payment_payload(due, **overrides))


def record_payment(client, due, **overrides):
    return parse_response(post_payment(client, due, **overrides), 201)


@pytest.fixture
def rent_due(owner_client, booking):
    return list_dues(owner_client, booking, kind="rent")[0]


@pytest.fixture
def advance_due(owner_client, booking):
    return list_dues(owner_client, booking, kind="advance")[0]
