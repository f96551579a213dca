from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord


class AuditEvent(PropertyRecord):
    """One change to money, a booking or a membership. Rows are only appended."""

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "booking_id", "sequence_number"),
        Index(
            "ix_audit_events_bed_transfers",
            "booking_id",
            "sequence_number",
            postgresql_where="action = 'bed_transferred'",
        ),
    )
    # No caller reads the sequence_number of an event that it has just added.
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012

    # Orders events that share a created_at.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    # Null for a change made by a job or by the marketplace.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    details: Mapped[dict[str, str]] = mapped_column(JSONB)
