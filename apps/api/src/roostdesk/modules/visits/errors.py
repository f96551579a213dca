from roostdesk.core.errors import ApiError


class VisitEndedError(ApiError):
    code = "visit_ended"
    reason = "This visit is already closed or cancelled"


class VisitTimeNotFutureError(ApiError):
    code = "visit_time_not_future"
    reason = "Choose a time in the future"
    field_name = "scheduledAt"


class WalkInBeforeTodayError(ApiError):
    code = "walk_in_before_today"
    reason = "Choose today or a later date"
    field_name = "scheduledAt"
