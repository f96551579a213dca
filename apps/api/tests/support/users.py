"""One client per role in the `property_` fixture."""

import pytest

from roostdesk.models import Membership, MembershipStatus, Role, User
from tests.support.database import insert_record
from tests.support.http import UserClient, parse_response
from tests.support.properties import create_property


def add_membership(resources, *, user, property_id, role):
    membership = Membership(
        property_id=property_id,
        user_id=user.id,
        invite_email=user.email,
        role=role,
        status=MembershipStatus.ACTIVE,
    )
    return insert_record(resources, membership)


def request_code(http_client, mail_server, email):
    parse_response(http_client.post("/auth/code", json={"email": email}))
    return mail_server.get_sign_in_code(email)


def sign_in(http_client, mail_server, email):
    code = request_code(http_client, mail_server, email)
    return parse_response(http_client.post("/auth/verify", json={"email": email, "code": code}))


@pytest.fixture
def create_user_client(http_client, resources):
    def create_client(name):
        user = insert_record(resources, User(name=name, email=f"{name.lower()}@example.com"))
        return UserClient(http_client, user=user, settings=resources.settings)

    return create_client


@pytest.fixture
def create_member_client(create_user_client, resources, property_):
    def create_client(name, role):
        client = create_user_client(name)
        add_membership(resources, user=client.user, property_id=property_["id"], role=role)
        return client

    return create_client


@pytest.fixture
def owner_client(create_user_client):
    return create_user_client("Asha")


@pytest.fixture
def head_client(create_member_client):
    return create_member_client("Harish", Role.HEAD)


@pytest.fixture
def manager_client(create_member_client):
    return create_member_client("Meera", Role.MANAGER)


@pytest.fixture
def staff_client(create_member_client):
    return create_member_client("Suresh", Role.STAFF)


@pytest.fixture
def other_owner_client(create_user_client):
    """The owner of an unrelated property."""
    client = create_user_client("Omar")
    create_property(client, name="Cedar Court")
    return client
