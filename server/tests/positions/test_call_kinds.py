WEEK = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
DAY = {"name": "Day", "shifts": [{"days": WEEK, "startTime": "07:00", "endTime": "19:00"}]}
NIGHT = {"name": "Night", "shifts": [{"days": WEEK, "startTime": "19:00", "endTime": "07:00"}]}


def send_creation(group, body):
    return group.owner.send("POST", f"{group.path}/positions", body)


def test_group_is_created_with_its_positions(owner):
    body = {"name": "Emergency", "timeZone": "UTC", "positions": [DAY, NIGHT]}

    group = owner.fetch_json("POST", "/groups", body)

    day, night = group["positions"]
    assert DAY.items() <= day.items()
    assert NIGHT.items() <= night.items()
    assert (night["tallyPositionId"], night["eligibleMemberIds"]) == (
        day["id"],
        [group["viewerMemberId"]],
    )


def test_duplicate_position_name_creates_no_group(owner):
    owner.send("POST", "/groups", {"name": "Emergency", "timeZone": "UTC", "positions": [DAY, DAY]})

    assert owner.fetch_json("GET", "/groups") == []


def test_companion_has_same_members_start_date_and_tally(group, ben_id):
    shared = {
        "eligibleMemberIds": [ben_id],
        "startDate": "2027-03-01",
        "tallyPositionId": group.position_id,
    }

    positions = send_creation(group, DAY | shared | {"companions": [NIGHT]}).json()["positions"]

    assert (NIGHT | shared).items() <= positions[2].items()


def test_companion_past_position_limit_adds_neither_position(group):
    for name in "ABCDEFGHIJ":
        group.add_position(name)

    response = send_creation(group, DAY | {"companions": [NIGHT]})

    assert response.json()["code"] == "position_limit_reached"
    assert len(group.owner.fetch_json("GET", group.path)["positions"]) == 11
