from datetime import date

import pytest
from sqlalchemy import select, update

from evencall.models.time_off import TimeOff
from tests.support.history import write_change_set
from tests.support.imports import apply_import, undo_import, upload_rows
from tests.support.notices import list_email_recipients

HEADER = ("Date", "Name", "Task")
CALL_ROW = ("2027-02-01", "Jane Doe", "Call")
VACATION_ROW = ("2027-02-08", "Jane Doe", "Vacation")


def import_new_member(group, *rows):
    names = [{"nameIndex": 0, "action": "add_member"}]
    return apply_import(group, upload_rows(group, rows, HEADER), names=names)


def get_member_ids(group):
    members = group.owner.fetch_json("GET", group.path)["members"]
    return {member["displayName"]: member["id"] for member in members}


def count_time_off(group):
    with group.open_context() as context:
        return len(context.session.scalars(select(TimeOff)).all())


def test_undo_removes_added_member_and_time_off(group):
    undo_import(group, import_new_member(group, CALL_ROW, VACATION_ROW))

    assert (list(get_member_ids(group)), count_time_off(group)) == (["Amara Okafor"], 0)


def test_import_of_only_time_off_can_be_undone(group):
    undo_import(group, import_new_member(group, VACATION_ROW))

    assert count_time_off(group) == 0


def test_member_with_later_call_stays(group):
    result = import_new_member(group, CALL_ROW)
    group.assign_days({"2027-03-01": get_member_ids(group)["Jane Doe"]})

    undo_import(group, result)

    assert "Jane Doe" in get_member_ids(group)


def test_member_whom_later_change_replaced_stays(group):
    result = import_new_member(group, CALL_ROW, ("2027-02-02", "Jane Doe", "Call"))
    group.assign_days({"2027-02-02": group.owner_member_id})

    undo_import(group, result)

    assert "Jane Doe" in get_member_ids(group)


def test_invited_member_stays(group):
    result = import_new_member(group, CALL_ROW)
    invite = {"emails": ["jane@example.org"], "memberId": get_member_ids(group)["Jane Doe"]}
    group.owner.fetch_json("POST", f"{group.path}/invites", invite)

    undo_import(group, result)

    assert "Jane Doe" in get_member_ids(group)


def test_edited_time_off_stays_with_its_member(group):
    result = import_new_member(group, CALL_ROW, VACATION_ROW)
    with group.open_context() as context:
        context.session.execute(update(TimeOff).values(end_date=date(2027, 2, 9)))

    undo_import(group, result)

    assert (count_time_off(group), "Jane Doe" in get_member_ids(group)) == (1, True)


@pytest.mark.parametrize(("day", "expected_count"), [("2027-02-08", 2), ("2027-01-08", 0)])
def test_member_is_notified_of_upcoming_time_off_and_of_its_undo(
    group, mailer, day, expected_count
):
    user = group.add_signed_in_member().user
    path = upload_rows(group, [(day, user.display_name, "Vacation")], HEADER)

    undo_import(group, apply_import(group, path))

    assert list_email_recipients(mailer) == [user.email] * expected_count


def test_second_undo_removes_member_whose_month_was_unlocked(group):
    result = import_new_member(group, CALL_ROW, ("2027-03-01", "Jane Doe", "Call"))
    group.mark_complete("2027-02")
    undo_import(group, result)
    group.owner.fetch_json("POST", f"{group.path}/months/2027-02/unlock")

    undo_import(group, result)

    assert "Jane Doe" not in get_member_ids(group)


def test_member_whom_rest_of_later_undo_restores_stays(group):
    result = import_new_member(group, CALL_ROW, ("2027-04-01", "Jane Doe", "Call"))
    updates = dict.fromkeys(["2027-02-01", "2027-03-01"], group.owner_member_id)
    autofill_path = write_change_set(group, "autofill", updates)
    group.mark_complete("2027-02")
    group.owner.fetch_json("POST", f"{autofill_path}/undo")

    undo_import(group, result)

    assert "Jane Doe" in get_member_ids(group)
