from datetime import date, time, timedelta
from itertools import cycle

from dev.demo_data.context import DemoContext
from dev.demo_data.inventory import list_planned_beds
from dev.demo_data.names import get_full_name
from dev.demo_data.portfolio import DEMO_PROPERTIES
from roostdesk.models import Bed, BedStatus, Booking, BookingSource
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.bookings.schemas import BookingCreate
from roostdesk.modules.bookings.service import check_in_booking, create_booking

ONLINE_BOOKING_PROBABILITY = 0.35
# Most tenants have stayed for all six months, and the others joined since.
PAST_CHECK_IN_OFFSETS = [-178, -171, -165, -124, -176, -160, -88, -169, -174, -47, -162, -180, -16]
FUTURE_CHECK_IN_OFFSETS = [3, 23, 9]


def load_bookings(context: DemoContext) -> None:
    for demo_property in DEMO_PROPERTIES:
        actor = context.get_actor(demo_property.operator_email)
        occupied_beds = list_planned_beds(context, demo_property, BedStatus.OCCUPIED)
        reserved_beds = list_planned_beds(context, demo_property, BedStatus.RESERVED)
        check_ins = [
            *zip(occupied_beds, cycle(PAST_CHECK_IN_OFFSETS)),
            *zip(reserved_beds, cycle(FUTURE_CHECK_IN_OFFSETS)),
        ]
        for index, (bed, day_offset) in enumerate(check_ins):
            book_bed(
                context,
                actor=actor,
                bed=bed,
                tenant_name=get_full_name(demo_property.gender_policy, index),
                check_in_date=context.get_date(day_offset),
            )


def book_bed(
    context: DemoContext, *, actor: Actor, bed: Bed, tenant_name: str, check_in_date: date
) -> Booking:
    """Book `bed` a few days ahead, and check the tenant in if `check_in_date` has passed."""
    payload = BookingCreate(
        bed_id=bed.id,
        tenant_name=tenant_name,
        tenant_phone=context.generate_phone_number(),
        check_in_date=check_in_date,
        rent=bed.monthly_rent,
        advance=bed.monthly_rent,
    )
    is_online = context.random.random() < ONLINE_BOOKING_PROBABILITY
    booked_on = min(check_in_date, context.today) - timedelta(days=context.random.randint(1, 6))
    with context.set_clock(booked_on):
        booking = create_booking(
            context.session,
            actor=None if is_online else actor,
            bed=bed,
            payload=payload,
            source=BookingSource.ONLINE if is_online else BookingSource.OFFLINE,
            external_id=f"MKT-{payload.tenant_phone[-5:]}" if is_online else None,
        )
    if check_in_date < context.today:
        with context.set_clock(check_in_date, time(8, 30)):
            check_in_booking(context.session, actor=actor, booking=booking)
    return booking
