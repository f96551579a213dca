"""Income, visits and tasks of one month. Each _select_ function yields one row."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Date, cast, func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import INDIA_TIMEZONE, get_day_bounds, get_period_bounds, get_today
from roostdesk.core.database import RowSelect, fetch_aggregates
from roostdesk.models import (
    Booking,
    Expense,
    Payment,
    PaymentMode,
    Task,
    TaskStatus,
    Visit,
    VisitOutcome,
)
from roostdesk.modules.billing.totals import select_received_totals, sum_amounts
from roostdesk.modules.reports.schemas import MonthReportResponse


def get_month_report(
    session: Session, *, property_ids: Sequence[UUID], period: str
) -> MonthReportResponse:
    totals = fetch_aggregates(
        session,
        select_received_totals(property_ids, period),
        _select_paid_from_advance(property_ids, period),
        _select_cancellation_totals(property_ids, period),
        _select_expense_total(property_ids, period),
        _select_visit_counts(property_ids, period),
        _select_task_counts(property_ids, period),
    )
    totals["income_amount"] = (
        totals["received_amount"]
        + totals["paid_from_advance_amount"]
        + totals["advance_kept_amount"]
        - totals["rent_returned_amount"]
    )
    totals["net_amount"] = totals["income_amount"] - totals["expense_amount"]
    # Each section validates its own columns of totals and ignores the rest.
    return MonthReportResponse.model_validate(
        {"month": period, "income": totals, "visits": totals, "tasks": totals}
    )


def _select_paid_from_advance(property_ids: Sequence[UUID], period: str) -> RowSelect:
    return select(sum_amounts(Payment.amount).label("paid_from_advance_amount")).where(
        Payment.property_id.in_(property_ids),
        Payment.paid_on.between(*get_period_bounds(period)),
        Payment.mode == PaymentMode.ADVANCE_ADJUSTMENT,
        Payment.voided_at.is_(None),
    )


def _select_cancellation_totals(property_ids: Sequence[UUID], period: str) -> RowSelect:
    return select(
        func.coalesce(func.sum(Booking.cancellation_advance_kept), 0).label("advance_kept_amount"),
        func.coalesce(func.sum(Booking.cancellation_rent_returned), 0).label(
            "rent_returned_amount"
        ),
    ).where(
        Booking.property_id.in_(property_ids),
        Booking.cancelled_on.between(*get_period_bounds(period)),
    )


def _select_expense_total(property_ids: Sequence[UUID], period: str) -> RowSelect:
    return select(sum_amounts(Expense.amount).label("expense_amount")).where(
        Expense.property_id.in_(property_ids), Expense.spent_on.between(*get_period_bounds(period))
    )


def _select_visit_counts(property_ids: Sequence[UUID], period: str) -> RowSelect:
    first_day, last_day = get_period_bounds(period)
    counts = [
        func.count().filter(Visit.outcome == outcome).label(f"{outcome}_count")
        for outcome in VisitOutcome
    ]
    return select(*counts).where(
        Visit.property_id.in_(property_ids),
        Visit.scheduled_at.between(get_day_bounds(first_day)[0], get_day_bounds(last_day)[1]),
    )


def _select_task_counts(property_ids: Sequence[UUID], period: str) -> RowSelect:
    is_done = Task.status == TaskStatus.DONE
    completed_on = cast(func.timezone(INDIA_TIMEZONE.utcoffset(None), Task.completed_at), Date)
    return select(
        func.count().filter(is_done, completed_on <= Task.due_date).label("on_time_count"),
        func.count().filter(is_done, completed_on > Task.due_date).label("late_count"),
        func.count().filter(Task.is_open, Task.due_date < get_today()).label("overdue_count"),
        func.count().filter(Task.status == TaskStatus.SKIPPED).label("skipped_count"),
    ).where(Task.property_id.in_(property_ids), Task.due_date.between(*get_period_bounds(period)))
