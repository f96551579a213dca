from functools import partial

import pytest

from roostdesk.core.errors import MailUnavailableError
from roostdesk.modules.memberships import invites
from roostdesk.modules.memberships.jobs import RETRY_DELAY, retry_invite_mails
from tests.support.http import (
    assert_error,
    assert_fields,
    call_concurrently,
    get_json,
    list_items,
    parse_response,
)
from tests.support.memberships import INVITE_EMAIL, invite_member, post_invite
from tests.support.properties import create_property
from tests.support.users import request_code, sign_in


@pytest.fixture
def list_new_mail(mail_server):
    """Lists the mail that INVITE_EMAIL receives during the test, newest first."""
    initial_messages = mail_server.list_messages(INVITE_EMAIL)
    return lambda: [
        message
        for message in mail_server.list_messages(INVITE_EMAIL)
        if message not in initial_messages
    ]


def post_resend(client, invite):
    return client.post(f"/memberships/{invite['id']}/resend-invite")


def raise_mail_unavailable(**_message):
    raise MailUnavailableError


def test_invite_to_a_new_address_is_pending(invite):
    assert_fields(invite, inviteEmail=INVITE_EMAIL, role="manager", status="invited", userId=None)


def test_invite_to_two_properties_sends_one_mail(list_new_mail, owner_client, property_):
    invite_member(owner_client, property_, create_property(owner_client, name="Cedar Court"))

    [message] = list_new_mail()
    assert message.subject == "Asha invited you to Roostdesk"
    assert {"- Cedar Court, as manager", "- Maple House, as manager"} <= set(
        message.body.splitlines()
    )


def test_sign_in_activates_the_invite(http_client, mail_server, owner_client, invite):
    user = sign_in(http_client, mail_server, INVITE_EMAIL)["user"]

    membership = get_json(owner_client, f"/memberships/{invite['id']}")
    assert_fields(membership, status="active", userId=user["id"])


def test_invite_to_an_existing_account_is_active_at_once(
    owner_client, create_user_client, property_
):
    client = create_user_client("Kavya")

    invite_member(owner_client, property_)

    assert get_json(client, f"/properties/{property_['id']}")["role"] == "manager"


def test_invite_during_the_first_sign_in_becomes_active(
    http_client, mail_server, owner_client, property_
):
    payload = {"email": INVITE_EMAIL, "code": request_code(http_client, mail_server, INVITE_EMAIL)}

    [invite], _ = call_concurrently(
        [
            partial(invite_member, owner_client, property_),
            partial(http_client.post, "/auth/verify", json=payload),
        ]
    )

    assert get_json(owner_client, f"/memberships/{invite['id']}")["status"] == "active"


@pytest.mark.usefixtures("invite", "staff_client")
@pytest.mark.parametrize("email", [" Kavya@Example.com ", "suresh@example.com", "asha@example.com"])
def test_existing_member_cannot_be_invited(owner_client, property_, email):
    response = post_invite(owner_client, property_, email=email)

    assert_error(response, "already_member", field_name="email")


@pytest.mark.usefixtures("invite")
def test_member_of_one_property_can_be_invited_to_another(owner_client):
    assert post_invite(owner_client, create_property(owner_client)).status_code == 201


@pytest.mark.usefixtures("invite")
def test_duplicate_in_one_property_adds_to_none(owner_client, property_):
    other_property = create_property(owner_client)

    post_invite(owner_client, other_property, property_)

    assert len(list_items(owner_client, "/memberships", propertyId=other_property["id"])) == 1


def test_one_of_two_simultaneous_invites_is_rejected(owner_client, property_):
    responses = call_concurrently([partial(post_invite, owner_client, property_)] * 2)

    assert {response.json().get("code") for response in responses} == {None, "already_member"}


def test_head_cannot_invite_to_a_property_of_another_team(head_client, owner_client, property_):
    assert post_invite(head_client, property_, create_property(owner_client)).status_code == 403


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"role": "owner"}, "owner_membership_fixed"),
        ({"email": "kavya@"}, "invalid_email"),
        ({"propertyIds": []}, "required"),
    ],
)
def test_invalid_invite_is_rejected(owner_client, property_, overrides, expected_code):
    assert_error(post_invite(owner_client, property_, **overrides), expected_code)


def test_mail_is_sent_once_after_an_smtp_outage(
    list_new_mail, owner_client, property_, resources, clock, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(resources.mailer, "send_mail", raise_mail_unavailable)
        invite_member(owner_client, property_)

    for _ in range(2):
        clock.shift(RETRY_DELAY)
        retry_invite_mails(resources)

    assert len(list_new_mail()) == 1


def test_resend_sends_another_mail(list_new_mail, owner_client, invite):
    parse_response(post_resend(owner_client, invite))

    assert len(list_new_mail()) == 2


def test_accepted_invite_cannot_be_resent(http_client, mail_server, owner_client, invite):
    sign_in(http_client, mail_server, INVITE_EMAIL)

    assert_error(post_resend(owner_client, invite), "invite_already_accepted")


@pytest.mark.parametrize("limit", ["MAX_DAILY_MAILS_PER_RECIPIENT", "MAX_DAILY_MAILS_PER_SENDER"])
def test_mail_beyond_a_daily_limit_is_refused(owner_client, invite, monkeypatch, limit):
    monkeypatch.setattr(invites, limit, 1)

    assert_error(post_resend(owner_client, invite), "too_many_invites", status=429)
