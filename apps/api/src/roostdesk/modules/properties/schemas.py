import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from roostdesk.core.fields import Name, Text
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import GenderPolicy, PropertyType, Role
from roostdesk.models.property import DEFAULT_NOTICE_DAYS, DEFAULT_RENT_DUE_DAY
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.inventory.schemas import BedCounts
from roostdesk.modules.properties.errors import InvalidUpiIdError

UPI_ID_PATTERN = re.compile(r"[a-z0-9._-]{2,}@[a-z][a-z0-9]+")


def parse_upi_id(text: str) -> str | None:
    upi_id = text.lower()
    if upi_id and not UPI_ID_PATTERN.fullmatch(upi_id):
        raise InvalidUpiIdError
    return upi_id or None


NoticeDays = Annotated[int, Field(ge=0, le=365)]
RentDueDay = Annotated[int, Field(ge=1, le=28)]
UpiId = Annotated[Text, Field(max_length=100), AfterValidator(parse_upi_id)]


class PropertyCreate(Schema):
    name: Name
    type: PropertyType
    city: Name
    gender_policy: GenderPolicy
    notice_days: NoticeDays = DEFAULT_NOTICE_DAYS
    rent_due_day: RentDueDay = DEFAULT_RENT_DUE_DAY
    upi_id: UpiId | None = None


class PropertyUpdate(Schema):
    """An omitted or null field keeps its value, except that a null or empty upiId clears it."""

    name: Name | None = None
    type: PropertyType | None = None
    city: Name | None = None
    gender_policy: GenderPolicy | None = None
    notice_days: NoticeDays | None = None
    rent_due_day: RentDueDay | None = None
    manager_can_complete_exit: bool | None = None
    upi_id: UpiId | None = None


class OwnershipTransfer(Schema):
    user_id: UUID


class PropertyResponse(BedCounts):
    """A property, with the caller's role and permissions in it."""

    id: UUID
    owner_id: UUID
    name: str
    type: PropertyType
    city: str
    gender_policy: GenderPolicy
    notice_days: int
    rent_due_day: int
    manager_can_complete_exit: bool
    upi_id: str | None
    created_at: datetime
    role: Role
    permissions: list[Permission]
    open_task_count: int


class PropertyPage(Page[PropertyResponse]):
    pass
