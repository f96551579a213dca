"""Serves one WebSocket."""

from anyio import create_task_group, move_on_after, sleep
from fastapi import WebSocket
from fastapi.concurrency import run_in_threadpool

from roostdesk.modules.access.actor import Actor
from roostdesk.modules.access.service import load_actor
from roostdesk.modules.access.tokens import decode_access_token
from roostdesk.modules.events.listener import EventListener, Subscription
from roostdesk.modules.events.schemas import EventMessage
from roostdesk.modules.events.visibility import build_update
from roostdesk.resources import Resources

HEARTBEAT_INTERVAL_SECONDS = 25
# Limits the access checks of one WebSocket during a burst of writes.
MIN_MESSAGE_INTERVAL_SECONDS = 0.05


async def stream_events(
    websocket: WebSocket, *, listener: EventListener, resources: Resources, token: str
) -> None:
    """Return when the client disconnects. Raises UnauthorizedError once `token` is invalid."""
    with listener.open_subscription(await _load_current_actor(resources, token)) as subscription:
        async with create_task_group() as task_group:
            task_group.start_soon(_deliver_events, websocket, subscription, resources, token)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()


async def send_message(websocket: WebSocket, message: EventMessage) -> None:
    await websocket.send_text(message.model_dump_json(by_alias=True))


async def _deliver_events(
    websocket: WebSocket, subscription: Subscription, resources: Resources, token: str
) -> None:
    while True:
        with move_on_after(HEARTBEAT_INTERVAL_SECONDS):
            await subscription.is_pending.wait()
        subscription.is_pending.clear()
        events, subscription.events = subscription.events, set()

        # Loaded after the events are taken, so it is at least as recent as each of them.
        actor = await _load_current_actor(resources, token)
        message = build_update(events, actor=actor, previous_actor=subscription.actor)
        subscription.actor = actor
        if subscription.has_missed_events:
            subscription.has_missed_events = False
            message.type = "ready"
        await send_message(websocket, message)
        await sleep(MIN_MESSAGE_INTERVAL_SECONDS)


async def _load_current_actor(resources: Resources, token: str) -> Actor:
    claims = decode_access_token(token, secret=resources.settings.jwt_secret)
    async with resources.begin_transaction() as session:
        return await run_in_threadpool(
            load_actor, session, user_id=claims.user_id, token_id=claims.token_id
        )
