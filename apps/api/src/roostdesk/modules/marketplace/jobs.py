"""Delivers bed states to the marketplace.

A delivery has three steps: a transaction leases the bed, the HTTP call runs with no connection or
lock held, and a second transaction stores the result. The lease keeps one delivery per bed in
flight, so states arrive in order.
"""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.integrations.marketplace import MarketplaceDeliveryError
from roostdesk.models import Bed, SyncState
from roostdesk.modules.marketplace.schemas import BedMessage
from roostdesk.resources import Resources

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15))
# Exceeds the sum of the HTTP client's connect, write and read timeouts.
LEASE_DURATION = timedelta(seconds=45)


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failed attempts. The last delay repeats."""
    return RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]


def sync_bed(resources: Resources, *, bed_id: UUID) -> None:
    """Deliver a pending bed, and repeat if it changed while the delivery was in flight."""
    statement = (
        select(Bed)
        .where(Bed.id == bed_id, Bed.sync_state == SyncState.PENDING)
        .with_for_update(key_share=True)
    )
    _deliver_beds(resources, statement)


def retry_bed_syncs(resources: Resources) -> None:
    """Deliver each pending bed, and each failed bed whose retry was due when the job started."""
    statement = (
        select(Bed)
        .where(
            Bed.next_attempt_at.is_not(None),
            or_(Bed.next_attempt_at <= get_now(), Bed.sync_state == SyncState.PENDING),
        )
        .order_by(Bed.next_attempt_at)
        .with_for_update(key_share=True, skip_locked=True)
    )
    _deliver_beds(resources, statement)


def _deliver_beds(resources: Resources, statement: Select[Bed]) -> None:
    """Deliver one bed at a time until `statement` matches no unleased bed."""
    while True:
        with resources.session_factory.begin() as session:
            message = _lease_bed(session, statement)
        if message is None:
            return
        is_delivered = _send_message(resources, message)
        with resources.session_factory.begin() as session:
            _store_result(session, message, is_delivered=is_delivered)


def _lease_bed(session: Session, statement: Select[Bed]) -> BedMessage | None:
    now = get_now()
    is_unleased = or_(Bed.sync_lease_expires_at.is_(None), Bed.sync_lease_expires_at <= now)
    bed = session.scalar(statement.where(is_unleased).limit(1))
    if bed is None:
        return None
    bed.sync_lease_expires_at = now + LEASE_DURATION
    return BedMessage(
        bed_id=bed.id,
        property_id=bed.property_id,
        status=bed.status,
        rent=bed.monthly_rent,
        updated_at=bed.updated_at,
    )


def _send_message(resources: Resources, message: BedMessage) -> bool:
    try:
        resources.marketplace.post_message("/beds", message)
    except MarketplaceDeliveryError as error:
        logger.warning("Sync of bed_id=%s failed: %s", message.bed_id, error)
        return False
    return True


def _store_result(session: Session, message: BedMessage, *, is_delivered: bool) -> None:
    bed = session.get_one(Bed, message.bed_id, with_for_update={"key_share": True})
    bed.sync_lease_expires_at = None
    if bed.updated_at != message.updated_at:
        # The bed changed during the delivery, so it stays pending for the next iteration.
        return
    if is_delivered:
        bed.sync_state = SyncState.SYNCED
        bed.synced_at = get_now()
        bed.next_attempt_at = None
    else:
        bed.sync_state = SyncState.FAILED
        bed.sync_attempt_count += 1
        bed.next_attempt_at = get_now() + get_retry_delay(bed.sync_attempt_count)
