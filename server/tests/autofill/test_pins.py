from collections import Counter
from uuid import uuid4

import pytest

from tests.support.autofill import (
    apply_autofill,
    get_position_proposal,
    preview_autofill,
    send_apply,
)


def build_pins(group, member_id_by_date):
    return [
        {"positionId": group.position_id, "date": day, "memberId": member_id}
        for day, member_id in member_id_by_date.items()
    ]


def test_other_days_are_filled_around_the_pins(group, member_ids):
    pinned = {f"2027-02-{day:02}": member_ids[1] for day in range(1, 15, 2)}

    apply_autofill(group, "2027-02", pins=build_pins(group, pinned))

    assignees = group.get_assignees("2027-02")
    assert pinned.items() <= assignees.items()
    assert set(Counter(assignees.values()).values()) == {7}


def test_pin_without_a_member_keeps_the_day_open(group, member_ids):
    run = apply_autofill(group, "2027-03", pins=build_pins(group, {"2027-03-10": None}))

    assert "2027-03-10" not in group.get_assignees("2027-03")
    assert (run["proposal"]["filledCount"], run["proposal"]["openCount"]) == (30, 1)


def test_pin_changes_an_assigned_day_and_counts_as_overwriting_it(group, member_ids):
    group.assign_days({"2027-03-10": member_ids[1]})

    run = apply_autofill(group, "2027-03", pins=build_pins(group, {"2027-03-10": member_ids[2]}))

    assert group.get_assignees("2027-03")["2027-03-10"] == member_ids[2]
    assert run["proposal"]["overwritten"]["manualCount"] == 1


def test_pinned_day_shows_its_conflicts(group, member_ids):
    group.add_time_off(member_ids[1], "2027-03-01", "2027-03-01")

    run = preview_autofill(group, "2027-03", pins=build_pins(group, {"2027-03-01": member_ids[1]}))

    day = get_position_proposal(run)["days"][0]
    assert (day["origin"], day["conflictKinds"]) == ("pinned", ["time_off"])


def test_pinned_day_takes_the_rest_of_its_block(group, member_ids):
    group.set_block("fri", "sat", "sun")

    apply_autofill(group, "2027-03", pins=build_pins(group, {"2027-03-06": member_ids[3]}))

    assignees = group.get_assignees("2027-03")
    assert {assignees[f"2027-03-0{day}"] for day in (5, 6, 7)} == {member_ids[3]}


def test_day_pinned_open_does_not_split_its_block(group, member_ids):
    group.set_block("fri", "sat", "sun")

    apply_autofill(group, "2027-03", pins=build_pins(group, {"2027-03-06": None}))

    assignees = group.get_assignees("2027-03")
    assert assignees["2027-03-05"] == assignees["2027-03-07"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"date": "2027-03-01"}, "invalid_input"),
        ({"date": "2027-02-10"}, "month_locked"),
        ({"date": "2027-01-15"}, "pin_not_allowed"),
        ({"memberId": str(uuid4())}, "member_not_found"),
        ({"positionId": str(uuid4())}, "position_not_found"),
    ],
)
def test_invalid_pin_is_refused(group, member_ids, fields, expected_code):
    group.assign_days({"2027-01-15": member_ids[0]})
    group.mark_complete("2027-02")
    [pin] = build_pins(group, {"2027-01-20": member_ids[1]})
    body = {"month": "2027-01", "monthCount": 2, "pins": [pin | fields]}

    assert group.owner.send("POST", f"{group.path}/autofill", body).json()["code"] == expected_code


def test_apply_returns_409_if_a_pinned_day_was_edited_after_the_preview(group, member_ids):
    run = preview_autofill(group, "2027-03", pins=build_pins(group, {"2027-03-10": member_ids[1]}))
    group.assign_days({"2027-03-10": member_ids[2]})

    assert send_apply(group, run).json()["code"] == "proposal_stale"
