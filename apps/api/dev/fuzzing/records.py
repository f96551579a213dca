"""Creates records through the API, with boundary amounts and dates."""

from datetime import timedelta
from random import Random
from typing import Any
from uuid import uuid4

from requests import Session
from requests.auth import AuthBase

from dev.fuzzing.realistic_values import AMOUNTS, DAY_OFFSETS, PHONE_NUMBERS, POSITIVE_AMOUNTS
from roostdesk.core.clock import format_period, get_now, get_today
from roostdesk.core.fields import parse_amount


def clamp_amount(amount: str, maximum: str) -> str:
    return min(amount, maximum, key=parse_amount)


def clamp_to_today(day: str) -> str:
    return min(day, str(get_today()))


class RecordFactory:
    def __init__(self, *, api_base_url: str, auth: AuthBase, property_id: str, seed: int) -> None:
        self.property_id = property_id
        self.random = Random(seed)
        self._api_base_url = api_base_url
        self._session = Session()
        self._session.auth = auth

    def get_json(self, path: str, **params: object) -> Any:
        return self._request_json("GET", path, params=params)

    def post_json(self, path: str, **body: object) -> Any:
        return self._request_json("POST", path, json=body)

    def pick_date(self) -> str:
        return str(get_today() + timedelta(days=self.random.choice(DAY_OFFSETS)))

    def create_property(self) -> Any:
        return self.post_json("/properties", name="Elm", type="pg", city="Pune", genderPolicy="any")

    def create_room(self, sharing: int = 2) -> Any:
        return self.post_json(
            "/rooms",
            propertyId=self.property_id,
            number=uuid4().hex[:12],
            floor=1,
            sharing=sharing,
            monthlyRent="9000",
        )

    def create_bed(self) -> Any:
        return self.create_room()["beds"][0]

    def create_blocked_bed(self) -> Any:
        return self.post_json(f"/beds/{self.create_bed()['id']}/block", reason="Repair")

    def create_reserved_booking(self) -> Any:
        return self.post_json(
            "/bookings",
            **self._build_tenant(self.create_bed()),
            checkInDate=self.pick_date(),
            advance=self.random.choice(POSITIVE_AMOUNTS),
        )

    def create_existing_tenant(self, bed: Any = None) -> Any:
        return self.post_json(
            "/bookings/existing",
            **self._build_tenant(bed or self.create_bed()),
            checkInDate=clamp_to_today(self.pick_date()),
            advanceHeld=self.random.choice(AMOUNTS),
            outstandingAmount=self.random.choice(AMOUNTS),
            firstBillingPeriod=format_period(get_today()),
        )

    def create_dues(self) -> Any:
        """Return the unpaid dues of a new booking."""
        return self.get_json("/dues", bookingId=self.create_reserved_booking()["id"])["items"]

    def create_due(self) -> Any:
        return self.random.choice(self.create_dues())

    def create_payment(self) -> Any:
        due = self.create_due()
        amount = clamp_amount(self.random.choice(POSITIVE_AMOUNTS), due["balance"])
        return self.post_json(
            "/payments", dueId=due["id"], amount=amount, mode="cash", paidOn=str(get_today())
        )

    def create_notice(self) -> Any:
        booking = self.create_existing_tenant()
        return self.post_json(
            "/notices",
            bookingId=booking["id"],
            noticeDate=booking["checkInDate"],
            exitDate=max(self.pick_date(), booking["checkInDate"]),
        )

    def create_approved_notice(self) -> Any:
        return self.post_json(f"/notices/{self.create_notice()['id']}/approve")

    def create_task(self, recurrence: str = "none") -> Any:
        return self.post_json(
            "/tasks",
            propertyId=self.property_id,
            module="housekeeping",
            type="Mopping",
            dueDate=str(get_today()),
            recurrence=recurrence,
        )

    def create_recurring_task(self) -> Any:
        return self.create_task(self.random.choice(["daily", "weekly", "monthly"]))

    def create_marketplace_ticket(self) -> Any:
        return self.post_json(
            "/tickets",
            propertyId=self.property_id,
            kind="to_marketplace",
            category="listing",
            title="Wrong address",
            description="",
            priority="low",
        )

    def create_visit(self) -> Any:
        return self.post_json(
            "/visits",
            propertyId=self.property_id,
            visitorName="Karan Malhotra",
            visitorPhone=self.random.choice(PHONE_NUMBERS),
            scheduledAt=(get_now() + timedelta(hours=1)).isoformat(),
        )

    def _build_tenant(self, bed: Any) -> dict[str, str]:
        return {
            "bedId": bed["id"],
            "tenantName": "Rohan Iyer",
            "tenantPhone": self.random.choice(PHONE_NUMBERS),
            "rent": self.random.choice(POSITIVE_AMOUNTS),
        }

    def _request_json(self, method: str, path: str, **options: Any) -> Any:
        response = self._session.request(method, self._api_base_url + path, **options)
        response.raise_for_status()
        return response.json()
