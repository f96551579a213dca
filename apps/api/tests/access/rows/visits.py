from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.visits import TOMORROW_AT_11, build_visit_payload

ROWS = [
    AccessRow("list_visits", Role.MANAGER, build_property_query),
    AccessRow(
        "create_visit", Role.MANAGER, lambda property_: {"json": build_visit_payload(property_)}
    ),
    AccessRow("get_visit", Role.MANAGER, lambda visit: {"id": visit["id"]}),
    AccessRow("accept_visit", Role.MANAGER, lambda visit: {"id": visit["id"]}),
    AccessRow(
        "reschedule_visit",
        Role.MANAGER,
        lambda visit: {"id": visit["id"], "json": {"scheduledAt": TOMORROW_AT_11}},
    ),
    AccessRow(
        "close_visit",
        Role.MANAGER,
        lambda visit: {"id": visit["id"], "json": {"outcome": "no_show"}},
    ),
    AccessRow("cancel_visit", Role.MANAGER, lambda visit: {"id": visit["id"]}),
]
