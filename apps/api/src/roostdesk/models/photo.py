from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord


class Photo(PropertyRecord):
    """An uploaded image. Its bytes are in the photo storage, under its id."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "created_at", postgresql_where="attached_at IS NULL"),)

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null while no record refers to the photo.
    attached_at: Mapped[datetime | None]
