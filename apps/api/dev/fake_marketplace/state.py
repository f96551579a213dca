import threading
from uuid import UUID

from dev.fake_marketplace.schemas import ListedBed, MarketplaceMode, PartnerRequest


class MarketplaceState:
    """What the marketplace has received, and the mode that it answers in. Thread-safe."""

    def __init__(self, *, slow_delay_seconds: float) -> None:
        self.slow_delay_seconds = slow_delay_seconds
        self.delayed_request_count = 0
        self._condition = threading.Condition()
        self._default_mode = MarketplaceMode.WORKING
        self._mode_by_property_id: dict[UUID, MarketplaceMode] = {}
        self._beds: dict[UUID, ListedBed] = {}
        self._partner_requests: dict[UUID, PartnerRequest] = {}

    def get_mode(self, property_id: UUID | None = None) -> MarketplaceMode:
        if property_id is None:
            return self._default_mode
        return self._mode_by_property_id.get(property_id, self._default_mode)

    def set_mode(self, mode: MarketplaceMode, *, property_id: UUID | None = None) -> None:
        """Set the mode of `property_id`, which isolates parallel tests, or of all properties."""
        with self._condition:
            if property_id is None:
                self._default_mode = mode
                self._mode_by_property_id.clear()
            else:
                self._mode_by_property_id[property_id] = mode
            self._condition.notify_all()

    def wait_while_slow(self, property_id: UUID) -> None:
        """In slow mode, block for `slow_delay_seconds` or until the mode changes."""
        with self._condition:
            if not self._is_slow(property_id):
                return
            self.delayed_request_count += 1
            self._condition.wait_for(
                lambda: not self._is_slow(property_id), timeout=self.slow_delay_seconds
            )

    def save_bed(self, bed: ListedBed) -> None:
        with self._condition:
            stored_bed = self._beds.get(bed.bed_id)
            if stored_bed is None or bed.updated_at > stored_bed.updated_at:
                self._beds[bed.bed_id] = bed

    def get_bed(self, bed_id: UUID | str) -> ListedBed | None:
        return self._beds.get(UUID(str(bed_id)))

    def list_beds(self) -> list[ListedBed]:
        """Return each bed's latest state, most recently updated first."""
        with self._condition:
            return sorted(self._beds.values(), key=lambda bed: bed.updated_at, reverse=True)

    def save_partner_request(self, partner_request: PartnerRequest) -> None:
        with self._condition:
            self._partner_requests[partner_request.ticket_id] = partner_request

    def list_partner_requests(self) -> list[PartnerRequest]:
        """Return one request per ticket, newest first."""
        with self._condition:
            return list(reversed(self._partner_requests.values()))

    def reset(self) -> None:
        with self._condition:
            self.set_mode(MarketplaceMode.WORKING)
            self.delayed_request_count = 0
            self._beds.clear()
            self._partner_requests.clear()

    def _is_slow(self, property_id: UUID) -> bool:
        return self.get_mode(property_id) == MarketplaceMode.SLOW
