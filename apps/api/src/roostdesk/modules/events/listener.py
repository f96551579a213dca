"""Receives the events that table triggers send on commit, on one connection per API process."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg

from roostdesk.modules.access.actor import Actor
from roostdesk.modules.events.schemas import DatabaseEvent
from roostdesk.modules.events.visibility import is_event_visible

logger = logging.getLogger(__name__)

LISTEN_STATEMENT = "LISTEN roostdesk_events"
RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The undelivered events of one WebSocket. Equal events merge, which bounds the set."""

    def __init__(self, actor: Actor) -> None:
        self.actor = actor
        self.events: set[DatabaseEvent] = set()
        self.has_missed_events = False
        self.is_pending = asyncio.Event()

    def add_event(self, event: DatabaseEvent) -> None:
        # `actor` may be outdated, so this only preselects. A change of the user's own membership
        # always passes, and the delivery checks each event again.
        if event.user_id == self.actor.user_id or is_event_visible(self.actor, event):
            self.events.add(event)
            self.is_pending.set()

    def mark_events_missed(self) -> None:
        self.has_missed_events = True
        self.is_pending.set()


class EventListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: set[Subscription] = set()
        self._is_listening = False

    @contextmanager
    def open_subscription(self, actor: Actor) -> Iterator[Subscription]:
        subscription = Subscription(actor)
        self._subscriptions.add(subscription)
        if self._is_listening:
            subscription.mark_events_missed()
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def run_forever(self) -> None:
        while True:
            try:
                await self._dispatch_events()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed: %s", error)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_events(self) -> None:
        # The connection never writes, so only TCP keepalives detect that its peer is gone.
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=5,
            keepalives_idle=15,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(LISTEN_STATEMENT)
            self._is_listening = True
            for subscription in self._subscriptions:
                subscription.mark_events_missed()
            async for message in connection.notifies():
                event = DatabaseEvent.model_validate_json(message.payload)
                for subscription in self._subscriptions:
                    subscription.add_event(event)
