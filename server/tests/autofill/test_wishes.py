import pytest

from tests.support.autofill import add_colleagues, apply_autofill, preview_autofill

DAY = "2027-03-10"


def add_wish(group, member_id, wish_type="prefer_on", start_date=DAY, end_date=DAY, **columns):
    group.add_time_off(member_id, start_date, end_date, type=wish_type, **columns)


def list_reasons(group):
    return [wish["reason"] for wish in preview_autofill(group, "2027-03")["proposal"]["wishes"]]


def send_wishes_request(group, user, member_id):
    return user.send("GET", f"{group.path}/members/{member_id}/wishes")


def fetch_outcomes(group, member_id):
    wishes = send_wishes_request(group, group.owner, member_id).json()["wishes"]
    return [(wish["unmetDates"], wish["reason"]) for wish in wishes]


def test_repeating_wish_has_one_outcome_for_each_occurrence(group, member_ids):
    add_wish(group, member_ids[1], "prefer_off", "2027-01-01", "2027-12-31", days=["tue"])

    wishes = preview_autofill(group, "2027-03")["proposal"]["wishes"]

    assert [wish["startDate"][-2:] for wish in wishes] == ["02", "09", "16", "23", "30"]
    assert not any(wish["unmetDates"] for wish in wishes)


def test_reason_is_colleague_wish_for_a_day_that_two_asked_for(group, member_ids):
    add_wish(group, member_ids[1])
    add_wish(group, member_ids[2])

    assert set(list_reasons(group)) == {None, "colleague_wish"}


def test_reason_is_unavailable_during_own_time_off(group, member_ids):
    add_wish(group, member_ids[1])
    group.add_time_off(member_ids[1], DAY, DAY)

    assert list_reasons(group) == ["unavailable"]


def test_reason_is_already_set_for_an_assigned_day(group, member_ids):
    add_wish(group, member_ids[1])
    group.assign_days({DAY: member_ids[2]})

    assert list_reasons(group) == ["already_set"]


def test_reason_is_nobody_else_when_the_others_are_away(group):
    owner_id, colleague_id = add_colleagues(group, 1)
    add_wish(group, owner_id, "prefer_off")
    group.add_time_off(colleague_id, DAY, DAY)

    assert list_reasons(group) == ["nobody_else"]


def test_reason_is_limit_for_a_member_who_is_at_it(group, member_ids):
    add_wish(group, member_ids[1])
    limit = {"maxCount": 1, "unit": "calls", "period": "month", "memberIds": [member_ids[1]]}
    group.owner.fetch_json("POST", f"{group.path}/limits", limit)
    group.assign_days({"2027-03-01": member_ids[1]})

    assert list_reasons(group) == ["limit"]


def test_reason_is_even_totals_for_a_member_with_a_full_month(group, member_ids):
    add_wish(group, member_ids[1])
    group.assign_days({f"2027-03-{day}": member_ids[1] for day in range(15, 31, 2)})

    assert list_reasons(group) == ["even_totals"]


def test_member_sees_the_reason_after_apply(group, member_ids):
    add_wish(group, member_ids[1])
    group.add_time_off(member_ids[1], DAY, DAY)

    apply_autofill(group, "2027-03")

    assert fetch_outcomes(group, member_ids[1]) == [([DAY], "unavailable")]


def test_reason_stays_after_a_run_that_keeps_the_day(group, member_ids):
    add_wish(group, member_ids[1])
    group.add_time_off(member_ids[1], DAY, DAY)
    apply_autofill(group, "2027-03")

    apply_autofill(group, "2027-03", monthCount=2)

    assert fetch_outcomes(group, member_ids[1]) == [([DAY], "unavailable")]


def test_outcome_follows_a_later_edit_and_has_no_reason(group, member_ids):
    add_wish(group, member_ids[1])
    apply_autofill(group, "2027-03")

    group.assign_days({DAY: member_ids[2]})

    assert fetch_outcomes(group, member_ids[1]) == [([DAY], None)]


def test_wish_in_a_month_without_calls_has_no_outcome(group, member_ids):
    add_wish(group, member_ids[1], "prefer_off")

    assert fetch_outcomes(group, member_ids[1]) == []


@pytest.mark.parametrize(("is_own", "expected_status"), [(True, 200), (False, 403)])
def test_view_only_member_reads_only_their_own_outcomes(group, is_own, expected_status):
    member = group.add_signed_in_member()

    response = send_wishes_request(
        group, member.user, member.id if is_own else group.owner_member_id
    )

    assert response.status_code == expected_status
