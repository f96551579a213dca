from roostdesk.core.fields import Amount
from roostdesk.modules.inventory.schemas import BedCounts
from roostdesk.modules.tasks.schemas import TaskCounts


class DashboardResponse(BedCounts, TaskCounts):
    overdue_amount: Amount
    pending_notice_count: int
    month_billed_amount: Amount
    month_paid_amount: Amount
