"""One-time sign-in codes and their limits."""

import hmac
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.database import acquire_advisory_lock
from roostdesk.integrations.mailer import Mailer
from roostdesk.models import SignInCode
from roostdesk.modules.auth import errors

CODE_LIFETIME_MINUTES = 10
CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_ATTEMPTS_PER_CODE = 5
MAX_REQUESTS_PER_EMAIL = 5
EMAIL_RATE_WINDOW = timedelta(minutes=15)
MAX_REQUESTS_PER_IP = 100
IP_RATE_WINDOW = timedelta(hours=1)


def generate_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


def store_code(
    session: Session, *, email: str, code: str, client_ip: str, secret: SecretStr
) -> SignInCode:
    """Replace the current code of `email`, or raise TooManyCodeRequestsError."""
    # The locks keep concurrent requests from passing the same count.
    acquire_advisory_lock(session, f"sign_in_ip:{client_ip}")
    acquire_advisory_lock(session, f"sign_in_email:{email}")
    ip_count = _count_requests(session, SignInCode.client_ip == client_ip, IP_RATE_WINDOW)
    email_count = _count_requests(session, SignInCode.email == email, EMAIL_RATE_WINDOW)
    if ip_count >= MAX_REQUESTS_PER_IP or email_count >= MAX_REQUESTS_PER_EMAIL:
        raise errors.TooManyCodeRequestsError

    record = SignInCode(email=email, code_hash=_hash_code(email, code, secret), client_ip=client_ip)
    session.add(record)
    session.flush()
    return record


def delete_code(session: Session, *, code_id: int) -> None:
    session.execute(delete(SignInCode).where(SignInCode.id == code_id))


def send_code(mailer: Mailer, email: str, code: str) -> None:
    mailer.send_mail(
        recipient=email,
        subject="Your Roostdesk sign-in code",
        body=(
            f"Your Roostdesk sign-in code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you did not ask for it, you can ignore this e-mail.\n"
        ),
    )


def consume_code(session: Session, *, email: str, code: str, secret: SecretStr) -> None:
    """Mark the code as used. On InvalidCodeError, the caller must commit the attempt count."""
    record = session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if record is None or record.used_at or get_now() >= record.created_at + CODE_LIFETIME:
        raise errors.ExpiredCodeError
    if record.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        raise errors.TooManyCodeAttemptsError

    record.attempt_count += 1
    if not hmac.compare_digest(record.code_hash, _hash_code(email, code, secret)):
        raise errors.InvalidCodeError
    record.used_at = get_now()


def _count_requests(session: Session, condition: ColumnElement[bool], window: timedelta) -> int:
    statement = select(func.count()).where(condition, SignInCode.created_at > get_now() - window)
    return session.scalars(statement).one()


def _hash_code(email: str, code: str, secret: SecretStr) -> str:
    message = f"sign_in_code:{email}:{code}"
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
