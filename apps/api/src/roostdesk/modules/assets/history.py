"""Merges an asset's maintenance tasks, tickets and condition changes into one list."""

from uuid import UUID

from sqlalchemy import func, literal, null, select, true, union_all
from sqlalchemy.orm import Session
from sqlalchemy.types import Text

from roostdesk.core.pagination import PageParams, fetch_page
from roostdesk.models import AssetConditionChange, Task, TaskModule, Ticket
from roostdesk.modules.assets.schemas import AssetHistoryPage
from roostdesk.modules.work.queries import select_user_name

# A branch with a WHERE of its own would be sorted whole instead of read in index order.
ENTRIES = union_all(
    select(
        Task.id,
        Task.asset_id,
        literal("task").label("kind"),
        func.coalesce(Task.completed_at, Task.created_at).label("occurred_at"),
        func.coalesce(Task.completed_by, Task.assignee_id).label("user_id"),
        Task.status.cast(Text).label("status"),
        Task.type.label("title"),
        Task.due_date,
        (Task.module == TaskModule.MAINTENANCE).label("is_listed"),
    ),
    select(
        Ticket.id,
        Ticket.asset_id,
        literal("ticket"),
        Ticket.created_at,
        Ticket.created_by,
        Ticket.status.cast(Text),
        Ticket.title,
        null().label("due_date"),
        true(),
    ),
    select(
        AssetConditionChange.id,
        AssetConditionChange.asset_id,
        literal("condition_change"),
        AssetConditionChange.created_at,
        AssetConditionChange.changed_by,
        AssetConditionChange.condition.cast(Text),
        null().label("title"),
        null().label("due_date"),
        true(),
    ),
).subquery()
ENTRY_SELECT = select(ENTRIES, select_user_name(ENTRIES.c.user_id).label("user_name"))


def list_asset_history(
    session: Session, *, asset_id: UUID, page_params: PageParams
) -> AssetHistoryPage:
    page = fetch_page(
        session,
        ENTRY_SELECT.where(ENTRIES.c.asset_id == asset_id, ENTRIES.c.is_listed),
        page_params=page_params,
        sort_keys=[ENTRIES.c.occurred_at, ENTRIES.c.id],
        is_descending=True,
    )
    return AssetHistoryPage.model_validate(page)
