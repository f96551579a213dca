"""The other loaders create the notifications, through the real services."""

from datetime import timedelta

from sqlalchemy import update

from dev.demo_data.context import DemoContext
from roostdesk.core.clock import get_now
from roostdesk.models import Notification


def age_notifications(context: DemoContext) -> None:
    """Treat all mail as sent, and each notification older than a day as read."""
    context.session.execute(update(Notification).values(next_mail_attempt_at=None))
    context.session.execute(
        update(Notification)
        .where(Notification.created_at < get_now() - timedelta(days=1))
        .values(read_at=Notification.created_at)
    )
