from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check
from roostdesk.models.delivery import DeliveryMixin, SyncState


class TicketKind(StrEnum):
    TENANT = auto()
    TO_MARKETPLACE = auto()
    REACTIVE = auto()


class TicketPriority(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class TicketStatus(StrEnum):
    """Ordered from the first step to the last."""

    OPEN = auto()
    IN_PROGRESS = auto()
    RESOLVED = auto()
    CLOSED = auto()


class CommentKind(StrEnum):
    MESSAGE = auto()
    STATUS_CHANGE = auto()
    MARKETPLACE_REPLY = auto()


class Ticket(DeliveryMixin, PropertyRecord):
    __tablename__ = "tickets"
    __table_args__ = (
        build_enum_check("kind", TicketKind),
        build_enum_check("priority", TicketPriority),
        build_enum_check("status", TicketStatus),
        build_enum_check("sync_state", SyncState),
        CheckConstraint("(kind = 'to_marketplace') = (sync_state IS NOT NULL)", name="delivery"),
        Index(
            "ix_tickets_current", "property_id", "created_at", "id", postgresql_where="is_current"
        ),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "property_id", "status", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "asset_id", "created_at", postgresql_where="asset_id IS NOT NULL"),
        Index(None, "photo_id", postgresql_where="photo_id IS NOT NULL"),
        Index(None, "next_attempt_at", postgresql_where="next_attempt_at IS NOT NULL"),
    )

    kind: Mapped[TicketKind]
    category: Mapped[str]
    title: Mapped[str]
    description: Mapped[str]
    priority: Mapped[TicketPriority]
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.OPEN)
    # Whether the ticket still needs work. Filter on it to use the partial index.
    is_current: Mapped[bool] = mapped_column(
        Computed("status IN ('open', 'in_progress')", persisted=True)
    )
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id"))
    asset_id: Mapped[UUID | None] = mapped_column(ForeignKey("assets.id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null unless the ticket goes to the marketplace.
    sync_state: Mapped[SyncState | None]


class Comment(PropertyRecord):
    """One entry of a ticket's thread. A marketplace reply has both a `body` and a `status`."""

    __tablename__ = "comments"
    __table_args__ = (
        build_enum_check("kind", CommentKind),
        build_enum_check("status", TicketStatus),
        CheckConstraint("(kind = 'marketplace_reply') = (author_id IS NULL)", name="author"),
        Index(None, "ticket_id", "sequence_number"),
    )

    # Orders entries that share a created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    kind: Mapped[CommentKind]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    body: Mapped[str] = mapped_column(default="")
    # The status that this entry gave the ticket.
    status: Mapped[TicketStatus | None]
    external_id: Mapped[str | None] = mapped_column(unique=True)
