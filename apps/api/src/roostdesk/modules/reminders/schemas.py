from datetime import datetime
from uuid import UUID

from roostdesk.core.schemas import Schema


class ReminderResponse(Schema):
    booking_id: UUID
    opened_at: datetime
