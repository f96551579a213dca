"""Sums of dues and payments. Each select_ function builds a statement that yields one row."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_period_bounds
from roostdesk.core.database import RowSelect, fetch_aggregates
from roostdesk.models import Due, DueKind, Payment
from roostdesk.models.billing import SYSTEM_PAYMENT_MODES
from roostdesk.modules.billing.queries import IS_OVERDUE
from roostdesk.modules.billing.schemas import DueSummaryResponse


def sum_amounts(
    amount: SQLColumnExpression[Decimal], *conditions: ColumnElement[bool]
) -> ColumnElement[Decimal]:
    """Sum `amount` over the rows that match `conditions`. The sum of no rows is 0."""
    return func.coalesce(func.sum(amount).filter(*conditions), 0)


def select_overdue_amount() -> RowSelect:
    return select(sum_amounts(Due.balance).label("overdue_amount")).where(IS_OVERDUE)


def select_billed_totals(period: str) -> RowSelect:
    return select(
        sum_amounts(Due.amount - Due.waived_amount).label("billed_amount"),
        sum_amounts(Due.paid_amount).label("paid_amount"),
        sum_amounts(Due.balance).label("outstanding_amount"),
    ).where(Due.due_date.between(*get_period_bounds(period)), Due.kind != DueKind.ADVANCE)


RECEIVED_TOTALS_SELECT = select(
    sum_amounts(Payment.amount, Payment.due_kind != DueKind.ADVANCE).label("received_amount"),
    sum_amounts(Payment.amount, Payment.due_kind == DueKind.ADVANCE).label(
        "advance_received_amount"
    ),
).where(Payment.mode.not_in(SYSTEM_PAYMENT_MODES), Payment.voided_at.is_(None))


def select_received_totals(property_ids: Sequence[UUID], period: str) -> RowSelect:
    return RECEIVED_TOTALS_SELECT.where(
        Payment.property_id.in_(property_ids), Payment.paid_on.between(*get_period_bounds(period))
    )


def get_due_summary(
    session: Session, *, property_ids: Sequence[UUID], period: str
) -> DueSummaryResponse:
    totals = fetch_aggregates(
        session,
        select_billed_totals(period).where(Due.property_id.in_(property_ids)),
        select_received_totals(property_ids, period),
    )
    return DueSummaryResponse.model_validate({"month": period, **totals})
