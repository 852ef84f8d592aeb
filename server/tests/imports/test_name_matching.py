import pytest

from evencall.domain.person_names import format_person_name
from evencall.features.imports.matching import NameIndex


def match_name(name, member_names):
    return NameIndex({item: item for item in member_names}).match_name(name)


@pytest.mark.parametrize(
    ("name", "member_name"),
    [
        *(
            (name, "Jane Doe")
            for name in [
                "JANE DOE",
                "Doe, Jane",
                "Doe, J",
                "J. Doe",
                "Dr. Doe",
                "doe",
                "JD",
                "J.D.",
            ]
        ),
        ("Doe, Jane, M.D.", "Jane Doe"),
        ("Doe MD, Jane", "Jane Doe"),
        ("Jane M. Doe DO", "Jane Doe"),
        ("Jane Doe", "Dr. Jane Doe, MD"),
        ("Nunez", "José Núñez"),
        ("O’Neil", "Siobhán O'Neil"),
        ("Park Lund, Z", "Zoë Park-Lund"),
        ("ZPL", "Zoë Park-Lund"),
        ("van der Berg", "Ida van der Berg"),
        ("Dr. Do", "Anh Do"),
        ("MD", "Mia Diaz"),
    ],
)
def test_spelling_matches_member(name, member_name):
    assert match_name(name, [member_name, "Ben Lindqvist"]).person_id == member_name


@pytest.mark.parametrize(
    ("name", "member_names"),
    [
        ("Doe", ["Jane Doe", "John Doe"]),
        ("J. Doe", ["Jane Doe", "John Doe Jr."]),
        ("JD", ["Jane Doe", "Jim Diaz"]),
        ("James", ["James Lee", "Tom James"]),
        ("Park", ["Ada Park", "Zoë Park-Lund"]),
        ("James", ["James Lee"]),
        ("Ng", ["Nina Gupta"]),
    ],
)
def test_uncertain_name_gives_candidates_without_match(name, member_names):
    assert match_name(name, member_names) == (member_names, None)


@pytest.mark.parametrize("name", ["John Doe", "K. Doe", "Jane/Doe", "Doe?", "Jane Doe Jr", "."])
def test_different_name_is_not_matched(name):
    assert match_name(name, ["Jane Doe"]).person_id is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("DOE, JANE", "Jane Doe"),
        ("Dr. Ian McKay, PhD", "Ian McKay"),
        ("Doe, John, Jr.", "John Doe Jr."),
    ],
)
def test_display_name_has_given_name_first_and_no_title(text, expected):
    assert format_person_name(text) == expected
