import pytest

from tests.support.http import parse_response

PROPERTY_PAYLOAD = {"name": "Maple House", "type": "pg", "city": "Pune", "genderPolicy": "any"}


def post_property(client, **overrides):
    return client.post("/properties", json=PROPERTY_PAYLOAD | overrides)


def create_property(client, **overrides):
    return parse_response(post_property(client, **overrides), 201)


def patch_property(client, property_, **changes):
    return client.patch(f"/properties/{property_['id']}", json=changes)


@pytest.fixture
def property_(owner_client):
    return create_property(owner_client)
