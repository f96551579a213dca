from dateutil.relativedelta import relativedelta

from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import OWNER_EMAIL, THE_COURTYARD
from roostdesk.core.clock import format_period
from roostdesk.modules.imports.service import import_register


def load_existing_tenants(context: DemoContext) -> None:
    """Import a top-floor room whose two tenants moved in before the property used the app."""
    lines = [
        "Room,Tenant name,Phone,Check-in date,Rent,Advance held,Outstanding",
        f"301,Farhan Qureshi,9000080001,{context.get_date(-640)},12500,25000,0",
        f"301,Joel Mathew,9000080002,{context.get_date(-410)},12500,25000,6000",
    ]
    import_register(
        context.session,
        actor=context.get_actor(OWNER_EMAIL),
        property_id=context.get_property(THE_COURTYARD).id,
        content="\n".join(lines).encode(),
        first_billing_period=format_period(context.today + relativedelta(months=1)),
        is_dry_run=False,
    )
