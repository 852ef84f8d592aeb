"""The WebSocket at /events.

The client sends an AuthenticationFrame and receives `ready`, then one frame for each event.
Every later frame from the client is a heartbeat, answered with `pong`.
"""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from evencall.core.access import RuntimeDependency
from evencall.core.accounts.login_sessions import decode_bearer_token, get_signed_in_user
from evencall.features.events.dispatcher import Connection, EventDispatcher
from evencall.infrastructure.database import DATABASE_UNAVAILABLE_ERRORS
from evencall.infrastructure.errors import UnauthorizedError
from evencall.infrastructure.events import AuthenticationFrame
from evencall.infrastructure.runtime import Runtime

AUTHENTICATION_TIMEOUT_SECONDS = 10
READY_FRAME = '{"type":"ready"}'
PONG_FRAME = '{"type":"pong"}'
# Uvicorn raises RuntimeError for a send that races with the client's disconnect.
DISCONNECT_ERRORS = (WebSocketDisconnect, RuntimeError)


@asynccontextmanager
async def run_event_dispatcher(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_dispatcher = EventDispatcher(app.state.runtime)
    task = asyncio.create_task(app.state.event_dispatcher.forward_events())
    yield
    task.cancel()
    await asyncio.wait([task])


router = APIRouter(tags=["events"], lifespan=run_event_dispatcher)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    dispatcher: EventDispatcher = websocket.app.state.event_dispatcher
    await websocket.accept()
    try:
        bearer_token = await receive_bearer_token(websocket, AUTHENTICATION_TIMEOUT_SECONDS)
        login_session_id = await run_in_threadpool(_verify_bearer_token, runtime, bearer_token)
    except (TimeoutError, ValidationError, UnauthorizedError):
        await _close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except DATABASE_UNAVAILABLE_ERRORS:
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    else:
        if dispatcher.is_subscribed:
            with dispatcher.open_connection(login_session_id) as connection:
                connection.enqueue_frame(READY_FRAME)
                await _exchange_frames(websocket, connection)
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def receive_bearer_token(websocket: WebSocket, timeout_seconds: float) -> str:
    message = await asyncio.wait_for(websocket.receive(), timeout_seconds)
    return AuthenticationFrame.model_validate_json(message.get("text") or "").bearer_token


def _verify_bearer_token(runtime: Runtime, bearer_token: str) -> str:
    """Return the id of the token's login session."""
    with runtime.begin_transaction(is_read_only=True) as transaction:
        login_session_id = decode_bearer_token(runtime.settings, bearer_token, transaction.now)
        get_signed_in_user(transaction, login_session_id)
    return login_session_id


async def _exchange_frames(websocket: WebSocket, connection: Connection) -> None:
    """Return when the client disconnects or the dispatcher closes `connection`."""

    async def send_frames() -> None:
        with suppress(*DISCONNECT_ERRORS):
            while True:
                await websocket.send_text(await connection.frames.get())

    async def answer_heartbeats() -> None:
        while (await websocket.receive())["type"] != "websocket.disconnect":
            connection.enqueue_frame(PONG_FRAME)

    async def cancel_tasks_after(function: Callable[[], Awaitable[object]]) -> None:
        await function()
        tasks.cancel_scope.cancel()

    async with anyio.create_task_group() as tasks:
        for function in (send_frames, answer_heartbeats, connection.close_requested.wait):
            tasks.start_soon(cancel_tasks_after, function)


async def _close_socket(websocket: WebSocket, code: int) -> None:
    if websocket.client_state is WebSocketState.CONNECTED:
        with suppress(*DISCONNECT_ERRORS):
            await websocket.close(code)
