import pytest

from tests.platform.test_statement_counts import count_statements
from tests.support.boards import create_board, list_card_texts, send_entries
from tests.support.factories import GroupFixture, UserClient
from tests.support.public_page import PublicPage, get_public_url
from tests.support.shift_inputs import build_shift


@pytest.fixture
def operator(client):
    """A user who is in no group."""
    return UserClient(client)


@pytest.fixture
def board(group, ben_id, operator):
    group.assign_days({"2027-01-15": group.owner_member_id, "2027-01-16": ben_id})
    return create_board(operator, links=[get_public_url(group)])


def test_card_has_current_member_end_next_member_and_line(client, group, board):
    group.set_columns(site="Lakeside", call_in_line="555-0142")

    assert list_card_texts(client, board) == [
        "Cardiology Lakeside Amara Okafor Until tomorrow at 7:00 AM Next: Ben Lindqvist "
        "Call 555-0142"
    ]


@pytest.mark.parametrize("day_count", [1, 2, 3, 4, 7, 15, 16])
def test_card_equals_public_page(client, group, ben_id, board, day_count):
    last_day = 15 + day_count
    group.assign_days({f"2027-01-{day}": group.owner_member_id for day in range(15, last_day)})
    group.assign_days({f"2027-01-{last_day}": ben_id})

    expected = PublicPage(group).on_call_now.replace("On call now", "Cardiology")
    assert list_card_texts(client, board) == [expected]


def test_card_finds_shift_that_starts_next_week(client, group, board):
    group.set_pattern(shifts=[build_shift("09:00", "17:00", ["thu"])])

    assert list_card_texts(client, board)[0].endswith("from Thursday at 9:00 AM")


def test_cards_are_sorted_by_name_and_state_another_time_zone(client, operator, owner, board):
    other_group = GroupFixture(owner, name="anesthesia", timeZone="America/New_York")

    send_entries(operator, board, links=[get_public_url(other_group)])

    first, second = list_card_texts(client, board)
    assert first.startswith("anesthesia ")
    assert second.startswith("Cardiology Central Time ")


def test_private_position_is_absent_from_board_of_own_group(client, owner, group):
    backup_id = group.add_position("Backup")
    group.assign_days({"2027-01-15": group.add_member("Carmen Ruiz")}, backup_id)
    body = {"name": "Backup", "isPublic": False}
    owner.fetch_json("PUT", f"{group.path}/positions/{backup_id}", body)

    board = create_board(owner, groupIds=[group.id])

    assert list_card_texts(client, board) == ["Cardiology Not assigned"]


@pytest.mark.parametrize(("method", "path"), [("POST", "/public-link/regenerate"), ("DELETE", "")])
def test_group_with_revoked_link_is_unavailable(client, group, board, method, path):
    group.owner.fetch_json(method, group.path + path)

    (text,) = list_card_texts(client, board)

    assert text.startswith("1 schedule unavailable")
    assert "Okafor" not in text
    assert "Cardiology" not in text


def test_page_has_no_id_or_link_of_group(client, group, board):
    token = get_public_url(group).rpartition("/")[2]

    html = client.get(board["url"]).text

    assert [value for value in (token, group.id, group.owner_member_id) if value in html] == []


def test_markup_in_names_is_escaped(client, owner, group):
    group.set_columns(name="<b>Heart</b>", site="<b>Lakeside</b>")
    group.assign_days({"2027-01-15": group.add_member("<b>Ben</b>")})

    board = create_board(owner, name="<b>Riverside</b>", groupIds=[group.id])

    assert "<b>" not in client.get(board["url"]).text


def test_page_refreshes_at_hand_off(client, clock, board):
    clock.set_time("2027-01-16T06:59:40-06:00")

    assert client.get(board["url"]).headers["Refresh"] == "20"


def test_board_without_groups_shows_empty_state(client, operator):
    texts = list_card_texts(client, create_board(operator))

    assert texts == ["No group has been added to this board yet."]


def test_statement_count_does_not_grow_with_groups(owner):
    board = create_board(owner, groupIds=[GroupFixture(owner).id])
    request = {"method": "GET", "url": board["url"]}
    expected = count_statements(owner, request)

    send_entries(owner, board, groupIds=[GroupFixture(owner).id for _ in range(4)])

    assert count_statements(owner, request) == expected
