from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord


class BookingConflict(PropertyRecord):
    """An online booking that was refused because its bed was not vacant.

    A repeat of `external_id` is refused too, even if the bed has since become vacant.
    """

    __tablename__ = "booking_conflicts"

    external_id: Mapped[str] = mapped_column(unique=True)
    bed_id: Mapped[UUID] = mapped_column(ForeignKey("beds.id"))
