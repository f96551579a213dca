import pytest

from tests.support.clock import TODAY
from tests.support.http import parse_response


def build_expense_payload(property_, **overrides):
    return {
        "propertyId": property_["id"],
        "category": "food",
        "amount": "1200.00",
        "spentOn": TODAY,
        "description": "Vegetables",
    } | overrides


def post_expense(client, property_, **overrides):
    return client.post("/expenses", json=build_expense_payload(property_, **overrides))


def create_expense(client, property_, **overrides):
    return parse_response(post_expense(client, property_, **overrides), 201)


@pytest.fixture
def expense(owner_client, property_):
    return create_expense(owner_client, property_)
