from roostdesk.core.errors import ApiError


class ReversedMonthRangeError(ApiError):
    code = "reversed_month_range"
    reason = "The last month cannot be before the first month"
    field_name = "toMonth"


class ExportTooLargeError(ApiError):
    code = "export_too_large"
    reason = "This file would have more than {maximum} rows. Choose fewer months or one property."
