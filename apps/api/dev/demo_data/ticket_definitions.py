from dataclasses import dataclass

from dev.demo_data.portfolio import (
    HEAD_EMAIL,
    LAKEVIEW_HOSTEL,
    MANAGER_EMAIL,
    MAPLE_HOUSE,
    OWNER_EMAIL,
    SECOND_STAFF_EMAIL,
    STAFF_EMAIL,
)
from roostdesk.models import AssetCondition, TicketKind, TicketPriority, TicketStatus
from roostdesk.modules.tickets.schemas import CommentCreate, TicketStatusChange

START = TicketStatusChange(status=TicketStatus.IN_PROGRESS)
RESOLVE = TicketStatusChange(status=TicketStatus.RESOLVED)
RESOLVE_AS_FAIR = TicketStatusChange(
    status=TicketStatus.RESOLVED, asset_condition=AssetCondition.FAIR
)
CLOSE = TicketStatusChange(status=TicketStatus.CLOSED)


@dataclass(frozen=True)
class DemoTicket:
    title: str
    description: str
    category: str
    day_offset: int
    kind: TicketKind = TicketKind.TENANT
    priority: TicketPriority = TicketPriority.MEDIUM
    property_name: str = MAPLE_HOUSE
    room_number: str | None = None
    asset_name: str | None = None
    creator_email: str = MANAGER_EMAIL
    assignee_email: str | None = None
    thread: tuple[tuple[str, CommentCreate | TicketStatusChange], ...] = ()
    """Each entry with the e-mail address of its author."""
    marketplace_reply: str | None = None


DEMO_TICKETS = [
    DemoTicket(
        title="Lift door closes slowly",
        description="It takes ten seconds on every floor.",
        category="Lift",
        day_offset=-40,
        kind=TicketKind.REACTIVE,
        asset_name="Lift 1",
        assignee_email=SECOND_STAFF_EMAIL,
        thread=((SECOND_STAFF_EMAIL, RESOLVE_AS_FAIR), (MANAGER_EMAIL, CLOSE)),
    ),
    DemoTicket(
        title="Cupboard lock is jammed",
        description="The key does not turn.",
        category="Furniture",
        day_offset=-5,
        priority=TicketPriority.LOW,
        room_number="302",
        assignee_email=STAFF_EMAIL,
        thread=((STAFF_EMAIL, RESOLVE),),
    ),
    DemoTicket(
        title="Update the listing photos",
        description="The dining hall was repainted last week.",
        category="Listing",
        day_offset=-3,
        kind=TicketKind.TO_MARKETPLACE,
        priority=TicketPriority.LOW,
        creator_email=OWNER_EMAIL,
        marketplace_reply="Our photographer will visit this week.",
    ),
    DemoTicket(
        title="Wi-Fi drops every evening",
        description="Mostly between 8 and 10 pm.",
        category="Wi-Fi",
        day_offset=-2,
        room_number="404",
    ),
    DemoTicket(
        title="Tap leaking",
        description="The wash basin tap drips even when closed.",
        category="Plumbing",
        day_offset=-1,
        kind=TicketKind.REACTIVE,
        room_number="101",
        creator_email=STAFF_EMAIL,
    ),
    DemoTicket(
        title="Extra blanket requested",
        description="",
        category="Other",
        day_offset=-1,
        priority=TicketPriority.LOW,
        room_number="205",
        assignee_email=STAFF_EMAIL,
    ),
    DemoTicket(
        title="Lift stops between floors",
        description="Stopped twice this morning near the second floor.",
        category="Lift",
        day_offset=0,
        kind=TicketKind.REACTIVE,
        priority=TicketPriority.HIGH,
        asset_name="Lift 1",
        assignee_email=SECOND_STAFF_EMAIL,
        thread=(
            (MANAGER_EMAIL, CommentCreate(body="Please switch it off and put up a sign.")),
            (SECOND_STAFF_EMAIL, START),
            (SECOND_STAFF_EMAIL, CommentCreate(body="Done. The technician is coming at 2 pm.")),
        ),
    ),
    DemoTicket(
        title="No hot water",
        description="The geyser light stays off.",
        category="Electrical",
        day_offset=-1,
        priority=TicketPriority.HIGH,
        property_name=LAKEVIEW_HOSTEL,
        room_number="202",
        creator_email=HEAD_EMAIL,
    ),
]
