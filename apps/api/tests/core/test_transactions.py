import resource
from collections import Counter

import httpx
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.http_server import BackgroundHttpServer
from dev.ports import find_free_port
from roostdesk.main import create_app
from tests.support.billing import post_charge
from tests.support.http import UserClient, assert_error, call_concurrently, get_json, list_items
from tests.support.inventory import post_room

CREATE_FAILING_TRIGGER_SQL = """
CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
AS 'BEGIN RAISE disk_full; END';
CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON rooms
INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
"""


@pytest.fixture
def failing_room_commit(resources):
    """Makes PostgreSQL reject the COMMIT of a transaction that inserted a room."""
    with resources.engine.begin() as connection:
        connection.execute(text(CREATE_FAILING_TRIGGER_SQL))
    yield
    with resources.engine.begin() as connection:
        connection.execute(text("DROP FUNCTION fail_commit CASCADE"))


@pytest.fixture
def uvicorn_client(settings, owner_client):
    """The owner's client for a second application that uvicorn serves over TCP."""
    # Both ends of 500 connections exceed the usual default of 256 or 1,024 open files.
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, 2048), hard_limit))
    limits = httpx.Limits(max_connections=None, max_keepalive_connections=0)
    with (
        BackgroundHttpServer(create_app(settings), port=0) as server,
        httpx.Client(base_url=server.url, limits=limits, timeout=300) as client,
    ):
        yield UserClient(client, user=owner_client.user, settings=settings)


@pytest.mark.usefixtures("failing_room_commit")
def test_failed_commit_of_a_keyed_request_is_not_answered_with_success(owner_client, property_):
    room = {"number": "101", "floor": 1, "sharing": 2, "monthlyRent": "9000.00"}

    response = owner_client.post(
        "/rooms", json={"propertyId": property_["id"], **room}, headers={"Idempotency-Key": "key-1"}
    )

    assert response.status_code == 503


@pytest.mark.usefixtures("failing_room_commit")
def test_failed_commit_is_not_answered_with_success(owner_client, property_):
    response = post_room(owner_client, property_)

    assert_error(response, "database_unavailable", status=503)
    assert list_items(owner_client, "/rooms") == []


def test_500_simultaneous_requests_all_succeed(uvicorn_client, booking):
    reads = [lambda: uvicorn_client.get("/dashboard")] * 400
    writes = [lambda: post_charge(uvicorn_client, booking)] * 100

    responses = call_concurrently(reads + writes)

    assert Counter(response.status_code for response in responses) == {200: 400, 201: 100}


def test_health_succeeds_without_a_token(http_client):
    assert get_json(http_client, "/health") == {"status": "ok"}


def test_health_reports_an_unreachable_database(settings):
    database_url = f"postgresql://postgres@127.0.0.1:{find_free_port()}/roostdesk"

    with TestClient(
        create_app(settings.model_copy(update={"database_url": database_url}))
    ) as client:
        assert_error(client.get("/health"), "database_unavailable", status=503)
