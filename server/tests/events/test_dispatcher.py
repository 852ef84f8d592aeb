import asyncio
from contextlib import ExitStack, asynccontextmanager

import pytest

from evencall.core.accounts.login_sessions import decode_bearer_token
from evencall.features.events.dispatcher import MAX_QUEUED_FRAME_COUNT, EventDispatcher
from evencall.infrastructure.events import Event, EventType
from tests.support.database import record_statements
from tests.support.fakes import RecordingEventBus

pytestmark = pytest.mark.anyio

BUS_FAILURE = Event(type=EventType.GROUP_CHANGED, group_id=None)
BUS_END = Event(type=EventType.GROUP_CHANGED, group_id=None)


class InterruptibleEventBus(RecordingEventBus):
    async def subscribe_to_events(self, on_subscribed):
        subscription = super().subscribe_to_events(on_subscribed)
        try:
            async for event in subscription:
                if event is BUS_FAILURE:
                    raise ConnectionError("event bus is unavailable")
                if event is BUS_END:
                    return
                yield event
        finally:
            await subscription.aclose()


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def event_bus():
    return InterruptibleEventBus()


@pytest.fixture
def login_session_id(owner, settings, clock):
    return decode_bearer_token(settings, owner.bearer_token, clock.now)


async def wait_until_subscribed(dispatcher):
    while not dispatcher.is_subscribed:
        await asyncio.sleep(0)


@asynccontextmanager
async def run_dispatcher(runtime):
    dispatcher = EventDispatcher(runtime, resubscribe_delay_seconds=0)
    task = asyncio.create_task(dispatcher.forward_events())
    await wait_until_subscribed(dispatcher)
    try:
        yield dispatcher
    finally:
        task.cancel()
        await asyncio.wait([task])


async def test_one_statement_serves_1000_connections(
    runtime, event_bus, login_session_id, schedule_event
):
    async with run_dispatcher(runtime) as dispatcher:
        with record_statements(runtime.engine) as statements, ExitStack() as stack:
            connections = [
                stack.enter_context(dispatcher.open_connection(login_session_id))
                for _ in range(1000)
            ]
            event_bus.publish_event(schedule_event)
            for connection in connections:
                await connection.frames.get()

    assert len(statements) == 1


async def test_slow_client_is_closed_without_blocking_another(
    runtime, event_bus, login_session_id, schedule_event
):
    async with run_dispatcher(runtime) as dispatcher:
        with (
            dispatcher.open_connection(login_session_id) as slow_connection,
            dispatcher.open_connection(login_session_id) as connection,
        ):
            for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
                event_bus.publish_event(schedule_event)
                await connection.frames.get()

    assert slow_connection.close_requested.is_set()
    assert not connection.close_requested.is_set()


@pytest.mark.parametrize("interruption", [BUS_FAILURE, BUS_END], ids=["raises", "ends"])
async def test_client_reconnects_and_receives_events_after_subscription_is_lost(
    runtime, event_bus, login_session_id, schedule_event, interruption
):
    async with run_dispatcher(runtime) as dispatcher:
        with dispatcher.open_connection(login_session_id) as connection:
            event_bus.publish_event(interruption)
            await connection.close_requested.wait()
        await wait_until_subscribed(dispatcher)

        with dispatcher.open_connection(login_session_id) as connection:
            event_bus.publish_event(schedule_event)

            assert schedule_event.group_id in await connection.frames.get()
