from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.electricity import build_reading_payload

ROWS = [
    AccessRow("list_meters", Role.MANAGER, build_property_query),
    AccessRow(
        "create_meter_reading",
        Role.MANAGER,
        lambda active_booking: {"json": build_reading_payload([active_booking], ["1000.00"])},
    ),
]
