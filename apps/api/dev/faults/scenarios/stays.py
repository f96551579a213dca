from datetime import timedelta

from dev.faults.client import RetryingClient
from dev.faults.scenarios.inventory import SharedProperty
from dev.faults.write_log import WriteKind
from roostdesk.core.clock import get_today


def complete_stay(client: RetryingClient, property_: SharedProperty) -> None:
    booking_id = _book_bed(client, property_, day_offset=-client.random.randint(1, 60))
    charge_id = _add_charge(client, booking_id)
    _waive_part_of_due(client, charge_id)
    payment_ids = _pay_each_due(client, booking_id)
    key = client.generate_key()
    client.post_write(WriteKind.VOID, key, f"/payments/{payment_ids[0]}/void", {"reason": key})
    _complete_exit(client, booking_id)


def cancel_stay(client: RetryingClient, property_: SharedProperty) -> None:
    booking_id = _book_bed(client, property_, day_offset=client.random.randint(2, 30))
    _pay_each_due(client, booking_id)
    path = f"/bookings/{booking_id}"
    transfer = {"bedId": property_.choose_bed_id(client)}
    client.post_write(WriteKind.TRANSFER, booking_id, f"{path}/transfer-bed", transfer)
    cancellation = {"reason": "Plans changed", "refund": "1.00"}
    client.post_write(WriteKind.CANCELLATION, booking_id, f"{path}/cancel", cancellation)


def _book_bed(client: RetryingClient, property_: SharedProperty, *, day_offset: int) -> str:
    key = client.generate_key()
    body = {
        "externalId": key,
        "bedId": property_.choose_bed_id(client),
        "tenantName": key,
        "tenantPhone": "9000000001",
        "checkInDate": str(get_today() + timedelta(days=day_offset)),
        "rent": "9000.00",
        "advance": "9000.00",
    }
    path = client.random.choice(["/bookings", "/marketplace/bookings"])
    return str(client.post_write(WriteKind.BOOKING, key, path, body)["id"])


def _add_charge(client: RetryingClient, booking_id: str) -> str:
    key = client.generate_key()
    body = {
        "bookingId": booking_id,
        "description": key,
        "amount": "1250.30",
        "dueDate": str(get_today()),
    }
    return str(client.post_write(WriteKind.CHARGE, key, "/dues", body)["id"])


def _waive_part_of_due(client: RetryingClient, due_id: str) -> None:
    key = client.generate_key()
    body = {"amount": "50.10", "reason": key}
    client.post_write(WriteKind.WAIVER, key, f"/dues/{due_id}/waive", body)


def _pay_each_due(client: RetryingClient, booking_id: str) -> list[str]:
    payment_ids = []
    for due in client.get_json(f"/dues?bookingId={booking_id}")["items"]:
        key = client.generate_key()
        body = {
            "dueId": due["id"],
            # A part payment leaves room for a duplicate, which a full one would not.
            "amount": client.random.choice(["250.20", "500.00", due["balance"]]),
            "mode": "upi",
            "paidOn": str(get_today()),
            "reference": key,
        }
        payment_ids.append(client.post_write(WriteKind.PAYMENT, key, "/payments", body)["id"])
    return payment_ids


def _complete_exit(client: RetryingClient, booking_id: str) -> None:
    today = str(get_today())
    notice = {"bookingId": booking_id, "noticeDate": today, "exitDate": today}
    notice_id = client.post_write(WriteKind.NOTICE, booking_id, "/notices", notice)["id"]
    path = f"/notices/{notice_id}"
    client.post_write(WriteKind.NOTICE_APPROVAL, booking_id, f"{path}/approve")
    body = {
        "checklist": {"keysReturned": True, "roomInspected": True, "belongingsRemoved": True},
        "deductionItems": [],
        "expectedRefund": client.get_json(f"{path}/settlement")["refund"],
        "refundMode": "upi",
    }
    client.post_write(WriteKind.EXIT, booking_id, f"{path}/complete-exit", body)
