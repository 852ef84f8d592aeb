"""Forwards the event bus to the WebSockets of one process.

A client refetches after every reconnect, so a connection that may have missed an event is closed.
"""

import asyncio
import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

from evencall.features.events.recipients import list_recipient_session_ids
from evencall.infrastructure.events import Event
from evencall.infrastructure.runtime import Runtime

logger = logging.getLogger(__name__)

MAX_QUEUED_FRAME_COUNT = 256
MAX_BATCH_SIZE = 100
RESUBSCRIBE_DELAY_SECONDS = 1.0


class Connection:
    """The send buffer of one WebSocket. Writing to it never waits for the client."""

    def __init__(self) -> None:
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self.close_requested = asyncio.Event()

    def enqueue_frame(self, frame: str) -> None:
        try:
            self.frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.close_requested.set()


class EventDispatcher:
    def __init__(
        self, runtime: Runtime, resubscribe_delay_seconds: float = RESUBSCRIBE_DELAY_SECONDS
    ) -> None:
        self.is_subscribed = False
        self._runtime = runtime
        self._resubscribe_delay_seconds = resubscribe_delay_seconds
        self._events: asyncio.Queue[Event] = asyncio.Queue()
        self._connections_by_session: dict[str, set[Connection]] = {}

    @contextmanager
    def open_connection(self, login_session_id: str) -> Iterator[Connection]:
        connection = Connection()
        connections = self._connections_by_session.setdefault(login_session_id, set())
        connections.add(connection)
        try:
            yield connection
        finally:
            connections.remove(connection)
            if not connections:
                del self._connections_by_session[login_session_id]

    async def forward_events(self) -> None:
        """Run until cancelled."""
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._receive_events())
            tasks.create_task(self._dispatch_events())

    def _mark_subscribed(self) -> None:
        self.is_subscribed = True

    async def _receive_events(self) -> None:
        event_bus = self._runtime.adapters.event_bus
        while True:
            try:
                async for event in event_bus.subscribe_to_events(self._mark_subscribed):
                    if self._connections_by_session:
                        self._events.put_nowait(event)
                logger.warning("event bus subscription ended")
            except Exception as error:
                logger.warning("event bus subscription failed: %r", error)
            self.is_subscribed = False
            self._close_connections()
            await asyncio.sleep(self._resubscribe_delay_seconds)

    async def _dispatch_events(self) -> None:
        """The events that arrive during one query share the next, so no backlog builds up."""
        while True:
            events = [await self._events.get()]
            while not self._events.empty() and len(events) < MAX_BATCH_SIZE:
                events.append(self._events.get_nowait())
            try:
                await self._dispatch_batch(events)
            except Exception:
                logger.exception("failed to dispatch events; event_count=%d", len(events))
                self._close_connections()

    async def _dispatch_batch(self, events: Sequence[Event]) -> None:
        recipients = await asyncio.to_thread(list_recipient_session_ids, self._runtime, events)
        for event, login_session_ids in zip(events, recipients, strict=True):
            frame = event.model_dump_json(exclude={"recipient_user_ids"})
            for login_session_id in login_session_ids:
                for connection in self._connections_by_session.get(login_session_id, ()):
                    connection.enqueue_frame(frame)

    def _close_connections(self) -> None:
        for connections in self._connections_by_session.values():
            for connection in connections:
                connection.close_requested.set()
