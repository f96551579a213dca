from collections.abc import Iterator, Mapping
from itertools import chain

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, column, func, insert, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import DeclarativeBase, Session


def insert_rows(
    session: Session, model: type[DeclarativeBase], rows: Iterator[Mapping[str, object]]
) -> None:
    """Insert `rows`, which all have the same keys, with one statement and one JSON parameter.

    This avoids the cost of an ORM object per row and a bound parameter per value. A column's
    Python default is evaluated once for all rows, so each row must have its own `id`.
    """
    first_row = next(rows, None)
    if first_row is None:
        return
    column_names = list(first_row)
    records = (
        # A literal would keep the rows in SQLAlchemy's statement cache.
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(column_names, select(records))
    session.flush()
    session.connection().execute(statement, {"rows": to_json(chain([first_row], rows)).decode()})
