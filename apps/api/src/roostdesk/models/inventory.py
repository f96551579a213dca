from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.core.clock import get_now
from roostdesk.models.base import PropertyRecord, build_enum_check
from roostdesk.models.delivery import DeliveryMixin, SyncState

MAX_BEDS_PER_ROOM = 8


class BedStatus(StrEnum):
    VACANT = auto()
    RESERVED = auto()
    OCCUPIED = auto()
    BLOCKED = auto()


class Room(PropertyRecord):
    """A room's `sharing` is not stored: it is the count of its unarchived beds."""

    __tablename__ = "rooms"
    __table_args__ = (
        Index(
            "uq_rooms_current_number",
            "property_id",
            text("lower(number)"),
            unique=True,
            postgresql_where="archived_at IS NULL",
        ),
    )

    number: Mapped[str]
    floor: Mapped[int]
    archived_at: Mapped[datetime | None]


class Bed(DeliveryMixin, PropertyRecord):
    __tablename__ = "beds"
    __table_args__ = (
        build_enum_check("status", BedStatus),
        build_enum_check("sync_state", SyncState),
        CheckConstraint("monthly_rent > 0", name="monthly_rent"),
        CheckConstraint("archived_at IS NULL OR status = 'blocked'", name="archived_is_blocked"),
        Index(
            "uq_beds_current_label",
            "room_id",
            text("lower(label)"),
            unique=True,
            postgresql_where="archived_at IS NULL",
        ),
        Index(None, "property_id"),
        Index(None, "next_attempt_at", postgresql_where="next_attempt_at IS NOT NULL"),
    )

    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    label: Mapped[str]
    status: Mapped[BedStatus] = mapped_column(default=BedStatus.VACANT)
    block_reason: Mapped[str | None]
    monthly_rent: Mapped[Decimal]
    archived_at: Mapped[datetime | None]

    # Version of the state that the marketplace receives. It strictly increases.
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    sync_state: Mapped[SyncState] = mapped_column(default=SyncState.PENDING)
