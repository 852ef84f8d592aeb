import pytest
from hypothesis import given
from hypothesis import strategies as st

from evencall.domain.initials import assign_initials


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Amara Okafor", "AO"),
        ("Dr. Amara N. Okafor, MD", "AO"),
        ("Ruiz, Carmen", "CR"),
        ("Ruiz, Carmen, MD", "CR"),
        ("Dev Mehta, Locum", "DM"),
        ("Mehta, MD", "ME"),
        ("Cher", "CH"),
        ("élise Ö", "ÉÖ"),
    ],
)
def test_initials_come_from_first_and_last_name(display_name, expected):
    assert assign_initials([display_name]) == [expected]


def test_colliding_initials_both_gain_a_letter():
    assert assign_initials(["Dev Mehta", "Dana Moore", "Al Ruiz"]) == ["DMe", "DMo", "AR"]


@given(st.lists(st.text("ab .,", max_size=6), max_size=12))
def test_initials_are_unique(display_names):
    assert len(set(assign_initials(display_names))) == len(display_names)
