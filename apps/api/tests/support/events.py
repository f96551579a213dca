"""Real WebSockets to a second API process's application, on the database of the first."""

import json
from contextlib import ExitStack

import pytest
from sqlalchemy import func, select
from websockets.sync.client import connect

from dev.http_server import BackgroundHttpServer
from roostdesk.main import create_app

RECEIVE_TIMEOUT_SECONDS = 60
MARKER_ID = "00000000-0000-0000-0000-000000000000"


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


@pytest.fixture(scope="module")
def events_url(settings):
    with BackgroundHttpServer(create_app(settings), port=0) as server:
        yield f"{server.url.replace('http', 'ws')}/events"


@pytest.fixture
def open_socket(events_url):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(connect(events_url, proxy=None))


@pytest.fixture
def subscribe_token(open_socket):
    def open_subscribed_socket(token):
        socket = open_socket()
        socket.send(json.dumps({"token": token}))
        assert receive_message(socket)["type"] == "ready"
        return socket

    return open_subscribed_socket


@pytest.fixture
def watch_events(subscribe_token, resources):
    """Subscribe a client. The returned function lists the messages since its previous call."""

    def subscribe_client(client):
        socket = subscribe_token(client.create_token())

        def list_messages():
            # Events arrive in commit order, so a marker event ends the list without a timeout.
            property_id = client.get("/properties").json()["items"][0]["id"]
            publish_marker(resources, user_id=str(client.user.id), property_id=property_id)
            messages = [receive_message(socket)]
            while MARKER_ID not in json.dumps(messages[-1]):
                messages.append(receive_message(socket))
            return messages

        list_messages()
        return list_messages

    return subscribe_client


def publish_marker(resources, *, user_id, property_id):
    notification = {"id": MARKER_ID, "record_id": MARKER_ID, "kind": "task_assigned"}
    payload = {
        "topic": "notifications",
        "property_id": property_id,
        "user_id": user_id,
        "notification": notification | {"property_id": property_id},
    }
    with resources.engine.begin() as connection:
        connection.execute(select(func.pg_notify("roostdesk_events", json.dumps(payload))))


def get_topics(messages):
    """Return the changed topics, without that of the marker."""
    topics = {change["topic"] for message in messages for change in message["changes"]}
    return topics - {"notifications"}


def get_push_messages(messages):
    return [
        notification
        for message in messages
        for notification in message["notifications"]
        if notification["id"] != MARKER_ID
    ]
