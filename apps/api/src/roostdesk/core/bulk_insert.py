from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import Text, cast, column, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import DeclarativeBase, Session


def insert_rows(
    session: Session, model: type[DeclarativeBase], rows: Sequence[Mapping[str, object]]
) -> None:
    """Insert `rows`, which all have the same keys, with one statement and one JSON parameter.

    This avoids the cost of an ORM object per row and a bound parameter per value. A column's
    Python default is evaluated once for all rows, so each row must have its own `id`.
    """
    if not rows:
        return
    column_names = list(rows[0])
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode(), Text), JSON))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in column_names))
        .render_derived(with_types=True)
    )
    session.execute(insert(model).from_select(column_names, select(records)))
