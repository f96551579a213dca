from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column


class SyncState(StrEnum):
    PENDING = auto()
    SYNCED = auto()
    FAILED = auto()


class DeliveryMixin:
    """The retry schedule of a record that is delivered to the marketplace."""

    synced_at: Mapped[datetime | None]
    sync_attempt_count: Mapped[int] = mapped_column(server_default="0")
    # Null when nothing is left to deliver.
    next_attempt_at: Mapped[datetime | None]
    # Set while a delivery is in flight. It expires if the sending process dies.
    sync_lease_expires_at: Mapped[datetime | None]
