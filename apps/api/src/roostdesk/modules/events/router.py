from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from anyio import create_task_group, fail_after
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from roostdesk.core.errors import UnauthorizedError
from roostdesk.dependencies import ResourcesDep
from roostdesk.modules.events.listener import EventListener
from roostdesk.modules.events.schemas import AuthenticationMessage, EventMessage
from roostdesk.modules.events.service import send_message, stream_events

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_MESSAGE = EventMessage(type="unauthorized", changes=[], notifications=[])


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    listener = EventListener(app.state.resources.settings.database_url)
    app.state.event_listener = listener
    async with create_task_group() as task_group:
        task_group.start_soon(listener.run_forever)
        yield
        task_group.cancel_scope.cancel()


router = APIRouter(lifespan=run_event_listener)


@router.websocket("/events")
async def serve_events(websocket: WebSocket, resources: ResourcesDep) -> None:
    """Receive one AuthenticationMessage, then send an EventMessage after each change."""
    await websocket.accept()
    listener = websocket.app.state.event_listener
    with suppress(WebSocketDisconnect):
        try:
            token = await _receive_token(websocket)
            await stream_events(websocket, listener=listener, resources=resources, token=token)
        except* WebSocketDisconnect:
            pass
        except* UnauthorizedError:
            await send_message(websocket, UNAUTHORIZED_MESSAGE)
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except* (ValidationError, TimeoutError):
            await websocket.close(status.WS_1008_POLICY_VIOLATION)
        except* OperationalError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    with fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(frame.get("text") or "").token
