"""Matches a register with a property's rooms, beds and bookings. It writes nothing."""

import re
from collections import defaultdict
from collections.abc import Container, Sequence
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID, uuid4

from roostdesk.core.errors import ApiError
from roostdesk.models import Bed, BedStatus, Room
from roostdesk.modules.existing_tenants.rows import ExistingTenant
from roostdesk.modules.imports.columns import Column
from roostdesk.modules.imports.errors import BedTakenError
from roostdesk.modules.imports.register import Register, RegisterRow
from roostdesk.modules.inventory.beds import build_bed, choose_bed_label

# "204" and "B-204" are on floor 2.
ROOM_FLOOR_PATTERN = re.compile(r"\D*(\d{1,2})\d\d\D*")


@dataclass
class ImportPlan:
    """`new_rooms` and `new_beds` are not in a session."""

    new_rooms: list[Room] = field(default_factory=list)
    new_beds: list[Bed] = field(default_factory=list)
    tenant_by_bed: dict[Bed, ExistingTenant] = field(default_factory=dict)
    room_number_by_id: dict[UUID, str] = field(default_factory=dict)
    skipped_row_count: int = 0


def plan_import(
    register: Register,
    *,
    property_id: UUID,
    rooms: Sequence[Room],
    beds: Sequence[Bed],
    existing_stays: Container[tuple[str, date]],
) -> ImportPlan:
    """Plan the records for register.rows, and add an error for each row that gets no bed.

    `existing_stays` holds the phone number and check-in date of each uncancelled booking.
    """
    rows = [
        row
        for row in register.rows
        if row.tenant is None or (row.tenant.phone, row.tenant.check_in_date) not in existing_stays
    ]
    plan = ImportPlan(skipped_row_count=len(register.rows) - len(rows))
    room_by_key = {room.number.lower(): room for room in rooms}
    beds_by_room_id = defaultdict(list)
    for bed in sorted(beds, key=lambda bed: bed.label):
        beds_by_room_id[bed.room_id].append(bed)

    # Rows that name a bed go first, so that the others take what is left.
    assigned_beds: set[Bed] = set()
    for row in sorted(rows, key=lambda row: row.bed_label is None):
        if row.room_key not in room_by_key:
            room_by_key[row.room_key] = _build_room(property_id, row)
            plan.new_rooms.append(room_by_key[row.room_key])
        room = room_by_key[row.room_key]
        try:
            bed = _assign_bed(plan, row, room, beds_by_room_id[room.id], assigned_beds)
        except ApiError as error:
            register.add_error(row.number, Column.BED, error)
            continue
        assigned_beds.add(bed)
        if row.tenant:
            plan.tenant_by_bed[bed] = row.tenant

    floor_by_room_key = {row.room_key: row.floor for row in rows if row.floor is not None}
    for room in plan.new_rooms:
        room.floor = floor_by_room_key.get(room.number.lower(), room.floor)
    plan.room_number_by_id = {room.id: room.number for room in room_by_key.values()}
    return plan


def _build_room(property_id: UUID, row: RegisterRow) -> Room:
    """The floor follows from the number, for a room none of whose rows states one."""
    match = ROOM_FLOOR_PATTERN.fullmatch(row.room_number)
    floor = int(match[1]) if match else 0
    return Room(id=uuid4(), property_id=property_id, number=row.room_number, floor=floor)


def _assign_bed(
    plan: ImportPlan, row: RegisterRow, room: Room, room_beds: list[Bed], assigned_beds: set[Bed]
) -> Bed:
    """Return the bed for `row`. A new one is appended to `room_beds` and plan.new_beds."""
    bed_by_label = {bed.label.lower(): bed for bed in room_beds}
    if row.bed_label:
        bed = bed_by_label.get(row.bed_label.lower())
    else:
        vacant_beds = (bed for bed in room_beds if bed.status is BedStatus.VACANT)
        bed = next((bed for bed in vacant_beds if bed not in assigned_beds), None)
    if bed:
        if row.tenant and bed.status is not BedStatus.VACANT:
            raise BedTakenError(bed=f"{room.number} {bed.label}")
        return bed

    label = choose_bed_label(row.bed_label, used_labels=bed_by_label)
    bed = build_bed(room, label=label, monthly_rent=row.rent)
    room_beds.append(bed)
    plan.new_beds.append(bed)
    return bed
