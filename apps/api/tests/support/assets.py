import pytest

from tests.support.http import parse_response

ASSET_PAYLOAD = {"name": "Lift 1", "category": "lift", "location": "Lobby", "condition": "good"}


def post_asset(client, property_, **overrides):
    return client.post("/assets", json={"propertyId": property_["id"]} | ASSET_PAYLOAD | overrides)


def create_asset(client, property_, **overrides):
    return parse_response(post_asset(client, property_, **overrides), 201)


@pytest.fixture
def asset(owner_client, property_):
    """Lift 1, in good condition."""
    return create_asset(owner_client, property_)
