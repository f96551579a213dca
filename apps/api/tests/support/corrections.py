from tests.support.http import parse_response


def post_void(client, payment, reason="Entered twice"):
    return client.post(f"/payments/{payment['id']}/void", json={"reason": reason})


def void_payment(client, payment):
    return parse_response(post_void(client, payment))


def post_waiver(client, due, **overrides):
    """The amount defaults to the whole balance of `due`."""
    payload = {"amount": due["balance"], "reason": "Goodwill"}
    return client.post(f"/dues/{due['id']}/waive", json=payload | overrides)


def waive_due(client, due, **overrides):
    return parse_response(post_waiver(client, due, **overrides))


def post_cancellation(client, booking, **overrides):
    payload = {"reason": "Changed plans"}
    return client.post(f"/bookings/{booking['id']}/cancel", json=payload | overrides)


def cancel_booking(client, booking, **overrides):
    return parse_response(post_cancellation(client, booking, **overrides))


def post_transfer(client, booking, bed):
    return client.post(f"/bookings/{booking['id']}/transfer-bed", json={"bedId": bed["id"]})


def post_swap(client, booking, other_booking):
    payload = {"otherBookingId": other_booking["id"]}
    return client.post(f"/bookings/{booking['id']}/swap-beds", json=payload)
