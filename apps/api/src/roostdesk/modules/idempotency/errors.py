from roostdesk.core.errors import ApiError


class IdempotencyKeyReusedError(ApiError):
    code = "idempotency_key_reused"
    reason = "This was already saved with different details. Check it before you try again."
