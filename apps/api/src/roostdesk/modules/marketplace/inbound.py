"""What the routes that the marketplace calls have in common."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Request, Response
from fastapi.routing import APIRoute
from pydantic import Field
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from roostdesk.core.errors import ApiError
from roostdesk.core.fields import RequiredText
from roostdesk.dependencies import get_resources

# The marketplace's id of a message, which stays the same when the message is sent again.
ExternalId = Annotated[RequiredText, Field(max_length=100)]


class InvalidSignatureError(ApiError):
    status_code = 401
    code = "invalid_signature"
    reason = "The signature is missing, wrong or too old"


async def verify_marketplace_signature(request: Request) -> None:
    """Require a Standard Webhooks signature of the body, made within 5 minutes of now."""
    resources = await get_resources(request)
    webhook = Webhook(resources.settings.marketplace_secret.get_secret_value())
    try:
        webhook.verify(await request.body(), dict(request.headers), json_parse=False)
    except WebhookVerificationError:
        raise InvalidSignatureError from None


class SignedRoute(APIRoute):
    """Verifies the signature first. A dependency would run only after the body is parsed."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        call_endpoint = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            await verify_marketplace_signature(request)
            return await call_endpoint(request)

        return handle_request
