import pytest

from tests.support.http import get_json, parse_response


def post_room(client, property_, **overrides):
    payload = {
        "propertyId": property_["id"],
        "number": "101",
        "floor": 1,
        "sharing": 2,
        "monthlyRent": "9000.00",
    }
    return client.post("/rooms", json=payload | overrides)


def create_room(client, property_, **overrides):
    return parse_response(post_room(client, property_, **overrides), 201)


def get_bed(client, bed):
    return get_json(client, f"/beds/{bed['id']}")


def block_bed(client, bed):
    return parse_response(client.post(f"/beds/{bed['id']}/block", json={"reason": "Painting"}))


@pytest.fixture
def room(owner_client, property_):
    """Room 101, with the vacant beds A and B."""
    return create_room(owner_client, property_)


@pytest.fixture
def bed(room):
    return room["beds"][0]


@pytest.fixture
def second_bed(room):
    return room["beds"][1]
