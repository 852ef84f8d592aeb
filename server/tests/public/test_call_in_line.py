import pytest

from tests.support.public_page import PublicPage
from tests.support.shift_inputs import build_shift


def send_call_in_line(group, call_in_line, position_id=None, **fields):
    path = f"{group.path}/positions/{position_id}" if position_id else group.path
    return group.owner.send("PUT", f"{path}/call-in-line", {"callInLine": call_in_line, **fields})


@pytest.mark.parametrize(
    ("call_in_line", "expected_uri"),
    [
        ("(555) 010-0142", "tel:5550100142"),
        ("+1 555.010.0142 ext. 27", "tel:+15550100142,27"),
    ],
)
def test_page_links_to_call_in_line(group, call_in_line, expected_uri):
    send_call_in_line(group, call_in_line)

    page = PublicPage(group)
    assert page.list_texts("a") == [f"Call {call_in_line}"]
    assert f'href="{expected_uri}"' in page.html


def test_empty_call_in_line_removes_link(group):
    send_call_in_line(group, "(555) 010-0142")

    send_call_in_line(group, "")

    assert PublicPage(group).list_texts("a") == []


@pytest.mark.parametrize("call_in_line", ["the office", "()", "12", "1" * 16, "555+0100"])
def test_invalid_call_in_line_returns_422(group, call_in_line):
    assert send_call_in_line(group, call_in_line).status_code == 422


def test_page_has_line_of_running_position_before_that_of_group(group):
    send_call_in_line(group, "555-0100")

    send_call_in_line(group, "\u202a555\u20110142 x204", group.add_position("Backup"))

    assert PublicPage(group).list_texts("a") == ["Call Backup: 555-0142 ext. 204", "Call 555-0100"]


def test_page_omits_line_of_position_that_is_not_running(group):
    night_id = group.add_position("Night")
    group.set_pattern(night_id, shifts=[build_shift("19:00", "07:00")])

    send_call_in_line(group, "555-0142", night_id)

    assert PublicPage(group).list_texts("a") == []


def test_save_returns_409_when_line_changed_since_form_opened(group):
    send_call_in_line(group, "555-0100")

    response = send_call_in_line(group, "555-0142", seen={"callInLine": ""})

    assert response.status_code == 409
    assert response.json()["currentValues"] == {"callInLine": "555-0100"}


def test_line_stored_with_another_extension_form_can_be_edited(group):
    group.set_columns(call_in_line="555-0100 x204")
    line = group.owner.fetch_json("GET", f"{group.path}/public-link")["callInLine"]

    response = send_call_in_line(group, "555-0142", seen={"callInLine": line})

    assert (line, response.status_code) == ("555-0100 ext. 204", 204)
