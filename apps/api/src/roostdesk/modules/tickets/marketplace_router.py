from fastapi import APIRouter

from roostdesk.dependencies import SessionDep
from roostdesk.modules.marketplace.inbound import SignedRoute
from roostdesk.modules.tickets import comments, queries
from roostdesk.modules.tickets.schemas import CommentResponse, TicketReply

router = APIRouter(tags=["marketplace"], route_class=SignedRoute)


@router.post("/marketplace/ticket-replies", status_code=201)
def receive_ticket_reply(session: SessionDep, payload: TicketReply) -> CommentResponse:
    """Add a reply and set the ticket's status. A repeated externalId returns the first result."""
    comment = comments.record_marketplace_reply(session, payload=payload)
    return queries.get_comment(session, comment_id=comment.id)
