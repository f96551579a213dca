from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Text, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, mapped_column

from roostdesk.core.clock import get_now
from roostdesk.models.base import Base, Record


class User(Record):
    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None] = mapped_column()
    disabled_notification_switches: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=list, server_default="{}"
    )
    display_name: Mapped[str] = column_property(func.coalesce(name, email), deferred=True)


class SignInCode(Base):
    """Only the newest row of an e-mail address is valid. Older rows count toward rate limits."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "email", "id"), Index(None, "client_ip", "created_at"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str]
    code_hash: Mapped[str]
    client_ip: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    used_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class RevokedToken(Base):
    """The `jti` claim of a signed-out access token, kept until the token expires."""

    __tablename__ = "revoked_tokens"

    token_id: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
