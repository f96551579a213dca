from roostdesk.models import Role
from tests.support.access import AccessRow

ROWS = [
    AccessRow(
        "search_records",
        Role.MANAGER,
        lambda property_: {"json": {"query": "Rohan", "propertyId": property_["id"]}},
    ),
]
