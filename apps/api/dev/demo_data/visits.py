from dataclasses import dataclass
from datetime import datetime, time

from dev.demo_data.context import DemoContext
from roostdesk.core.clock import INDIA_TIMEZONE
from roostdesk.models import Visit, VisitOutcome, VisitStatus
from roostdesk.modules.visits import service
from roostdesk.modules.visits.schemas import OnlineVisitCreate, VisitCreate


@dataclass(frozen=True)
class DemoVisit:
    visitor_name: str
    day_offset: int
    time_of_day: time
    state: VisitStatus | VisitOutcome
    is_walk_in: bool = False


VISITS_BY_PROPERTY_NAME = {
    "Maple House": [
        DemoVisit("Siddharth Menon", -6, time(18), VisitOutcome.NOT_INTERESTED),
        DemoVisit("Omkar Kulkarni", -4, time(11), VisitStatus.CANCELLED),
        DemoVisit("Jatin Arora", -3, time(17, 30), VisitOutcome.NO_SHOW),
        DemoVisit("Vivek Chandra", -1, time(12, 15), VisitOutcome.CONVERTED, is_walk_in=True),
        DemoVisit("Ritesh Saxena", 0, time(10), VisitStatus.ACCEPTED, is_walk_in=True),
        DemoVisit("Anirudh Bhat", 0, time(13), VisitStatus.ACCEPTED),
        DemoVisit("Gurpreet Sandhu", 0, time(18, 30), VisitStatus.ACCEPTED),
        DemoVisit("Kevin D’Souza", 2, time(10, 30), VisitStatus.ACCEPTED),
        DemoVisit("Karan Malhotra", 0, time(16, 30), VisitStatus.REQUESTED),
        DemoVisit("Faisal Ahmed", 1, time(11), VisitStatus.REQUESTED),
        DemoVisit("Pranav Nair", 3, time(18), VisitStatus.REQUESTED),
    ],
    "Lakeview Hostel": [
        DemoVisit("Megha Kulkarni", -2, time(16), VisitOutcome.NOT_INTERESTED, is_walk_in=True),
        DemoVisit("Zoya Siddiqui", 0, time(17), VisitStatus.ACCEPTED),
        DemoVisit("Harini Raman", 1, time(12), VisitStatus.REQUESTED),
    ],
    "The Courtyard": [DemoVisit("Nandini Ghosh", 2, time(19), VisitStatus.REQUESTED)],
}


def load_visits(context: DemoContext) -> None:
    for property_name, demo_visits in VISITS_BY_PROPERTY_NAME.items():
        for demo_visit in demo_visits:
            visit = _create_visit(context, property_name, demo_visit)
            match demo_visit.state:
                case VisitStatus.ACCEPTED:
                    service.accept_visit(visit)
                case VisitStatus.CANCELLED:
                    service.cancel_visit(visit)
                case VisitOutcome() as outcome:
                    service.close_visit(visit, outcome=outcome)


def _create_visit(context: DemoContext, property_name: str, demo_visit: DemoVisit) -> Visit:
    day = context.get_date(demo_visit.day_offset)
    payload = VisitCreate(
        property_id=context.get_property(property_name).id,
        visitor_name=demo_visit.visitor_name,
        visitor_phone=context.generate_phone_number(),
        scheduled_at=datetime.combine(day, demo_visit.time_of_day, INDIA_TIMEZONE),
    )
    if demo_visit.is_walk_in:
        with context.set_clock(day, demo_visit.time_of_day):
            return service.create_walk_in_visit(context.session, payload=payload)

    request = OnlineVisitCreate(
        external_id=f"mkt_{context.random.randbytes(8).hex()}", **payload.model_dump()
    )
    with context.set_clock(context.get_date(min(demo_visit.day_offset - 1, 0))):
        return service.receive_visit_request(context.session, payload=request)
