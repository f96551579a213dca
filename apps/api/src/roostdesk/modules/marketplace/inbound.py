"""What the routes that the marketplace calls have in common."""

from typing import Annotated

from fastapi import Request
from pydantic import Field
from standardwebhooks.webhooks import Webhook, WebhookVerificationError

from roostdesk.core.errors import ApiError
from roostdesk.core.fields import RequiredText
from roostdesk.dependencies import ResourcesDep

# The marketplace's id of a message, which stays the same when the message is sent again.
ExternalId = Annotated[RequiredText, Field(max_length=100)]


class InvalidSignatureError(ApiError):
    status_code = 401
    code = "invalid_signature"
    reason = "The signature is missing, wrong or too old"


async def verify_marketplace_signature(request: Request, resources: ResourcesDep) -> None:
    """Require a Standard Webhooks signature of the body, made within 5 minutes of now."""
    webhook = Webhook(resources.settings.marketplace_secret.get_secret_value())
    try:
        webhook.verify(await request.body(), dict(request.headers), json_parse=False)
    except WebhookVerificationError:
        raise InvalidSignatureError from None
