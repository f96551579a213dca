from roostdesk.core.errors import ApiError


class ExpenseDateInFutureError(ApiError):
    code = "expense_date_in_future"
    reason = "Choose today or an earlier date"
    field_name = "spentOn"
