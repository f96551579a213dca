from datetime import datetime

from roostdesk.models import Visit, VisitOutcome, VisitSource, VisitStatus
from tests.support.bookings import create_booking
from tests.support.clock import set_today
from tests.support.database import insert_record
from tests.support.http import assert_fields, get_json
from tests.support.inventory import create_room
from tests.support.notices import create_approved_notice
from tests.support.tasks import complete_task, create_task, skip_task


def get_occupancy(client):
    return get_json(client, "/reports/overview")["occupancy"]


def insert_visit(resources, property_, scheduled_at, outcome):
    visit = Visit(
        property_id=property_["id"],
        source=VisitSource.WALKIN,
        status=VisitStatus.CLOSED if outcome else VisitStatus.ACCEPTED,
        outcome=outcome,
        visitor_name="Dev Patel",
        visitor_phone="9000000003",
        scheduled_at=datetime.fromisoformat(f"{scheduled_at}+05:30"),
    )
    insert_record(resources, visit)


def test_occupancy_counts_beds_by_status(owner_client, active_booking):
    assert_fields(get_occupancy(owner_client), bedCount=2, occupiedBedCount=1, vacantBedCount=1)


def test_unapproved_notice_frees_no_bed(owner_client, notice):
    assert_fields(get_occupancy(owner_client), upcomingVacancyCount=0, upcomingVacancies=[])


def test_vacancies_count_30_days_and_list_the_earliest_five(owner_client, property_):
    beds = create_room(owner_client, property_, sharing=7)["beds"]
    for bed, day in zip(beds, range(20, 13, -1), strict=True):
        booking = create_booking(owner_client, bed, checkInDate="2027-01-03")
        create_approved_notice(owner_client, booking, exitDate=f"2027-02-{day}")

    occupancy = get_occupancy(owner_client)

    assert occupancy["upcomingVacancyCount"] == 6
    assert [vacancy["bedLabel"] for vacancy in occupancy["upcomingVacancies"]] == list("GFEDC")


def test_visits_count_outcomes_within_the_month_in_india(resources, owner_client, property_):
    insert_visit(resources, property_, "2026-12-31T23:59", VisitOutcome.CONVERTED)
    insert_visit(resources, property_, "2027-01-01T00:00", VisitOutcome.CONVERTED)
    insert_visit(resources, property_, "2027-01-31T23:59", VisitOutcome.NO_SHOW)
    insert_visit(resources, property_, "2027-02-01T00:00", VisitOutcome.NOT_INTERESTED)
    insert_visit(resources, property_, "2027-01-15T11:00", None)

    visits = get_json(owner_client, "/reports/month")["visits"]

    assert visits == {"convertedCount": 1, "notInterestedCount": 0, "noShowCount": 1}


def test_task_is_on_time_until_midnight_in_india(clock, owner_client, property_):
    tasks = [create_task(owner_client, property_) for _ in range(2)]
    set_today(clock, "2027-01-21")
    complete_task(owner_client, tasks[0], completedAt="2027-01-20T23:59:00+05:30")
    complete_task(owner_client, tasks[1], completedAt="2027-01-21T00:00:00+05:30")

    assert_fields(get_json(owner_client, "/reports/month")["tasks"], onTimeCount=1, lateCount=1)


def test_unfinished_task_counts_only_when_overdue_or_skipped(clock, owner_client, property_):
    create_task(owner_client, property_)
    create_task(owner_client, property_, dueDate="2027-01-21")
    skip_task(owner_client, create_task(owner_client, property_))
    set_today(clock, "2027-01-21")

    tasks = get_json(owner_client, "/reports/month")["tasks"]

    assert tasks == {"onTimeCount": 0, "lateCount": 0, "overdueCount": 1, "skippedCount": 1}
