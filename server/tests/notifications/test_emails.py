import pytest

from evencall.domain.notices import NoticeKind
from evencall.models.user import User
from tests.support.notices import notify_members


def test_unverified_address_receives_no_email(group, member, mailer):
    with group.open_context() as context:
        user = context.session.get(User, member.user.user_id)
        user.verified_email = user.verified_upn = None

    notify_members(group, member)

    assert mailer.messages == []


def test_message_notice_is_not_emailed(group, member, mailer):
    notify_members(group, member, kind=NoticeKind.MESSAGE_CREATED, month=None)

    assert mailer.messages == []


@pytest.mark.parametrize("outcome", ["approved", "declined", "changed"])
def test_time_off_decision_is_emailed(group, member, mailer, outcome):
    notify_members(group, member, kind=NoticeKind(f"time_off_{outcome}"))

    assert [message["To"] for message in mailer.messages] == [member.user.email]


@pytest.mark.parametrize("group_name", ["Heart\u2028Center", "=?utf-8?q?Heart=0ACenter?="])
def test_subject_stays_one_line_for_any_group_name(group, member, mailer, group_name):
    group.set_columns(name=group_name)

    notify_members(group, member)

    assert len(mailer.messages[0]["Subject"].splitlines()) == 1
