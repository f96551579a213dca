from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.orm import Session

from roostdesk.core.clock import format_period, get_today
from roostdesk.core.database import fetch_aggregates
from roostdesk.models import Bed
from roostdesk.modules.assets.queries import select_asset_counts
from roostdesk.modules.billing.totals import select_billed_totals, select_overdue_amount
from roostdesk.modules.dashboard.schemas import DashboardResponse
from roostdesk.modules.inventory.queries import BED_COUNTS_SELECT
from roostdesk.modules.notices.queries import select_pending_notice_count
from roostdesk.modules.tasks.counts import select_task_counts
from roostdesk.modules.tickets.queries import select_ticket_counts
from roostdesk.modules.visits.queries import select_visit_counts


def get_dashboard(session: Session, *, property_ids: Sequence[UUID]) -> DashboardResponse:
    """Compute every tile in one statement. Each module supplies the select for its own tile."""
    totals = fetch_aggregates(
        session,
        BED_COUNTS_SELECT.where(Bed.property_id.in_(property_ids)),
        select_visit_counts(property_ids),
        select_overdue_amount(property_ids),
        select_ticket_counts(property_ids),
        select_asset_counts(property_ids),
        select_task_counts(property_ids),
        select_pending_notice_count(property_ids),
        select_billed_totals(property_ids, format_period(get_today())),
    )
    totals["month_billed_amount"] = totals["billed_amount"]
    totals["month_paid_amount"] = totals["paid_amount"]
    return DashboardResponse.model_validate(totals)
