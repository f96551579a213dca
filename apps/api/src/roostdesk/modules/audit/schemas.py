from datetime import datetime
from uuid import UUID

from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema


class AuditEventResponse(Schema):
    id: UUID
    action: str
    details: dict[str, str]
    actor_name: str | None
    created_at: datetime


class AuditEventPage(Page[AuditEventResponse]):
    pass
