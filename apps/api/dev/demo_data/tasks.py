"""Series that began a week ago, were done on time, and have part of today's work left."""

from dataclasses import dataclass
from datetime import date, time

from sqlalchemy import select

from dev.demo_data.context import DemoContext
from dev.demo_data.portfolio import (
    HEAD_EMAIL,
    LAKEVIEW_HOSTEL,
    MAPLE_HOUSE,
    OWNER_EMAIL,
    SECOND_STAFF_EMAIL,
    STAFF_EMAIL,
    THE_COURTYARD,
)
from roostdesk.models import Asset, Recurrence, Room, Task, TaskModule
from roostdesk.modules.access.service import load_actor
from roostdesk.modules.tasks import scheduling, transitions
from roostdesk.modules.tasks.schemas import TaskBatchCreate, TaskCompletion, TaskCreate

HISTORY_DAY_COUNT = 8
OVERDUE_ROOM_NUMBER = "204"
STARTED_ROOM_NUMBER = "102"
DONE_ROOM_NUMBERS = {"101", "201", "202", "301", "302"}
NOTE_BY_ROOM_NUMBER = {"101": "Floor mopped and bins emptied. The window latch is loose."}


@dataclass(frozen=True)
class DemoSchedule:
    type: str
    recurrence: Recurrence
    first_day_offset: int
    assignee_email: str | None
    room_numbers: str = ""
    asset_name: str | None = None
    module: TaskModule = TaskModule.HOUSEKEEPING
    property_name: str = MAPLE_HOUSE


DAILY, WEEKLY, MONTHLY = Recurrence.DAILY, Recurrence.WEEKLY, Recurrence.MONTHLY
MAINTENANCE = TaskModule.MAINTENANCE

DEMO_SCHEDULES = [
    DemoSchedule("Cleaning", DAILY, -3, STAFF_EMAIL, "101 102 103 104 201 202 203"),
    DemoSchedule("Bathroom", DAILY, -3, SECOND_STAFF_EMAIL, "301 302 303 304 305"),
    DemoSchedule("Linen change", WEEKLY, -8, STAFF_EMAIL, OVERDUE_ROOM_NUMBER),
    DemoSchedule("Linen change", WEEKLY, -5, STAFF_EMAIL, "401 402 403"),
    DemoSchedule("Deep cleaning", Recurrence.NONE, 1, None, "406"),
    DemoSchedule("Lift check", WEEKLY, -7, SECOND_STAFF_EMAIL, "", "Lift 1", MAINTENANCE),
    DemoSchedule(
        "Generator check", WEEKLY, -7, SECOND_STAFF_EMAIL, "", "Diesel generator", MAINTENANCE
    ),
    DemoSchedule("Water tank cleaning", MONTHLY, 3, SECOND_STAFF_EMAIL, module=MAINTENANCE),
    DemoSchedule("Cleaning", DAILY, -1, HEAD_EMAIL, "101 102 103", property_name=LAKEVIEW_HOSTEL),
    DemoSchedule("Cleaning", DAILY, 0, None, "103 104 105", property_name=THE_COURTYARD),
]


def load_tasks(context: DemoContext) -> None:
    for schedule in DEMO_SCHEDULES:
        with context.set_clock(context.get_date(min(schedule.first_day_offset, 0) - 1)):
            _create_schedule(context, schedule)
    for day_offset in range(-HISTORY_DAY_COUNT, 1):
        _complete_day(context, context.get_date(day_offset))


def _create_schedule(context: DemoContext, schedule: DemoSchedule) -> None:
    session = context.session
    owner = context.get_actor(OWNER_EMAIL)
    property_id = context.get_property(schedule.property_name).id
    email = schedule.assignee_email
    payload = TaskCreate(
        property_id=property_id,
        module=schedule.module,
        type=schedule.type,
        assignee_id=context.get_actor(email).user_id if email else None,
        due_date=context.get_date(schedule.first_day_offset),
        recurrence=schedule.recurrence,
    )
    if schedule.asset_name:
        assets = select(Asset.id).filter_by(property_id=property_id, name=schedule.asset_name)
        payload.asset_id = session.scalars(assets).one()
    if schedule.room_numbers:
        rooms = select(Room.id).where(
            Room.property_id == property_id, Room.number.in_(schedule.room_numbers.split())
        )
        batch = TaskBatchCreate(**payload.model_dump(), room_ids=list(session.scalars(rooms)))
        scheduling.create_room_tasks(session, actor=owner, payload=batch)
    else:
        scheduling.create_task(session, actor=owner, payload=payload)


def _complete_day(context: DemoContext, day: date) -> None:
    rows = context.session.execute(
        select(Task, Room.number)
        .outerjoin(Room)
        .where(Task.is_open, Task.due_date == day)
        .order_by(Room.number)
    ).all()
    for index, (task, room_number) in enumerate(rows):
        if _is_completed(context, room_number, day):
            actor = load_actor(context.session, user_id=task.assignee_id or task.created_by)
            payload = TaskCompletion(note=NOTE_BY_ROOM_NUMBER.get(room_number))
            with context.set_clock(day, time(*divmod(9 * 60 + index * 6, 60))):
                transitions.complete_task(context.session, actor=actor, task=task, payload=payload)
        elif room_number == STARTED_ROOM_NUMBER:
            transitions.start_task(task)


def _is_completed(context: DemoContext, room_number: str | None, day: date) -> bool:
    if day == context.today:
        return room_number in DONE_ROOM_NUMBERS
    return (room_number, day) != (OVERDUE_ROOM_NUMBER, context.get_date(-1))
