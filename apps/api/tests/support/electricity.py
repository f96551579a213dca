from tests.support.clock import TODAY


def build_reading_payload(bookings, amounts, **overrides):
    """A first reading of 125 units at ₹8 in the room of `bookings`, which costs ₹1,000."""
    shares = [
        {"bookingId": booking["id"], "amount": amount}
        for booking, amount in zip(bookings, amounts, strict=True)
    ]
    return {
        "roomId": bookings[0]["roomId"],
        "previousReading": "1000",
        "reading": "1125",
        "rate": "8.00",
        "description": "Electricity, 125 units",
        "dueDate": TODAY,
        "shares": shares,
    } | overrides
