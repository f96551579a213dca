"""Converts every exception to the one error format of the API."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roostdesk.core import errors
from roostdesk.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

ERROR_CLASS_BY_STATUS_CODE: dict[int, type[errors.ApiError]] = {
    401: errors.UnauthorizedError,
    404: errors.NotFoundError,
    405: errors.MethodNotAllowedError,
    413: errors.RequestTooLargeError,
}


def build_error_response(
    error: errors.ApiError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, reason=str(error), params=error.params, field_name=error.field_name
    )
    return JSONResponse(
        body.model_dump(by_alias=True, exclude_none=True), error.status_code, headers
    )


def convert_validation_error(detail: Mapping[str, Any]) -> errors.ApiError:
    """Map one pydantic error `detail` to a typed error."""
    match detail:
        case {"ctx": {"error": errors.ApiError() as error}}:
            return error
        case {"type": "json_invalid"} | {"loc": ("body",)}:
            return errors.InvalidRequestError()
        case {"type": "missing" | "string_too_short" | "too_short"}:
            return errors.RequiredValueError()
        case {"type": "string_too_long", "ctx": {"max_length": maximum}}:
            return errors.TextTooLongError(maximum=maximum)
        case {"ctx": {"ge": minimum}}:
            return errors.NumberTooSmallError(minimum=minimum)
        case {"ctx": {"le": maximum}}:
            return errors.NumberTooLargeError(maximum=maximum)
        case {"type": str(error_type)} if error_type.startswith(("date", "timezone")):
            return errors.InvalidDateError()
        case _:
            return errors.InvalidValueError()


def is_body_limit_response(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == 413
        and (b"content-type", b"application/json") not in message["headers"]
    )


class RequestTooLargeMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if is_body_limit_response(message):
                is_replaced = True
                await build_error_response(errors.RequestTooLargeError())(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_message)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(RequestTooLargeMiddleware)

    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_: Request, error: errors.ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        detail = error.errors()[0]
        api_error = convert_validation_error(detail)
        # loc is a path such as ("body", "payments", 0, "amount").
        field_names = [part for part in detail["loc"][1:] if isinstance(part, str)]
        if field_names:
            api_error.field_name = field_names[-1]
        return build_error_response(api_error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        error_class = ERROR_CLASS_BY_STATUS_CODE.get(error.status_code, errors.InvalidRequestError)
        return build_error_response(error_class(), error.headers)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        # A unique index rejects the second of two requests that both passed a service's check.
        if isinstance(error.orig, UniqueViolation):
            return build_error_response(errors.DuplicateRecordError())
        # After its first line, PostgreSQL's message quotes the row, which can hold a phone number.
        summary = str(error.orig).partition("\n")[0]
        raise RuntimeError(summary).with_traceback(error.__traceback__) from None

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed: %s", error)
        return build_error_response(errors.DatabaseUnavailableError())

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and the ASGI server logs it.
        return build_error_response(errors.InternalServerError())
