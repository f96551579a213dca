"""Idempotency-Key support for the POST routes of an authenticated router."""

import hashlib
from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Header, Request, Response
from fastapi.concurrency import run_in_threadpool

from roostdesk.core.routing import SingleDispatchRoute
from roostdesk.dependencies import SessionDep
from roostdesk.models import IdempotencyKey
from roostdesk.modules.access.dependencies import ActorDep
from roostdesk.modules.idempotency.service import claim_key

FORM_CONTENT_TYPES = ("multipart/form-data", "application/x-www-form-urlencoded")


class RepeatedRequestError(Exception):
    """Skips the endpoint function and carries the stored response to the route handler."""

    def __init__(self, *, status_code: int, body: bytes | None) -> None:
        self.response = Response(body, status_code, media_type="application/json")


async def claim_request_key(
    request: Request,
    actor: ActorDep,
    session: SessionDep,
    key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=255)] = None,
) -> None:
    if not key or request.headers.get("content-type", "").lower().startswith(FORM_CONTENT_TYPES):
        return
    target = f"{request.url.path}?{request.url.query}\n".encode()
    request_hash = hashlib.sha256(target + await request.body()).hexdigest()
    record = await run_in_threadpool(
        claim_key, session, user_id=actor.user_id, key=key, request_hash=request_hash
    )
    if record.response_status_code is not None:
        raise RepeatedRequestError(
            status_code=record.response_status_code, body=record.response_body
        )
    request.state.idempotency_record = record


class IdempotentRoute(SingleDispatchRoute):
    """Stores the response to a POST in the request's transaction, and replays it for a repeat.

    A failed request rolls its key back, so the client can correct the input and keep the key.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        if "POST" in options["methods"]:
            options["dependencies"] = [Depends(claim_request_key), *options["dependencies"]]
        super().__init__(path, endpoint, **options)

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            try:
                response = await call_endpoint(request)
            except RepeatedRequestError as repeat:
                return repeat.response
            record: IdempotencyKey | None = getattr(request.state, "idempotency_record", None)
            if record is not None:
                # The session commits after this handler returns, which flushes both columns.
                record.response_status_code = response.status_code
                record.response_body = bytes(response.body)
            return response

        return handle_request
