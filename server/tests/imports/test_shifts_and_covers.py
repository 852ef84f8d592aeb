"""The group hands off at 07:00. The clock is at noon on 2027-01-15."""

import pytest

from tests.support.imports import apply_import, fetch_preview, undo_import, upload_file, upload_rows

DAY = "2027-02-01"
WEEKNIGHTS = [{"days": ["mon", "tue", "wed", "thu"], "startTime": "17:00", "endTime": "07:00"}]


def fetch_call(group):
    month = group.owner.fetch_json("GET", f"{group.path}/assignments", params={"month": DAY[:7]})
    return month["days"][0]["assignments"][0]


def list_segment_member_ids(group):
    return [segment["memberId"] for segment in fetch_call(group)["segments"]]


def list_skips(preview):
    return [(skip["reason"], slot["date"]) for skip in preview["skips"] for slot in skip["slots"]]


def test_call_on_date_without_slot_is_listed(group):
    group.set_pattern(shifts=WEEKNIGHTS)

    preview = fetch_preview(group, upload_rows(group, [(DAY, "Okafor"), ("2027-02-06", "Okafor")]))

    assert (preview["writeCount"], list_skips(preview)) == (1, [("no_slot", "2027-02-06")])


def test_open_dates_are_those_with_slot_and_no_name(group):
    group.set_pattern(shifts=WEEKNIGHTS)
    path = upload_rows(group, [("2027-02-03", "Okafor"), ("2027-02-08", "Okafor")])

    assert [slot["date"] for slot in fetch_preview(group, path)["openSlots"]] == ["2027-02-04"]


@pytest.mark.parametrize(
    "cell", ["Okafor\nLindqvist (from 12:00)", "Okafor until noon / Lindqvist from noon"]
)
def test_name_with_time_covers_holder(group, ben_id, cell):
    path = upload_rows(group, [(DAY, cell)])

    [addition] = fetch_preview(group, path)["additions"]
    apply_import(group, path)

    assert addition["covers"] == [{"memberId": ben_id, "startTime": "12:00", "endTime": None}]
    assert fetch_call(group)["memberId"] == group.owner_member_id
    assert list_segment_member_ids(group) == [group.owner_member_id, ben_id]


def test_cover_alone_leaves_earlier_hours_open_and_lists_them(group, ben_id):
    path = upload_rows(group, [(DAY, "Lindqvist from 5:00pm")])

    open_slot_count = fetch_preview(group, path)["openSlotCount"]
    apply_import(group, path)

    assert (open_slot_count, list_segment_member_ids(group)) == (1, [None, ben_id])


def test_cover_alone_keeps_stored_holder(group, ben_id):
    group.assign_days({DAY: group.owner_member_id})
    path = upload_rows(group, [(DAY, "Lindqvist (from 02:00)")])

    apply_import(group, path, overwritesAssigned=True)

    assert list_segment_member_ids(group) == [group.owner_member_id, ben_id]


def test_call_with_time_outside_shift_is_omitted(group, ben_id):
    group.set_pattern(shifts=WEEKNIGHTS)

    preview = fetch_preview(group, upload_rows(group, [(DAY, "Okafor\nLindqvist (from 12:00)")]))

    assert (preview["writeCount"], list_skips(preview)) == (0, [("cover_outside_shift", DAY)])


def test_same_holder_without_cover_keeps_stored_cover(group, ben_id):
    group.assign_days({DAY: group.owner_member_id})
    group.add_cover(DAY, ben_id)

    preview = fetch_preview(group, upload_rows(group, [(DAY, "Okafor")]), overwritesAssigned=True)

    assert (preview["unchangedCount"], preview["writeCount"]) == (1, 0)


def test_overwritten_call_loses_its_cover_until_undo(group, ben_id):
    carmen_id = group.add_member("Carmen Ruiz")
    group.assign_days({DAY: group.owner_member_id})
    group.add_cover(DAY, ben_id)
    path = upload_rows(group, [(DAY, "Ruiz")])

    [overwrite] = fetch_preview(group, path)["overwrites"]
    result = apply_import(group, path, overwritesAssigned=True)
    imported_ids = list_segment_member_ids(group)
    undo_import(group, result)

    assert (overwrite["removedCoverCount"], imported_ids) == (1, [carmen_id])
    assert list_segment_member_ids(group) == [ben_id]


def test_times_of_task_suggest_its_shifts(group):
    rows = [
        f"2027-02-{day:02},Okafor,Night,1700,0700\n"
        if day % 7
        else f"2027-02-{day:02},AO,Night,7,7\n"
        for day in (1, 2, 7, 8, 9, 14, 15)
    ]
    path = upload_file(group, ("Date,Name,Task,Start,End\n" + "".join(rows)).encode())

    [task] = fetch_preview(group, path)["tasks"]

    assert task["shifts"] == [
        {"days": ["mon", "tue"], "startTime": "17:00", "endTime": "07:00"},
        {"days": ["sun"], "startTime": "07:00", "endTime": "07:00"},
    ]
