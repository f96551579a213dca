"""What each tenant owes."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from roostdesk.core.database import fetch_rows
from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import Bed, Booking, Due, Property, Room
from roostdesk.modules.billing.queries import IS_OVERDUE
from roostdesk.modules.billing.schemas import BalanceFilter, BalancePage
from roostdesk.modules.billing.totals import sum_amounts

DEBT_SELECT = (
    select(
        Due.booking_id,
        sum_amounts(Due.balance).label("outstanding_amount"),
        sum_amounts(Due.balance, IS_OVERDUE).label("overdue_amount"),
        func.min(Due.due_date).label("oldest_due_date"),
    )
    .where(Due.is_unpaid)
    .group_by(Due.booking_id)
)

TENANT_SELECT = (
    select(
        Booking.id.label("booking_id"),
        Booking.property_id,
        Booking.tenant_name,
        Booking.tenant_phone,
        Booking.reminder_opened_at,
        Booking.status.label("booking_status"),
        Property.name.label("property_name"),
        Room.number.label("room_number"),
        Bed.label.label("bed_label"),
    )
    .select_from(Booking)
    .join(Property, Property.id == Booking.property_id)
    .join(Bed, Bed.id == Booking.bed_id)
    .join(Room, Room.id == Bed.room_id)
)

UNPAID_DUE_SELECT = (
    select(
        Due.id,
        Due.booking_id,
        Due.kind,
        Due.period,
        Due.description,
        Due.due_date,
        Due.balance.label("balance"),
    )
    .where(Due.is_unpaid)
    .order_by(Due.due_date, Due.kind, Due.id)
)


def list_balances(
    session: Session,
    *,
    property_ids: Sequence[UUID],
    balance_filter: BalanceFilter,
    page_params: PageParams,
) -> BalancePage:
    debts = DEBT_SELECT.where(Due.property_id.in_(property_ids)).subquery("debts")
    has_debt = debts.c.booking_id.is_not(None)
    condition_by_filter = {
        BalanceFilter.UNPAID: has_debt,
        BalanceFilter.OVERDUE: debts.c.overdue_amount > 0,
        BalanceFilter.PAID: and_(Booking.is_current, ~has_debt),
        BalanceFilter.ALL: or_(Booking.is_current, has_debt),
    }
    statement = (
        TENANT_SELECT.add_columns(
            func.coalesce(debts.c.outstanding_amount, 0).label("outstanding_amount"),
            func.coalesce(debts.c.overdue_amount, 0).label("overdue_amount"),
            debts.c.oldest_due_date,
        )
        .outerjoin(debts, debts.c.booking_id == Booking.id)
        .where(Booking.property_id.in_(property_ids), condition_by_filter[balance_filter])
    )
    # date.max sorts the tenants who owe nothing last.
    debt_date = func.coalesce(debts.c.oldest_due_date, date.max)
    page = fetch_page(
        session,
        statement,
        page_params=page_params,
        sort_keys=[debt_date, Room.number, Bed.label, Booking.id],
    )
    _attach_unpaid_dues(session, page.items)
    return BalancePage.model_validate(page)


def _attach_unpaid_dues(session: Session, balance_rows: list[dict[str, Any]]) -> None:
    booking_ids = [row["booking_id"] for row in balance_rows]
    dues_by_booking_id = defaultdict(list)
    for due in fetch_rows(session, UNPAID_DUE_SELECT.where(Due.booking_id.in_(booking_ids))):
        dues_by_booking_id[due["booking_id"]].append(due)
    for row in balance_rows:
        row["unpaid_dues"] = dues_by_booking_id[row["booking_id"]]
