from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.existing_tenants import build_existing_tenant_payload
from tests.support.imports import HEADER, build_csv, build_import_request, build_row


def build_room_batch(property_):
    batch = {"rooms": [{"number": "201", "floor": 2}], "sharing": 2, "monthlyRent": "9000.00"}
    return {"json": {"propertyId": property_["id"], **batch}}


ROWS = [
    AccessRow("create_room_batch", Role.MANAGER, build_room_batch),
    AccessRow(
        "add_existing_tenant",
        Role.MANAGER,
        lambda bed: {"json": build_existing_tenant_payload(bed)},
    ),
    AccessRow(
        "get_opening_balances", Role.MANAGER, lambda existing_tenant: {"id": existing_tenant["id"]}
    ),
    AccessRow(
        "correct_opening_balances",
        Role.HEAD,
        lambda existing_tenant: {"id": existing_tenant["id"], "json": {"advanceHeld": "9000.00"}},
    ),
    AccessRow("get_import_template", Role.HEAD, build_property_query),
    AccessRow(
        "import_tenants",
        Role.HEAD,
        lambda property_: build_import_request(property_, build_csv([HEADER, build_row()])),
    ),
    AccessRow("export_dues", Role.MANAGER, build_property_query),
    AccessRow("export_payments", Role.MANAGER, build_property_query),
    AccessRow("export_tenants", Role.MANAGER, build_property_query),
]
