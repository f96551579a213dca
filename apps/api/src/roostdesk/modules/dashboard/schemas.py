from roostdesk.core.fields import Amount
from roostdesk.modules.inventory.schemas import BedCounts


class DashboardResponse(BedCounts):
    overdue_amount: Amount
    pending_notice_count: int
    month_billed_amount: Amount
    month_paid_amount: Amount
