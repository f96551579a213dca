"""Idempotency-Key support for the POST routes of an authenticated router."""

import hashlib
from collections.abc import Callable
from functools import wraps
from inspect import Parameter, signature
from typing import Annotated, Any

from fastapi import Depends, Header, Request, Response
from pydantic import BaseModel
from sqlalchemy.orm import Session

from roostdesk.core.routing import SingleDispatchRoute
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.idempotency.service import (
    RequestKey,
    StoredResponse,
    claim_key,
    store_response,
)

FORM_CONTENT_TYPES = ("multipart/form-data", "application/x-www-form-urlencoded")


async def read_request_key(
    request: Request,
    key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=255)] = None,
) -> RequestKey | None:
    if not key or request.headers.get("content-type", "").lower().startswith(FORM_CONTENT_TYPES):
        return None
    target = f"{request.url.path}?{request.url.query}\n".encode()
    return RequestKey(key, request_hash=hashlib.sha256(target + await request.body()).hexdigest())


REQUEST_KEY_PARAMETER = Parameter(
    "request_key",
    Parameter.KEYWORD_ONLY,
    annotation=Annotated[RequestKey | None, Depends(read_request_key)],
)


class IdempotentRoute(SingleDispatchRoute):
    """Stores the response to a POST in the request's transaction, and replays it for a repeat.

    A POST endpoint is synchronous, takes `actor` and `session`, and returns a pydantic model.
    A failed request rolls its key back, so the client can correct the input and keep the key.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        if "POST" in options["methods"]:
            endpoint = _make_idempotent(endpoint, status_code=options["status_code"] or 200)
        super().__init__(path, endpoint, **options)


def _make_idempotent(
    endpoint: Callable[..., BaseModel], *, status_code: int
) -> Callable[..., BaseModel | Response]:
    # The claim and the commit share the endpoint's thread-pool dispatch, which saves two others.
    @wraps(endpoint)
    def call_endpoint(
        *, request_key: RequestKey | None, actor: Actor, session: Session, **arguments: Any
    ) -> BaseModel | Response:
        if request_key is None:
            return endpoint(actor=actor, session=session, **arguments)
        response = claim_key(session, user_id=actor.user_id, request_key=request_key)
        if response is None:
            result = endpoint(actor=actor, session=session, **arguments)
            response = StoredResponse(status_code, result.model_dump_json(by_alias=True).encode())
            store_response(session, user_id=actor.user_id, key=request_key.key, response=response)
        session.commit()
        return Response(response.body, response.status_code, media_type="application/json")

    # FastAPI reads the parameters to supply from this signature.
    endpoint_signature = signature(endpoint)
    call_endpoint.__signature__ = endpoint_signature.replace(  # type: ignore[attr-defined]
        parameters=[*endpoint_signature.parameters.values(), REQUEST_KEY_PARAMETER]
    )
    return call_endpoint
