"""Connects to the WebSocket at /events."""

from contextlib import contextmanager

from evencall.infrastructure.events import Event, EventType

SENTINEL_DATA = {"isSentinel": True}


@contextmanager
def open_event_socket(user):
    with user.client.websocket_connect("wss://evencall.test/events") as socket:
        socket.send_json({"type": "authenticate", "bearerToken": user.bearer_token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_events(user, socket):
    """Return the events delivered so far. Delivery is ordered, so a sentinel marks their end."""
    user.runtime.adapters.event_bus.publish_event(
        Event(
            type=EventType.GROUP_CHANGED,
            group_id=None,
            recipient_user_ids=[user.user_id],
            data=SENTINEL_DATA,
        )
    )
    events = []
    while (event := socket.receive_json())["data"] != SENTINEL_DATA:
        events.append(event)
    return events
