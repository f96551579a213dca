from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dev.fake_marketplace.schemas import MarketplaceMode
from dev.polling import wait_until
from roostdesk.modules.marketplace.jobs import retry_bed_syncs
from roostdesk.resources import THREAD_COUNT_BY_QUEUE, JobQueue
from tests.support.billing import post_payment
from tests.support.http import assert_fields, get_json
from tests.support.inventory import block_bed, create_room
from tests.support.memberships import invite_member


def test_job_syncs_every_failed_bed_after_a_recovery(
    owner_client, resources, marketplace, clock, room
):
    marketplace.set_mode(MarketplaceMode.FAILING)
    for bed in room["beds"]:
        block_bed(owner_client, bed)
    assert get_json(owner_client, "/sync-status")["failedCount"] == 2
    marketplace.set_mode(MarketplaceMode.WORKING)
    clock.shift(timedelta(minutes=1))

    retry_bed_syncs(resources)

    assert_fields(get_json(owner_client, "/sync-status"), failedCount=0, pendingCount=0)
    assert [bed.status for bed in marketplace.list_beds()] == ["blocked", "blocked"]


def test_new_change_to_a_failed_bed_is_sent_at_once(owner_client, marketplace, bed):
    marketplace.set_mode(MarketplaceMode.FAILING)
    block_bed(owner_client, bed)
    marketplace.set_mode(MarketplaceMode.WORKING)

    owner_client.patch(f"/beds/{bed['id']}", json={"monthlyRent": "9500"})

    listed_bed = marketplace.get_bed(bed["id"])
    assert (listed_bed.status, listed_bed.rent) == ("blocked", "9500.00")


@pytest.fixture
def delayed_deliveries(owner_client, marketplace, monkeypatch, property_, booking):
    """One delivery in flight on each marketplace thread. `booking` is delivered before them."""
    thread_count = THREAD_COUNT_BY_QUEUE[JobQueue.MARKETPLACE]
    beds = create_room(owner_client, property_, number="201", sharing=thread_count)["beds"]
    monkeypatch.setattr(marketplace, "slow_delay_seconds", 60)
    marketplace.set_mode(MarketplaceMode.SLOW)
    with ThreadPoolExecutor(len(beds)) as executor:
        deliveries = [executor.submit(block_bed, owner_client, bed) for bed in beds]
        wait_until(lambda: marketplace.delayed_request_count == len(beds), description="deliveries")
        yield deliveries
        marketplace.set_mode(MarketplaceMode.WORKING)


def test_requests_are_answered_while_every_delivery_thread_waits(
    owner_client, rent_due, delayed_deliveries
):
    response = post_payment(owner_client, rent_due)

    assert response.status_code == 201
    assert not any(delivery.done() for delivery in delayed_deliveries)


def test_invite_is_mailed_while_every_delivery_thread_waits(
    owner_client, mail_server, property_, delayed_deliveries
):
    invite_member(owner_client, property_, email="outage@example.com")

    assert len(mail_server.list_messages("outage@example.com")) == 1
    assert not any(delivery.done() for delivery in delayed_deliveries)
