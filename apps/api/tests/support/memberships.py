import pytest

from tests.support.http import list_items, parse_response

INVITE_EMAIL = "kavya@example.com"


def build_invite_payload(*properties, **overrides):
    property_ids = [property_["id"] for property_ in properties]
    return {"email": INVITE_EMAIL, "role": "manager", "propertyIds": property_ids} | overrides


def post_invite(client, *properties, **overrides):
    return client.post("/memberships", json=build_invite_payload(*properties, **overrides))


def invite_member(client, *properties, **overrides):
    return parse_response(post_invite(client, *properties, **overrides), 201)["items"]


def get_membership_path(client, member_client):
    memberships = list_items(client, "/memberships")
    membership = next(item for item in memberships if item["userId"] == str(member_client.user.id))
    return f"/memberships/{membership['id']}"


@pytest.fixture
def invite(owner_client, property_):
    """The membership of a manager who has not signed in yet."""
    return invite_member(owner_client, property_)[0]
