from uuid import uuid4

import pytest
from sqlalchemy import text

from evencall.features.messages.service import PAGE_SIZE
from evencall.infrastructure.rate_limits import RateLimit, enforce_rate_limit
from evencall.models.message import Message
from tests.support.concurrency import run_concurrently
from tests.support.factories import GroupFixture
from tests.support.sockets import open_event_socket


@pytest.fixture
def colleague(group):
    return group.add_signed_in_member()


def send_message(user, group, body="Who has Friday?", idempotency_key=None):
    payload = {"body": body, "idempotencyKey": idempotency_key or str(uuid4())}
    return user.send("POST", f"{group.path}/messages", payload)


def insert_messages(group, message_count):
    """Store messages from the owner whose bodies are their indexes."""
    with group.open_context() as context:
        context.session.add_all(
            Message(
                group_id=group.id,
                sender_member_id=group.owner_member_id,
                idempotency_key=str(uuid4()),
                body=str(index),
                sent_at=context.now,
            )
            for index in range(message_count)
        )


def fetch_page(group, **params):
    return group.owner.fetch_json("GET", f"{group.path}/messages", params=params)


def list_bodies(page):
    return [message["body"] for message in page["messages"]]


def get_unread_count(user, group):
    return user.fetch_json("GET", f"{group.path}/messages/unread-count")["unreadCount"]


def mark_as_read(user, group, message_id):
    return user.send("PUT", f"{group.path}/messages/read-marker", {"messageId": message_id})


def test_thread_lists_messages_newest_first(group, owner, colleague):
    send_message(owner, group, "Who has Friday?")
    send_message(colleague.user, group, " I do.\nUntil 7. 👍 ")

    assert list_bodies(fetch_page(group)) == ["I do.\nUntil 7. 👍", "Who has Friday?"]


def test_thread_excludes_messages_of_another_group(group, owner):
    send_message(owner, GroupFixture(owner))

    assert list_bodies(fetch_page(group)) == []


def test_new_message_does_not_shift_older_page(group, owner):
    insert_messages(group, PAGE_SIZE + 2)
    cursor = fetch_page(group)["nextCursor"]
    send_message(owner, group)

    assert list_bodies(fetch_page(group, before=cursor)) == ["1", "0"]


def test_full_last_page_has_no_cursor(group):
    insert_messages(group, PAGE_SIZE)

    assert fetch_page(group)["nextCursor"] is None


@pytest.mark.parametrize("before", [0, 2**63, "latest"])
def test_invalid_cursor_returns_422(group, owner, before):
    response = owner.send("GET", f"{group.path}/messages", params={"before": before})

    assert response.status_code == 422


def test_body_of_1000_characters_is_accepted(group, owner):
    assert send_message(owner, group, "🩺" * 1000).status_code == 201


@pytest.mark.parametrize("body", ["", " \n ", "a" * 1001, "a\x00"], ids=len)
def test_invalid_body_returns_422(group, owner, body):
    assert send_message(owner, group, body).status_code == 422


def test_concurrent_sends_with_one_key_store_one_message(group, owner):
    idempotency_key = str(uuid4())

    def send_with_key():
        return send_message(owner, group, idempotency_key=idempotency_key).json()

    responses = run_concurrently(send_with_key, send_with_key)

    assert responses == fetch_page(group)["messages"] * 2


def test_send_above_rate_limit_returns_429(group, owner, runtime):
    enforce_rate_limit(runtime, RateLimit.MESSAGES_PER_MEMBER, group.owner_member_id, cost=60)

    assert send_message(owner, group).status_code == 429


def test_body_is_encrypted_at_rest(group, owner):
    send_message(owner, group, "Who has Friday?")

    with group.open_context() as context:
        assert "Friday" not in context.session.scalar(text("SELECT body FROM messages"))


def test_member_receives_event_without_body(group, owner, colleague):
    with open_event_socket(colleague.user) as socket:
        send_message(owner, group)

        assert socket.receive_json() == {"type": "message_created", "groupId": group.id, "data": {}}


def test_notice_goes_to_other_members_without_sender_or_body(group, owner, colleague, push_service):
    send_message(owner, group)

    assert push_service.messages == [([colleague.user.user_id], "Cardiology", "New message")]


def test_unread_count_excludes_own_messages(group, owner, colleague):
    send_message(owner, group)
    send_message(colleague.user, group)

    assert get_unread_count(owner, group) == 1


def test_unread_count_is_capped_at_99(group, colleague):
    insert_messages(group, 120)

    assert get_unread_count(colleague.user, group) == 99


def test_unread_count_starts_after_read_marker(group, owner, colleague):
    message_id = send_message(owner, group).json()["id"]
    send_message(owner, group)

    mark_as_read(colleague.user, group, message_id)

    assert get_unread_count(colleague.user, group) == 1


def test_read_marker_never_moves_back(group, owner, colleague):
    older_id, newer_id = (send_message(owner, group).json()["id"] for _ in range(2))

    mark_as_read(colleague.user, group, newer_id)
    mark_as_read(colleague.user, group, older_id)

    assert get_unread_count(colleague.user, group) == 0


def test_read_marker_returns_404_for_message_of_another_group(group, owner):
    message_id = send_message(owner, GroupFixture(owner)).json()["id"]

    assert mark_as_read(owner, group, message_id).status_code == 404
