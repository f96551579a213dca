from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr

from roostdesk.models import Membership, MembershipStatus, RevokedToken, Role
from roostdesk.modules.access.tokens import create_access_token
from roostdesk.modules.auth.jobs import delete_expired_credentials
from tests.support.database import count_records, insert_record
from tests.support.http import assert_error, assert_fields, build_auth_headers, get_json
from tests.support.properties import create_property
from tests.support.users import sign_in


def request_me(http_client, token):
    return http_client.get("/me", headers=build_auth_headers(token))


def test_first_sign_in_creates_a_user_without_a_name(http_client, mail_server):
    result = sign_in(http_client, mail_server, "new@example.com")

    assert_fields(result["user"], email="new@example.com", name=None)
    assert request_me(http_client, result["accessToken"]).json() == result["user"]


def test_sign_in_returns_the_existing_user(http_client, mail_server, owner_client):
    result = sign_in(http_client, mail_server, owner_client.user.email)

    assert result["user"]["id"] == str(owner_client.user.id)


def test_role_claim_is_the_highest_role(http_client, mail_server, staff_client):
    create_property(staff_client)

    token = sign_in(http_client, mail_server, staff_client.user.email)["accessToken"]

    assert jwt.decode(token, options={"verify_signature": False})["role"] == "owner"


@pytest.mark.parametrize(
    ("status", "expected_roles"),
    [(MembershipStatus.INVITED, ["head"]), (MembershipStatus.REMOVED, [])],
)
def test_sign_in_activates_only_an_open_invite(
    http_client, mail_server, resources, property_, status, expected_roles
):
    invite = Membership(
        property_id=property_["id"], invite_email="new@example.com", role=Role.HEAD, status=status
    )
    insert_record(resources, invite)

    token = sign_in(http_client, mail_server, "new@example.com")["accessToken"]

    response = http_client.get("/properties", headers=build_auth_headers(token))
    assert [item["role"] for item in response.json()["items"]] == expected_roles


def test_update_me_sets_the_name(owner_client):
    owner_client.patch("/me", json={"name": " Asha Rao "})

    assert get_json(owner_client, "/me")["name"] == "Asha Rao"


def test_request_without_a_token_is_unauthorized(http_client):
    assert_error(http_client.get("/me"), "session_expired", status=401)


def test_token_signed_with_another_secret_is_unauthorized(http_client, owner_client):
    token = create_access_token(user_id=owner_client.user.id, role=None, secret=SecretStr("x" * 32))

    assert request_me(http_client, token).status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (30, 401)])
def test_token_lasts_thirty_days(http_client, owner_client, clock, age_days, expected_status):
    token = owner_client.create_token()
    clock.shift(timedelta(days=age_days))

    assert request_me(http_client, token).status_code == expected_status


def test_sign_out_revokes_only_its_own_token(http_client, owner_client):
    token, other_token = owner_client.create_token(), owner_client.create_token()

    http_client.post("/auth/logout", headers=build_auth_headers(token))

    assert request_me(http_client, token).status_code == 401
    assert request_me(http_client, other_token).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_revocation_is_kept_until_the_token_expires(
    owner_client, resources, clock, age_days, expected_count
):
    owner_client.post("/auth/logout")
    clock.shift(timedelta(days=age_days))

    delete_expired_credentials(resources)

    assert count_records(resources, RevokedToken) == expected_count
