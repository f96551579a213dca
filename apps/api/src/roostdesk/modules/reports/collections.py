"""Money received in a range of dates, by the user who recorded it and by mode."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows
from roostdesk.core.money import add_amounts
from roostdesk.models import Payment, User
from roostdesk.modules.billing.totals import RECEIVED_TOTALS_SELECT
from roostdesk.modules.reports.errors import InvalidDateRangeError
from roostdesk.modules.reports.schemas import CollectionReportResponse, CollectorTotal, ModeTotal

MAX_RANGE_DAY_COUNT = 31

TotalRows = list[dict[str, Any]]

COLLECTIONS_SELECT = (
    RECEIVED_TOTALS_SELECT.add_columns(
        User.id.label("user_id"), User.display_name.label("name"), Payment.mode
    )
    .join_from(Payment, User, User.id == Payment.recorded_by)
    .group_by(User.id, Payment.mode)
    .order_by("name", Payment.mode)
)


def get_collection_report(
    session: Session, *, property_ids: Sequence[UUID], start_date: date, end_date: date
) -> CollectionReportResponse:
    if not 0 <= (end_date - start_date).days < MAX_RANGE_DAY_COUNT:
        raise InvalidDateRangeError(days=MAX_RANGE_DAY_COUNT)
    rows = fetch_rows(
        session,
        COLLECTIONS_SELECT.where(
            Payment.property_id.in_(property_ids), Payment.paid_on.between(start_date, end_date)
        ),
    )
    return CollectionReportResponse(
        total_amount=_sum_received(rows),
        advance_amount=add_amounts(row["advance_received_amount"] for row in rows),
        modes=_sum_by_mode(rows),
        collectors=_sum_by_collector(rows),
    )


def _sum_by_collector(rows: TotalRows) -> list[CollectorTotal]:
    totals = [
        CollectorTotal(
            user_id=user_id,
            name=user_rows[0]["name"],
            amount=_sum_received(user_rows),
            modes=_sum_by_mode(user_rows),
        )
        for user_id, user_rows in _group_rows(rows, "user_id").items()
    ]
    return sorted(totals, key=attrgetter("amount"), reverse=True)


def _sum_by_mode(rows: TotalRows) -> list[ModeTotal]:
    totals = [
        ModeTotal(mode=mode, amount=_sum_received(mode_rows))
        for mode, mode_rows in _group_rows(rows, "mode").items()
    ]
    return sorted(totals, key=attrgetter("amount"), reverse=True)


def _sum_received(rows: TotalRows) -> Decimal:
    return add_amounts(row["received_amount"] + row["advance_received_amount"] for row in rows)


def _group_rows(rows: TotalRows, column_name: str) -> dict[Any, TotalRows]:
    rows_by_value = defaultdict(list)
    for row in rows:
        rows_by_value[row[column_name]].append(row)
    return rows_by_value
