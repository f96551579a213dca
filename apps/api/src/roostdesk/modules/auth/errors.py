from roostdesk.core.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"
    reason = "That code is not right. Check it and try again."
    field_name = "code"


class ExpiredCodeError(ApiError):
    status_code = 401
    code = "code_expired"
    reason = "That code has expired. Ask for a new one."
    field_name = "code"


class TooManyCodeAttemptsError(ApiError):
    status_code = 401
    code = "too_many_code_attempts"
    reason = "Too many wrong tries. Ask for a new code."
    field_name = "code"


class TooManyCodeRequestsError(ApiError):
    status_code = 429
    code = "too_many_code_requests"
    reason = "Too many codes were requested. Try again later."
