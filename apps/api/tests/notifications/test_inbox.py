from datetime import timedelta

import pytest
from sqlalchemy import update

from roostdesk.models import Membership, MembershipStatus, NotificationKind, Role
from roostdesk.modules.notifications.jobs import delete_old_notifications
from tests.support.events import get_push_messages
from tests.support.http import assert_fields, list_items, parse_response
from tests.support.notifications import get_unread_count


def mark_read(client, ids):
    return parse_response(client.post("/notifications/read", json={"ids": ids}))


def test_notification_stores_kind_record_and_params(send_notification, manager_client):
    record_id = send_notification()

    [notification] = list_items(manager_client, "/notifications")
    assert_fields(
        notification,
        kind="visit_requested",
        recordId=record_id,
        params={"visitorName": "Kavya Rao", "scheduledAt": "2027-01-21T19:00:00Z"},
        readAt=None,
    )


def test_inbox_pages_newest_first(send_notification, owner_client):
    record_ids = [send_notification() for _ in range(3)]

    notifications = list_items(owner_client, "/notifications", limit=2)

    assert [item["recordId"] for item in notifications] == record_ids[::-1]


def test_actor_is_not_notified(send_notification, owner_client, manager_client):
    send_notification(NotificationKind.NOTICE_SUBMITTED, sender=manager_client)

    assert (get_unread_count(owner_client), get_unread_count(manager_client)) == (1, 0)


def test_staff_are_not_notified_about_tenants(send_notification, staff_client):
    send_notification(NotificationKind.BOOKING_RECEIVED, user_ids=[staff_client.user.id])

    assert get_unread_count(staff_client) == 0


def test_user_ids_narrow_the_recipients(send_notification, owner_client, staff_client):
    staff_id = staff_client.user.id

    send_notification(NotificationKind.TICKET_COMMENTED, user_ids=[staff_id, None, staff_id])

    assert (get_unread_count(owner_client), get_unread_count(staff_client)) == (0, 1)


@pytest.mark.parametrize("change", [{"role": Role.STAFF}, {"status": MembershipStatus.REMOVED}])
def test_inbox_follows_current_permissions(send_notification, resources, manager_client, change):
    send_notification()

    with resources.engine.begin() as connection:
        connection.execute(
            update(Membership).where(Membership.user_id == manager_client.user.id).values(change)
        )

    assert list_items(manager_client, "/notifications") == []
    assert get_unread_count(manager_client) == 0


def test_mark_read_with_ids_leaves_the_others_unread(send_notification, owner_client):
    send_notification()
    send_notification()
    newest, _ = list_items(owner_client, "/notifications")

    assert mark_read(owner_client, [newest["id"]]) == {"unreadCount": 1}


def test_mark_read_without_ids_marks_only_the_own_inbox(
    send_notification, owner_client, manager_client
):
    send_notification()
    send_notification()

    assert mark_read(owner_client, None) == {"unreadCount": 0}
    assert get_unread_count(manager_client) == 2


def test_mark_read_ignores_the_id_of_another_user(send_notification, owner_client, manager_client):
    send_notification()
    [notification] = list_items(manager_client, "/notifications")

    mark_read(owner_client, [notification["id"]])

    assert get_unread_count(manager_client) == 1


def test_notification_is_pushed_to_its_recipient_only(
    watch_events, send_notification, owner_client, staff_client
):
    list_staff_messages = watch_events(staff_client)
    list_owner_messages = watch_events(owner_client)

    record_id = send_notification(NotificationKind.TASK_ASSIGNED, user_ids=[staff_client.user.id])

    [message] = get_push_messages(list_staff_messages())
    assert_fields(message, kind="task_assigned", recordId=record_id)
    assert get_push_messages(list_owner_messages()) == []


def test_mark_read_pushes_nothing(watch_events, send_notification, owner_client):
    send_notification()
    list_messages = watch_events(owner_client)

    mark_read(owner_client, None)

    assert get_push_messages(list_messages()) == []


def test_notifications_are_deleted_after_90_days(send_notification, resources, clock, owner_client):
    send_notification()
    clock.shift(timedelta(days=91))
    record_id = send_notification()

    delete_old_notifications(resources)

    assert [item["recordId"] for item in list_items(owner_client, "/notifications")] == [record_id]
