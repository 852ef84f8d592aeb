import pytest

from evencall.domain.initials import assign_initials
from evencall.domain.name_lists import AddressMatcher, split_name_list
from evencall.domain.person_names import (
    build_short_name,
    build_sort_name,
    clean_person_name,
    format_person_name,
)


@pytest.mark.parametrize(
    ("text", "initials", "short_name", "sort_name"),
    [
        ("Jane Doe CRNA", "JD", "Doe", "doe jane"),
        ("Jane Doe, MBA", "JD", "Doe", "doe jane"),
        ("Jane Doe, MD, CPHQ", "JD", "Doe", "doe jane"),
        ("Jane Doe ARNP", "JD", "Doe", "doe jane"),
        ("Jane Doe AGACNP-BC", "JD", "Doe", "doe jane"),
        ("Jane Doe CAA", "JD", "Doe", "doe jane"),
        ("Jane Doe MD/PhD", "JD", "Doe", "doe jane"),
        ("Jane Doe, PsyD", "JD", "Doe", "doe jane"),
        ("Jane Doe, MD, MS", "JD", "Doe", "doe jane"),
        ("Jane Doe, JD", "JD", "Doe", "doe jane"),
        ("Doe, JD", "JD", "Doe", "doe jd"),
        ("Doe, Jane, MD", "JD", "Doe", "doe jane"),
        ("Sarah K.", "SK", "Sarah K.", "sarah k."),
        ("Robert King Jr.", "RK", "King", "king robert"),
        ("Robert King, Jr., MD", "RK", "King", "king robert"),
        ("Dr. Ida van der Berg", "IB", "van der Berg", "van der berg ida"),
        ("José Núñez", "JN", "Núñez", "nunez jose"),
        ("Felix Tran (2)", "FT", "Tran", "tran felix"),
        ("Anh Do", "AD", "Do", "do anh"),
        ("Resident 12", "R1", "Resident 12", "resident 12"),
        ("Former member", "FM", "Former member", "former member"),
    ],
)
def test_parsed_name_has_expected_forms(text, initials, short_name, sort_name):
    forms = (*assign_initials([text]), build_short_name(text), build_sort_name(text))

    assert forms == (initials, short_name, sort_name)


@pytest.mark.parametrize("text", ["Jane Doe, MBA", "Jane Doe MBA", "Jane\u200b Doe, CPHQ"])
def test_credential_never_becomes_given_name(text):
    assert format_person_name(text) == "Jane Doe"


def test_cleaning_keeps_joiner_inside_word():
    assert clean_person_name("\u200cمی\u200cتی\u200b") == "می\u200cتی"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ben Lindqvist\r\n\n  Carmen  Ruiz,\n", ["Ben Lindqvist", "Carmen Ruiz"]),
        ("Lindqvist, Ben; Ruiz, Carmen", ["Lindqvist, Ben", "Ruiz, Carmen"]),
        ("Amy Lee, Bob Ray", ["Amy Lee", "Bob Ray"]),
        ("Amy Lee, Bob Ray\nCy Ng", ["Amy Lee", "Bob Ray", "Cy Ng"]),
        ("Dr. Lee, Dr. Ray", ["Dr. Lee", "Dr. Ray"]),
        ("Lindqvist, Ruiz, Do", ["Lindqvist", "Ruiz", "Do"]),
        ("Ruiz, Carmen M., MD", ["Ruiz, Carmen M., MD"]),
        ("Robert King, Jr., Jane Doe, MBA", ["Robert King, Jr.", "Jane Doe, MBA"]),
        ("Cy Ng, M.D., FACC, Dev Mehta, DO", ["Cy Ng, M.D., FACC", "Dev Mehta, DO"]),
        ("1. Ben\tLindqvist\n• Carmen Ruiz", ["Ben Lindqvist", "Carmen Ruiz"]),
        ("Amy Lee\tBob Ray\t\tNg, Cy", ["Amy Lee", "Bob Ray", "Ng, Cy"]),
        ("Mary Ann\tLee", ["Mary Ann Lee"]),
        (" \n,\u200b", []),
    ],
)
def test_split_name_list_returns_each_name(text, expected):
    assert split_name_list(text) == expected


@pytest.mark.parametrize(
    ("address", "recipient_name", "expected"),
    [
        ("felix.tran@x.org", "", "felix"),
        ("ftran2@x.org", "", "felix"),
        ("tran@x.org", "", "felix"),
        ("e12345@x.org", "Tran, Felix MD", "felix"),
        ("j.doe@x.org", "", None),
        ("mary.tran@x.org", "", None),
        ("office@x.org", "", None),
    ],
)
def test_address_matches_only_unambiguous_name(address, recipient_name, expected):
    matcher = AddressMatcher({"felix": "Dr. Felix Tran", "jane": "Jane Doe", "john": "John Doe"})

    assert matcher.find_person_id(address, recipient_name) == expected
