import pytest

from tests.support.covers import DATE, DURING_SHIFT, create_cover, fetch_cover_options
from tests.support.schedules import list_conflict_kinds


def index_colleagues(choice):
    return {colleague["memberId"]: colleague for colleague in choice["colleagues"]}


def test_holder_can_ask_colleagues_with_an_account(group, holder, ben_id):
    options = fetch_cover_options(holder)

    assert options["assignment"] is None
    assert set(index_colleagues(options["request"])) == {group.owner_member_id}


def test_editor_can_assign_everyone_but_the_member_on_call(group, holder, editor, ben_id):
    options = fetch_cover_options(editor)

    assert options["request"] is None
    expected = {group.owner_member_id, editor.id, ben_id}
    assert set(index_colleagues(options["assignment"])) == expected


@pytest.mark.usefixtures("holder", "complete_month")
def test_editor_cannot_assign_a_locked_shift(editor):
    options = fetch_cover_options(editor)

    assert (options["isLocked"], options["assignment"]) == (True, None)


def test_hours_from_now_start_on_the_current_minute(holder, clock):
    clock.set_time(DURING_SHIFT)

    [hours] = fetch_cover_options(holder, startsNow=True)["request"]["hours"]

    assert (hours["startsAt"], hours["endTime"]) == ("2028-06-14T19:00:00Z", "07:00")


@pytest.mark.parametrize(("start_time", "expected"), [("11:00", "on_call"), ("21:00", "available")])
def test_colleague_status_follows_the_selected_hours(
    group, holder, colleague, start_time, expected
):
    clinic_id = group.add_position("Clinic")
    group.set_pattern(
        clinic_id, shifts=[{"days": ["wed"], "startTime": "08:00", "endTime": "12:00"}]
    )
    group.assign_days({DATE: colleague.id}, clinic_id)

    choice = fetch_cover_options(holder, startTime=start_time)["request"]

    assert index_colleagues(choice)[colleague.id]["status"] == expected


def test_cover_does_not_split_a_block(group, holder, colleague):
    group.set_block("wed", "thu")
    group.assign_days({"2028-06-15": holder.id})

    choice = fetch_cover_options(holder)["request"]

    assert list_conflict_kinds(index_colleagues(choice)[colleague.id]) == []


def test_actions_on_a_running_cover_depend_on_the_viewer(group, holder, colleague, editor, clock):
    create_cover(group, colleague.id)
    clock.set_time(DURING_SHIFT)

    covers = [fetch_cover_options(member)["covers"][0] for member in (editor, holder, colleague)]

    assert [cover["actions"] for cover in covers] == [["end", "remove"], ["end"], []]
