from datetime import date

from tests.support.autofill import (
    add_colleagues,
    apply_autofill,
    get_month_proposal,
    get_position_proposal,
    get_previewed_assignees,
    preview_autofill,
)


def preview_position(group, month, **options):
    return get_position_proposal(preview_autofill(group, month, **options))


def explain_thanksgiving(group):
    [holiday] = preview_position(group, "2027-11")["holidays"]
    return holiday["memberId"], holiday["reason"], holiday["lastYear"]


def test_spread_is_even_for_equal_shares(group, member_ids):
    spread = preview_position(group, "2027-03")["spread"]

    assert spread == {"kind": "even", "minCallCount": 7, "maxCallCount": 8, "hasLaterMonth": True}


def test_spread_is_by_share_with_a_part_time_member(group):
    add_colleagues(group, 1)
    group.add_member("Hana Sato", call_share_percent=50)

    spread = preview_position(group, "2027-04")["spread"]

    assert spread == {
        "kind": "by_share",
        "minCallCount": 6,
        "maxCallCount": 12,
        "hasLaterMonth": True,
    }


def test_spread_is_uneven_when_time_off_prevents_a_fair_share(group, member_ids):
    group.add_time_off(member_ids[1], "2027-03-02", "2027-03-31")

    spread = preview_position(group, "2027-03")["spread"]

    assert spread == {
        "kind": "uneven",
        "minCallCount": 1,
        "maxCallCount": 10,
        "hasLaterMonth": True,
    }


