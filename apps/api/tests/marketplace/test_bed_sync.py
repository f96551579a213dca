from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.fake_marketplace.schemas import MarketplaceMode
from dev.polling import wait_until
from roostdesk.core.clock import get_now
from roostdesk.models import Bed
from roostdesk.modules.marketplace.jobs import LEASE_DURATION, retry_bed_syncs
from tests.support.database import update_record
from tests.support.http import assert_fields, get_json
from tests.support.inventory import block_bed, get_bed


def get_minutes_until_retry(resources, bed):
    with resources.session_factory() as session:
        next_attempt_at = session.get_one(Bed, bed["id"]).next_attempt_at
    return round((next_attempt_at - get_now()) / timedelta(minutes=1))


@pytest.fixture
def failed_bed(owner_client, marketplace, bed):
    """A blocked bed whose first delivery failed. The marketplace has since recovered."""
    marketplace.set_mode(MarketplaceMode.FAILING)
    block_bed(owner_client, bed)
    marketplace.set_mode(MarketplaceMode.WORKING)
    return bed


def test_new_bed_is_pending_and_then_synced(owner_client, bed):
    assert bed["syncState"] == "pending"
    assert get_bed(owner_client, bed)["syncState"] == "synced"


@pytest.mark.usefixtures("booking")
def test_booking_sends_the_reserved_status(marketplace, bed):
    assert marketplace.get_bed(bed["id"]).status == "reserved"


def test_rent_change_is_sent(owner_client, marketplace, bed):
    owner_client.patch(f"/beds/{bed['id']}", json={"monthlyRent": "9500"})

    assert marketplace.get_bed(bed["id"]).rent == "9500.00"


def test_removed_room_sends_its_beds_as_blocked(owner_client, marketplace, room):
    owner_client.delete(f"/rooms/{room['id']}")

    assert [bed.status for bed in marketplace.list_beds()] == ["blocked", "blocked"]


def test_updated_at_increases_when_the_clock_moves_back(owner_client, marketplace, clock, bed):
    previous_updated_at = marketplace.get_bed(bed["id"]).updated_at
    clock.shift(timedelta(hours=-1))

    block_bed(owner_client, bed)

    assert marketplace.get_bed(bed["id"]).updated_at > previous_updated_at


def test_sync_status_counts_a_failed_bed(owner_client, failed_bed):
    status = get_json(owner_client, "/sync-status")

    assert_fields(
        status, failedCount=1, pendingCount=0, failedPropertyIds=[failed_bed["propertyId"]]
    )


def test_sync_status_of_a_property_without_beds_is_empty(manager_client):
    status = get_json(manager_client, "/sync-status")

    assert_fields(status, failedCount=0, lastSyncedAt=None, failedPropertyIds=[])


def test_retries_wait_1_5_and_then_15_minutes(resources, marketplace, clock, failed_bed):
    marketplace.set_mode(MarketplaceMode.FAILING)
    delays = []

    for _ in range(4):
        delays.append(get_minutes_until_retry(resources, failed_bed))
        clock.shift(timedelta(minutes=delays[-1]))
        retry_bed_syncs(resources)

    assert delays == [1, 5, 15, 15]


@pytest.mark.parametrize(("elapsed_seconds", "expected_state"), [(0, "failed"), (60, "synced")])
def test_job_retries_only_when_due(
    owner_client, resources, clock, failed_bed, elapsed_seconds, expected_state
):
    clock.shift(elapsed_seconds)

    retry_bed_syncs(resources)

    assert get_bed(owner_client, failed_bed)["syncState"] == expected_state


def test_job_retries_a_removed_bed(owner_client, resources, marketplace, clock, bed):
    marketplace.set_mode(MarketplaceMode.FAILING)
    owner_client.delete(f"/beds/{bed['id']}")
    marketplace.set_mode(MarketplaceMode.WORKING)
    clock.shift(timedelta(minutes=1))

    retry_bed_syncs(resources)

    assert marketplace.get_bed(bed["id"]).status == "blocked"


def test_retry_route_sends_a_failed_bed_at_once(manager_client, failed_bed):
    response = manager_client.post(f"/properties/{failed_bed['propertyId']}/retry-sync")

    assert_fields(response.json(), failedCount=0, pendingCount=1)
    assert get_bed(manager_client, failed_bed)["syncState"] == "synced"


def test_change_during_a_delivery_is_sent_afterwards(owner_client, marketplace, bed):
    marketplace.set_mode(MarketplaceMode.SLOW)
    with ThreadPoolExecutor() as executor:
        executor.submit(block_bed, owner_client, bed)
        wait_until(lambda: marketplace.delayed_request_count, description="the first delivery")

        owner_client.patch(f"/beds/{bed['id']}", json={"monthlyRent": "9500"})
        assert marketplace.delayed_request_count == 1
        marketplace.set_mode(MarketplaceMode.WORKING)

    assert marketplace.get_bed(bed["id"]).rent == "9500.00"


@pytest.mark.parametrize(
    ("elapsed_time", "expected_state"), [(timedelta(0), "pending"), (LEASE_DURATION, "synced")]
)
def test_job_takes_over_only_an_expired_lease(
    owner_client, resources, clock, bed, elapsed_time, expected_state
):
    update_record(resources, Bed, bed["id"], sync_lease_expires_at=get_now() + LEASE_DURATION)
    block_bed(owner_client, bed)
    clock.shift(elapsed_time)

    retry_bed_syncs(resources)

    assert get_bed(owner_client, bed)["syncState"] == expected_state
