from roostdesk.core.errors import ApiError


class TaskAlreadyDoneError(ApiError):
    code = "task_already_done"
    reason = "This task was already marked done"


class TaskAlreadySkippedError(ApiError):
    code = "task_already_skipped"
    reason = "This task was already skipped"


class TaskDateTooEarlyError(ApiError):
    code = "task_date_too_early"
    reason = "Choose a date after {date}, when this task was last due"
    field_name = "dueDate"


class RecurrenceBelongsToSeriesError(ApiError):
    code = "recurrence_belongs_to_series"
    reason = "To change how often this repeats, apply the change to future tasks too"
    field_name = "recurrence"


class TaskSeriesEndedError(ApiError):
    code = "task_series_ended"
    reason = "This series has ended. Schedule a new task."


class TaskRepeatsError(ApiError):
    code = "task_repeats"
    reason = "This task repeats. Skip it, or delete its series."
