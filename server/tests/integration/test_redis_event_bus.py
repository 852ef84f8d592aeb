import asyncio
import shutil
import signal

import pytest
import redis

from dev_server.processes import wait_until
from dev_server.temporary_servers import create_redis_process
from evencall.infrastructure.adapters.redis_event_bus import EventLostError, RedisEventBus
from evencall.infrastructure.events import Event, EventType

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="Redis is not installed")

EVENT = Event(type=EventType.GROUP_CHANGED, group_id=None)


@pytest.fixture
def redis_process(tmp_path):
    process = create_redis_process(tmp_path)
    process.start_process()
    wait_until(process.is_ready)
    yield process
    process.kill_process()


async def consume_events(event_bus):
    async for _ in event_bus.subscribe_to_events(on_subscribed=lambda: None):
        pass


def fail_one_publish(redis_process, event_bus):
    client = redis.Redis("127.0.0.1", redis_process.port)
    wait_until(lambda: client.pubsub_numsub("test:events") == [(b"test:events", 2)])
    redis_process.send_signal(signal.SIGSTOP)
    with pytest.raises(redis.TimeoutError):
        event_bus.publish_event(EVENT)
    redis_process.send_signal(signal.SIGCONT)
    # Wakes the subscriptions before their next PING.
    event_bus.publish_event(EVENT)


def test_failed_publish_ends_subscription_of_every_process(redis_process):
    redis_url = f"redis://127.0.0.1:{redis_process.port}"
    event_buses = [RedisEventBus(redis_url, "test") for _ in range(2)]

    async def collect_subscription_errors():
        subscriptions = asyncio.gather(*map(consume_events, event_buses), return_exceptions=True)
        await asyncio.to_thread(fail_one_publish, redis_process, event_buses[0])
        return await asyncio.wait_for(subscriptions, timeout=60)

    errors = asyncio.run(collect_subscription_errors())

    assert [type(error) for error in errors] == [EventLostError, EventLostError]
