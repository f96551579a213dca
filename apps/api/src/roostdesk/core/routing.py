from collections.abc import Awaitable, Callable
from functools import wraps
from inspect import iscoroutinefunction
from typing import Any

from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute


class SingleDispatchRoute(APIRoute):
    """Runs a synchronous endpoint with one thread-pool dispatch.

    FastAPI would use a second one to validate the result, which our endpoints have already done.
    """

    def __init__(self, path: str, endpoint: Callable[..., Any], **options: Any) -> None:
        if not iscoroutinefunction(endpoint):
            endpoint = _wrap_in_coroutine(endpoint)
        super().__init__(path, endpoint, **options)


def _wrap_in_coroutine(endpoint: Callable[..., Any]) -> Callable[..., Awaitable[Any]]:
    @wraps(endpoint)
    async def call_endpoint(**arguments: Any) -> Any:
        return await run_in_threadpool(endpoint, **arguments)

    return call_endpoint
