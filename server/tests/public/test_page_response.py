import re

import pytest
from fastapi.testclient import TestClient

from evencall.bootstrap.application import create_app
from evencall.core.group.settings_inputs import MAX_POSITION_NAME_LENGTH
from tests.support.factories import GroupFixture
from tests.support.public_page import PublicPage, get_public_url


def test_page_is_not_cached_or_indexed(group):
    headers = PublicPage(group).response.headers

    assert headers["Cache-Control"] == "no-store"
    assert "noindex" in headers["X-Robots-Tag"]


def test_page_has_no_script_cookie_or_subresource(group):
    page = PublicPage(group)

    assert "Set-Cookie" not in page.response.headers
    assert re.findall(r'<script|src=|url\(|@import|href="(?!data:)', page.html) == []


def test_page_has_no_id_or_email_address(group):
    group.assign_days({"2027-01-15": group.owner_member_id})
    private_values = [group.id, group.owner_member_id, group.position_id, group.owner.email]

    html = PublicPage(group).html

    assert [value for value in private_values if value in html] == []


def test_page_excludes_other_groups(group):
    other_group = GroupFixture(group.owner, name="Neurology")
    other_group.assign_days({"2027-01-15": other_group.owner_member_id})

    assert "Okafor" not in PublicPage(group).html


def test_markup_in_names_is_escaped(group):
    group.set_columns(name="<b>Heart</b>")
    position_id = group.add_position("<b>Backup</b>")
    group.assign_days({"2027-01-15": group.add_member("<b>Ben</b>")}, position_id)

    page = PublicPage(group)

    assert "<b>" not in page.html
    assert page.days[0].endswith("<b>Backup</b> <b>Ben</b>")


def test_page_is_under_15_kb_with_six_positions_and_longest_names(group):
    group.set_columns(name="G" * 60, call_in_line="+1 (555) 010-0142 ext. 12345")
    position_ids = [group.position_id]
    position_ids += [group.add_position(letter * MAX_POSITION_NAME_LENGTH) for letter in "ABCDE"]
    for position_id in position_ids:
        member_id = group.add_member("M" * 60)
        group.assign_days({f"2027-01-{day}": member_id for day in range(14, 31)}, position_id)

    assert len(PublicPage(group).response.content) < 15_000


@pytest.mark.parametrize("token", ["unknown", "%00", "%FF", pytest.param("x" * 5000, id="long")])
def test_malformed_token_shows_not_found_page(client, token):
    response = client.get(f"/public/{token}")

    assert response.status_code == 404
    assert "Schedule not found" in response.text


def test_database_failure_shows_error_page_that_retries(group, settings, adapters, tmp_path):
    unreachable_url = f"postgresql:///evencall?host={tmp_path}"
    app = create_app(settings.model_copy(update={"database_url": unreachable_url}), adapters)

    response = TestClient(app).get(get_public_url(group))

    assert response.status_code == 503
    assert response.headers["Refresh"] == "15"
    assert "<h1>Schedule unavailable</h1>" in response.text
