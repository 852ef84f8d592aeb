import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import AsyncExitStack

import httpx
import pytest

from dev_server.processes import wait_until
from evencall.infrastructure.errors import ServiceUnavailableError
from evencall.infrastructure.write_limiter import WriteLimiter
from tests.support.concurrency import BLOCKED_LOCK_COUNT


def count_admitted_writes(keys, pool_size):
    """Start a write for each of `keys`, none of which finishes."""

    async def admit_writes():
        limiter, admitted_count = WriteLimiter(pool_size, timeout_seconds=0.01), 0
        async with AsyncExitStack() as stack:
            for key in keys:
                try:
                    await stack.enter_async_context(limiter.admit_write(key))
                except ServiceUnavailableError:
                    continue
                admitted_count += 1
        return admitted_count

    return asyncio.run(admit_writes())


@pytest.mark.parametrize(
    ("keys", "pool_size", "expected_count"),
    [("aaaa", 20, 2), ("aaaab", 20, 3), ("abcdef", 6, 3), ("ab", 1, 1)],
)
def test_limiter_admits_two_writes_a_key_and_half_the_pool(keys, pool_size, expected_count):
    assert count_admitted_writes(keys, pool_size) == expected_count


def test_writes_that_wait_for_lock_block_no_read_and_time_out(client, runtime, group, owner):
    public_path = httpx.URL(owner.fetch_json("GET", f"{group.path}/public-link")["url"]).path
    runtime.write_limiter = WriteLimiter(runtime.settings.database_pool_size, timeout_seconds=2)
    write_path, write_count = f"{group.path}/months/2027-03/complete", 50

    with ThreadPoolExecutor(write_count) as executor, group.open_context() as context:
        writes = [executor.submit(owner.send, "POST", write_path) for _ in range(write_count)]
        wait_until(lambda: context.session.scalar(BLOCKED_LOCK_COUNT))
        page_status = client.get(public_path).status_code
        is_any_write_waiting = not all(write.done() for write in writes)
        codes = {write.result().json()["code"] for write in writes}

    assert (page_status, is_any_write_waiting, codes) == (200, True, {"group_busy"})
