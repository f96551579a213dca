"""The fault test is worth its result only if its checks report a corrupted database."""

import pytest

from dev.databases import open_connection
from dev.faults.verification import check_invariants, compare_marketplace, compare_writes
from dev.faults.write_log import WriteKind, WriteLog
from roostdesk.models import Bed, Due
from tests.support.database import update_record
from tests.support.visits import create_walk_in


@pytest.fixture
def connection(database_url):
    with open_connection(database_url) as connection:
        yield connection


@pytest.mark.parametrize(
    ("stored_count", "expected_violations"),
    [
        (0, ["VISIT Karan: acknowledged 1, stored 0"]),
        (1, []),
        (2, ["VISIT Karan: acknowledged 1, stored 2"]),
    ],
)
def test_acknowledged_write_must_be_stored_once(
    connection, owner_client, property_, stored_count, expected_violations
):
    write_log = WriteLog()
    write_log.record_acknowledgement(WriteKind.VISIT, "Karan")
    for _ in range(stored_count):
        create_walk_in(owner_client, property_, visitorName="Karan")

    assert list(compare_writes(connection, write_log)) == expected_violations


def test_paid_amount_without_a_payment_is_reported(connection, resources, rent_due):
    update_record(resources, Due, rent_due["id"], paid_amount=1)

    assert any(rent_due["id"] in violation for violation in check_invariants(connection))


def test_stale_bed_on_the_marketplace_is_reported(connection, resources, marketplace, bed):
    update_record(resources, Bed, bed["id"], monthly_rent=9500)

    [violation] = compare_marketplace(connection, marketplace)

    assert bed["id"] in violation
