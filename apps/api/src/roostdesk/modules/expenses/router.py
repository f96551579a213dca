from fastapi import APIRouter

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.fields import Period
from roostdesk.core.pagination import PageParamsDep
from roostdesk.dependencies import IdPath, PropertyIdQuery, SessionDep
from roostdesk.models import Expense
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.access.permissions import Permission
from roostdesk.modules.access.service import get_authorized_record
from roostdesk.modules.expenses import queries, service
from roostdesk.modules.expenses.schemas import (
    ExpenseCreate,
    ExpensePage,
    ExpenseResponse,
    ExpenseSummaryResponse,
    ExpenseUpdate,
)
from roostdesk.modules.idempotency.route import IdempotentRoute

PERMISSION = Permission.MANAGE_PAYMENTS

router = APIRouter(tags=["expenses"], route_class=IdempotentRoute)


@router.get("/expenses")
def list_expenses(
    actor: ActorDep,
    session: SessionDep,
    page_params: PageParamsDep,
    property_id: PropertyIdQuery = None,
    month: Period | None = None,
) -> ExpensePage:
    """List expenses, latest first."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    return queries.list_expenses(
        session, property_ids=property_ids, period=month, page_params=page_params
    )


@router.post("/expenses", status_code=201)
def create_expense(actor: ActorDep, session: SessionDep, payload: ExpenseCreate) -> ExpenseResponse:
    actor.require_permission(PERMISSION, payload.property_id)
    expense = service.create_expense(session, actor=actor, payload=payload)
    return queries.get_expense(session, expense_id=expense.id)


@router.get("/expenses/summary")
def get_expense_summary(
    actor: ActorDep,
    session: SessionDep,
    property_id: PropertyIdQuery = None,
    month: Period | None = None,
) -> ExpenseSummaryResponse:
    """Return the totals by category of `month`, which defaults to the current month."""
    property_ids = actor.require_property_ids(PERMISSION, property_id)
    period = month or format_period(get_today())
    return queries.get_expense_summary(session, property_ids=property_ids, period=period)


@router.get("/expenses/{id}")
def get_expense(actor: ActorDep, session: SessionDep, expense_id: IdPath) -> ExpenseResponse:
    get_authorized_record(session, Expense, expense_id, actor, PERMISSION)
    return queries.get_expense(session, expense_id=expense_id)


@router.patch("/expenses/{id}")
def update_expense(
    actor: ActorDep, session: SessionDep, expense_id: IdPath, payload: ExpenseUpdate
) -> ExpenseResponse:
    expense = get_authorized_record(
        session, Expense, expense_id, actor, PERMISSION, for_update=True
    )
    service.update_expense(session, actor=actor, expense=expense, payload=payload)
    return queries.get_expense(session, expense_id=expense_id)


@router.delete("/expenses/{id}", status_code=204)
def delete_expense(actor: ActorDep, session: SessionDep, expense_id: IdPath) -> None:
    expense = get_authorized_record(
        session, Expense, expense_id, actor, PERMISSION, for_update=True
    )
    service.delete_expense(session, actor=actor, expense=expense)
