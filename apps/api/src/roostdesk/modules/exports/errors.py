from roostdesk.core.errors import ApiError


class ReversedMonthRangeError(ApiError):
    code = "reversed_month_range"
    reason = "The last month cannot be before the first month"
    field_name = "toMonth"
