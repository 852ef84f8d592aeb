import pytest

from tests.support.factories import GroupFixture

WEEKDAY_RANK = [1, 4, 2, 3, 6, 7, 5]
RANK_BODY = {"weekdayRank": WEEKDAY_RANK}


def test_member_sets_own_rank(physician, preferences_path):
    physician.user.fetch_json("PATCH", preferences_path, RANK_BODY)

    assert physician.user.fetch_json("GET", preferences_path)["weekdayRank"] == WEEKDAY_RANK


@pytest.mark.parametrize(
    ("body", "expected_rank"),
    [({"weekdayRank": None}, None), ({}, WEEKDAY_RANK)],
)
def test_only_explicit_null_clears_rank(physician, preferences_path, body, expected_rank):
    physician.user.fetch_json("PATCH", preferences_path, RANK_BODY)

    preferences = physician.user.fetch_json("PATCH", preferences_path, body)

    assert preferences["weekdayRank"] == expected_rank


@pytest.mark.parametrize("rank", [[], [1, 2, 3], [1, 1, 2, 3, 4, 5, 6], [0, 1, 2, 3, 4, 5, 6]])
def test_update_returns_422_unless_rank_is_a_permutation(physician, preferences_path, rank):
    assert physician.user.send("PATCH", preferences_path, {"weekdayRank": rank}).status_code == 422


def test_update_returns_422_for_unknown_field(physician, preferences_path):
    response = physician.user.send("PATCH", preferences_path, {"excludedWeekdays": [1]})

    assert response.status_code == 422


def test_editor_sets_rank_of_member_without_account(group, owner):
    path = f"{group.path}/members/{group.add_member('Felix Tran')}/preferences"

    assert owner.fetch_json("PATCH", path, RANK_BODY)["weekdayRank"] == WEEKDAY_RANK


def test_update_returns_403_for_editor_ranking_member_with_account(owner, preferences_path):
    response = owner.send("PATCH", preferences_path, RANK_BODY)

    assert (response.status_code, response.json()["code"]) == (403, "weekday_rank_not_editable")


def test_update_returns_403_for_non_editor_ranking_another_member(group, physician):
    path = f"{group.path}/members/{group.add_member('Felix Tran')}/preferences"

    assert physician.user.send("PATCH", path, RANK_BODY).status_code == 403


def test_update_returns_404_for_member_of_another_group(group, owner):
    path = f"{group.path}/members/{GroupFixture(owner).add_member('Felix Tran')}/preferences"

    assert owner.send("PATCH", path, RANK_BODY).status_code == 404
