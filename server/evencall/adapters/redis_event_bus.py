from collections.abc import AsyncIterator

import redis
import redis.asyncio
from redis.backoff import NoBackoff
from redis.retry import Retry

from evencall.events.schemas import Event

REDIS_TIMEOUT_SECONDS = 1
PING_INTERVAL_SECONDS = 15


class RedisEventBus:
    """Carries events between processes. Redis stores none, so a subscriber can miss some."""

    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self._redis_url = redis_url
        # Pub/sub ignores the database number, so deployments that share a Redis need a prefix.
        self._channel = f"{key_prefix}:events"
        self._publisher = redis.Redis.from_url(
            redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=Retry(NoBackoff(), 0),
        )

    def publish_event(self, event: Event) -> None:
        self._publisher.publish(self._channel, event.model_dump_json())

    async def subscribe_to_events(self) -> AsyncIterator[Event]:
        """Raise when the connection is lost, which tells the caller that it may miss events."""
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=redis.asyncio.retry.Retry(NoBackoff(), 0),
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            while True:
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    await subscription.ping()
                    message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    raise redis.TimeoutError(f"no reply to PING in {PING_INTERVAL_SECONDS} s")
                if message["type"] == "message":
                    yield Event.model_validate_json(message["data"])
