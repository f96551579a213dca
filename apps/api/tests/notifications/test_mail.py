from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from sqlalchemy import update

from roostdesk.core.errors import MailUnavailableError
from roostdesk.models import Membership, NotificationKind, Role
from roostdesk.modules.notifications.jobs import send_notification_mail
from tests.support.http import call_concurrently
from tests.support.notifications import get_unread_count, set_switches


@pytest.fixture
def list_new_mail(mail_server, owner_client):
    """List the owner's mail since the test started."""
    earlier_count = len(mail_server.list_messages(owner_client.user.email))
    return lambda: mail_server.list_messages(owner_client.user.email)[::-1][earlier_count:]


def run_job_with_smtp_failure(resources):
    with patch.object(resources.mailer, "send_mail", side_effect=MailUnavailableError):
        send_notification_mail(resources)


@pytest.mark.parametrize(
    ("kind", "expected_text"),
    [
        (NotificationKind.VISIT_REQUESTED, "visit Maple House on 22 Jan 2027 at 12:30 am"),
        (NotificationKind.BOOKING_RECEIVED, "Aarav Sharma booked room 101, bed A"),
        (NotificationKind.BOOKING_CONFLICTED, "that bed is not available"),
    ],
)
def test_urgent_kind_is_mailed(send_notification, resources, list_new_mail, kind, expected_text):
    send_notification(kind)

    send_notification_mail(resources)

    [mail] = list_new_mail()
    assert expected_text in mail.body


def test_other_kind_is_not_mailed(send_notification, resources, list_new_mail):
    send_notification(NotificationKind.NOTICE_SUBMITTED)

    send_notification_mail(resources)

    assert list_new_mail() == []


def test_email_switch_mutes_only_the_mail(
    send_notification, resources, list_new_mail, owner_client
):
    set_switches(owner_client, email=False)
    send_notification()

    send_notification_mail(resources)

    assert (list_new_mail(), get_unread_count(owner_client)) == ([], 1)


def test_repeated_jobs_send_one_mail(send_notification, resources, list_new_mail, clock):
    send_notification()

    call_concurrently([partial(send_notification_mail, resources)] * 3)
    clock.shift(timedelta(minutes=10))
    send_notification_mail(resources)

    assert len(list_new_mail()) == 1


def test_failed_mail_is_retried(send_notification, resources, list_new_mail, clock):
    send_notification()
    run_job_with_smtp_failure(resources)

    clock.shift(timedelta(minutes=5))
    send_notification_mail(resources)

    assert len(list_new_mail()) == 1


def test_failed_mail_is_dropped_after_a_day(send_notification, resources, list_new_mail, clock):
    send_notification()
    run_job_with_smtp_failure(resources)

    clock.shift(timedelta(hours=25))
    send_notification_mail(resources)

    assert list_new_mail() == []


def test_mail_is_not_sent_after_access_ends(send_notification, resources, list_new_mail):
    send_notification()
    with resources.engine.begin() as connection:
        connection.execute(update(Membership).values(role=Role.STAFF))

    send_notification_mail(resources)

    assert list_new_mail() == []
