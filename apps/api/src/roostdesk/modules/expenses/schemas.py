from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roostdesk.core.fields import Amount, BoundedDate, PositiveAmount, Text
from roostdesk.core.pagination import Page
from roostdesk.core.schemas import Schema
from roostdesk.models import ExpenseCategory

Description = Annotated[Text, Field(max_length=200)]


class ExpenseCreate(Schema):
    property_id: UUID
    category: ExpenseCategory
    amount: PositiveAmount
    spent_on: BoundedDate
    description: Description | None = None


class ExpenseUpdate(Schema):
    """An omitted field keeps its value. Null clears description, and keeps any other field."""

    category: ExpenseCategory | None = None
    amount: PositiveAmount | None = None
    spent_on: BoundedDate | None = None
    description: Description | None = None


class ExpenseResponse(Schema):
    id: UUID
    property_id: UUID
    property_name: str
    category: ExpenseCategory
    amount: Amount
    spent_on: date
    description: str | None
    recorded_by_name: str
    created_at: datetime


class ExpensePage(Page[ExpenseResponse]):
    pass


class ExpenseCategoryTotal(Schema):
    category: ExpenseCategory
    amount: Amount


class ExpenseSummaryResponse(Schema):
    """categories lists those with an expense in the month, largest total first."""

    month: str
    total_amount: Amount
    categories: list[ExpenseCategoryTotal]
