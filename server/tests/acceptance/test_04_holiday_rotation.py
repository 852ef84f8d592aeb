import pytest

from tests.support.autofill import add_colleagues, apply_autofill, parametrize_engine


@parametrize_engine
@pytest.mark.parametrize(("previous_index", "expected_index"), [(0, 1), (1, 0)])
def test_thanksgiving_goes_to_member_who_never_worked_it(
    group, engine, previous_index, expected_index
):
    member_ids = add_colleagues(group, 1)
    group.assign_days({"2026-11-26": member_ids[previous_index]})

    run = apply_autofill(group, "2027-11")

    assert run["engine"] == engine
    assert group.get_assignees("2027-11")["2027-11-25"] == member_ids[expected_index]
