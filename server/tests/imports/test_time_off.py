import pytest
from sqlalchemy import select

from evencall.models.time_off import TimeOff
from tests.support.imports import apply_import, fetch_preview, upload_file, upload_rows

TASK_HEADER = ("Date", "Name", "Task")
RANGE_HEADER = ("Name", "First day", "Last day")


def list_time_off(group):
    with group.open_context() as context:
        entries = context.session.scalars(select(TimeOff).order_by(TimeOff.start_date))
        return [(item.type, str(item.start_date), str(item.end_date)) for item in entries]


def upload_vacation(group, *days):
    rows = [(f"2027-02-{day:02}", "Okafor", "Vacation") for day in days]
    return upload_rows(group, rows, TASK_HEADER)


def test_consecutive_days_become_one_entry(group):
    apply_import(group, upload_vacation(group, 1, 2, 3, 5))

    assert list_time_off(group) == [
        ("vacation", "2027-02-01", "2027-02-03"),
        ("vacation", "2027-02-05", "2027-02-05"),
    ]


def test_days_already_out_are_not_added_again(group):
    group.add_time_off(group.owner_member_id, "2027-01-30", "2027-02-02")

    [entry] = fetch_preview(group, upload_vacation(group, 1, 2, 3))["timeOff"]

    assert (entry["startDate"], entry["endDate"]) == ("2027-02-03", "2027-02-03")


@pytest.mark.parametrize(
    ("task", "expected_type"),
    [("PTO", "vacation"), ("CME", "cme"), ("No call", "no_call"), ("Vacation coverage", None)],
)
def test_task_name_suggests_type(group, task, expected_type):
    path = upload_rows(group, [("2027-02-01", "Okafor", task)], TASK_HEADER)

    assert fetch_preview(group, path)["tasks"][0]["timeOffType"] == expected_type


def test_list_of_name_and_two_days_is_not_call_unless_chosen(group):
    path = upload_rows(group, [("Okafor", "2/1/27", "2/5/27")], RANGE_HEADER)

    assert not fetch_preview(group, path)["canApply"]


def test_last_day_counts_as_time_off_even_if_next_row_starts_on_it(group, ben_id):
    rows = [("Okafor", "2/1/27", "2/15/27"), ("Lindqvist", "2/15/27", "2/16/27")]
    tasks = [{"taskIndex": 0, "positionId": None, "timeOffType": "out"}]

    apply_import(group, upload_rows(group, rows, RANGE_HEADER), tasks=tasks)

    assert list_time_off(group)[0] == ("out", "2027-02-01", "2027-02-15")


def test_title_makes_list_time_off(group):
    content = b"Vacations 2027\nName,From,To\nOkafor,Feb 1,Feb 5"

    apply_import(group, upload_file(group, content))

    assert list_time_off(group) == [("vacation", "2027-02-01", "2027-02-05")]
