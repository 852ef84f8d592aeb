from tests.support.autofill import add_colleagues, apply_autofill, parametrize_engine


@parametrize_engine
def test_member_has_no_assignment_during_time_off(group, engine):
    _, member_id, *_ = add_colleagues(group, 3)
    time_off = {"startDate": "2027-03-10", "endDate": "2027-03-14", "type": "vacation"}
    group.owner.fetch_json("POST", f"{group.path}/time-off", {"memberId": member_id, **time_off})

    run = apply_autofill(group, "2027-03")

    assignees = group.get_assignees("2027-03")
    assert run["engine"] == engine
    assert member_id not in [assignees[f"2027-03-{day}"] for day in range(10, 15)]
