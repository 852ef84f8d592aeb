from collections.abc import AsyncIterator, Callable
from typing import Any

import redis
import redis.asyncio
from redis.asyncio.client import PubSub
from redis.backoff import NoBackoff
from redis.retry import Retry

from evencall.infrastructure.events import Event

REDIS_TIMEOUT_SECONDS = 1
PING_INTERVAL_SECONDS = 10
# Redis can stall for long enough to fail a publish and yet keep every subscriber connected.
# The process that failed sends this afterwards, which ends all subscriptions.
EVENT_LOST_MESSAGE = b"event_lost"


class EventLostError(Exception):
    pass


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
        self._has_lost_event = False

    def publish_event(self, event: Event) -> None:
        try:
            self._publisher.publish(self._channel, event.model_dump_json())
        except redis.RedisError:
            self._has_lost_event = True
            raise

    async def subscribe_to_events(self, on_subscribed: Callable[[], None]) -> AsyncIterator[Event]:
        """Raise when the connection or an event is lost, so that clients know to refetch."""
        client = redis.asyncio.Redis.from_url(
            self._redis_url,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            retry=redis.asyncio.retry.Retry(NoBackoff(), 0),
        )
        async with client, client.pubsub() as subscription:
            await subscription.subscribe(self._channel)
            while True:
                message = await _receive_message(subscription)
                if self._has_lost_event:
                    await client.publish(self._channel, EVENT_LOST_MESSAGE)
                    self._has_lost_event = False
                if message["data"] == EVENT_LOST_MESSAGE:
                    raise EventLostError(f"a process failed to publish to channel={self._channel}")
                if message["type"] == "subscribe":
                    on_subscribed()
                if message["type"] == "message":
                    yield Event.model_validate_json(message["data"])


async def _receive_message(subscription: PubSub) -> dict[str, Any]:
    """Return the next message, which on an idle channel is the reply to a PING."""
    message: dict[str, Any] | None = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        await subscription.ping()
        message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
    if message is None:
        raise redis.TimeoutError(f"no reply to PING in {PING_INTERVAL_SECONDS} s")
    return message
