from roostdesk.models import Role
from tests.support.access import AccessRow
from tests.support.billing import list_dues, record_payment
from tests.support.bookings import create_booking

REASON = {"reason": "Entered by mistake"}


def build_swap(owner_client, booking, second_bed):
    other_booking = create_booking(owner_client, second_bed)
    return {"id": booking["id"], "json": {"otherBookingId": other_booking["id"]}}


def build_paid_stay_cancellation(owner_client, active_booking):
    record_payment(owner_client, list_dues(owner_client, active_booking)[0])
    return {"id": active_booking["id"], "json": REASON}


def build_void(owner_client, rent_due):
    return {"id": record_payment(owner_client, rent_due)["id"], "json": REASON}


ROWS = [
    AccessRow(
        "transfer_bed",
        Role.MANAGER,
        lambda booking, second_bed: {"id": booking["id"], "json": {"bedId": second_bed["id"]}},
    ),
    AccessRow("swap_beds", Role.MANAGER, build_swap),
    AccessRow(
        "cancel_booking", Role.MANAGER, lambda booking: {"id": booking["id"], "json": REASON}
    ),
    AccessRow("cancel_booking", Role.HEAD, build_paid_stay_cancellation),
    AccessRow(
        "create_next_rent_due", Role.MANAGER, lambda active_booking: {"id": active_booking["id"]}
    ),
    AccessRow(
        "waive_due",
        Role.HEAD,
        lambda rent_due: {"id": rent_due["id"], "json": {"amount": "500.00", **REASON}},
    ),
    AccessRow("void_payment", Role.HEAD, build_void),
]
