import pytest

from tests.support.public_page import PublicPage


def send_call_in_line(group, call_in_line):
    return group.owner.send("PUT", f"{group.path}/call-in-line", {"callInLine": call_in_line})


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
