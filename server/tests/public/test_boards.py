import pytest
from sqlalchemy import text

from evencall.features.public import boards
from evencall.features.public.board_schemas import MAX_BOARD_COUNT
from evencall.workflows.group_deletion import erase_group
from tests.support.boards import create_board, send_entries
from tests.support.factories import GroupFixture, UserClient
from tests.support.public_page import get_public_url


@pytest.fixture
def board(owner, group):
    return create_board(owner, groupIds=[group.id])


def list_entry_states(user):
    (board,) = user.fetch_json("GET", "/me/boards")
    return [(entry["groupName"], entry["isAvailable"]) for entry in board["entries"]]


def test_regeneration_revokes_link(client, owner, board):
    new_url = owner.fetch_json("POST", f"/me/boards/{board['id']}/regenerate")["url"]

    assert [client.get(url).status_code for url in (board["url"], new_url)] == [404, 200]


def test_deletion_revokes_link(client, owner, board):
    owner.fetch_json("DELETE", f"/me/boards/{board['id']}")

    assert client.get(board["url"]).status_code == 404


def test_token_is_not_stored_as_plaintext(runtime, board):
    with runtime.engine.connect() as connection:
        row_text = connection.scalar(text("SELECT boards::text FROM boards"))

    assert board["url"].rpartition("/")[2] not in row_text


@pytest.mark.parametrize(
    ("method", "path"),
    [("PUT", ""), ("DELETE", ""), ("POST", "/regenerate"), ("POST", "/entries")],
)
def test_board_of_another_user_is_not_found(client, board, method, path):
    response = UserClient(client).send(method, f"/me/boards/{board['id']}{path}", {"name": "Mine"})

    assert response.status_code == 404


def test_entry_is_not_removed_through_another_board(client, owner, board):
    other_user = UserClient(client)
    path = f"/me/boards/{create_board(other_user)['id']}/entries/{board['entries'][0]['id']}"

    other_user.send("DELETE", path)

    assert list_entry_states(owner) == [("Cardiology", True)]


def test_non_member_cannot_add_group_by_id(client, group):
    body = {"name": "Riverside", "groupIds": [group.id]}

    assert UserClient(client).send("POST", "/me/boards", body).status_code == 404


def test_entry_hides_group_id_from_non_member(client, group):
    board = create_board(UserClient(client), links=[get_public_url(group)])

    assert board["entries"][0]["groupId"] is None


@pytest.mark.parametrize("link", ["the office", "https://evencall.test/public/unknown"])
def test_invalid_link_adds_nothing_and_is_numbered(owner, board, link):
    valid_link = get_public_url(GroupFixture(owner, name="Renal"))

    response = send_entries(owner, board, links=[valid_link, link])

    assert (response.status_code, response.json()["parameters"]) == (422, {"number": 2})
    assert list_entry_states(owner) == [("Cardiology", True)]


def test_group_added_twice_has_one_entry(owner, group, board):
    send_entries(owner, board, groupIds=[group.id], links=[f"{get_public_url(group)}?from=mail"])

    assert list_entry_states(owner) == [("Cardiology", True)]


def test_new_link_replaces_unavailable_entry(owner, group, board):
    link = owner.fetch_json("POST", f"{group.path}/public-link/regenerate")["url"]
    assert list_entry_states(owner) == [("Cardiology", False)]

    send_entries(owner, board, links=[link])

    assert list_entry_states(owner) == [("Cardiology", True)]


def test_entry_of_erased_group_stays_unavailable(owner, group, board):
    with group.open_context() as context:
        erase_group(context)

    assert list_entry_states(owner) == [("Deleted group", False)]


def test_removed_entry_is_not_listed(owner, board):
    owner.fetch_json("DELETE", f"/me/boards/{board['id']}/entries/{board['entries'][0]['id']}")

    assert list_entry_states(owner) == []


def test_entry_above_limit_returns_422(owner, board, monkeypatch):
    monkeypatch.setattr(boards, "MAX_ENTRY_COUNT", 1)

    response = send_entries(owner, board, groupIds=[GroupFixture(owner).id])

    assert response.json()["code"] == "board_full"
    assert len(list_entry_states(owner)) == 1


def test_board_above_limit_returns_422(owner):
    for _ in range(MAX_BOARD_COUNT):
        create_board(owner)

    response = owner.send("POST", "/me/boards", {"name": "Lakeside"})

    assert response.json()["code"] == "board_limit_reached"
