from datetime import UTC, datetime

import pytest

from roostdesk.models import Booking, BookingStatus, Due
from tests.support.billing import create_charge, get_due, post_charge, record_payment
from tests.support.database import update_record
from tests.support.http import assert_error, assert_fields, list_items


def test_charge_is_an_open_due_of_kind_other(manager_client, booking):
    due = create_charge(manager_client, booking)

    assert_fields(due, kind="other", description="Electricity", balance="500.00", status="open")


def test_cancelled_booking_cannot_be_charged(manager_client, resources, booking):
    update_record(resources, Booking, booking["id"], status=BookingStatus.CANCELLED)

    assert_error(post_charge(manager_client, booking), "booking_cancelled")


@pytest.mark.parametrize(("utc_hour", "expected"), [(18, False), (19, True)])
def test_due_becomes_overdue_at_midnight_in_india(
    manager_client, clock, rent_due, utc_hour, expected
):
    clock.move_to(datetime(2027, 1, 20, utc_hour, tzinfo=UTC))

    assert get_due(manager_client, rent_due)["isOverdue"] is expected


def test_waived_due_is_not_overdue(manager_client, resources, booking):
    due = create_charge(manager_client, booking, dueDate="2027-01-01")

    update_record(resources, Due, due["id"], waived_amount=500)

    assert_fields(get_due(manager_client, due), status="waived", balance="0.00", isOverdue=False)


@pytest.mark.parametrize(("is_unpaid", "expected_kind"), [(True, "advance"), (False, "rent")])
def test_list_filters_by_is_unpaid(manager_client, rent_due, is_unpaid, expected_kind):
    record_payment(manager_client, rent_due)

    dues = list_items(manager_client, "/dues", isUnpaid=is_unpaid)

    assert [due["kind"] for due in dues] == [expected_kind]
