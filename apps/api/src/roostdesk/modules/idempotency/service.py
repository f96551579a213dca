from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roostdesk.models import IdempotencyKey
from roostdesk.modules.idempotency.errors import IdempotencyKeyReusedError

# ON CONFLICT waits until a concurrent transaction with the same key commits or rolls back.
CLAIM_STATEMENT = select(IdempotencyKey).from_statement(
    insert(IdempotencyKey)
    .values({name: bindparam(name) for name in ("user_id", "key", "request_hash")})
    .on_conflict_do_nothing()
    .returning(IdempotencyKey)
)


def claim_key(session: Session, *, user_id: UUID, key: str, request_hash: str) -> IdempotencyKey:
    """Insert the row for `key`, or return the committed row of an identical earlier request."""
    parameters = {"user_id": user_id, "key": key, "request_hash": request_hash}
    new_record = session.scalar(CLAIM_STATEMENT, parameters)
    record = new_record or session.get_one(IdempotencyKey, (user_id, key))
    if record.request_hash != request_hash:
        raise IdempotencyKeyReusedError
    return record
