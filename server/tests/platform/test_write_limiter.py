import asyncio
from contextlib import AsyncExitStack

import pytest

from evencall.infrastructure.errors import ServiceUnavailableError
from evencall.infrastructure.write_limiter import WriteLimiter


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
