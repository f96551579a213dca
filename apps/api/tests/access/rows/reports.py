from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query

ROWS = [
    AccessRow("get_overview_report", Role.MANAGER, build_property_query),
    AccessRow("get_month_report", Role.MANAGER, build_property_query),
    AccessRow("get_collection_report", Role.MANAGER, build_property_query),
]
