from datetime import datetime

import pytest
import time_machine

from roostdesk.core.clock import INDIA_TIMEZONE

TODAY = "2027-01-20"


def get_noon_timestamp(day):
    return datetime.fromisoformat(day).replace(hour=12, tzinfo=INDIA_TIMEZONE).timestamp()


def set_today(clock, day):
    clock.move_to(get_noon_timestamp(day))


@pytest.fixture
def clock():
    """A running clock that starts at noon in India on TODAY."""
    with time_machine.travel(get_noon_timestamp(TODAY)) as traveller:
        yield traveller
