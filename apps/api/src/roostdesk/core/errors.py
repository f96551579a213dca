"""Typed errors. Each subclass of ApiError, here or in a module's errors.py, has a unique code."""

from collections.abc import Iterator
from typing import ClassVar


class ApiError(Exception):
    """A failure that is reported to the client.

    `reason` is the English text for the user, with a `{placeholder}` for each key of `params`.
    `field_name` is the camelCase name of the input that caused the failure.
    """

    status_code: ClassVar[int] = 422
    code: ClassVar[str]
    reason: ClassVar[str]
    field_name: str | None = None

    def __init__(self, *, field_name: str | None = None, **params: object) -> None:
        self.field_name = field_name or self.field_name
        self.params = {name: str(value) for name, value in params.items()}
        super().__init__(self.reason.format(**self.params))


def list_error_classes(base_class: type[ApiError] = ApiError) -> Iterator[type[ApiError]]:
    """Yield every imported subclass of `base_class`, at any depth."""
    for error_class in base_class.__subclasses__():
        yield error_class
        yield from list_error_classes(error_class)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "session_expired"
    reason = "Your session has expired. Sign in again."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    reason = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    reason = "We could not find that. It may have been removed."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    reason = "This action is not available"


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    reason = "This is too large to send"


class InvalidRequestError(ApiError):
    code = "invalid_request"
    reason = "We could not read this request"


class InvalidCursorError(ApiError):
    code = "invalid_cursor"
    reason = "We could not load more. Refresh the list."
    field_name = "cursor"


class DuplicateRecordError(ApiError):
    code = "duplicate_record"
    reason = "This already exists"


class InternalServerError(ApiError):
    status_code = 500
    code = "internal_error"
    reason = "Something went wrong on our side. Try again."


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
    reason = "Roostdesk is not available right now. Try again in a moment."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    reason = "We could not send the e-mail. Try again in a moment."


class InvalidValueError(ApiError, ValueError):
    """Base of the errors that pydantic validators raise. The handler fills in `field_name`."""

    code = "invalid_value"
    reason = "This value is not valid"


class RequiredValueError(InvalidValueError):
    code = "required"
    reason = "Fill in this field"


class TextTooLongError(InvalidValueError):
    code = "text_too_long"
    reason = "Use at most {maximum} characters"


class NumberTooSmallError(InvalidValueError):
    code = "number_too_small"
    reason = "Enter {minimum} or more"


class NumberTooLargeError(InvalidValueError):
    code = "number_too_large"
    reason = "Enter {maximum} or less"


class InvalidAmountError(InvalidValueError):
    code = "invalid_amount"
    reason = "Enter an amount like 9,000 or 9000.50"


class AmountNotPositiveError(InvalidValueError):
    code = "amount_not_positive"
    reason = "Enter an amount above ₹0"


class InvalidPhoneNumberError(InvalidValueError):
    code = "invalid_phone_number"
    reason = "Enter a 10-digit phone number"


class InvalidEmailError(InvalidValueError):
    code = "invalid_email"
    reason = "Enter a valid e-mail address"


class InvalidDateError(InvalidValueError):
    code = "invalid_date"
    reason = "Enter a valid date"
