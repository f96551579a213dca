from datetime import timedelta

from sqlalchemy import delete

from roostdesk.core.clock import get_now
from roostdesk.models import IdempotencyKey
from roostdesk.resources import Resources

KEY_RETENTION = timedelta(days=90)


def delete_expired_idempotency_keys(resources: Resources) -> None:
    with resources.session_factory.begin() as session:
        session.execute(
            delete(IdempotencyKey).where(IdempotencyKey.created_at < get_now() - KEY_RETENTION)
        )
