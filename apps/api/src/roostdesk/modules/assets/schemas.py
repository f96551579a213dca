from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from roostdesk.core.clock import get_today
from roostdesk.core.fields import BoundedDate, Name, Text
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import AssetCategory, AssetCondition, TaskStatus, TicketStatus
from roostdesk.modules.assets.errors import PurchaseDateInFutureError


def reject_future_date(day: date) -> date:
    if day > get_today():
        raise PurchaseDateInFutureError
    return day


Location = Annotated[Text, Field(max_length=80)]
PurchaseDate = Annotated[BoundedDate, AfterValidator(reject_future_date)]


class AssetCreate(Schema):
    property_id: UUID
    name: Name
    category: AssetCategory
    location: Location
    condition: AssetCondition
    purchase_date: PurchaseDate | None = None
    photo_id: UUID | None = None


class AssetUpdate(Schema):
    """An omitted field keeps its value. Null clears purchaseDate and photoId."""

    name: Name | None = None
    category: AssetCategory | None = None
    location: Location | None = None
    condition: AssetCondition | None = None
    purchase_date: PurchaseDate | None = None
    photo_id: UUID | None = None


class AssetResponse(Schema):
    id: UUID
    property_id: UUID
    property_name: str
    name: str
    category: AssetCategory
    location: str
    condition: AssetCondition
    purchase_date: date | None
    photo_id: UUID | None
    photo_url: str | None
    created_at: datetime


class AssetPage(Page[AssetResponse]):
    pass


class AssetHistoryEntry(Schema):
    id: UUID
    occurred_at: datetime
    user_name: str | None


class AssetTaskEntry(AssetHistoryEntry):
    """userName is who finished the task, or else its assignee."""

    kind: Literal["task"]
    status: TaskStatus
    title: str
    due_date: date


class AssetTicketEntry(AssetHistoryEntry):
    """userName is who raised the ticket."""

    kind: Literal["ticket"]
    status: TicketStatus
    title: str


class AssetConditionEntry(AssetHistoryEntry):
    """status is the new condition."""

    kind: Literal["condition_change"]
    status: AssetCondition


class AssetHistoryPage(Page[AssetTaskEntry | AssetTicketEntry | AssetConditionEntry]):
    pass