def test_holiday_reason_is_oldest_with_the_last_year(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.assign_days({"2025-11-27": colleague_id, "2026-11-26": owner_id})

    assert explain_thanksgiving(group) == (colleague_id, "oldest", 2025)


def test_holiday_reason_is_kept_for_an_assigned_holiday(group, member_ids):
    group.assign_days({"2027-11-25": member_ids[2]})

    assert explain_thanksgiving(group) == (member_ids[2], "kept", None)


def test_holiday_reason_is_others_unavailable(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.assign_days({"2026-11-26": owner_id})
    group.add_time_off(colleague_id, "2027-11-25", "2027-11-25")

    assert explain_thanksgiving(group) == (owner_id, "others_unavailable", 2026)


def test_holiday_reason_is_others_at_cap(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    holiday_dates = ["2027-01-01", "2027-05-31", "2027-07-04", "2027-09-06"]
    group.assign_days({"2026-11-26": owner_id} | dict.fromkeys(holiday_dates, colleague_id))

    assert explain_thanksgiving(group) == (owner_id, "others_at_cap", 2026)


def test_holiday_reason_is_other_rules_at_the_consecutive_limit(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.assign_days(
        {"2026-11-26": owner_id, "2027-11-23": colleague_id, "2027-11-24": colleague_id}
    )

    assert explain_thanksgiving(group) == (owner_id, "other_rules", 2026)


def test_open_day_lists_the_conflicts_of_its_candidates(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    group.assign_days({"2027-03-08": owner_id, "2027-03-09": owner_id})
    group.add_time_off(colleague_id, "2027-03-10", "2027-03-10")

    day = preview_position(group, "2027-03")["days"][9]

    assert (day["memberId"], day["conflictKinds"]) == (None, ["time_off", "consecutive_limit"])


def test_every_day_is_open_if_nobody_takes_call(group):
    body = {"callShares": [{"startDate": None, "percent": 0}]}
    group.owner.fetch_json("PUT", f"{group.path}/members/{group.owner_member_id}/call-shares", body)

    run = preview_autofill(group, "2027-11")

    assert (run["engine"], get_previewed_assignees(run)) == ("model", {})


def test_kept_day_lists_time_off_entered_later(group, member_ids):
    group.assign_days({"2027-03-01": member_ids[1]})
    group.add_time_off(member_ids[1], "2027-03-01", "2027-03-01")

    day = preview_position(group, "2027-03")["days"][0]

    assert (day["origin"], day["conflictKinds"]) == ("kept", ["time_off"])


def test_members_outside_the_rotation_are_listed_with_reasons(group, member_ids):
    hire_id = group.add_member("Hana Sato", call_start_date=date(2027, 7, 1))
    fellow_id = group.add_member("Ivan Novak", position_ids=[])
    group.add_time_off(member_ids[1], "2027-03-01", "2027-03-31")

    assert get_month_proposal(preview_autofill(group, "2027-03"))["excludedMembers"] == [
        {"memberId": member_ids[1], "reason": "unavailable"},
        {"memberId": hire_id, "reason": "no_call_share"},
        {"memberId": fellow_id, "reason": "no_position"},
    ]


def test_preference_counts_cover_the_weekdays_of_members_with_a_ranking(group, member_ids):
    path = f"{group.path}/members/{member_ids[1]}/preferences"
    group.owner.fetch_json("PATCH", path, {"weekdayRank": [1, 7, 6, 5, 4, 2, 3]})

    position = preview_position(group, "2027-02")

    # Of the member's 7 calls, 2 are on a weekend, and February has 4 Mondays.
    assert (position["preferredDayCount"], position["rankedDayCount"]) == (4, 5)


def test_only_pending_time_off_in_the_month_is_listed(group, member_ids):
    group.add_time_off(member_ids[1], "2027-02-27", "2027-03-02", status="pending")
    group.add_time_off(member_ids[2], "2027-03-10", "2027-03-12")
    group.add_time_off(member_ids[3], "2027-04-01", "2027-04-02", status="pending")

    [request] = get_month_proposal(preview_autofill(group, "2027-03"))["pendingTimeOff"]

    assert (request["memberId"], request["endDate"]) == (member_ids[1], "2027-03-02")


def test_pending_repeating_entry_is_listed(group, member_ids):
    member = group.add_signed_in_member()
    body = {"type": "no_call", "startDate": "2027-01-15", "endDate": None, "days": ["wed"]}
    member.user.fetch_json("POST", f"{group.path}/time-off", body)

    [request] = get_month_proposal(preview_autofill(group, "2027-03"))["pendingTimeOff"]

    assert (request["memberId"], request["days"]) == (member.id, ["wed"])


def test_kept_plus_proposed_counts_equal_the_tallies_after_apply(group, member_ids):
    group.assign_days({"2027-07-04": member_ids[1], "2027-12-25": member_ids[1]})

    run = apply_autofill(group, "2027-12", monthCount=2, replacesAll=True)

    fields = ["callCount", "weekendCount", "holidayCount"]
    previewed_counts = {
        (row["year"], row["memberId"]): [row["kept"][key] + row["proposed"][key] for key in fields]
        for row in run["proposal"]["tallies"]
    }
    stored_counts = {}
    for year in (2027, 2028):
        tallies = group.owner.fetch_json("GET", f"{group.path}/tallies?year={year}")
        for row in tallies["positions"][0]["rows"]:
            stored_counts[year, row["memberId"]] = [row[key] for key in fields]
    assert previewed_counts == stored_counts


def test_last_month_of_the_tally_year_has_no_later_month(group, member_ids):
    assert not preview_position(group, "2027-12")["spread"]["hasLaterMonth"]


def test_month_has_no_later_month_if_the_rest_of_the_year_is_assigned(group, member_ids):
    group.assign_days({f"2027-12-{day:02}": member_ids[day % 4] for day in range(1, 32)})

    assert not preview_position(group, "2027-11")["spread"]["hasLaterMonth"]


def test_last_year_of_a_holiday_is_never_a_later_year(group):
    group.assign_days({"2025-11-27": group.owner_member_id, "2028-11-23": group.owner_member_id})
    group.set_columns(max_consecutive=7)

    assert explain_thanksgiving(group) == (group.owner_member_id, "oldest", 2025)
