from sqlalchemy import delete

from roostdesk.core.clock import get_now
from roostdesk.models import RevokedToken, SignInCode
from roostdesk.modules.auth.codes import IP_RATE_WINDOW
from roostdesk.resources import Resources


def delete_expired_credentials(resources: Resources) -> None:
    """Delete codes older than the longest rate window, and revocations of expired tokens."""
    now = get_now()
    with resources.session_factory.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.created_at < now - IP_RATE_WINDOW))
        session.execute(delete(RevokedToken).where(RevokedToken.expires_at < now))
