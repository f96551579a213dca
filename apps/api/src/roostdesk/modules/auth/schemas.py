from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from roostdesk.core.fields import Email, Name, RequiredText
from roostdesk.core.schemas import Schema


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
    name: Name | None = None


class UserResponse(Schema):
    id: UUID
    email: str
    name: str | None
    created_at: datetime


class SignInResponse(Schema):
    access_token: str
    user: UserResponse
