from uuid import uuid4

import pytest

from tests.support.http import get_json, parse_response

TOMORROW_AT_11 = "2027-01-21T11:00:00+05:30"


def build_visit_payload(property_, **overrides):
    return {
        "propertyId": property_["id"],
        "visitorName": "Karan Malhotra",
        "visitorPhone": "9000000007",
        "scheduledAt": "2027-01-20T16:30:00+05:30",
    } | overrides


def post_walk_in(client, property_, **overrides):
    return client.post("/visits", json=build_visit_payload(property_, **overrides))


def create_walk_in(client, property_, **overrides):
    return parse_response(post_walk_in(client, property_, **overrides), 201)


def post_visit_request(marketplace_client, property_, **overrides):
    payload = build_visit_payload(property_, externalId=str(uuid4()))
    return marketplace_client.post("/marketplace/visits", payload | overrides)


def request_visit(marketplace_client, property_, **overrides):
    return parse_response(post_visit_request(marketplace_client, property_, **overrides), 201)


def post_visit_action(client, visit, action, **body):
    return client.post(f"/visits/{visit['id']}/{action}", json=body)


def get_visit(client, visit):
    return get_json(client, f"/visits/{visit['id']}")


@pytest.fixture
def visit(marketplace_client, property_):
    """A visit requested through the marketplace for today at 16:30."""
    return request_visit(marketplace_client, property_)
