from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import LAKEVIEW_HOSTEL, MAPLE_HOUSE, OWNER_EMAIL, THE_COURTYARD
from roostdesk.models import AssetCategory, AssetCondition
from roostdesk.modules.assets.schemas import AssetCreate
from roostdesk.modules.assets.service import create_asset

# Property, name, category, location and condition.
DEMO_ASSETS = [
    (MAPLE_HOUSE, "Lift 1", "lift", "Main lobby", "good"),
    (MAPLE_HOUSE, "Diesel generator", "generator", "Basement", "good"),
    (MAPLE_HOUSE, "Dining tables", "furniture", "Dining hall", "fair"),
    (MAPLE_HOUSE, "Water pump", "appliance", "Basement", "poor"),
    (MAPLE_HOUSE, "RO water purifier", "appliance", "Kitchen", "good"),
    (MAPLE_HOUSE, "Washing machine", "appliance", "Terrace", "out_of_service"),
    (LAKEVIEW_HOSTEL, "Inverter", "generator", "Stairwell", "good"),
    (LAKEVIEW_HOSTEL, "Study desks", "furniture", "Reading room", "fair"),
    (THE_COURTYARD, "Passenger lift", "lift", "Entrance", "good"),
    (THE_COURTYARD, "CCTV recorder", "other", "Office", "good"),
]


def load_assets(context: DemoContext) -> None:
    actor = context.get_actor(OWNER_EMAIL)
    for property_name, name, category, location, condition in DEMO_ASSETS:
        payload = AssetCreate(
            property_id=context.get_property(property_name).id,
            name=name,
            category=AssetCategory(category),
            location=location,
            condition=AssetCondition(condition),
            purchase_date=context.get_date(-context.random.randint(300, 1500)),
        )
        with context.set_clock(context.get_date(-185)):
            create_asset(context.session, actor=actor, payload=payload)
