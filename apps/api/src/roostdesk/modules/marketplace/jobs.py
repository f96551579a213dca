"""Delivers bed states and "to marketplace" tickets.

A delivery has three steps: a transaction leases the record, the HTTP call runs with no connection
or lock held, and a second transaction stores the result. The lease keeps one delivery per record in
flight, so a bed's states arrive in order.
"""

import logging
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.deadline import RunDeadline
from roostdesk.integrations.marketplace import MarketplaceDeliveryError
from roostdesk.models import Bed, SyncState, Ticket
from roostdesk.modules.marketplace.messages import OutboundMessage, build_message
from roostdesk.resources import Resources

logger = logging.getLogger(__name__)

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15))
# Exceeds the sum of the HTTP client's connect, write and read timeouts.
LEASE_DURATION = timedelta(seconds=45)

RecordT = TypeVar("RecordT", Bed, Ticket)


def get_retry_delay(attempt_count: int) -> timedelta:
    """Return the delay after `attempt_count` failed attempts. The last delay repeats."""
    return RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]


def sync_bed(resources: Resources, *, bed_id: UUID) -> None:
    _deliver_pending_record(resources, Bed, bed_id)


def deliver_ticket(resources: Resources, *, ticket_id: UUID) -> None:
    _deliver_pending_record(resources, Ticket, ticket_id)


def retry_bed_syncs(resources: Resources) -> None:
    _deliver_due_records(resources, Bed)


def retry_ticket_deliveries(resources: Resources) -> None:
    _deliver_due_records(resources, Ticket)


def _deliver_pending_record(resources: Resources, model: type[RecordT], record_id: UUID) -> None:
    """Deliver a pending record, and repeat if it changed while the delivery was in flight."""
    statement = (
        select(model)
        .where(model.id == record_id, model.sync_state == SyncState.PENDING)
        .with_for_update(key_share=True)
    )
    _deliver_records(resources, model, statement)


def _deliver_due_records(resources: Resources, model: type[RecordT]) -> None:
    """Deliver each pending record, and each failed one whose retry was due when the job started."""
    statement = (
        select(model)
        .where(
            model.next_attempt_at.is_not(None),
            or_(model.next_attempt_at <= get_now(), model.sync_state == SyncState.PENDING),
        )
        .order_by(model.next_attempt_at)
        .with_for_update(key_share=True, skip_locked=True)
    )
    _deliver_records(resources, model, statement)


def _deliver_records(
    resources: Resources, model: type[RecordT], statement: Select[RecordT]
) -> None:
    """Deliver one record at a time until `statement` matches no unleased record."""
    deadline = RunDeadline()
    while not deadline.has_expired():
        with resources.session_factory.begin() as session:
            record = _lease_record(session, model, statement)
        if record is None:
            return
        message = build_message(record)
        is_delivered = _send_message(resources, message, record_id=record.id)
        with resources.session_factory.begin() as session:
            record = session.get_one(model, record.id, with_for_update={"key_share": True})
            _store_result(record, message, is_delivered=is_delivered)


def _lease_record(
    session: Session, model: type[RecordT], statement: Select[RecordT]
) -> RecordT | None:
    now = get_now()
    is_unleased = or_(model.sync_lease_expires_at.is_(None), model.sync_lease_expires_at <= now)
    record = session.scalar(statement.where(is_unleased).limit(1))
    if record is not None:
        record.sync_lease_expires_at = now + LEASE_DURATION
    return record


def _send_message(resources: Resources, message: OutboundMessage, *, record_id: UUID) -> bool:
    try:
        resources.marketplace.post_message(message.path, message)
    except MarketplaceDeliveryError as error:
        logger.warning("Delivery of record_id=%s failed: %s", record_id, error)
        return False
    return True


def _store_result(record: Bed | Ticket, message: OutboundMessage, *, is_delivered: bool) -> None:
    record.sync_lease_expires_at = None
    if build_message(record) != message:
        # The record changed during the delivery, so it stays pending for the next iteration.
        return
    if is_delivered:
        record.sync_state = SyncState.SYNCED
        record.synced_at = get_now()
        record.next_attempt_at = None
    else:
        record.sync_state = SyncState.FAILED
        record.sync_attempt_count += 1
        record.next_attempt_at = get_now() + get_retry_delay(record.sync_attempt_count)
