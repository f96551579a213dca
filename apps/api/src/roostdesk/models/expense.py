from datetime import date
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from roostdesk.models.base import PropertyRecord, build_enum_check


class ExpenseCategory(StrEnum):
    FOOD = auto()
    SALARIES = auto()
    BUILDING_RENT = auto()
    ELECTRICITY = auto()
    WATER = auto()
    INTERNET = auto()
    REPAIRS = auto()
    SUPPLIES = auto()
    OTHER = auto()


class Expense(PropertyRecord):
    __tablename__ = "expenses"
    __table_args__ = (
        build_enum_check("category", ExpenseCategory),
        CheckConstraint("amount > 0", name="amount"),
        Index(None, "property_id", "spent_on", postgresql_include=["category", "amount"]),
    )

    category: Mapped[ExpenseCategory]
    amount: Mapped[Decimal]
    spent_on: Mapped[date]
    description: Mapped[str | None]
    recorded_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
