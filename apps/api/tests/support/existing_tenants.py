import pytest

from tests.support.http import parse_response


def build_existing_tenant_payload(bed, **overrides):
    return {
        "bedId": bed["id"],
        "tenantName": "Rohan Iyer",
        "tenantPhone": "9000000001",
        "checkInDate": "2025-06-11",
        "rent": "9000.00",
        "advanceHeld": "18000.00",
        "outstandingAmount": "4500.00",
        "firstBillingPeriod": "2027-02",
    } | overrides


def post_existing_tenant(client, bed, **overrides):
    return client.post("/bookings/existing", json=build_existing_tenant_payload(bed, **overrides))


def add_existing_tenant(client, bed, **overrides):
    return parse_response(post_existing_tenant(client, bed, **overrides), 201)


def patch_opening_balances(client, booking, **amounts):
    return client.patch(f"/bookings/{booking['id']}/opening-balances", json=amounts)


@pytest.fixture
def existing_tenant(owner_client, bed):
    """A booking with 18,000 of advance held and 4,500 outstanding, billed from February."""
    return add_existing_tenant(owner_client, bed)
