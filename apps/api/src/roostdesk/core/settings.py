"""Settings, read from environment variables of the same name in upper case."""

import base64
import re
from email.utils import getaddresses
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    Field,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

# The minimums of RFC 7518 for HS256, and of the Standard Webhooks specification.
MIN_JWT_SECRET_LENGTH = 32
MIN_WEBHOOK_KEY_BYTES = 24

WEBHOOK_SECRET_PATTERN = re.compile(r"(?:whsec_)?(?P<key>[A-Za-z0-9+/]+)={0,2}")


def validate_jwt_secret(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_JWT_SECRET_LENGTH:
        raise ValueError(f"must have at least {MIN_JWT_SECRET_LENGTH} characters")
    return secret


def validate_webhook_secret(secret: SecretStr) -> SecretStr:
    # The signing library drops characters that are not base64, which would change the key.
    match = WEBHOOK_SECRET_PATTERN.fullmatch(secret.get_secret_value())
    if match is None or len(base64.b64decode(match["key"] + "==")) < MIN_WEBHOOK_KEY_BYTES:
        raise ValueError(f"must be whsec_ and at least {MIN_WEBHOOK_KEY_BYTES} bytes in base64")
    return secret


def validate_mailbox(mailbox: str) -> str:
    addresses = [address for _, address in getaddresses([mailbox])]
    if len(addresses) != 1 or not re.fullmatch(r"\S+@\S+", addresses[0]):
        raise ValueError("must be one e-mail address, with or without a display name")
    return mailbox


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: Annotated[int, Field(ge=1, le=30)] = 10


class Settings(DatabaseSettings):
    jwt_secret: Annotated[SecretStr, AfterValidator(validate_jwt_secret)]
    smtp_host: str
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: Annotated[str, AfterValidator(validate_mailbox)]
    marketplace_url: Annotated[str, Field(pattern=r"^https?://[^/\s]+\S*$")]
    marketplace_secret: Annotated[SecretStr, AfterValidator(validate_webhook_secret)]
    photo_directory: Path

    @field_validator("smtp_password")
    @classmethod
    def validate_smtp_login(
        cls, password: SecretStr | None, info: ValidationInfo
    ) -> SecretStr | None:
        if (password is None) != (info.data.get("smtp_username") is None):
            raise ValueError("must be set together with SMTP_USERNAME")
        return password


class WorkerSettings(Settings):
    celery_broker_url: Annotated[str, Field(repr=False)]


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid environment variables. {'; '.join(messages)}") from None
