from random import Random

import pytest

from tests.support.history import list_change_sets

LATER_HAND_OFF = {"name": "Cardiology", "timeZone": "America/Chicago", "shiftStart": "17:30"}
WEEK = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
SATURDAY_SHIFT = {"days": ["sat"], "startTime": "07:00", "endTime": "07:00"}


def send_preview(group, /, **body):
    return group.owner.send("POST", f"{group.path}/settings-preview", body)


def fetch_preview(group, /, **body):
    return send_preview(group, **body).json()["preview"]


def list_effects(preview):
    return [(item["kind"], item["slotCount"], item["firstDate"]) for item in preview["effects"]]


def test_default_date_changes_nothing_that_was_worked(group, ben_id):
    group.assign_days(dict.fromkeys(["2027-01-14", "2027-01-15", "2027-02-01"], ben_id))
    group.mark_complete("2027-02")

    assert fetch_preview(group, group=LATER_HAND_OFF) == {
        "effectiveDate": "2027-01-16",
        "effects": [
            {
                "kind": "hours_changed",
                "slotCount": 2,
                "firstDate": "2027-01-15",
                "lastDate": "2027-02-01",
            }
        ],
        "workedCallCount": 0,
        "completeMonths": ["2027-02"],
        "changesOnCallNow": False,
    }


def test_default_date_keeps_worked_hours_for_random_changes(group, ben_id, clock):
    random = Random(1)
    night_id = group.add_position("Night")
    group.set_pattern(night_id, shifts=[{"days": WEEK, "startTime": "19:00", "endTime": "07:00"}])
    for position_id in (group.position_id, night_id):
        members = [ben_id, group.owner_member_id]
        group.assign_days({f"2027-01-{d}": members[d % 2] for d in range(10, 25)}, position_id)

    for _ in range(60):
        clock.advance_time(minutes=47)
        start, end = (f"{random.randrange(24):02}:30" for _ in range(2))
        zone = random.choice(["America/Chicago", "America/Los_Angeles", "Europe/London"])
        shift = {"days": random.sample(WEEK, 6), "startTime": start, "endTime": end}
        bodies = [
            {"group": LATER_HAND_OFF | {"timeZone": zone, "shiftStart": start}},
            {"position": {"shifts": [shift]}, "positionId": night_id},
            {"position": {"shifts": [shift | {"days": WEEK}]}, "positionId": night_id},
        ]
        body = random.choice(bodies)

        preview = fetch_preview(group, **body)

        assert (preview["workedCallCount"], preview["changesOnCallNow"]) == (0, False), body


def test_earlier_date_reports_worked_calls_and_new_member_on_call(group, ben_id):
    group.assign_days({"2027-01-14": group.owner_member_id, "2027-01-15": ben_id})

    preview = fetch_preview(group, group=LATER_HAND_OFF, effectiveDate="2027-01-01")

    assert (preview["workedCallCount"], preview["changesOnCallNow"]) == (2, True)


def test_rules_preview_lists_moved_holiday(group, ben_id):
    group.assign_days(dict.fromkeys(["2027-07-04", "2027-07-05"], ben_id))

    preview = fetch_preview(group, rules={"usesObservedHolidays": True})

    assert list_effects(preview) == [
        ("holiday_added", 1, "2027-07-05"),
        ("holiday_removed", 1, "2027-07-04"),
    ]


@pytest.mark.parametrize(
    ("pattern", "expected"),
    [
        ({"shifts": [SATURDAY_SHIFT]}, ("call_removed", 1, "2027-02-05")),
        ({"blocks": [{"days": ["sat", "sun"]}]}, ("block_changed", 1, "2027-02-06")),
        ({"points": {"fri": 2}}, ("points_changed", 1, "2027-02-05")),
    ],
)
def test_position_preview_lists_effect(group, ben_id, pattern, expected):
    group.assign_days(dict.fromkeys(["2027-02-05", "2027-02-06"], ben_id))

    preview = fetch_preview(group, position=pattern, positionId=group.position_id)

    assert list_effects(preview) == [expected]


def test_position_preview_counts_new_open_slots_among_scheduled_dates(group, ben_id):
    group.set_pattern(shifts=[SATURDAY_SHIFT])
    group.assign_days(dict.fromkeys(["2027-02-06", "2027-02-13"], ben_id))

    preview = fetch_preview(group, position={"shifts": []}, positionId=group.position_id)

    assert list_effects(preview) == [("slot_added", 6, "2027-02-07")]


def test_preview_is_null_without_dated_change(group):
    assert fetch_preview(group, rules={"minRestHours": 10, "usesObservedHolidays": False}) is None


def test_preview_records_no_change(group):
    send_preview(group, group=LATER_HAND_OFF)

    assert list_change_sets(group) == []


@pytest.mark.parametrize("body", [{}, {"position": {}}, {"group": LATER_HAND_OFF, "rules": {}}])
def test_preview_requires_one_subject(group, body):
    assert send_preview(group, **body).status_code == 422


def test_save_accepts_hash_of_current_preview(group, ben_id, update_details):
    group.assign_days({"2027-02-01": ben_id})
    preview_hash = send_preview(group, group=LATER_HAND_OFF).json()["previewHash"]

    assert update_details(shiftStart="17:30", previewHash=preview_hash).is_success


def test_save_refuses_to_remove_call_that_preview_did_not_show(group, ben_id, update_position):
    pattern = {"shifts": [SATURDAY_SHIFT]}
    preview = send_preview(group, position=pattern, positionId=group.position_id).json()
    group.assign_days({"2027-02-05": ben_id})

    response = update_position(**pattern, previewHash=preview["previewHash"])

    assert response.json()["code"] == "settings_preview_stale"
    assert group.get_assignees("2027-02") == {"2027-02-05": ben_id}
