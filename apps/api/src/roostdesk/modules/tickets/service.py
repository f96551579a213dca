"""Rules for tickets. Each function locks its ticket, after the asset or membership it needs."""

from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.core.errors import DuplicateRecordError
from roostdesk.models import (
    Asset,
    Comment,
    CommentKind,
    NotificationKind,
    SyncState,
    Ticket,
    TicketKind,
    TicketStatus,
)
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import get_record
from roostdesk.modules.assets.service import set_asset_condition
from roostdesk.modules.marketplace.jobs import deliver_ticket
from roostdesk.modules.notifications.service import notify_members
from roostdesk.modules.photos.service import attach_photo
from roostdesk.modules.tickets import errors
from roostdesk.modules.tickets.queries import CURRENT_STATUSES
from roostdesk.modules.tickets.schemas import TicketCreate, TicketStatusChange
from roostdesk.modules.work.references import lock_membership, validate_references
from roostdesk.resources import JobQueue, add_after_commit_job


def create_ticket(session: Session, *, actor: Actor, payload: TicketCreate) -> Ticket:
    ticket = session.get(Ticket, payload.id) if payload.id else None
    if ticket is not None:
        if (ticket.property_id, ticket.created_by) != (payload.property_id, actor.user_id):
            raise DuplicateRecordError(field_name="id")
        return ticket

    validate_references(
        session,
        property_id=payload.property_id,
        room_id=payload.room_id,
        asset_id=payload.asset_id,
        assignee_id=payload.assignee_id,
    )
    attach_photo(session, actor=actor, property_id=payload.property_id, photo_id=payload.photo_id)
    ticket = Ticket(**payload.model_dump(exclude_none=True), created_by=actor.user_id)
    if ticket.kind is TicketKind.TO_MARKETPLACE:
        ticket.sync_state = SyncState.PENDING
        ticket.next_attempt_at = get_now()
    session.add(ticket)
    session.flush()
    if ticket.sync_state is SyncState.PENDING:
        add_after_commit_job(
            session, JobQueue.MARKETPLACE, partial(deliver_ticket, ticket_id=ticket.id)
        )
    _notify_assignee(session, actor, ticket)
    return ticket


def assign_ticket(
    session: Session, *, actor: Actor, ticket: Ticket, assignee_id: UUID | None
) -> None:
    validate_references(session, property_id=ticket.property_id, assignee_id=assignee_id)
    ticket = get_record(session, Ticket, ticket.id, for_update=True)
    if ticket.assignee_id != assignee_id:
        ticket.assignee_id = assignee_id
        session.flush()
        _notify_assignee(session, actor, ticket)


def change_ticket_status(
    session: Session, *, actor: Actor, ticket: Ticket, payload: TicketStatusChange
) -> None:
    """Move `ticket`. Repeating its current status succeeds and adds no thread entry."""
    if payload.asset_condition is not None:
        asset = _lock_repaired_asset(session, ticket, status=payload.status)
        set_asset_condition(session, actor=actor, asset=asset, condition=payload.asset_condition)
    removed_assignee_id = find_removed_assignee_id(session, ticket=ticket, status=payload.status)
    ticket = get_record(session, Ticket, ticket.id, for_update=True)
    _validate_status_change(ticket, status=payload.status)
    if ticket.assignee_id == removed_assignee_id:
        ticket.assignee_id = None
    if payload.status is not ticket.status:
        ticket.status = payload.status
        session.add(
            Comment(
                property_id=ticket.property_id,
                ticket_id=ticket.id,
                kind=CommentKind.STATUS_CHANGE,
                author_id=actor.user_id,
                status=payload.status,
            )
        )
    session.flush()


def find_removed_assignee_id(
    session: Session, *, ticket: Ticket, status: TicketStatus
) -> UUID | None:
    """Return the assignee to clear when `ticket` takes `status`. Call it before the lock."""
    # A member's removal unassigns only the tickets that are open at that time.
    if status not in CURRENT_STATUSES or ticket.assignee_id is None:
        return None
    membership_id = lock_membership(session, ticket.assignee_id, ticket.property_id)
    return None if membership_id else ticket.assignee_id


def _validate_status_change(ticket: Ticket, *, status: TicketStatus) -> None:
    if ticket.kind is TicketKind.TO_MARKETPLACE:
        raise errors.MarketplaceTicketStatusError
    if ticket.status is TicketStatus.CLOSED and status is not TicketStatus.CLOSED:
        raise errors.TicketClosedError
    if ticket.status is TicketStatus.RESOLVED and status is TicketStatus.IN_PROGRESS:
        raise errors.TicketResolvedError
    if ticket.status is TicketStatus.IN_PROGRESS and status is TicketStatus.OPEN:
        raise errors.TicketInProgressError


def _lock_repaired_asset(session: Session, ticket: Ticket, *, status: TicketStatus) -> Asset:
    is_asset_repair = ticket.kind is TicketKind.REACTIVE and ticket.asset_id is not None
    if not is_asset_repair or status is not TicketStatus.RESOLVED:
        raise errors.AssetConditionNotAllowedError
    return session.get_one(Asset, ticket.asset_id, with_for_update={"key_share": True})


def _notify_assignee(session: Session, actor: Actor, ticket: Ticket) -> None:
    if ticket.assignee_id is None:
        return
    notify_members(
        session,
        actor=actor,
        kind=NotificationKind.TICKET_ASSIGNED,
        subject=ticket,
        params={"title": ticket.title},
        user_ids=[ticket.assignee_id],
    )
