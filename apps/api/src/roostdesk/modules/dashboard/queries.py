from collections.abc import Sequence
from datetime import date
from functools import lru_cache
from uuid import UUID

from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.database import (
    RowSelect,
    combine_aggregates,
    fetch_rows,
    match_id_parameter,
)
from roostdesk.models import Asset, Bed, Due, Notice, Task, Ticket, Visit
from roostdesk.modules.assets.queries import select_asset_counts
from roostdesk.modules.billing.totals import select_billed_totals, select_overdue_amount
from roostdesk.modules.dashboard.schemas import DashboardResponse
from roostdesk.modules.inventory.queries import BED_COUNTS_SELECT
from roostdesk.modules.notices.queries import select_pending_notice_count
from roostdesk.modules.tasks.counts import select_task_counts
from roostdesk.modules.tickets.queries import select_ticket_counts
from roostdesk.modules.visits.queries import select_visit_counts


def get_dashboard(session: Session, *, property_ids: Sequence[UUID]) -> DashboardResponse:
    [totals] = fetch_rows(session, _build_statement(get_today()), {"property_ids": property_ids})
    totals["month_billed_amount"] = totals["billed_amount"]
    totals["month_paid_amount"] = totals["paid_amount"]
    return DashboardResponse.model_validate(totals)


@lru_cache(maxsize=1)
def _build_statement(today: date) -> RowSelect:
    """Select every tile of the properties `:property_ids`. Each module supplies its own tile."""
    tiles = [
        (BED_COUNTS_SELECT, Bed.property_id),
        (select_visit_counts(today), Visit.property_id),
        (select_overdue_amount(), Due.property_id),
        (select_ticket_counts(), Ticket.property_id),
        (select_asset_counts(), Asset.property_id),
        (select_task_counts(), Task.property_id),
        (select_pending_notice_count(), Notice.property_id),
        (select_billed_totals(format_period(today)), Due.property_id),
    ]
    return combine_aggregates(
        *(tile.where(match_id_parameter(column, "property_ids")) for tile, column in tiles)
    )
