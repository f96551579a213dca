"""Engine construction and locking.

A transaction takes its locks in this order, and rows of one table in order of id:

    idempotency key, property, room, booking, bed, due, payment, receipt number

For tasks and tickets, the order after room is:

    asset, membership, task series, task or ticket, photo
"""

from typing import Any, TypeAlias

from sqlalchemy import Engine, Executable, Select, create_engine, func, make_url, select, true
from sqlalchemy.orm import Session

RowSelect: TypeAlias = Select[*tuple[Any, ...]]


def create_database_engine(database_url: str, *, pool_size: int = 1) -> Engine:
    """Create a psycopg engine from an ordinary postgresql:// `database_url`."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=0,
        pool_use_lifo=True,
        connect_args={"connect_timeout": 5},
        # Parameters hold phone numbers, which must not reach a log.
        hide_parameters=True,
    )


def acquire_advisory_lock(session: Session, key: str) -> None:
    """Serialize the transactions that pass the same `key`, where there is no row to lock."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


def fetch_rows(session: Session, statement: Executable) -> list[dict[str, Any]]:
    """Return the rows as plain dicts, which pydantic validates faster than Row objects."""
    result = session.execute(statement)
    column_names = [str(name) for name in result.keys()]  # noqa: SIM118
    return [dict(zip(column_names, row, strict=True)) for row in result]


def fetch_aggregates(session: Session, *statements: RowSelect) -> dict[str, Any]:
    """Run single-row `statements` in one round trip, and return all their columns by name."""
    first_subquery, *other_subqueries = (statement.subquery() for statement in statements)
    combined = select(first_subquery, *other_subqueries).select_from(first_subquery)
    for subquery in other_subqueries:
        combined = combined.join(subquery, true())
    return fetch_rows(session, combined)[0]
