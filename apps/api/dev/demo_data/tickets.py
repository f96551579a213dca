from datetime import time

from sqlalchemy import select

from dev.demo_data.context import DemoContext
from dev.demo_data.ticket_definitions import DEMO_TICKETS, DemoTicket
from roostdesk.models import Asset, Room, Ticket, TicketStatus, User
from roostdesk.modules.tickets.comments import create_comment, record_marketplace_reply
from roostdesk.modules.tickets.schemas import CommentCreate, TicketCreate, TicketReply
from roostdesk.modules.tickets.service import change_ticket_status, create_ticket


def load_tickets(context: DemoContext) -> None:
    """A "to marketplace" ticket stays pending, so that the worker delivers it after the start."""
    for demo_ticket in DEMO_TICKETS:
        with context.set_clock(context.get_date(demo_ticket.day_offset), time(8, 5)):
            ticket = raise_ticket(context, demo_ticket)
        load_thread(context, ticket, demo_ticket)
        if demo_ticket.marketplace_reply:
            reply = TicketReply(
                external_id=f"reply_{ticket.id.hex}",
                ticket_id=ticket.id,
                status=TicketStatus.IN_PROGRESS,
                message=demo_ticket.marketplace_reply,
            )
            with context.set_clock(context.get_date(demo_ticket.day_offset + 1)):
                record_marketplace_reply(context.session, payload=reply)


def raise_ticket(context: DemoContext, demo_ticket: DemoTicket) -> Ticket:
    session = context.session
    property_id = context.get_property(demo_ticket.property_name).id
    room_ids = select(Room.id).filter_by(property_id=property_id, number=demo_ticket.room_number)
    asset_ids = select(Asset.id).filter_by(property_id=property_id, name=demo_ticket.asset_name)
    payload = TicketCreate(
        property_id=property_id,
        kind=demo_ticket.kind,
        category=demo_ticket.category,
        title=demo_ticket.title,
        description=demo_ticket.description,
        priority=demo_ticket.priority,
        room_id=session.scalar(room_ids),
        asset_id=session.scalar(asset_ids),
        assignee_id=session.scalar(select(User.id).filter_by(email=demo_ticket.assignee_email)),
    )
    actor = context.get_actor(demo_ticket.creator_email)
    return create_ticket(session, actor=actor, payload=payload)


def load_thread(context: DemoContext, ticket: Ticket, demo_ticket: DemoTicket) -> None:
    for index, (email, payload) in enumerate(demo_ticket.thread):
        actor = context.get_actor(email)
        with context.set_clock(context.get_date(demo_ticket.day_offset), time(8, 20 + 11 * index)):
            if isinstance(payload, CommentCreate):
                create_comment(context.session, actor=actor, ticket=ticket, payload=payload)
            else:
                change_ticket_status(context.session, actor=actor, ticket=ticket, payload=payload)
