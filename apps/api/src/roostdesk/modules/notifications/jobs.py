from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update

from roostdesk.core.clock import get_now
from roostdesk.core.deadline import RunDeadline
from roostdesk.core.errors import MailUnavailableError
from roostdesk.models import Notification, Property
from roostdesk.modules.access.service import load_actor
from roostdesk.modules.notifications.kinds import KIND_DEFINITIONS
from roostdesk.modules.notifications.mail import build_mail
from roostdesk.resources import Resources

MAIL_RETRY_DELAY = timedelta(minutes=5)
MAIL_LIFETIME = timedelta(days=1)
RETENTION_PERIOD = timedelta(days=90)


def send_notification_mail(resources: Resources) -> None:
    """Send each mail that was due when the job started. No lock is held during an SMTP call."""
    started_at = get_now()
    deadline = RunDeadline()
    while not deadline.has_expired():
        notification = _lease_notification(resources, due_at=started_at)
        if notification is None:
            return
        # After a failure, the lease's expiry is the time of the next attempt.
        with suppress(MailUnavailableError):
            _send_mail_if_current(resources, notification)
            with resources.session_factory.begin() as session:
                session.execute(
                    update(Notification)
                    .where(Notification.id == notification.id)
                    .values(next_mail_attempt_at=None)
                )


def delete_old_notifications(resources: Resources) -> None:
    with resources.session_factory.begin() as session:
        session.execute(
            delete(Notification).where(Notification.created_at < get_now() - RETENTION_PERIOD)
        )


def _lease_notification(resources: Resources, *, due_at: datetime) -> Notification | None:
    with resources.session_factory.begin() as session:
        notification = session.scalar(
            select(Notification)
            .where(Notification.next_mail_attempt_at <= due_at)
            .order_by(Notification.next_mail_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if notification is not None:
            notification.next_mail_attempt_at = get_now() + MAIL_RETRY_DELAY
        return notification


def _send_mail_if_current(resources: Resources, notification: Notification) -> None:
    """Skip a mail that is older than MAIL_LIFETIME, or whose recipient has lost access."""
    with resources.session_factory() as session:
        recipient = load_actor(session, user_id=notification.user_id)
        property_name = session.get_one(Property, notification.property_id).name
    permission = KIND_DEFINITIONS[notification.kind].permission
    is_expired = notification.created_at < get_now() - MAIL_LIFETIME
    if recipient.has_permission(permission, notification.property_id) and not is_expired:
        subject, body = build_mail(notification, property_name=property_name)
        resources.mailer.send_mail(recipient=recipient.email, subject=subject, body=body)
