"""Keyset pagination. A cursor encodes the sort key of the last row of the previous page."""

import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, SQLColumnExpression, literal, tuple_
from sqlalchemy.orm import Session

from roostdesk.core.clock import INDIA_TIMEZONE
from roostdesk.core.database import RowSelect, fetch_rows
from roostdesk.core.errors import InvalidCursorError
from roostdesk.core.fields import Text
from roostdesk.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

# Each adapter yields only values that PostgreSQL accepts for a sort key of that type.
CURSOR_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(Text),
    int: TypeAdapter(Annotated[int, Field(gt=-(2**63), lt=2**63)]),
    date: TypeAdapter(date),
    datetime: TypeAdapter(
        Annotated[AwareDatetime, AfterValidator(lambda value: value.astimezone(INDIA_TIMEZONE))]
    ),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT")


class Page(Schema, Generic[ItemT]):
    """Subclass it per item type, so that the schema has a plain name in the OpenAPI file."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParams:
    limit: int = DEFAULT_PAGE_SIZE
    cursor: str | None = None


@dataclass(frozen=True)
class RowPage:
    """The input of a Page subclass's model_validate."""

    items: list[dict[str, Any]]
    next_cursor: str | None


async def get_page_params(
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
) -> PageParams:
    return PageParams(limit=limit, cursor=cursor)


PageParamsDep = Annotated[PageParams, Depends(get_page_params)]


def fetch_page(
    session: Session,
    statement: RowSelect,
    *,
    page_params: PageParams,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    is_descending: bool = False,
) -> RowPage:
    """Fetch one page of `statement`. `sort_keys` must be non-null and unique together."""
    keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    if page_params.cursor:
        row_key = tuple_(*sort_keys)
        cursor_key = tuple_(*map(literal, _decode_cursor(page_params.cursor, keys)))
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)

    ordering = [key.desc() if is_descending else key.asc() for key in keys]
    rows = fetch_rows(
        session, statement.add_columns(*keys).order_by(*ordering).limit(page_params.limit + 1)
    )
    if len(rows) <= page_params.limit:
        return RowPage(items=rows, next_cursor=None)
    items = rows[:-1]
    return RowPage(items=items, next_cursor=_encode_cursor([items[-1][key.name] for key in keys]))


def _encode_cursor(values: list[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, keys: Sequence[Label[Any]]) -> list[object]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            CURSOR_VALUE_ADAPTERS[key.type.python_type].validate_python(value)
            for key, value in zip(keys, values, strict=True)
        ]
    except (ValueError, TypeError, OverflowError):
        raise InvalidCursorError from None
