"""Rules for beds. The caller locks each `bed` and `room` that it passes."""

from collections.abc import Collection, Sequence
from decimal import Decimal
from string import ascii_uppercase
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from roostdesk.core.clock import get_now
from roostdesk.models import Bed, BedStatus, Room
from roostdesk.models.inventory import MAX_BEDS_PER_ROOM
from roostdesk.modules.inventory import errors
from roostdesk.modules.inventory.schemas import BedCreate, BedUpdate
from roostdesk.modules.marketplace.service import queue_bed_sync


def set_bed_status(
    session: Session, *, bed: Bed, status: BedStatus, block_reason: str | None = None
) -> None:
    """Every status change goes through here, so that each one reaches the marketplace."""
    bed.status = status
    bed.block_reason = block_reason
    queue_bed_sync(session, bed=bed)


def build_bed(room: Room, *, label: str, monthly_rent: Decimal) -> Bed:
    """Build a vacant bed whose defaults are already set, so that it is usable before a flush."""
    return Bed(
        id=uuid4(),
        property_id=room.property_id,
        room_id=room.id,
        label=label,
        status=BedStatus.VACANT,
        monthly_rent=monthly_rent,
        updated_at=get_now(),
    )


def lock_beds(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Bed]:
    """Load and lock the unarchived beds that match `conditions`, in order of id."""
    statement = select(Bed).where(Bed.archived_at.is_(None), *conditions).order_by(Bed.id)
    return session.scalars(statement.with_for_update(key_share=True)).all()


def choose_bed_label(requested_label: str | None, *, used_labels: Collection[str]) -> str:
    """Return the label of a new bed in a room whose beds have the lower-case `used_labels`."""
    if len(used_labels) >= MAX_BEDS_PER_ROOM:
        raise errors.RoomFullError(maximum=MAX_BEDS_PER_ROOM)
    if requested_label is None:
        return next(letter for letter in ascii_uppercase if letter.lower() not in used_labels)
    if requested_label.lower() in used_labels:
        raise errors.DuplicateBedLabelError(label=requested_label)
    return requested_label


def create_bed(session: Session, *, room: Room, payload: BedCreate) -> Bed:
    label = choose_bed_label(payload.label, used_labels=_list_labels(session, room_id=room.id))
    bed = build_bed(room, label=label, monthly_rent=payload.monthly_rent)
    session.add(bed)
    queue_bed_sync(session, bed=bed)
    return bed


def update_bed(session: Session, *, bed: Bed, payload: BedUpdate) -> None:
    if payload.label is not None:
        other_labels = set(_list_labels(session, room_id=bed.room_id)) - {bed.label.lower()}
        if payload.label.lower() in other_labels:
            raise errors.DuplicateBedLabelError(label=payload.label)
        bed.label = payload.label
    if payload.monthly_rent is not None and payload.monthly_rent != bed.monthly_rent:
        bed.monthly_rent = payload.monthly_rent
        queue_bed_sync(session, bed=bed)


def block_bed(session: Session, *, bed: Bed, reason: str) -> None:
    if bed.status is not BedStatus.VACANT:
        raise errors.BedNotVacantError
    set_bed_status(session, bed=bed, status=BedStatus.BLOCKED, block_reason=reason)


def unblock_bed(session: Session, *, bed: Bed) -> None:
    if bed.status is not BedStatus.BLOCKED:
        raise errors.BedNotBlockedError
    set_bed_status(session, bed=bed, status=BedStatus.VACANT)


def remove_bed(session: Session, *, room: Room, bed: Bed) -> None:
    if is_bed_in_use(bed):
        raise errors.BedInUseError
    if len(_list_labels(session, room_id=room.id)) == 1:
        raise errors.LastBedError
    archive_bed(session, bed=bed)


def archive_bed(session: Session, *, bed: Bed) -> None:
    """Hide the bed but keep its row for past bookings. The marketplace receives it as blocked."""
    bed.archived_at = get_now()
    set_bed_status(session, bed=bed, status=BedStatus.BLOCKED)


def is_bed_in_use(bed: Bed) -> bool:
    return bed.status in (BedStatus.RESERVED, BedStatus.OCCUPIED)


def _list_labels(session: Session, *, room_id: UUID) -> list[str]:
    """Return the lower-case label of each unarchived bed in the room."""
    labels = session.scalars(
        select(Bed.label).where(Bed.room_id == room_id, Bed.archived_at.is_(None))
    )
    return [label.lower() for label in labels]
