from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_period_bounds
from roostdesk.core.database import fetch_rows
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Expense, Property, User
from roostdesk.modules.expenses.schemas import ExpensePage, ExpenseResponse, ExpenseSummaryResponse

EXPENSE_SELECT = (
    select(
        Expense.__table__,
        Property.name.label("property_name"),
        User.display_name.label("recorded_by_name"),
    )
    .select_from(Expense)
    .join(Property, Property.id == Expense.property_id)
    .join(User, User.id == Expense.recorded_by)
)


def list_expenses(
    session: Session, *, property_ids: Sequence[UUID], period: str | None, page_params: PageParams
) -> ExpensePage:
    statement = EXPENSE_SELECT.where(Expense.property_id.in_(property_ids))
    if period is not None:
        statement = statement.where(Expense.spent_on.between(*get_period_bounds(period)))
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[Expense.spent_on, Expense.created_at, Expense.id],
        is_descending=True,
    )
    return ExpensePage.model_validate(page)


def get_expense(session: Session, *, expense_id: UUID) -> ExpenseResponse:
    row = session.execute(EXPENSE_SELECT.where(Expense.id == expense_id)).one()
    return ExpenseResponse.model_validate(row._asdict())


def get_expense_summary(
    session: Session, *, property_ids: Sequence[UUID], period: str
) -> ExpenseSummaryResponse:
    category_amount = func.sum(Expense.amount).label("amount")
    categories = fetch_rows(
        session,
        select(Expense.category, category_amount)
        .where(
            Expense.property_id.in_(property_ids),
            Expense.spent_on.between(*get_period_bounds(period)),
        )
        .group_by(Expense.category)
        .order_by(category_amount.desc(), Expense.category),
    )
    total_amount = sum(category["amount"] for category in categories)
    return ExpenseSummaryResponse.model_validate(
        {"month": period, "total_amount": total_amount, "categories": categories}
    )
