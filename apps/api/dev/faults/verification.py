from collections import Counter
from collections.abc import Iterator

from psycopg import Connection
from psycopg.rows import TupleRow

from dev.databases import open_connection
from dev.fake_marketplace.state import MarketplaceState
from dev.faults.write_log import WriteKind, WriteLog
from dev.isolated_environment import IsolatedEnvironment
from dev.polling import wait_until

UNDELIVERED_QUERY = """
    SELECT id FROM beds WHERE sync_state <> 'synced'
    UNION ALL SELECT id FROM tickets WHERE sync_state <> 'synced'
"""
# This moves scheduled retries forward. It schedules none, so a dropped delivery stays dropped.
SKIP_BACKOFF_QUERY = """
    UPDATE beds SET next_attempt_at = now() WHERE next_attempt_at > now();
    UPDATE tickets SET next_attempt_at = now() WHERE next_attempt_at > now()
"""

# Each query returns the rows that break its invariant.
VIOLATION_QUERIES = {
    "paid_amount is not the sum of the due's unvoided payments": """
        SELECT dues.id FROM dues
        LEFT JOIN payments ON due_id = dues.id AND voided_at IS NULL
        GROUP BY dues.id HAVING paid_amount <> coalesce(sum(payments.amount), 0)
    """,
    "waived_amount is not the sum of the booking's audited waivers": """
        SELECT booking_id FROM dues GROUP BY booking_id
        HAVING sum(waived_amount) <> (
            SELECT coalesce(sum((details->>'amount')::numeric), 0) FROM audit_events
            WHERE audit_events.booking_id = dues.booking_id AND action = 'due_waived'
        )
    """,
    "the due is overpaid": "SELECT id FROM dues WHERE paid_amount + waived_amount > amount",
    "the booking lacks its one advance due or its one first rent due": """
        SELECT bookings.id FROM bookings LEFT JOIN dues ON booking_id = bookings.id
        GROUP BY bookings.id
        HAVING count(*) FILTER (WHERE kind = 'advance') <> 1
            OR count(*) FILTER (WHERE kind = 'rent' AND period = first_billing_period) <> 1
    """,
    "the advance received is not the refund plus the dues paid from it": """
        SELECT notices.id FROM notices JOIN payments USING (booking_id)
        WHERE status = 'exited' AND voided_at IS NULL GROUP BY notices.id
        HAVING coalesce(sum(amount) FILTER (WHERE due_kind = 'advance'), 0)
            <> refund + coalesce(sum(amount) FILTER (WHERE mode = 'advance_adjustment'), 0)
    """,
    "the property's receipt numbers have a gap": """
        SELECT property_id FROM payments GROUP BY property_id
        HAVING max(receipt_number) <> count(DISTINCT receipt_number)
    """,
    "the bed's status does not match its current booking": """
        SELECT beds.id FROM beds LEFT JOIN bookings ON bed_id = beds.id AND is_current
        WHERE CASE WHEN bookings.id IS NULL THEN beds.status NOT IN ('vacant', 'blocked')
                   WHEN bookings.status = 'reserved' THEN beds.status <> 'reserved'
                   ELSE beds.status <> 'occupied' END
    """,
    # A deadlock reaches a client as a 503, which its retry would hide.
    "transactions deadlocked": """
        SELECT deadlocks FROM pg_stat_database WHERE datname = current_database() AND deadlocks > 0
    """,
}


def wait_for_deliveries(environment: IsolatedEnvironment) -> None:
    """Wait until the workers have delivered everything, without the backoff of up to 15 minutes."""
    with open_connection(environment.database_url) as connection:

        def count_undelivered() -> int:
            connection.execute(SKIP_BACKOFF_QUERY)
            return connection.execute(UNDELIVERED_QUERY).rowcount

        print(f"The workers have {count_undelivered()} deliveries to retry.", flush=True)
        wait_until(
            lambda: count_undelivered() == 0, description="the deliveries", timeout_seconds=300
        )


def find_violations(environment: IsolatedEnvironment, write_log: WriteLog) -> list[str]:
    with open_connection(environment.database_url) as connection:
        return [
            *compare_writes(connection, write_log),
            *check_invariants(connection),
            *compare_marketplace(connection, environment.marketplace.state),
        ]


def compare_writes(connection: Connection[TupleRow], write_log: WriteLog) -> Iterator[str]:
    for kind in WriteKind:
        expected_counts = write_log.acknowledged_keys[kind]
        stored_counts = Counter(key for (key,) in connection.execute(kind.value))
        for key in sorted(expected_counts | stored_counts):
            if stored_counts[key] != expected_counts[key]:
                yield (
                    f"{kind.name} {key}: acknowledged {expected_counts[key]}, "
                    f"stored {stored_counts[key]}"
                )


def check_invariants(connection: Connection[TupleRow]) -> Iterator[str]:
    for description, query in VIOLATION_QUERIES.items():
        for (value,) in connection.execute(query):
            yield f"{description}: {value}"


def compare_marketplace(connection: Connection[TupleRow], state: MarketplaceState) -> Iterator[str]:
    beds = set(connection.execute("SELECT id, status, monthly_rent::text, updated_at FROM beds"))
    listed_beds = {(bed.bed_id, bed.status, bed.rent, bed.updated_at) for bed in state.list_beds()}
    for bed_id in {bed[0] for bed in beds ^ listed_beds}:
        yield f"the marketplace has another state of the bed: {bed_id}"

    tickets = set(connection.execute("SELECT id FROM tickets WHERE kind = 'to_marketplace'"))
    received_tickets = {(request.ticket_id,) for request in state.list_partner_requests()}
    for (ticket_id,) in tickets ^ received_tickets:
        yield f"only one side has the partner request: {ticket_id}"
