from datetime import datetime
from uuid import UUID

from roostdesk.core.fields import BoundedTimestamp, Name, PhoneNumber
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import VisitOutcome, VisitSource, VisitStatus
from roostdesk.modules.marketplace.inbound import ExternalId


class VisitCreate(Schema):
    property_id: UUID
    visitor_name: Name
    visitor_phone: PhoneNumber
    scheduled_at: BoundedTimestamp


class OnlineVisitCreate(VisitCreate):
    external_id: ExternalId


class VisitReschedule(Schema):
    scheduled_at: BoundedTimestamp


class VisitClose(Schema):
    outcome: VisitOutcome


class VisitResponse(Schema):
    id: UUID
    property_id: UUID
    property_name: str
    external_id: str | None
    source: VisitSource
    status: VisitStatus
    outcome: VisitOutcome | None
    visitor_name: str
    visitor_phone: str
    scheduled_at: datetime
    created_at: datetime


class VisitPage(Page[VisitResponse]):
    pass
