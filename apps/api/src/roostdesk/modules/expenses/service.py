"""Rules for expenses. The caller locks each `expense` that it passes."""

from datetime import date

from sqlalchemy.orm import Session

from roostdesk.core.clock import get_today
from roostdesk.models import Expense
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.audit.service import record_audit_event
from roostdesk.modules.expenses.errors import ExpenseDateInFutureError
from roostdesk.modules.expenses.schemas import ExpenseCreate, ExpenseUpdate


def create_expense(session: Session, *, actor: Actor, payload: ExpenseCreate) -> Expense:
    _reject_future_date(payload.spent_on)
    expense = Expense(
        **payload.model_dump(exclude={"description"}),
        description=payload.description or None,
        recorded_by=actor.user_id,
    )
    session.add(expense)
    session.flush()
    _record_expense_event(session, actor=actor, action="expense_added", expense=expense)
    return expense


def update_expense(
    session: Session, *, actor: Actor, expense: Expense, payload: ExpenseUpdate
) -> None:
    expense.category = payload.category or expense.category
    expense.amount = payload.amount or expense.amount
    expense.spent_on = payload.spent_on or expense.spent_on
    if "description" in payload.model_fields_set:
        expense.description = payload.description or None
    _reject_future_date(expense.spent_on)
    _record_expense_event(session, actor=actor, action="expense_updated", expense=expense)


def delete_expense(session: Session, *, actor: Actor, expense: Expense) -> None:
    _record_expense_event(session, actor=actor, action="expense_deleted", expense=expense)
    session.delete(expense)


def _reject_future_date(spent_on: date) -> None:
    if spent_on > get_today():
        raise ExpenseDateInFutureError


def _record_expense_event(session: Session, *, actor: Actor, action: str, expense: Expense) -> None:
    """Record every field of `expense`, so that its earlier values outlive an edit or a deletion."""
    record_audit_event(
        session,
        actor=actor,
        action=action,
        subject=expense,
        details={
            "expense_id": expense.id,
            "category": expense.category,
            "amount": expense.amount,
            "spent_on": expense.spent_on,
            "description": expense.description,
        },
    )
