"""The state of dues and beds as of today."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, literal, select, union_all
from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.database import fetch_rows
from roostdesk.models import Bed, Booking, BookingStatus, Due, Room
from roostdesk.modules.billing.balances import TENANT_SELECT
from roostdesk.modules.billing.queries import IS_OVERDUE
from roostdesk.modules.billing.totals import select_billed_totals, sum_amounts
from roostdesk.modules.inventory.queries import BED_COUNTS_SELECT
from roostdesk.modules.reports.schemas import OverviewReportResponse

CHART_MONTH_COUNT = 6
# Inclusive bounds in days late.
OVERDUE_AGE_RANGES = [(1, 30), (31, 60), (61, None)]
VACANCY_HORIZON = timedelta(days=30)
MAX_LISTED_VACANCY_COUNT = 5


def get_overview_report(
    session: Session, *, property_ids: Sequence[UUID]
) -> OverviewReportResponse:
    return OverviewReportResponse.model_validate(
        {
            "dues_by_month": _fetch_dues_by_month(session, property_ids),
            "overdue_by_age": _fetch_overdue_by_age(session, property_ids),
            "occupancy": _fetch_occupancy(session, property_ids),
        }
    )


def _fetch_dues_by_month(session: Session, property_ids: Sequence[UUID]) -> list[dict[str, Any]]:
    today = get_today()
    periods = [format_period(today - relativedelta(months=age)) for age in range(CHART_MONTH_COUNT)]
    month_selects = [
        select_billed_totals(period)
        .add_columns(literal(period).label("month"))
        .where(Due.property_id.in_(property_ids))
        for period in periods
    ]
    return fetch_rows(session, union_all(*month_selects).order_by("month"))


def _fetch_overdue_by_age(session: Session, property_ids: Sequence[UUID]) -> list[dict[str, Any]]:
    today = get_today()
    sums = [
        sum_amounts(
            Due.balance,
            Due.due_date <= today - timedelta(days=min_days),
            Due.due_date >= (today - timedelta(days=max_days) if max_days else date.min),
        )
        for min_days, max_days in OVERDUE_AGE_RANGES
    ]
    statement = select(*sums).where(Due.property_id.in_(property_ids), IS_OVERDUE)
    amounts = session.execute(statement).one()
    return [
        {"min_days": min_days, "max_days": max_days, "amount": amount}
        for (min_days, max_days), amount in zip(OVERDUE_AGE_RANGES, amounts, strict=True)
    ]


def _fetch_occupancy(session: Session, property_ids: Sequence[UUID]) -> dict[str, Any]:
    [bed_counts] = fetch_rows(session, BED_COUNTS_SELECT.where(Bed.property_id.in_(property_ids)))
    # An expected_exit_date in the past is included, because that bed is not free yet.
    vacancies = fetch_rows(
        session,
        TENANT_SELECT.add_columns(
            Booking.expected_exit_date.label("free_from"), func.count().over().label("total_count")
        )
        .where(
            Booking.property_id.in_(property_ids),
            Booking.is_current,
            Booking.status == BookingStatus.ON_NOTICE,
            Booking.expected_exit_date <= get_today() + VACANCY_HORIZON,
        )
        .order_by(Booking.expected_exit_date, Room.number, Bed.label)
        .limit(MAX_LISTED_VACANCY_COUNT),
    )
    return {
        **bed_counts,
        "upcoming_vacancy_count": vacancies[0]["total_count"] if vacancies else 0,
        "upcoming_vacancies": vacancies,
    }
