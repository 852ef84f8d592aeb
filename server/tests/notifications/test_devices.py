from uuid import uuid4

import pytest
from sqlalchemy import delete

from evencall.domain.notices import NoticeKind
from evencall.features.notifications.content import NOTICE_DEFINITIONS
from evencall.features.notifications.jobs import process_stale_notices
from evencall.models.login_session import LoginSession
from tests.support.concurrency import send_during_write
from tests.support.factories import UserClient
from tests.support.notices import list_pending_notices, notify_members, register_device
from tests.support.sockets import open_event_socket


def test_open_socket_receives_notice_event(group, member):
    with open_event_socket(member.user) as socket:
        notify_members(group, member)

        assert socket.receive_json()["type"] == "notice_created"


@pytest.mark.parametrize(
    "kind", [kind for kind, item in NOTICE_DEFINITIONS.items() if "{month}" in item.body_template]
)
def test_body_names_month(group, member, kind):
    notify_members(group, member, kind=kind)

    assert "March" in list_pending_notices(member.user)[0]["body"]


def test_body_omits_missing_month(group, member):
    notify_members(group, member, kind=NoticeKind.TIME_OFF_APPROVED, month=None)

    assert list_pending_notices(member.user)[0]["body"] == "Your Time Out request was approved"


def test_acknowledgement_removes_notice_from_that_device_only(client, group, member):
    second_device = UserClient(client, member.user.email)
    register_device(second_device)
    notify_members(group, member)
    [notice] = list_pending_notices(member.user)

    member.user.fetch_json("DELETE", f"/me/notices/{notice['id']}")

    assert list_pending_notices(member.user) == []
    assert list_pending_notices(second_device) == [notice]


def test_repeated_notice_replaces_earlier_one(group, member, clock):
    for kind in (NoticeKind.MONTH_COMPLETED, NoticeKind.MONTH_UNLOCKED, NoticeKind.MONTH_COMPLETED):
        clock.advance_time(minutes=1)
        notify_members(group, member, kind=kind)

    kinds = [notice["kind"] for notice in list_pending_notices(member.user)]

    assert kinds == ["month_unlocked", "month_completed"]


def test_repeated_registration_keeps_pending_notices(group, member):
    notify_members(group, member)

    register_device(member.user)

    assert len(list_pending_notices(member.user)) == 1


def test_registration_replaces_previous_user_of_installation(client, owner):
    installation_id = str(uuid4())
    register_device(owner, installation_id)

    register_device(UserClient(client), installation_id)

    assert not owner.fetch_json("GET", "/me/notices")["isDeviceRegistered"]


def test_notice_sent_while_signed_out_is_not_delivered(client, group, member):
    installation_id = str(uuid4())
    register_device(member.user, installation_id)
    member.user.fetch_json("DELETE", "/auth/session")
    notify_members(group, member)

    user = UserClient(client, member.user.email)
    register_device(user, installation_id)

    assert list_pending_notices(user) == []


def test_notice_expires_after_14_days(group, member, runtime, clock):
    notify_members(group, member)

    clock.advance_time(days=14, seconds=1)
    process_stale_notices(runtime)

    assert list_pending_notices(member.user) == []


def test_registration_during_sign_out_returns_401(runtime, owner):
    body = {"installationId": str(uuid4()), "platform": "ios"}

    response = send_during_write(
        runtime,
        lambda transaction: transaction.session.execute(delete(LoginSession)),
        lambda: owner.send("PUT", "/me/device", body),
    )

    assert response.status_code == 401
