import pytest
from sqlalchemy import select

from evencall.models.history import ChangeSet
from evencall.models.notice import Notice
from evencall.models.schedule import MonthSchedule
from tests.support.schedules import fetch_month, send_assignment, send_month_action


def list_rows(group, query):
    with group.open_context() as context:
        return [tuple(row) for row in context.session.execute(query)]


def test_complete_changes_the_status_of_only_that_month(group):
    send_month_action(group, "2027-03", "complete")

    assert fetch_month(group, "2027-03")["status"] == "complete"
    assert fetch_month(group, "2027-04")["status"] == "draft"


def test_complete_stores_who_locked_the_month_and_when(group, editor, clock):
    send_month_action(group, "2027-03", "complete", editor.user)

    query = select(MonthSchedule.locked_by_member_id, MonthSchedule.locked_at)
    assert list_rows(group, query) == [(editor.id, clock.now)]


@pytest.mark.parametrize("notice_kind", ["month_completed", "month_unlocked"])
def test_complete_and_unlock_notify_every_member_with_access(group, notice_kind):
    viewer = group.add_signed_in_member()
    group.add_member("No Account")

    send_month_action(group, "2027-03", "complete")
    send_month_action(group, "2027-03", "unlock")

    assert group.list_notified_member_ids(notice_kind) == {group.owner_member_id, viewer.id}


def test_complete_and_unlock_are_recorded_in_the_history(group):
    send_month_action(group, "2027-03", "complete")
    send_month_action(group, "2027-03", "unlock")

    query = select(ChangeSet.kind, ChangeSet.month).order_by(ChangeSet.id)
    assert list_rows(group, query) == [("lock", "2027-03"), ("unlock", "2027-03")]


def test_repeated_complete_sends_one_notice(group):
    send_month_action(group, "2027-03", "complete")
    send_month_action(group, "2027-03", "complete")

    assert list_rows(group, select(Notice.kind)) == [("month_completed",)]


def test_unlock_of_a_draft_month_sends_no_notice(group):
    send_month_action(group, "2027-03", "unlock")

    assert list_rows(group, select(Notice.kind)) == []


def test_unlocked_month_accepts_edits(group, ben_id):
    group.mark_complete("2027-03")

    send_month_action(group, "2027-03", "unlock")

    assert send_assignment(group, "2027-03-10", ben_id).status_code == 204


def test_unlock_returns_403_for_schedule_editor(group, editor):
    group.mark_complete("2027-03")

    assert send_month_action(group, "2027-03", "unlock", editor.user).status_code == 403


def complete_months(group, *months):
    return group.owner.fetch_json("POST", f"{group.path}/months/complete", {"months": months})


def test_completing_a_quarter_sends_one_notice_and_one_email(group, mailer):
    result = complete_months(group, "2027-04", "2027-05", "2027-06")

    assert result["completedMonths"] == ["2027-04", "2027-05", "2027-06"]
    assert list_rows(group, select(Notice.kind, Notice.month)) == [("months_completed", "2027-04")]
    assert len(mailer.messages) == 1


def test_completing_several_months_omits_those_already_complete(group):
    group.mark_complete("2027-04")

    assert complete_months(group, "2027-04", "2027-05")["completedMonths"] == ["2027-05"]
    assert list_rows(group, select(Notice.kind, Notice.month)) == [("month_completed", "2027-05")]


def test_completion_lists_the_members_without_an_account(group, ben_id):
    group.add_signed_in_member()

    assert complete_months(group, "2027-04")["unreachedMemberIds"] == [ben_id]
