from datetime import UTC, date, datetime
from uuid import UUID, uuid4

import pytest

from roostdesk.models import NotificationKind, Room
from roostdesk.modules.access.service import load_actor
from roostdesk.modules.notifications.kinds import KIND_DEFINITIONS
from roostdesk.modules.notifications.service import notify_members
from tests.support.http import get_json, parse_response

PARAM_VALUES = {
    "author_name": "Meera",
    "bed_label": "A",
    "check_in_date": date(2027, 2, 1),
    "due_date": date(2027, 1, 21),
    "exit_date": date(2027, 2, 20),
    "room_number": "101",
    "scheduled_at": datetime(2027, 1, 21, 19, 0, tzinfo=UTC),
    "task_type": "Room cleaning",
    "tenant_name": "Aarav Sharma",
    "title": "Tap leaking",
    "visitor_name": "Kavya Rao",
}


def get_unread_count(client):
    return get_json(client, "/notifications/summary")["unreadCount"]


def set_switches(client, **switches):
    return parse_response(client.patch("/me", json={"notificationSwitches": switches}))


@pytest.fixture
def send_notification(resources, property_):
    """Notify the members of `property_` about a record that does not exist, and return its id."""

    def call_notify_members(kind=NotificationKind.VISIT_REQUESTED, *, sender=None, user_ids=None):
        subject = Room(id=uuid4(), property_id=UUID(property_["id"]))
        with resources.session_factory.begin() as session:
            notify_members(
                session,
                actor=sender and load_actor(session, user_id=sender.user.id),
                kind=kind,
                subject=subject,
                params={name: PARAM_VALUES[name] for name in KIND_DEFINITIONS[kind].param_names},
                user_ids=user_ids,
            )
        return str(subject.id)

    return call_notify_members
