import asyncio

import pytest
from fastapi import WebSocket, status

from evencall.features.events.routes import receive_bearer_token
from tests.support.factories import UserClient
from tests.support.sockets import open_event_socket, receive_events


@pytest.fixture
def socket(client):
    with client.websocket_connect("wss://evencall.test/events") as unauthenticated_socket:
        yield unauthenticated_socket


def test_member_receives_event_of_committed_write(group, owner):
    with open_event_socket(owner) as socket:
        group.assign_days({"2027-03-01": group.owner_member_id})

        assert socket.receive_json() == {
            "type": "schedule_changed",
            "groupId": group.id,
            "data": {},
        }


def test_non_member_receives_no_event(client, event_bus, schedule_event):
    non_member = UserClient(client)
    with open_event_socket(non_member) as socket:
        event_bus.publish_event(schedule_event)

        assert receive_events(non_member, socket) == []


def test_user_who_joins_after_connecting_receives_events(client, group, event_bus, schedule_event):
    user = UserClient(client)
    with open_event_socket(user) as socket:
        group.add_signed_in_member(user=user)
        event_bus.publish_event(schedule_event)

        assert receive_events(user, socket)[-1]["type"] == "schedule_changed"


def test_event_with_recipients_skips_other_members(group, owner, event_bus, schedule_event):
    schedule_event.recipient_user_ids = [group.add_signed_in_member().user.user_id]
    with open_event_socket(owner) as socket:
        event_bus.publish_event(schedule_event)

        assert receive_events(owner, socket) == []


def test_socket_receives_no_event_after_sign_out(group, owner, event_bus, schedule_event):
    user = group.add_signed_in_member().user
    with open_event_socket(user) as socket, open_event_socket(owner) as owner_socket:
        user.fetch_json("DELETE", "/auth/session")
        event_bus.publish_event(schedule_event)
        receive_events(owner, owner_socket)
        socket.send_json({"type": "ping"})

        assert socket.receive_json() == {"type": "pong"}


def test_open_socket_holds_no_database_connection(owner, runtime):
    with open_event_socket(owner):
        assert runtime.engine.pool.checkedout() == 0


@pytest.mark.parametrize(
    "frame", ["", "[]", '{"type":"ping"}', '{"type":"authenticate","bearerToken":"invalid"}']
)
def test_invalid_first_frame_closes_socket(socket, frame):
    socket.send_text(frame)

    assert socket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


def test_binary_first_frame_closes_socket(socket):
    socket.send_bytes(b"\x00")

    assert socket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


def test_revoked_token_closes_socket(socket, owner):
    owner.fetch_json("DELETE", "/auth/session")

    socket.send_json({"type": "authenticate", "bearerToken": owner.bearer_token})

    assert socket.receive()["code"] == status.WS_1008_POLICY_VIOLATION


def test_receive_bearer_token_times_out_without_first_frame():
    messages = asyncio.Queue()
    websocket = WebSocket({"type": "websocket"}, receive=messages.get, send=messages.put)

    with pytest.raises(TimeoutError):
        asyncio.run(receive_bearer_token(websocket, timeout_seconds=0))
