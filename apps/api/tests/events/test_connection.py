import json
from datetime import timedelta

import pytest
from sqlalchemy import text
from websockets.exceptions import ConnectionClosedError

from roostdesk.modules.events.listener import LISTEN_STATEMENT
from tests.support.events import get_topics, receive_message
from tests.support.http import build_auth_headers
from tests.support.inventory import create_room


def receive_next_non_update(socket):
    while (message := receive_message(socket))["type"] == "update":
        assert "tenancy" not in get_topics([message])
    return message


def test_invalid_token_is_unauthorized(open_socket):
    socket = open_socket()

    socket.send(json.dumps({"token": "invalid"}))

    assert receive_message(socket)["type"] == "unauthorized"


@pytest.mark.parametrize("frame", ["not json", "{}", b"\x00", json.dumps({"token": "a" * 5000})])
def test_malformed_first_message_closes_the_socket(open_socket, frame):
    socket = open_socket()

    socket.send(frame)

    with pytest.raises(ConnectionClosedError, match="1008"):
        receive_message(socket)


def test_revoked_token_receives_no_further_event(
    subscribe_token, http_client, owner_client, property_
):
    token = owner_client.create_token()
    socket = subscribe_token(token)

    http_client.post("/auth/logout", headers=build_auth_headers(token))
    create_room(owner_client, property_)

    assert receive_next_non_update(socket)["type"] == "unauthorized"


def test_expired_token_receives_no_further_event(subscribe_token, clock, owner_client, property_):
    socket = subscribe_token(owner_client.create_token())

    clock.shift(timedelta(days=31))
    create_room(owner_client, property_)

    assert receive_next_non_update(socket)["type"] == "unauthorized"


def test_lost_listen_connection_tells_clients_to_refetch(
    subscribe_token, resources, owner_client, property_
):
    socket = subscribe_token(owner_client.create_token())

    with resources.engine.begin() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query = :query"
            ),
            {"query": LISTEN_STATEMENT},
        )

    assert receive_next_non_update(socket)["type"] == "ready"
