from roostdesk.core.fields import Amount
from roostdesk.modules.inventory.schemas import BedCounts
from roostdesk.modules.tasks.schemas import TaskCounts


class DashboardResponse(BedCounts, TaskCounts):
    today_visit_count: int
    requested_visit_count: int
    overdue_amount: Amount
    open_ticket_count: int
    high_priority_ticket_count: int
    asset_count: int
    out_of_service_asset_count: int
    pending_notice_count: int
    month_billed_amount: Amount
    month_paid_amount: Amount
