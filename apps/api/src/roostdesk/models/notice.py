from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check
from roostdesk.models.billing import PaymentMode


class NoticeStatus(StrEnum):
    SUBMITTED = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    EXITED = auto()


class Notice(PropertyRecord):
    """A tenant's notice to leave. The lock on its booking also guards this row."""

    __tablename__ = "notices"
    __table_args__ = (
        build_enum_check("status", NoticeStatus),
        build_enum_check("refund_mode", PaymentMode),
        CheckConstraint("exit_date >= notice_date", name="exit_date"),
        CheckConstraint("refund BETWEEN 0 AND advance_received", name="refund"),
        Index("uq_notices_open_booking", "booking_id", unique=True, postgresql_where="is_open"),
        Index(None, "property_id", "status", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    status: Mapped[NoticeStatus]
    is_open: Mapped[bool] = mapped_column(
        Computed("status IN ('submitted', 'approved')", persisted=True)
    )
    notice_date: Mapped[date]
    exit_date: Mapped[date]
    # The property's notice_days when the notice was recorded.
    notice_days: Mapped[int]
    approved_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    rejection_reason: Mapped[str | None]

    # The exit statement, filled when the exit is completed.
    completed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    checklist: Mapped[dict[str, bool] | None] = mapped_column(JSONB)
    deduction_items: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")
    advance_received: Mapped[Decimal] = mapped_column(server_default="0")
    deductions: Mapped[Decimal] = mapped_column(server_default="0")
    unpaid_due_amount: Mapped[Decimal] = mapped_column(server_default="0")
    outstanding_amount: Mapped[Decimal] = mapped_column(server_default="0")
    refund: Mapped[Decimal] = mapped_column(server_default="0")
    # The part of refund that voided advance_adjustment payments added after the exit.
    refund_correction: Mapped[Decimal] = mapped_column(server_default="0")
    refund_mode: Mapped[PaymentMode | None]
