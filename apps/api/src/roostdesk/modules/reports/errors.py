from roostdesk.core.errors import ApiError


class InvalidDateRangeError(ApiError):
    code = "invalid_date_range"
    reason = "Choose a range of 1 to {days} days"
    field_name = "endDate"
