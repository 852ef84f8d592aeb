from tests.support.swaps import add_swap_client


def list_member_conflicts(response):
    return [(item["memberId"], item["conflict"]["kind"]) for item in response["conflicts"]]


def test_colleagues_are_available_out_or_on_call(group, requester, recipient, colleague):
    group.add_time_off(group.owner_member_id, "2027-06-10", "2027-06-14")
    group.assign_days({"2027-06-12": recipient.id}, group.add_position("Backup"))

    [choice] = requester.fetch_options("2027-06-12")["choices"]

    assert [(item["memberId"], item["status"]) for item in choice["colleagues"]] == [
        (colleague.id, "available"),
        (group.owner_member_id, "out"),
        (recipient.id, "on_call"),
    ]


def test_colleagues_exclude_members_who_cannot_accept(group, requester):
    group.add_member("Felix Tran")
    add_swap_client(group, call_share_percent=0)

    [choice] = requester.fetch_options("2027-06-12")["choices"]

    assert [item["memberId"] for item in choice["colleagues"]] == [group.owner_member_id]


def test_requested_call_has_its_request_and_no_choices(requester):
    swap_id = requester.create_swap("2027-06-12")

    options = requester.fetch_options("2027-06-12")

    assert ([swap["id"] for swap in options["openSwaps"]], options["choices"]) == ([swap_id], [])


def test_started_call_has_no_choices(requester, clock):
    clock.set_time("2027-06-12T07:00-05:00")

    options = requester.fetch_options("2027-06-12")

    assert options == {"hasStarted": True, "openSwaps": [], "choices": []}


def test_open_day_has_no_choices(requester):
    assert requester.fetch_options("2027-06-20")["choices"] == []


def test_trade_options_are_the_colleagues_future_calls(group, requester, recipient, colleague):
    group.assign_days(
        {"2027-01-15": recipient.id, "2027-01-16": recipient.id, "2027-06-01": colleague.id}
    )

    options = requester.list_trade_options("2027-06-12", recipient.id)

    assert [option["returnCall"]["startDate"] for option in options] == ["2027-01-16"]


def test_trade_option_names_its_holiday(group, requester, recipient):
    group.assign_days({"2027-07-04": recipient.id})

    [option] = requester.list_trade_options("2027-06-12", recipient.id)

    assert option["returnCall"]["holidayLabels"] == ["Independence Day"]


def test_trade_options_exclude_positions_that_the_requester_does_not_take(group, recipient):
    group.assign_days({"2027-06-20": recipient.id}, group.add_position("Backup"))
    requester = add_swap_client(group, position_ids=[group.position_id])
    group.assign_days({"2027-06-12": requester.id})

    assert requester.list_trade_options("2027-06-12", recipient.id) == []


def test_trade_conflicts_are_computed_after_both_halves(group, requester, recipient):
    group.assign_days(dict.fromkeys(["2027-06-10", "2027-06-11", "2027-06-20"], recipient.id))

    options = requester.list_trade_options("2027-06-12", recipient.id)

    assert {item["returnCall"]["startDate"]: list_member_conflicts(item) for item in options} == {
        "2027-06-10": [],
        "2027-06-11": [],
        "2027-06-20": [(recipient.id, "consecutive_limit")],
    }


def test_open_trade_shows_time_off_entered_later(group, requester, recipient):
    group.assign_days({"2027-06-20": recipient.id})
    requester.create_swap("2027-06-12", recipient.id, "2027-06-20")

    group.add_time_off(requester.id, "2027-06-20", "2027-06-21")

    assert list_member_conflicts(recipient.list_swaps()[0]) == [(requester.id, "time_off")]


def test_offer_shows_each_viewer_their_own_conflicts(group, requester, recipient, colleague):
    group.assign_days(dict.fromkeys(["2027-06-10", "2027-06-11"], recipient.id))

    requester.create_swap("2027-06-12")

    assert list_member_conflicts(recipient.list_swaps()[0]) == [(recipient.id, "consecutive_limit")]
    assert list_member_conflicts(colleague.list_swaps()[0]) == []
