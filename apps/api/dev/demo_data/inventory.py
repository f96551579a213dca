from decimal import Decimal

from sqlalchemy import update

from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import DEMO_PROPERTIES, DemoProperty
from roostdesk.core.clock import get_now
from roostdesk.models import Bed, BedStatus, SyncState
from roostdesk.modules.inventory.beds import block_bed
from roostdesk.modules.inventory.rooms import create_room
from roostdesk.modules.inventory.schemas import RoomCreate


def load_rooms(context: DemoContext) -> None:
    for demo_property in DEMO_PROPERTIES:
        with context.set_clock(context.get_date(-190)):
            create_rooms(context, demo_property)
        with context.set_clock(context.get_date(-3)):
            for bed in list_planned_beds(context, demo_property, BedStatus.BLOCKED):
                block_bed(context.session, bed=bed, reason="Cot under repair")


def create_rooms(context: DemoContext, demo_property: DemoProperty) -> None:
    property_id = context.get_property(demo_property.name).id
    for floor, rooms in enumerate(demo_property.floors, start=1):
        for index, bed_initials in enumerate(rooms.split(), start=1):
            payload = RoomCreate(
                property_id=property_id,
                number=f"{floor}{index:02}",
                floor=floor,
                sharing=len(bed_initials),
                monthly_rent=Decimal(demo_property.rent_by_sharing[len(bed_initials)]),
            )
            create_room(context.session, payload=payload)


def list_planned_beds(
    context: DemoContext, demo_property: DemoProperty, status: BedStatus
) -> list[Bed]:
    """Return the beds to which `demo_property.floors` assigns `status`."""
    beds = context.list_beds(demo_property.name)
    return [
        bed
        for bed, planned_status in zip(beds, demo_property.list_bed_statuses(), strict=True)
        if planned_status is status
    ]


def mark_beds_synced(context: DemoContext) -> None:
    context.session.execute(
        update(Bed).values(sync_state=SyncState.SYNCED, synced_at=get_now(), next_attempt_at=None)
    )
