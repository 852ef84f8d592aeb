import pytest

from evencall.domain.notices import NoticeKind
from tests.support.notices import (
    add_member_with_device,
    list_email_recipients,
    list_pending_notices,
    notify_members,
)


def set_switch(user, switch, is_enabled):
    user.fetch_json("PUT", f"/me/notice-settings/{switch}", {"isEnabled": is_enabled})


def test_every_switch_is_on_by_default(owner):
    assert owner.fetch_json("GET", "/me/notice-settings") == {
        "disabledSwitches": [],
        "emailAddress": owner.email,
    }


def test_settings_reflect_last_value_of_each_switch(owner):
    set_switch(owner, "swaps", False)
    set_switch(owner, "swaps", False)
    set_switch(owner, "messages", False)
    set_switch(owner, "messages", True)

    assert owner.fetch_json("GET", "/me/notice-settings")["disabledSwitches"] == ["swaps"]


@pytest.mark.parametrize(
    ("switch", "kind_prefixes"),
    [
        ("my_calls", ("calls_changed", "cover_changed", "settings_changed")),
        ("month_completed", ("month_completed", "months_completed")),
        ("month_unlocked", "month_unlocked"),
        ("cover_needed", ("cover_needed", "slot_open", "erasure_pending")),
        ("swaps", "swap_"),
        ("time_off", ("time_off_", "requests_")),
        ("membership", ("ownership_", "role_", "member_", "group_", "deleted_group_")),
        ("messages", "message_"),
    ],
)
def test_disabled_switch_suppresses_only_its_kinds(group, member, switch, kind_prefixes):
    set_switch(member.user, switch, False)

    for kind in NoticeKind:
        notify_members(group, member, kind=kind)

    received_kinds = {notice["kind"] for notice in list_pending_notices(member.user)}
    assert received_kinds == {kind for kind in NoticeKind if not kind.startswith(kind_prefixes)}


@pytest.mark.parametrize("switch", ["month_completed", "email"])
def test_disabled_switch_suppresses_only_that_users_email(group, member, mailer, switch):
    other_member = add_member_with_device(group)
    set_switch(member.user, switch, False)

    notify_members(group, member, other_member)

    assert list_email_recipients(mailer) == [other_member.user.email]


def test_disabled_email_switch_keeps_push(group, member):
    set_switch(member.user, "email", False)

    notify_members(group, member)

    assert len(list_pending_notices(member.user)) == 1
