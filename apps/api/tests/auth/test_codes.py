from collections import Counter
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.ports import find_free_port
from roostdesk.main import create_app
from roostdesk.models import SignInCode
from tests.support.database import insert_record
from tests.support.http import assert_error, call_concurrently
from tests.support.users import request_code

EMAIL = "new.user@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def post_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
def code(http_client, mail_server):
    return request_code(http_client, mail_server, EMAIL)


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


@pytest.fixture
def client_without_smtp(settings):
    with TestClient(
        create_app(settings.model_copy(update={"smtp_port": find_free_port()}))
    ) as client:
        yield client


def test_verify_ignores_email_case_and_spaces_in_the_code(http_client, code):
    response = post_code(http_client, f"{code[:3]} {code[3:]}", email=" New.User@Example.com ")

    assert response.status_code == 200


def test_wrong_code_is_rejected(http_client, wrong_code):
    assert_error(post_code(http_client, wrong_code), "invalid_code", status=401)


def test_code_of_another_email_is_rejected(http_client, code):
    assert post_code(http_client, code, email="other@example.com").status_code == 401


def test_code_works_once(http_client, code):
    responses = call_concurrently([lambda: post_code(http_client, code)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 3}


def test_code_expires_after_ten_minutes(http_client, clock, code):
    clock.shift(timedelta(minutes=10))

    assert_error(post_code(http_client, code), "code_expired", status=401)


def test_fifth_attempt_is_accepted(http_client, code, wrong_code):
    for _ in range(4):
        post_code(http_client, wrong_code)

    assert post_code(http_client, code).status_code == 200


def test_sixth_attempt_is_rejected(http_client, code, wrong_code):
    call_concurrently([lambda: post_code(http_client, wrong_code)] * 5)

    assert_error(post_code(http_client, code), "too_many_code_attempts", status=401)


def test_new_code_replaces_the_previous_one(http_client, mail_server, code):
    new_code = request_code(http_client, mail_server, EMAIL)

    assert post_code(http_client, code).status_code == 401
    assert post_code(http_client, new_code).status_code == 200


def test_email_is_limited_to_five_requests(http_client):
    responses = call_concurrently([lambda: post_code_request(http_client)] * 8)

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 3}


def test_email_limit_resets_after_fifteen_minutes(http_client, clock):
    for _ in range(5):
        post_code_request(http_client)
    clock.shift(timedelta(minutes=15))

    assert post_code_request(http_client).status_code == 200


def test_client_ip_is_limited_to_one_hundred_requests(http_client, resources):
    for index in range(99):
        record = SignInCode(email=f"{index}@example.com", code_hash="", client_ip="testclient")
        insert_record(resources, record)

    assert post_code_request(http_client).status_code == 200
    assert_error(post_code_request(http_client), "too_many_code_requests", status=429)


def test_invalid_email_is_rejected(http_client):
    assert_error(post_code_request(http_client, "asha@"), "invalid_email", field_name="email")


def test_smtp_failure_keeps_the_previous_code_valid(http_client, code, client_without_smtp):
    assert_error(post_code_request(client_without_smtp), "mail_unavailable", status=503)
    assert post_code(http_client, code).status_code == 200
