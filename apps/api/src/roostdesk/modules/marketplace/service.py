"""Queues bed states for the marketplace. jobs.py delivers them."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Bed, SyncState
from roostdesk.modules.marketplace.jobs import sync_bed
from roostdesk.resources import JobQueue, add_after_commit_job

# A receiver that parses updatedAt at millisecond precision still sees it increase.
MIN_VERSION_INCREMENT = timedelta(milliseconds=1)


def queue_bed_sync(session: Session, *, bed: Bed) -> None:
    """Queue the changed state of `bed`, which the caller has locked or has just added."""
    bed.updated_at = max(get_now(), bed.updated_at + MIN_VERSION_INCREMENT)
    bed.sync_attempt_count = 0
    _schedule_attempt(session, bed)


def retry_failed_syncs(session: Session, *, property_id: UUID) -> None:
    """Attempt the failed deliveries of a property now, ahead of their backoff."""
    beds = session.scalars(
        select(Bed)
        .where(Bed.property_id == property_id, Bed.sync_state == SyncState.FAILED)
        .order_by(Bed.id)
        .with_for_update(key_share=True)
    )
    for bed in beds:
        _schedule_attempt(session, bed)


def _schedule_attempt(session: Session, bed: Bed) -> None:
    bed.sync_state = SyncState.PENDING
    bed.next_attempt_at = get_now()
    add_after_commit_job(session, JobQueue.MARKETPLACE, partial(sync_bed, bed_id=bed.id))
