"""A request's SQL statement count does not depend on how many rows it reads or writes."""

from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.support.assets import create_asset
from tests.support.billing import build_payment_payload, create_charge, record_payment
from tests.support.bookings import create_booking
from tests.support.clock import TODAY
from tests.support.expenses import create_expense
from tests.support.imports import HEADER, build_csv, build_tenant_rows, post_import
from tests.support.inventory import create_room
from tests.support.notices import create_approved_notice, create_notice, post_exit
from tests.support.properties import create_property
from tests.support.tasks import create_task, post_task_batch
from tests.support.tickets import create_ticket
from tests.support.visits import create_walk_in

READ_PATHS = [
    "/assets",
    "/balances",
    "/bookings",
    "/dashboard",
    "/dues",
    "/expenses",
    "/exports/dues",
    "/exports/payments",
    "/exports/tenants",
    "/memberships",
    "/notices",
    "/payments",
    "/properties",
    "/reports/collections",
    "/reports/month",
    "/reports/overview",
    "/rooms",
    f"/task-calendar/tasks?day={TODAY}",
    "/tasks",
    "/tickets",
    "/visits",
]


@pytest.fixture
def count_statements(resources):
    """Return a function that sends a request and counts the statements of its transaction."""
    event_names = []
    listeners = {
        "before_cursor_execute": lambda *_: event_names.append("statement"),
        "commit": lambda *_: event_names.append("commit"),
    }

    def count_request_statements(send_request, *arguments, **options):
        event_names.clear()
        response = send_request(*arguments, **options)
        assert response.is_success, response.text
        # Later transactions belong to after-commit jobs.
        return event_names.index("commit")

    for name, listener in listeners.items():
        event.listen(resources.engine, name, listener)
    yield count_request_statements
    for name, listener in listeners.items():
        event.remove(resources.engine, name, listener)


def create_active_booking(client, property_):
    room = create_room(client, property_)
    return create_booking(client, room["beds"][0], checkInDate="2027-01-03")


def create_property_with_records(client):
    property_ = create_property(client)
    booking = create_active_booking(client, property_)
    record_payment(client, create_charge(client, booking))
    create_notice(client, booking)
    for create_record in (create_asset, create_expense, create_task, create_ticket, create_walk_in):
        create_record(client, property_)


def test_reads_have_a_constant_count(owner_client, count_statements):
    create_property_with_records(owner_client)
    expected_counts = {path: count_statements(owner_client.get, path) for path in READ_PATHS}

    for _ in range(2):
        create_property_with_records(owner_client)

    counts = {path: count_statements(owner_client.get, path) for path in READ_PATHS}
    assert counts == expected_counts


def test_payment_batch_has_a_constant_count(owner_client, booking, count_statements):
    def count_batch_statements(size):
        dues = [create_charge(owner_client, booking) for _ in range(size)]
        payments = [build_payment_payload(due, id=str(uuid4())) for due in dues]
        return count_statements(owner_client.post, "/payments/batch", json={"payments": payments})

    assert count_batch_statements(5) == count_batch_statements(1)


def test_room_batch_has_a_constant_count(owner_client, count_statements):
    def count_batch_statements(size):
        payload = {
            "propertyId": create_property(owner_client)["id"],
            "rooms": [{"number": str(index), "floor": 1} for index in range(size)],
            "sharing": 1,
            "monthlyRent": "9000.00",
        }
        return count_statements(owner_client.post, "/rooms/batch", json=payload)

    assert count_batch_statements(5) == count_batch_statements(1)


def test_task_batch_has_a_constant_count(owner_client, count_statements):
    def count_batch_statements(size):
        property_ = create_property(owner_client)
        rooms = [create_room(owner_client, property_, number=str(index)) for index in range(size)]
        return count_statements(post_task_batch, owner_client, property_, rooms, recurrence="daily")

    assert count_batch_statements(5) == count_batch_statements(1)


def test_import_has_a_constant_count(owner_client, count_statements):
    def count_import_statements(row_count):
        content = build_csv([HEADER, *build_tenant_rows(row_count)])
        return count_statements(post_import, owner_client, create_property(owner_client), content)

    assert count_import_statements(9) == count_import_statements(1)


def test_exit_has_a_constant_count(owner_client, count_statements):
    def count_exit_statements(deduction_count):
        booking = create_active_booking(owner_client, create_property(owner_client))
        notice = create_approved_notice(owner_client, booking)
        items = [{"description": "Cupboard lock", "amount": "100.00"}] * deduction_count
        return count_statements(post_exit, owner_client, notice, deductionItems=items)

    assert count_exit_statements(5) == count_exit_statements(1)
