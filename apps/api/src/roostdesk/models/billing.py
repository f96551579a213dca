from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class DueKind(StrEnum):
    ADVANCE = auto()
    RENT = auto()
    OTHER = auto()


class DueStatus(StrEnum):
    OPEN = auto()
    PARTIAL = auto()
    PAID = auto()
    WAIVED = auto()


class PaymentMode(StrEnum):
    CASH = auto()
    BANK = auto()
    UPI = auto()
    CARD = auto()
    OPENING_BALANCE = auto()
    ADVANCE_ADJUSTMENT = auto()


# Only the server records these modes. They settle a due but are not money received.
SYSTEM_PAYMENT_MODES = (PaymentMode.OPENING_BALANCE, PaymentMode.ADVANCE_ADJUSTMENT)

DUE_STATUS_SQL = (
    "CASE WHEN paid_amount >= amount THEN 'paid'"
    " WHEN paid_amount + waived_amount >= amount THEN 'waived'"
    " WHEN paid_amount > 0 THEN 'partial' ELSE 'open' END"
)


class Due(PropertyRecord):
    __tablename__ = "dues"
    __table_args__ = (
        build_enum_check("kind", DueKind),
        CheckConstraint(
            "paid_amount >= 0 AND waived_amount >= 0 AND paid_amount + waived_amount <= amount",
            name="amounts",
        ),
        CheckConstraint("kind <> 'rent' OR period IS NOT NULL", name="rent_has_period"),
        Index(
            "uq_dues_rent", "booking_id", "period", unique=True, postgresql_where="kind = 'rent'"
        ),
        Index("uq_dues_advance", "booking_id", unique=True, postgresql_where="kind = 'advance'"),
        Index("ix_dues_unpaid", "property_id", "due_date", "id", postgresql_where="is_unpaid"),
        Index(None, "booking_id", "due_date"),
        Index(
            None,
            "property_id",
            "due_date",
            "id",
            postgresql_include=["kind", "amount", "paid_amount", "waived_amount"],
        ),
        Index(None, "due_date"),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    kind: Mapped[DueKind]
    # YYYY-MM of the month that a rent due covers.
    period: Mapped[str | None]
    description: Mapped[str | None]
    due_date: Mapped[date]
    amount: Mapped[Decimal]
    # Sum of the due's unvoided payments.
    paid_amount: Mapped[Decimal] = mapped_column(server_default="0")
    waived_amount: Mapped[Decimal] = mapped_column(server_default="0")

    # PostgreSQL derives these two on flush. Filter on is_unpaid to use the partial index.
    status: Mapped[DueStatus] = mapped_column(Computed(DUE_STATUS_SQL, persisted=True))
    is_unpaid: Mapped[bool] = mapped_column(
        Computed("paid_amount + waived_amount < amount", persisted=True)
    )

    @hybrid_property
    def balance(self) -> Decimal:
        return self.amount - self.paid_amount - self.waived_amount


class Payment(PropertyRecord):
    """A payment is never edited or deleted. Voiding fills the three void columns."""

    __tablename__ = "payments"
    __table_args__ = (
        build_enum_check("mode", PaymentMode),
        build_enum_check("due_kind", DueKind),
        CheckConstraint("amount > 0", name="amount"),
        CheckConstraint(
            "(receipt_number IS NULL) = (mode IN ('opening_balance', 'advance_adjustment'))",
            name="receipt_number",
        ),
        UniqueConstraint("property_id", "receipt_number"),
        Index(
            None,
            "property_id",
            "paid_on",
            postgresql_include=["due_kind", "mode", "amount", "voided_at"],
        ),
        Index(None, "paid_on"),
    )

    due_id: Mapped[UUID] = mapped_column(ForeignKey("dues.id"), index=True)
    # Copies of two immutable columns of the due, so that filters and totals need no join.
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    due_kind: Mapped[DueKind]

    amount: Mapped[Decimal]
    mode: Mapped[PaymentMode]
    paid_on: Mapped[date]
    reference: Mapped[str | None]
    receipt_number: Mapped[int | None]
    recorded_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    voided_at: Mapped[datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    void_reason: Mapped[str | None]
