"""Base classes and column conventions.

Models declare no relationships, so every statement is visible where it runs. A service therefore
flushes a new row before it adds rows that refer to it.
"""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from roostdesk.core.clock import get_now

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def build_enum_check(column_name: str, enum_class: type[StrEnum]) -> CheckConstraint:
    """Restrict the text column `column_name` to the values of `enum_class`."""
    values = ", ".join(f"'{value}'" for value in enum_class)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            Decimal: Numeric(12, 2),
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


class Record(Base):
    """A row that the API addresses by id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=1)


class PropertyRecord(Record):
    """A record whose `property_id` decides who may access it."""

    __abstract__ = True

    property_id: Mapped[UUID] = mapped_column(ForeignKey("properties.id"), sort_order=-1)
