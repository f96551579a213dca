from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class NotificationKind(StrEnum):
    VISIT_REQUESTED = auto()
    BOOKING_RECEIVED = auto()
    BOOKING_CONFLICTED = auto()
    TASK_ASSIGNED = auto()
    TICKET_ASSIGNED = auto()
    TICKET_COMMENTED = auto()
    MARKETPLACE_REPLIED = auto()
    NOTICE_SUBMITTED = auto()


class Notification(PropertyRecord):
    """One inbox entry of one user. The app builds its text from `kind` and `params`."""

    __tablename__ = "notifications"
    __table_args__ = (
        build_enum_check("kind", NotificationKind),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where="read_at IS NULL"),
        Index(None, "next_mail_attempt_at", postgresql_where="next_mail_attempt_at IS NOT NULL"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    # The row that the notification opens. `kind` determines its table.
    record_id: Mapped[UUID]
    params: Mapped[dict[str, str]] = mapped_column(JSONB)
    read_at: Mapped[datetime | None]
    # Null when no mail is left to send.
    next_mail_attempt_at: Mapped[datetime | None]
