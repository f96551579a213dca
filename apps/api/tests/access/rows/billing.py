from roostdesk.models import Role
from tests.support.access import AccessRow, build_property_query
from tests.support.billing import build_payment_payload, record_payment
from tests.support.clock import TODAY


def build_charge_creation(booking):
    charge = {"description": "Electricity", "amount": "500.00", "dueDate": TODAY}
    return {"json": {"bookingId": booking["id"], **charge}}


ROWS = [
    AccessRow("list_balances", Role.MANAGER, build_property_query),
    AccessRow("list_dues", Role.MANAGER, build_property_query),
    AccessRow("list_dues", Role.MANAGER, lambda booking: {"params": {"bookingId": booking["id"]}}),
    AccessRow("get_booking_ledger", Role.MANAGER, lambda booking: {"id": booking["id"]}),
    AccessRow("create_charge", Role.MANAGER, build_charge_creation),
    AccessRow("get_due_summary", Role.MANAGER, build_property_query),
    AccessRow("get_due", Role.MANAGER, lambda rent_due: {"id": rent_due["id"]}),
    AccessRow("list_payments", Role.MANAGER, build_property_query),
    AccessRow(
        "list_payments", Role.MANAGER, lambda booking: {"params": {"bookingId": booking["id"]}}
    ),
    AccessRow(
        "record_payment", Role.MANAGER, lambda rent_due: {"json": build_payment_payload(rent_due)}
    ),
    AccessRow(
        "record_payment_batch",
        Role.MANAGER,
        lambda rent_due: {"json": {"payments": [build_payment_payload(rent_due)]}},
    ),
    AccessRow(
        "get_payment",
        Role.MANAGER,
        lambda owner_client, rent_due: {"id": record_payment(owner_client, rent_due)["id"]},
    ),
]
