def test_creator_is_listed_as_owner(owner):
    owner.fetch_json("POST", "/groups", {"name": "Cardiology", "timeZone": "America/Chicago"})

    groups = owner.fetch_json("GET", "/groups")

    assert [(group["name"], group["role"]) for group in groups] == [("Cardiology", "owner")]


def test_new_group_has_no_assignments(group):
    assert group.get_assignees("2027-01") == {}
