from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import Record


class InviteMail(Record):
    """A queued invite e-mail. Sent rows are kept for a day and count toward the rate limits."""

    __tablename__ = "invite_mails"

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # Null once the SMTP server has accepted the message.
    next_attempt_at: Mapped[datetime | None]
