import pytest

from evencall.models.member import Member

INVISIBLE_NAME = "\N{ZERO WIDTH SPACE}\N{WORD JOINER}"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": INVISIBLE_NAME},
        {"holidays": [{"key": "custom", "label": INVISIBLE_NAME, "rule": "03-01"}]},
    ],
)
def test_create_group_refuses_invisible_name(owner, fields):
    response = owner.send("POST", "/groups", {"name": "Urology", "timeZone": "UTC", **fields})

    assert response.status_code == 422
    assert "visible character" in response.json()["detail"]


def test_create_position_refuses_invisible_name(group, owner):
    body = {"name": INVISIBLE_NAME, "eligibleMemberIds": [group.owner_member_id]}

    response = owner.send("POST", f"{group.path}/positions", body)

    assert response.status_code == 422
    assert "visible character" in response.json()["detail"]


def test_create_position_refuses_used_name_with_invisible_character(group, owner):
    response = owner.send("POST", f"{group.path}/positions", {"name": "Primary" + INVISIBLE_NAME})

    assert response.json()["code"] == "position_name_taken"


@pytest.mark.parametrize("character", ["\u180b", "\U000e0100"])
@pytest.mark.parametrize(("prefix", "expected_status"), [("", 422), ("Amara Okafor", 409)])
def test_variation_selector_makes_no_new_name(group, owner, character, prefix, expected_status):
    body = {"members": [{"displayName": prefix + character}]}

    assert owner.send("POST", f"{group.path}/members", body).status_code == expected_status


def test_stored_invisible_member_name_has_label(group, owner, ben_id):
    with group.open_context() as context:
        context.session.get_one(Member, ben_id).display_name = INVISIBLE_NAME

    assert "Unnamed member" in owner.send("GET", group.path).text
