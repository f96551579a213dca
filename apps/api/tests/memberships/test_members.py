import pytest
from sqlalchemy import select

from roostdesk.models import AuditEvent
from tests.support.http import assert_error, build_auth_headers, list_items, parse_response
from tests.support.memberships import INVITE_EMAIL, get_membership_path, invite_member
from tests.support.properties import create_property
from tests.support.users import sign_in


def list_property_names(client):
    return [property_["name"] for property_ in list_items(client, "/properties")]


@pytest.fixture
def manager_path(owner_client, manager_client):
    return get_membership_path(owner_client, manager_client)


@pytest.fixture
def manager_headers(http_client, manager_client):
    """One token, which the server has already accepted."""
    headers = build_auth_headers(manager_client.create_token())
    parse_response(http_client.get("/payments", headers=headers))
    return headers


@pytest.mark.usefixtures("invite")
def test_list_has_members_and_invites(owner_client):
    memberships = list_items(owner_client, "/memberships")

    assert [(item["userName"], item["role"], item["status"]) for item in memberships] == [
        ("Asha", "owner", "active"),
        (None, "manager", "invited"),
    ]


def test_list_omits_a_property_where_the_caller_is_staff(staff_client):
    create_property(staff_client, name="Cedar Court")

    memberships = list_items(staff_client, "/memberships")

    assert [item["propertyName"] for item in memberships] == ["Cedar Court"]


def test_role_change_applies_to_the_same_token(
    http_client, owner_client, manager_path, manager_headers
):
    owner_client.patch(manager_path, json={"role": "staff"})

    assert http_client.get("/payments", headers=manager_headers).status_code == 403


def test_removal_applies_to_the_same_token(
    http_client, owner_client, manager_path, manager_headers
):
    owner_client.delete(manager_path)

    assert http_client.get("/payments", headers=manager_headers).status_code == 403


def test_role_change_is_audited(owner_client, resources, manager_path):
    owner_client.patch(manager_path, json={"role": "head"})

    with resources.session_factory() as session:
        event = session.scalars(select(AuditEvent).filter_by(action="membership_updated")).one()
    assert event.actor_id == owner_client.user.id
    assert (event.details["previousRole"], event.details["role"]) == ("manager", "head")


def test_member_cannot_be_edited_into_an_owner(owner_client, manager_path):
    assert_error(owner_client.patch(manager_path, json={"role": "owner"}), "owner_membership_fixed")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_head_cannot_change_the_owner(head_client, owner_client, method):
    path = get_membership_path(head_client, owner_client)

    response = head_client.request(method, path, json={"role": "staff"})

    assert_error(response, "owner_membership_fixed")


def test_removed_membership_cannot_be_edited(owner_client, manager_path):
    owner_client.delete(manager_path)

    assert owner_client.patch(manager_path, json={"role": "head"}).status_code == 404


def test_removed_member_can_be_invited_again(owner_client, manager_client, property_, manager_path):
    owner_client.delete(manager_path)

    invite_member(owner_client, property_, email=manager_client.user.email)

    assert list_property_names(manager_client) == ["Maple House"]


def test_cancelled_invite_grants_nothing(http_client, mail_server, owner_client, invite):
    owner_client.delete(f"/memberships/{invite['id']}")

    token = sign_in(http_client, mail_server, INVITE_EMAIL)["accessToken"]

    assert http_client.get("/rooms", headers=build_auth_headers(token)).status_code == 403


@pytest.mark.parametrize(("scope", "expected_names"), [("property", ["Cedar Court"]), ("all", [])])
def test_scope_selects_the_properties_that_a_member_leaves(
    owner_client, manager_client, manager_path, scope, expected_names
):
    other_property = create_property(owner_client, name="Cedar Court")
    invite_member(owner_client, other_property, email=manager_client.user.email)

    owner_client.delete(manager_path, params={"scope": scope})

    assert list_property_names(manager_client) == expected_names


def test_removal_from_all_is_limited_to_the_callers_properties(
    owner_client, head_client, manager_client, manager_path
):
    other_property = create_property(owner_client, name="Cedar Court")
    invite_member(owner_client, other_property, email=manager_client.user.email)

    head_client.delete(manager_path, params={"scope": "all"})

    assert list_property_names(manager_client) == ["Cedar Court"]
