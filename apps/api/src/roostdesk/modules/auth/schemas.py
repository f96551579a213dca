from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from roostdesk.core.fields import Email, Name, RequiredText
from roostdesk.core.schemas import Schema
from roostdesk.modules.notifications.kinds import NotificationSwitch


def remove_whitespace(text: str) -> str:
    return "".join(text.split())


class SignInCodeCreate(Schema):
    email: Email


class SignInCodeResponse(Schema):
    email: str
    expires_at: datetime


class SignInCodeVerify(Schema):
    email: Email
    code: Annotated[RequiredText, Field(max_length=20), AfterValidator(remove_whitespace)]


class UserUpdate(Schema):
    """An omitted field or switch keeps its value."""

    name: Name | None = None
    notification_switches: dict[NotificationSwitch, bool] | None = None


class UserResponse(Schema):
    id: UUID
    email: str
    name: str | None
    notification_switches: dict[NotificationSwitch, bool]
    created_at: datetime


class SignInResponse(Schema):
    access_token: str
    user: UserResponse
