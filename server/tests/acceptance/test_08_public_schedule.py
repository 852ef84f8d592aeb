import pytest

from tests.support.public_page import PublicPage


@pytest.fixture
def page(group):
    carmen_id, ben_id = group.add_member("Carmen Ruiz"), group.add_member("Ben Lindqvist")
    group.assign_days(
        {f"2027-01-{day}": carmen_id if day == 15 else ben_id for day in range(10, 32)}
    )
    return PublicPage(group)


def test_page_shows_current_assignee_without_login(page):
    assert (
        page.on_call_now == "On call now Carmen Ruiz Until tomorrow at 7:00 AM Next: Ben Lindqvist"
    )


def test_page_lists_today_and_next_14_days(page):
    assert len(page.days) == 15
    assert page.days[:2] == ["Today Carmen Ruiz", "Sat, Jan 16 Ben Lindqvist"]
    assert page.days[-1] == "Fri, Jan 29 Ben Lindqvist"
