from datetime import datetime
from uuid import UUID

from roostdesk.core.schemas import Schema


class SyncStatusResponse(Schema):
    failed_count: int
    pending_count: int
    last_synced_at: datetime | None
    failed_property_ids: list[UUID]
