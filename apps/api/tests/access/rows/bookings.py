from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.clock import TODAY


def build_booking_creation(bed):
    tenant = {"tenantName": "Rohan Iyer", "tenantPhone": "9000000001"}
    terms = {"checkInDate": TODAY, "rent": "9000.00", "advance": "9000.00"}
    return {"json": {"bedId": bed["id"], **tenant, **terms}}


ROWS = [
    AccessRow("list_bookings", Role.MANAGER, build_property_query),
    AccessRow("create_booking", Role.MANAGER, build_booking_creation),
    AccessRow("get_booking", Role.MANAGER, lambda booking: {"id": booking["id"]}),
    AccessRow(
        "update_booking",
        Role.MANAGER,
        lambda booking: {"id": booking["id"], "json": {"tenantName": "Rohan S Iyer"}},
    ),
    AccessRow("check_in_booking", Role.MANAGER, lambda booking: {"id": booking["id"]}),
    AccessRow("list_booking_history", Role.MANAGER, lambda booking: {"id": booking["id"]}),
]
