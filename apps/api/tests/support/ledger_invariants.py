"""Each query returns the rows that violate one invariant of the ledger."""

from sqlalchemy import text

VIOLATION_QUERIES = {
    "paid_amount is the sum of unvoided payments and at most amount": """
        SELECT id FROM dues
        WHERE paid_amount > amount OR paid_amount <> (
            SELECT coalesce(sum(amount), 0) FROM payments
            WHERE due_id = dues.id AND voided_at IS NULL
        )
    """,
    "bed status matches its booking": """
        SELECT beds.id FROM beds LEFT JOIN bookings ON bed_id = beds.id AND is_current
        WHERE beds.status <> CASE WHEN bookings.id IS NULL THEN 'vacant'
                                  WHEN bookings.status = 'reserved' THEN 'reserved'
                                  ELSE 'occupied' END
    """,
    "each billable month has one rent due": """
        SELECT bookings.id FROM bookings JOIN properties ON properties.id = property_id,
             generate_series(
                 to_date(first_billing_period, 'YYYY-MM') + rent_due_day - 1,
                 coalesce(exited_on, :last_rent_run_date), interval '1 month'
             ) AS due_day
        WHERE status IN ('active', 'on_notice', 'exited') AND 1 <> (
            SELECT count(*) FROM dues
            WHERE booking_id = bookings.id AND kind = 'rent'
              AND period = to_char(due_day, 'YYYY-MM')
        )
    """,
    "refund and advance adjustments add up to the advance received": """
        SELECT id FROM notices
        WHERE status = 'exited' AND refund <> (
            SELECT coalesce(sum(amount) FILTER (WHERE due_kind = 'advance'), 0)
                 - coalesce(sum(amount) FILTER (WHERE mode = 'advance_adjustment'), 0)
            FROM payments WHERE booking_id = notices.booking_id AND voided_at IS NULL
        )
    """,
    "booking is on notice exactly while it has an approved notice": """
        SELECT id FROM bookings
        WHERE (status = 'on_notice') <> EXISTS (
            SELECT FROM notices WHERE booking_id = bookings.id AND status = 'approved'
        )
    """,
    "cancelled booking owes nothing": """
        SELECT dues.id FROM dues JOIN bookings ON bookings.id = booking_id
        WHERE bookings.status = 'cancelled' AND is_unpaid
    """,
    "advance of a cancelled booking was kept or returned": """
        SELECT bookings.id FROM bookings JOIN dues ON booking_id = bookings.id AND kind = 'advance'
        WHERE bookings.status = 'cancelled' AND paid_amount IS DISTINCT FROM
              cancellation_advance_kept + cancellation_refund - cancellation_rent_returned
    """,
}


def list_violated_invariants(resources, *, last_rent_run_date):
    parameters = {"last_rent_run_date": last_rent_run_date}
    with resources.engine.connect() as connection:
        return [
            name
            for name, query in VIOLATION_QUERIES.items()
            if connection.execute(text(query), parameters).first()
        ]
