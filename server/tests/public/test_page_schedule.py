import pytest

from tests.support.public_page import PublicPage


@pytest.mark.parametrize(
    ("local_time", "expected_text"),
    [
        ("00:00:00", "On call now Amara Okafor Until today at 7:00 AM Next: Ben Lindqvist"),
        ("06:59:59", "On call now Amara Okafor Until today at 7:00 AM Next: Ben Lindqvist"),
        ("07:00:00", "On call now Ben Lindqvist Until tomorrow at 7:00 AM Next: Not assigned"),
        ("23:59:59", "On call now Ben Lindqvist Until tomorrow at 7:00 AM Next: Not assigned"),
    ],
)
def test_current_assignee_changes_at_hand_off(group, ben_id, clock, local_time, expected_text):
    group.assign_days({"2027-03-01": group.owner_member_id, "2027-03-02": ben_id})
    clock.set_time(f"2027-03-02T{local_time}-06:00")

    assert PublicPage(group).on_call_now == expected_text


def test_today_row_states_shift_start_before_hand_off(group, ben_id, clock):
    group.assign_days({"2027-01-16": ben_id})
    clock.set_time("2027-01-16T03:00-06:00")

    assert PublicPage(group).days[0] == "Today from 7:00 AM Ben Lindqvist"


@pytest.mark.parametrize(
    ("instant", "expected_seconds"),
    [
        ("2027-03-02T03:00:00-06:00", "60"),
        ("2027-03-02T06:59:40-06:00", "20"),
        ("2027-03-02T06:59:59.900-06:00", "1"),
        ("2027-03-14T06:59:50-05:00", "10"),
    ],
)
def test_page_refreshes_no_later_than_hand_off(group, clock, instant, expected_seconds):
    clock.set_time(instant)

    assert PublicPage(group).response.headers["Refresh"] == expected_seconds


def test_page_states_date_and_render_time_in_group_zone(group, clock):
    clock.set_time("2027-01-16T03:05Z")

    page = PublicPage(group)

    assert page.list_texts("header") == ["Cardiology Friday, January 15 · Central Time"]
    assert page.list_texts("footer")[0].startswith("Updated at 9:05 PM.")


def test_page_names_site(group):
    group.set_columns(site="Riverside Hospital")

    page = PublicPage(group)

    assert page.list_texts("header")[0].startswith("Cardiology Riverside Hospital ")
    assert page.list_texts("title") == ["Cardiology · Riverside Hospital · Who is on call"]


def test_open_days_read_not_assigned(group):
    page = PublicPage(group)

    assert all("Not assigned" in text for text in [page.on_call_now, *page.days])


def test_removed_member_reads_not_assigned_in_complete_month(group, ben_id, clock):
    group.assign_days({"2027-01-15": ben_id, "2027-01-20": ben_id})
    group.mark_complete("2027-01")
    clock.set_time("2027-01-16T03:00-06:00")

    group.owner.fetch_json("DELETE", f"{group.path}/members/{ben_id}")

    page = PublicPage(group)
    assert "Not assigned" in page.on_call_now
    assert "Lindqvist" not in page.html


def test_single_position_is_not_named(group):
    assert "Primary" not in PublicPage(group).html


def test_each_public_position_is_named(group, ben_id):
    group.assign_days({"2027-01-15": ben_id}, group.add_position("Backup"))

    assert PublicPage(group).days[0] == "Today Primary Not assigned Backup Ben Lindqvist"


def test_private_position_is_absent(group, ben_id):
    backup_id = group.add_position("Backup")
    group.assign_days({"2027-01-15": ben_id}, backup_id)

    body = {"name": "Backup", "isPublic": False}
    group.owner.fetch_json("PUT", f"{group.path}/positions/{backup_id}", body)

    html = PublicPage(group).html
    assert "Backup" not in html
    assert "Lindqvist" not in html


def test_group_without_public_position_does_not_read_as_open(group):
    body = {"name": "Primary", "isPublic": False}
    group.owner.fetch_json("PUT", f"{group.path}/positions/{group.position_id}", body)

    page = PublicPage(group)
    assert "schedule is not shown here" in page.on_call_now
    assert page.days == []


def test_position_is_listed_from_its_start_date(group):
    body = {"name": "Backup", "startDate": "2027-01-16"}
    group.owner.fetch_json("POST", f"{group.path}/positions", body)

    assert ["Backup" in text for text in PublicPage(group).days[:2]] == [False, True]
