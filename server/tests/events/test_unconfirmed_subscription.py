import asyncio

import pytest
from fastapi import status

from tests.support.fakes import RecordingEventBus


class UnresponsiveEventBus(RecordingEventBus):
    async def subscribe_to_events(self, on_subscribed):
        yield await asyncio.Future()


@pytest.fixture
def event_bus():
    return UnresponsiveEventBus()


def test_socket_is_closed_while_subscription_is_unconfirmed(client, owner):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"type": "authenticate", "bearerToken": owner.bearer_token})

        assert socket.receive().get("code") == status.WS_1013_TRY_AGAIN_LATER
