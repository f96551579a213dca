from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr

from roostdesk.core.clock import get_now
from roostdesk.core.errors import UnauthorizedError
from roostdesk.models import Role

TOKEN_LIFETIME = timedelta(days=30)
SIGNING_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    token_id: UUID
    expires_at: datetime


def create_access_token(*, user_id: UUID, role: Role | None, secret: SecretStr) -> str:
    """Sign a token. `role` only selects the app's first screen; the server never reads it."""
    claims = {
        "sub": str(user_id),
        "jti": str(uuid4()),
        "exp": get_now() + TOKEN_LIFETIME,
        "role": role,
    }
    return jwt.encode(claims, _load_key(secret))


def decode_access_token(token: str, *, secret: SecretStr) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            _load_key(secret),
            algorithms=[SIGNING_ALGORITHM],
            options={"require": ["sub", "jti", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        token_id=UUID(claims["jti"]),
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


@cache
def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), SIGNING_ALGORITHM)
