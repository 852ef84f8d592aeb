import asyncio
from collections.abc import AsyncIterator, Callable

from evencall.infrastructure.events import Event


class InProcessEventBus:
    def __init__(self) -> None:
        self._loop_by_queue: dict[asyncio.Queue[Event], asyncio.AbstractEventLoop] = {}

    def publish_event(self, event: Event) -> None:
        for queue, loop in list(self._loop_by_queue.items()):
            loop.call_soon_threadsafe(queue.put_nowait, event)

    async def subscribe_to_events(self, on_subscribed: Callable[[], None]) -> AsyncIterator[Event]:
        queue: asyncio.Queue[Event] = asyncio.Queue()
        self._loop_by_queue[queue] = asyncio.get_running_loop()
        on_subscribed()
        try:
            while True:
                yield await queue.get()
        finally:
            del self._loop_by_queue[queue]
