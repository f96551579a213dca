"""The HTML page through which a developer inspects and drives the marketplace."""

from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, status
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from dev.fake_mail import FakeMailServer
from dev.fake_marketplace.schemas import (
    MARKETPLACE_TIME_ZONE,
    MarketplaceMode,
    ModeChange,
    OnlineBooking,
    TicketReply,
    VisitRequest,
)
from dev.fake_marketplace.sender import WebhookSender
from dev.fake_marketplace.state import MarketplaceState

TEMPLATES = Environment(
    loader=FileSystemLoader(Path(__file__).with_name("templates")),
    autoescape=True,
    undefined=StrictUndefined,
)


def format_time(value: datetime) -> str:
    return value.astimezone(MARKETPLACE_TIME_ZONE).strftime("%d %b, %H:%M:%S")


def redirect_to_page() -> RedirectResponse:
    return RedirectResponse("/", status.HTTP_303_SEE_OTHER)


def create_page_router(
    state: MarketplaceState,
    sender: WebhookSender,
    mail_server: FakeMailServer | None,
    load_labels: Callable[[], Mapping[UUID, str]],
) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/")
    def render_page() -> HTMLResponse:
        labels = load_labels()
        html = TEMPLATES.get_template("page.html.jinja").render(
            modes=list(MarketplaceMode),
            current_mode=state.get_mode(),
            beds=state.list_beds(),
            partner_requests=state.list_partner_requests(),
            mail_messages=mail_server.list_messages() if mail_server else [],
            last_result=sender.results[-1] if sender.results else None,
            tomorrow=datetime.now(MARKETPLACE_TIME_ZONE).date() + timedelta(days=1),
            format_time=format_time,
            get_label=lambda record_id: labels.get(record_id, record_id),
        )
        return HTMLResponse(html)

    @router.post("/forms/mode")
    async def submit_mode(form: Annotated[ModeChange, Form()]) -> RedirectResponse:
        state.set_mode(form.mode)
        return redirect_to_page()

    @router.post("/forms/visits")
    def submit_visit_request(form: Annotated[VisitRequest, Form()]) -> RedirectResponse:
        sender.send_message(form)
        return redirect_to_page()

    @router.post("/forms/bookings")
    def submit_online_booking(form: Annotated[OnlineBooking, Form()]) -> RedirectResponse:
        sender.send_message(form)
        return redirect_to_page()

    @router.post("/forms/ticket-replies")
    def submit_ticket_reply(form: Annotated[TicketReply, Form()]) -> RedirectResponse:
        sender.send_message(form)
        return redirect_to_page()

    return router
