"""Delivers invite mail. No database connection or lock is held during the SMTP call."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from roostdesk.core.clock import get_now
from roostdesk.core.deadline import RunDeadline
from roostdesk.core.errors import MailUnavailableError
from roostdesk.models import InviteMail
from roostdesk.resources import Resources

RETRY_DELAY = timedelta(minutes=5)
MAIL_RETENTION = timedelta(days=1)


def send_invite_mail(resources: Resources, *, mail_id: UUID) -> None:
    """Attempt the delivery of `mail_id` if it is due."""
    mail_update = update(InviteMail).where(InviteMail.id == mail_id)
    # Scheduling the retry first also keeps other processes from sending the same mail.
    with resources.session_factory.begin() as session:
        mail = session.scalar(
            mail_update.where(InviteMail.next_attempt_at <= get_now())
            .values(next_attempt_at=get_now() + RETRY_DELAY)
            .returning(InviteMail)
        )
    if mail is None:
        return
    try:
        resources.mailer.send_mail(recipient=mail.recipient, subject=mail.subject, body=mail.body)
    except MailUnavailableError:
        # The mailer has logged the cause.
        return
    with resources.session_factory.begin() as session:
        session.execute(mail_update.values(next_attempt_at=None))


def retry_invite_mails(resources: Resources) -> None:
    """Delete the mail older than MAIL_RETENTION, and attempt each remaining one that is due."""
    now = get_now()
    with resources.session_factory.begin() as session:
        session.execute(delete(InviteMail).where(InviteMail.created_at < now - MAIL_RETENTION))
        mail_ids = session.scalars(
            select(InviteMail.id).where(InviteMail.next_attempt_at <= now)
        ).all()
    deadline = RunDeadline()
    for mail_id in mail_ids:
        if deadline.has_expired():
            return
        send_invite_mail(resources, mail_id=mail_id)
