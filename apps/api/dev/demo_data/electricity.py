from decimal import Decimal

from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import MANAGER_EMAIL, MAPLE_HOUSE
from roostdesk.core.pagination import PageParams
from roostdesk.models import Room
from roostdesk.modules.electricity.queries import list_meters
from roostdesk.modules.electricity.schemas import ElectricityShare, MeterReadingCreate
from roostdesk.modules.electricity.service import create_meter_reading

RATE = Decimal(8)
# For each of the first rooms: the previous reading and the units used per tenant.
USAGES = [(1180, 64), (2405, 52)]


def load_meter_readings(context: DemoContext) -> None:
    actor = context.get_actor(MANAGER_EMAIL)
    property_id = context.get_property(MAPLE_HOUSE).id
    page = list_meters(context.session, property_ids=[property_id], page_params=PageParams())
    meters = [meter for meter in page.items if meter.tenants]
    for meter, (previous_reading, units_per_tenant) in zip(meters, USAGES, strict=False):
        unit_count = units_per_tenant * len(meter.tenants)
        payload = MeterReadingCreate(
            room_id=meter.room_id,
            previous_reading=Decimal(previous_reading),
            reading=Decimal(previous_reading + unit_count),
            rate=RATE,
            description=f"Electricity, {unit_count} units",
            due_date=context.get_date(5),
            shares=[
                ElectricityShare(booking_id=tenant.booking_id, amount=units_per_tenant * RATE)
                for tenant in meter.tenants
            ],
        )
        room = context.session.get_one(Room, meter.room_id)
        with context.set_clock(context.today):
            create_meter_reading(context.session, actor=actor, room=room, payload=payload)
