"""Trigram indexes (pg_trgm) for substring search on the tables that grow with history."""

from sqlalchemy import Index

from roostdesk.models.booking import Booking
from roostdesk.models.ticket import Ticket
from roostdesk.models.visit import Visit

SEARCH_INDEXES = [
    Index(None, column, postgresql_using="gin", postgresql_ops={column.key: "gin_trgm_ops"})
    for column in (
        Booking.tenant_name,
        Booking.tenant_phone,
        Visit.visitor_name,
        Visit.visitor_phone,
        Ticket.title,
    )
]
