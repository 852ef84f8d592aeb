from tests.support.schedules import send_assignment, send_month_action


def test_edit_of_a_complete_month_is_refused_as_locked(group):
    editor = group.add_signed_in_member("schedule_editor")
    group.assign_days({"2027-03-10": group.owner_member_id})
    send_month_action(group, "2027-03", "complete")

    response = send_assignment(group, "2027-03-10", editor.id, editor.user)

    assert (response.status_code, response.json()["code"]) == (403, "month_locked")
    assert group.get_assignees("2027-03") == {"2027-03-10": group.owner_member_id}
