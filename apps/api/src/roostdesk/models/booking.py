from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class BookingSource(StrEnum):
    ONLINE = auto()
    OFFLINE = auto()


class BookingStatus(StrEnum):
    RESERVED = auto()
    ACTIVE = auto()
    ON_NOTICE = auto()
    EXITED = auto()
    CANCELLED = auto()


class Booking(PropertyRecord):
    __tablename__ = "bookings"
    __table_args__ = (
        build_enum_check("source", BookingSource),
        build_enum_check("status", BookingStatus),
        CheckConstraint("rent > 0", name="rent"),
        CheckConstraint("advance > 0 OR (advance = 0 AND is_existing_tenant)", name="advance"),
        CheckConstraint("cancellation_refund >= 0", name="cancellation_refund"),
        Index("uq_bookings_current_bed", "bed_id", unique=True, postgresql_where="is_current"),
        Index(
            "ix_bookings_current", "property_id", "created_at", "id", postgresql_where="is_current"
        ),
        Index(None, "property_id", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    bed_id: Mapped[UUID] = mapped_column(ForeignKey("beds.id"))
    external_id: Mapped[str | None] = mapped_column(unique=True)
    source: Mapped[BookingSource]
    status: Mapped[BookingStatus]
    # Whether the booking holds its bed. Filter on it to use the partial indexes.
    is_current: Mapped[bool] = mapped_column(
        Computed("status IN ('reserved', 'active', 'on_notice')", persisted=True)
    )
    tenant_name: Mapped[str]
    tenant_phone: Mapped[str]
    check_in_date: Mapped[date]
    rent: Mapped[Decimal]
    advance: Mapped[Decimal]
    # YYYY-MM of the first month that has a rent due.
    first_billing_period: Mapped[str]
    is_existing_tenant: Mapped[bool] = mapped_column(server_default=false())
    # When a user last opened a payment reminder for the tenant in a messaging app.
    reminder_opened_at: Mapped[datetime | None]

    # Exit date of the approved notice.
    expected_exit_date: Mapped[date | None]
    exited_on: Mapped[date | None]

    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]
    # The part of the money received that was returned.
    cancellation_refund: Mapped[Decimal | None]
