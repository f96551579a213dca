from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, time, timedelta
from itertools import count
from random import Random

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session

from roostdesk.core.clock import INDIA_TIMEZONE, get_now, get_today
from roostdesk.models import Bed, Property, Room, User
from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import load_actor
from roostdesk.resources import Resources


class DemoContext:
    def __init__(self, session: Session, resources: Resources) -> None:
        self.session = session
        self.resources = resources
        self.random = Random(1)
        self.today = get_today()
        self._phone_numbers = count(9_000_000_001)

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def generate_phone_number(self) -> str:
        return str(next(self._phone_numbers))

    def get_actor(self, email: str) -> Actor:
        user_id = self.session.scalars(select(User.id).where(User.email == email)).one()
        return load_actor(self.session, user_id=user_id)

    def get_property(self, name: str) -> Property:
        return self.session.scalars(select(Property).where(Property.name == name)).one()

    def list_beds(self, property_name: str) -> list[Bed]:
        """Return the property's beds in order of room number and label."""
        statement = select(Bed).join(Room).order_by(Room.number, Bed.label)
        property_id = self.get_property(property_name).id
        return list(self.session.scalars(statement.where(Bed.property_id == property_id)))

    @contextmanager
    def set_clock(self, day: date, time_of_day: time | None = None) -> Iterator[None]:
        """Run services as of `day` in India, by default in office hours, and never after now."""
        time_of_day = time_of_day or time(self.random.randint(9, 19), self.random.randrange(60))
        moment = min(datetime.combine(day, time_of_day, INDIA_TIMEZONE), get_now())
        with time_machine.travel(moment.timestamp()):
            yield
            # created_at defaults are evaluated on flush.
            self.session.flush()
