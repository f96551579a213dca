"""A deterministic portfolio, dated relative to today. Each module loads one area."""

from collections.abc import Callable

from sqlalchemy import exists, select

from dev.demo_data.assets import load_assets
from dev.demo_data.billing import load_billing
from dev.demo_data.bookings import load_bookings
from dev.demo_data.context import DemoContext
from dev.demo_data.electricity import load_meter_readings
from dev.demo_data.existing_tenants import load_existing_tenants
from dev.demo_data.expenses import load_expenses
from dev.demo_data.inventory import load_rooms, mark_beds_synced
from dev.demo_data.notices import load_notices
from dev.demo_data.notifications import age_notifications
from dev.demo_data.properties import load_properties
from dev.demo_data.tasks import load_tasks
from dev.demo_data.team import load_memberships, load_users
from dev.demo_data.tickets import load_tickets
from dev.demo_data.visits import load_visits
from roostdesk.models import User
from roostdesk.resources import Resources

LOADERS: list[Callable[[DemoContext], None]] = [
    load_users,
    load_properties,
    load_memberships,
    load_rooms,
    load_bookings,
    load_billing,
    load_assets,
    load_tasks,
    load_tickets,
    load_visits,
    load_meter_readings,
    load_expenses,
    load_existing_tenants,
    load_notices,
    # These stay last, since any loader can notify or change a bed.
    age_notifications,
    mark_beds_synced,
]


def load_demo_data_once(resources: Resources) -> None:
    """Run LOADERS in one transaction, unless the database already has a user."""
    with resources.session_factory.begin() as session:
        if session.scalar(select(exists(User))):
            return
        context = DemoContext(session, resources)
        for load in LOADERS:
            load(context)
            session.flush()
