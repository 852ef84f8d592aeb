"""Limits the concurrent writes of one process, so that reads always find a thread and a connection.

A write that waits for a row lock holds both. One that waits here holds neither.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from weakref import WeakValueDictionary

from evencall.infrastructure.errors import ServiceUnavailableError

# One write holds the group's lock while the next one waits for it in PostgreSQL.
MAX_WRITE_COUNT_PER_KEY = 2
# Half of the 40 threads in which FastAPI runs routes.
MAX_WRITE_COUNT = 20
# With the database's lock_timeout, this stays below the app's request timeout of 15 seconds.
ADMISSION_TIMEOUT_SECONDS = 10


class WriteLimiter:
    def __init__(self, pool_size: int, timeout_seconds: float = ADMISSION_TIMEOUT_SECONDS) -> None:
        self._timeout_seconds = timeout_seconds
        self._process_semaphore = asyncio.Semaphore(min(MAX_WRITE_COUNT, (pool_size + 1) // 2))
        self._semaphore_by_key: WeakValueDictionary[str, asyncio.Semaphore] = WeakValueDictionary()

    @asynccontextmanager
    async def admit_write(self, key: str) -> AsyncIterator[None]:
        """Writes that take the same row lock share a `key`, and are admitted in arrival order."""
        key_semaphore = self._semaphore_by_key.setdefault(
            key, asyncio.Semaphore(MAX_WRITE_COUNT_PER_KEY)
        )
        async with AsyncExitStack() as stack:
            try:
                async with asyncio.timeout(self._timeout_seconds):
                    await stack.enter_async_context(key_semaphore)
                    await stack.enter_async_context(self._process_semaphore)
            except TimeoutError:
                detail = f"earlier writes did not finish in timeout_seconds={self._timeout_seconds}"
                raise ServiceUnavailableError("group_busy", detail) from None
            yield
