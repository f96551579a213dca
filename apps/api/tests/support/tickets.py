import pytest

from tests.support.http import list_items, parse_response

TICKET_PAYLOAD = {
    "kind": "tenant",
    "category": "Plumbing",
    "title": "Tap leaking",
    "description": "It drips all night.",
    "priority": "medium",
}


def post_ticket(client, property_, **overrides):
    payload = {"propertyId": property_["id"]} | TICKET_PAYLOAD | overrides
    return client.post("/tickets", json=payload)


def create_ticket(client, property_, **overrides):
    return parse_response(post_ticket(client, property_, **overrides), 201)


def post_status(client, ticket, status, **fields):
    return client.post(f"/tickets/{ticket['id']}/status", json={"status": status, **fields})


def post_comment(client, ticket, body="On my way", **fields):
    return client.post(f"/tickets/{ticket['id']}/comments", json={"body": body, **fields})


def list_comments(client, ticket):
    return list_items(client, f"/tickets/{ticket['id']}/comments")


@pytest.fixture
def ticket(owner_client, property_):
    """An open, unassigned tenant ticket."""
    return create_ticket(owner_client, property_)
