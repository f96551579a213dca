from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, false
from sqlalchemy.dialects.postgresql import ExcludeConstraint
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
        # One current booking per bed. A unique index is checked per row, which would block a swap.
        ExcludeConstraint(
            ("bed_id", "="),
            name="ex_bookings_current_bed",
            using="btree",
            where="is_current",
            deferrable=True,
        ),
        Index("ix_bookings_reserved", "check_in_date", postgresql_where="status = 'reserved'"),
        Index(None, "property_id", "cancelled_on", postgresql_where="cancelled_on IS NOT NULL"),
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
    # The date of cancelled_at in India.
    cancelled_on: Mapped[date | None]
    cancellation_reason: Mapped[str | None]
    # The part of the money received that was returned.
    cancellation_refund: Mapped[Decimal | None]
    # The cancellation changes the income of cancelled_on by the difference of these two.
    cancellation_advance_kept: Mapped[Decimal | None]
    cancellation_rent_returned: Mapped[Decimal | None]
