from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord


class MeterReading(PropertyRecord):
    """One billed interval of a room's electricity meter. Rows are only appended."""

    __tablename__ = "meter_readings"
    __table_args__ = (
        CheckConstraint("previous_reading >= 0 AND reading > previous_reading", name="readings"),
        CheckConstraint("rate > 0 AND amount > 0", name="amounts"),
        Index(None, "room_id", "sequence_number"),
    )

    # Orders the readings of a room.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    room_id: Mapped[UUID] = mapped_column(ForeignKey("rooms.id"))
    previous_reading: Mapped[Decimal]
    reading: Mapped[Decimal]
    # Rupees per unit.
    rate: Mapped[Decimal]
    amount: Mapped[Decimal]
    recorded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
