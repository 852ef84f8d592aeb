from dataclasses import replace
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from limits.storage import RedisStorage

from evencall.bootstrap.application import create_app
from evencall.infrastructure.adapters.redis_event_bus import RedisEventBus
from evencall.infrastructure.errors import RateLimitError
from evencall.infrastructure.events import Event, EventType
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit
from evencall.infrastructure.runtime import Runtime
from tests.support.factories import UserClient


@pytest.fixture
def stopped_redis_url(tmp_path):
    return f"unix://{tmp_path}/redis.sock"


def test_rolled_back_transaction_publishes_no_event(runtime, event_bus):
    with pytest.raises(LookupError), runtime.begin_transaction() as transaction:
        transaction.publish_event(Event(type=EventType.GROUP_CHANGED, group_id=None))
        raise LookupError

    assert event_bus.events == []


def test_write_succeeds_while_event_bus_is_unavailable(
    owner, settings, adapters, stopped_redis_url
):
    app = create_app(
        settings, replace(adapters, event_bus=RedisEventBus(stopped_redis_url, "test"))
    )
    user = UserClient(TestClient(app), owner.email)

    response = user.send("POST", "/groups", {"name": "Cardiology", "timeZone": "America/Chicago"})

    assert response.status_code == 201


def test_rate_limit_applies_while_redis_is_unavailable(settings, adapters, stopped_redis_url):
    storage = RedisStorage(f"redis+{stopped_redis_url}", wrap_exceptions=True)
    runtime = Runtime(settings, replace(adapters, rate_limit_storage=storage))
    enforce_rate_limit(runtime, RateLimit.MESSAGES_PER_MEMBER, "member", cost=60)

    with pytest.raises(RateLimitError):
        enforce_rate_limit(runtime, RateLimit.MESSAGES_PER_MEMBER, "member")


def test_rate_limit_skips_redis_after_failure(settings, adapters, stopped_redis_url):
    storage = Mock(
        wraps=RedisStorage(f"redis+{stopped_redis_url}", wrap_exceptions=True), spec=RedisStorage
    )
    runtime = Runtime(settings, replace(adapters, rate_limit_storage=storage))

    for _ in range(3):
        enforce_rate_limit(runtime, RateLimit.MESSAGES_PER_MEMBER, "member")

    assert len(storage.method_calls) == 1
