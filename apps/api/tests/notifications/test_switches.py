from functools import partial

import pytest

from roostdesk.models import NotificationKind
from tests.support.http import call_concurrently, get_json
from tests.support.notifications import get_unread_count, set_switches


def list_disabled_switches(client):
    switches = get_json(client, "/me")["notificationSwitches"]
    return sorted(name for name, is_on in switches.items() if not is_on)


@pytest.mark.parametrize(
    ("switch", "kind"),
    [
        ("visits", NotificationKind.VISIT_REQUESTED),
        ("bookings", NotificationKind.BOOKING_RECEIVED),
        ("bookings", NotificationKind.BOOKING_CONFLICTED),
        ("notices", NotificationKind.NOTICE_SUBMITTED),
        ("tasks", NotificationKind.TASK_ASSIGNED),
        ("tickets", NotificationKind.TICKET_ASSIGNED),
        ("comments", NotificationKind.TICKET_COMMENTED),
        ("comments", NotificationKind.MARKETPLACE_REPLIED),
    ],
)
def test_switch_mutes_its_kind_for_that_user(
    send_notification, owner_client, manager_client, switch, kind
):
    set_switches(manager_client, **{switch: False})

    send_notification(kind)

    assert (get_unread_count(owner_client), get_unread_count(manager_client)) == (1, 0)


def test_update_keeps_the_omitted_switches(owner_client):
    set_switches(owner_client, visits=False, tasks=False)

    set_switches(owner_client, visits=True)

    assert list_disabled_switches(owner_client) == ["tasks"]


def test_concurrent_updates_keep_every_switch(owner_client):
    switches = ["bookings", "tasks", "visits"]

    call_concurrently([partial(set_switches, owner_client, **{name: False}) for name in switches])

    assert list_disabled_switches(owner_client) == switches


def test_unknown_switch_is_rejected(owner_client):
    response = owner_client.patch("/me", json={"notificationSwitches": {"unknown": False}})

    assert response.status_code == 422
