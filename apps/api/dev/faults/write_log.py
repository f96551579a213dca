from collections import Counter, defaultdict
from enum import Enum
from threading import Lock

AUDIT_QUERY = "SELECT booking_id::text FROM audit_events WHERE action = "


class WriteKind(Enum):
    """Each value is a query that returns one key for each stored write of that kind."""

    ROOM = "SELECT number FROM rooms WHERE floor > 0"
    BED_BLOCK = "SELECT block_reason FROM beds WHERE status = 'blocked'"
    BOOKING = "SELECT tenant_name FROM bookings"
    TRANSFER = AUDIT_QUERY + "'bed_transferred'"
    CANCELLATION = AUDIT_QUERY + "'booking_cancelled'"
    CHARGE = "SELECT description FROM dues WHERE kind = 'other'"
    PAYMENT = "SELECT reference FROM payments WHERE receipt_number IS NOT NULL"
    VOID = "SELECT void_reason FROM payments WHERE voided_at IS NOT NULL"
    WAIVER = (
        "SELECT details->>'reason' FROM audit_events"
        " WHERE action = 'due_waived' AND starts_with(details->>'reason', 'seed')"
    )
    NOTICE = "SELECT booking_id::text FROM notices"
    NOTICE_APPROVAL = AUDIT_QUERY + "'notice_approved'"
    EXIT = AUDIT_QUERY + "'exit_completed'"
    VISIT = "SELECT visitor_name FROM visits"
    VISIT_CLOSURE = "SELECT id::text FROM visits WHERE status = 'closed'"
    TASK_SERIES = "SELECT min(type) FROM tasks GROUP BY series_id"
    # A completion also creates the next occurrence, so it is stored only if both rows are.
    TASK_COMPLETION = (
        "SELECT done.note FROM tasks AS done JOIN tasks AS next USING (series_id)"
        " WHERE done.status = 'done' AND next.id <> done.id"
    )
    TICKET = "SELECT title FROM tickets"
    COMMENT = "SELECT body FROM comments WHERE kind <> 'status_change'"


class WriteLog:
    """What the API told the clients. Thread-safe."""

    def __init__(self) -> None:
        self.acknowledged_keys: defaultdict[WriteKind, Counter[str]] = defaultdict(Counter)
        self.answered_count = 0
        self._refusal_count = 0
        self._retry_count = 0
        self._lock = Lock()

    def record_acknowledgement(self, kind: WriteKind, key: str) -> None:
        with self._lock:
            self.acknowledged_keys[kind][key] += 1
            self.answered_count += 1

    def record_refusal(self) -> None:
        with self._lock:
            self._refusal_count += 1
            self.answered_count += 1

    def record_retry(self) -> None:
        with self._lock:
            self._retry_count += 1

    def format_summary(self) -> str:
        return (
            f"{self.answered_count - self._refusal_count} writes were acknowledged and "
            f"{self._refusal_count} refused for a taken bed, after {self._retry_count} retries."
        )
