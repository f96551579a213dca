from datetime import datetime

import pytest
import time_machine
from sqlalchemy import text

from dev.demo_data import load_demo_data_once
from roostdesk.core.clock import get_now, get_today
from roostdesk.models import User


def count_rows(resources, from_clause):
    with resources.engine.connect() as connection:
        parameters = {"now": get_now(), "today": get_today()}
        return connection.scalar(text(f"SELECT count(*) FROM {from_clause}"), parameters)


@pytest.mark.parametrize("now", ["2028-03-01T00:05:00+05:30", "2028-08-31T23:30:00+05:30"])
def test_demo_data_is_dated_relative_to_today_at_month_boundaries(empty_resources, now):
    with time_machine.travel(datetime.fromisoformat(now).timestamp()):
        load_demo_data_once(empty_resources)

        assert count_rows(empty_resources, "dues WHERE is_unpaid AND due_date < :today") > 0
        assert count_rows(empty_resources, "audit_events WHERE created_at > :now") == 0


def test_demo_data_is_not_loaded_into_database_with_users(empty_resources):
    with empty_resources.session_factory.begin() as session:
        session.add(User(email="asha@example.com"))

    load_demo_data_once(empty_resources)

    assert count_rows(empty_resources, "properties") == 0
