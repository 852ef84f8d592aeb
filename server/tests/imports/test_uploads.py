from tempfile import SpooledTemporaryFile

from sqlalchemy import func, select

from evencall.features.imports.jobs import MAX_ATTEMPT_COUNT, process_stale_uploads
from evencall.features.users.jobs import erase_due_accounts
from evencall.models.schedule_import import ImportUpload
from tests.support.imports import (
    apply_import,
    build_csv,
    read_sample,
    send_upload,
    upload_file,
    upload_rows,
)
from tests.support.schedules import update_row

ROWS = [("2026-11-03", "Okafor")]


def count_uploads(group):
    with group.open_context() as context:
        return context.session.scalar(select(func.count(ImportUpload.id)))


def fetch_reading(group, content, **params):
    return group.owner.send("GET", upload_file(group, content, **params)).json()


def test_reading_has_date_range_and_skipped_sheets(group):
    reading = fetch_reading(group, read_sample("columns.xlsx"))

    assert (reading["startDate"], reading["endDate"]) == ("2026-11-01", "2026-12-31")
    assert reading["skippedSheetNames"] == ["Totals"]


def test_reading_shows_first_rows_beside_their_entries(group):
    [sheet] = fetch_reading(group, b"Date,Name,Notes\n2026-11-03,Doe,late")["sheets"]

    row = sheet["firstRows"][1]
    assert [cell["use"] for cell in row["cells"]] == ["date", "name", None]
    assert row["entries"] == [{"date": "2026-11-03", "task": "", "name": "Doe"}]


def test_date_order_parameter_applies_to_ambiguous_dates(group):
    reading = fetch_reading(group, b"Date,Name\n3/4/2026,Doe", dateOrder="day_first")

    assert (reading["startDate"], reading["isDateOrderAmbiguous"]) == ("2026-04-03", True)


def test_invalid_date_is_listed_with_row_and_value(group):
    reading = fetch_reading(group, read_sample("error-invalid-date.csv"))

    [problem], [unused] = reading["problems"], reading["unused"]
    assert problem["parameters"] == {"sheet": "", "row": 3, "value": "11/31/2026"}
    assert [cell["text"] for cell in unused["cells"]] == ["11/31/2026", "José Núñez"]


def test_missing_year_is_reported_and_can_be_set(group):
    path = upload_file(group, read_sample("error-no-year.csv"))
    question = group.owner.fetch_json("GET", path)

    group.owner.fetch_json("PUT", f"{path}/options", {"year": 2026})

    assert (question["needsYear"], question["rowCount"]) == (True, 0)
    assert group.owner.fetch_json("GET", path)["rowCount"] == 61


def test_file_beyond_name_limit_is_refused(group):
    content = build_csv([("2026-11-03", f"Doe{index}") for index in range(1001)])

    assert fetch_reading(group, content)["parameters"] == {"name": "name_count", "limit": 1000}


def test_uploads_beyond_rate_limit_return_429(group):
    statuses = [send_upload(group, b"").status_code for _ in range(21)]

    assert statuses[-2:] == [201, 429]


def test_large_upload_is_not_written_to_disk(group, monkeypatch):
    rollovers = []
    monkeypatch.setattr(SpooledTemporaryFile, "rollover", rollovers.append)

    upload_file(group, b"\n" * 2_000_000)

    assert rollovers == []


def test_preview_before_reading_returns_409(group, job_queue):
    job_queue.is_failing = True

    response = group.owner.send("POST", f"{upload_rows(group, ROWS)}/preview", {})

    assert response.json()["code"] == "import_pending"


def test_waiting_upload_is_enqueued_again_without_failing(group, job_queue, clock, runtime):
    job_queue.is_failing = True
    path = upload_rows(group, ROWS)

    for is_failing in (True, True, True, False):
        job_queue.is_failing = is_failing
        clock.advance_time(minutes=2)
        process_stale_uploads(runtime)

    assert group.owner.fetch_json("GET", path)["status"] == "ready"


def test_upload_whose_jobs_crash_fails(group, job_queue, clock, runtime):
    job_queue.is_failing = True
    path = upload_rows(group, ROWS)
    update_row(group, ImportUpload, path.rpartition("/")[2], attempt_count=MAX_ATTEMPT_COUNT)
    clock.advance_time(minutes=2)

    process_stale_uploads(runtime)

    assert group.owner.send("GET", path).json()["code"] == "import_reading_failed"


def test_apply_deletes_upload(group):
    apply_import(group, upload_rows(group, ROWS))

    assert count_uploads(group) == 0


def test_discard_deletes_upload(group):
    group.owner.fetch_json("DELETE", upload_rows(group, ROWS))

    assert count_uploads(group) == 0


def test_job_deletes_only_expired_uploads(group, clock, runtime):
    upload_rows(group, ROWS)
    clock.advance_time(hours=1)
    upload_rows(group, ROWS)

    process_stale_uploads(runtime)

    assert count_uploads(group) == 1


def test_account_erasure_deletes_uploads_of_its_groups(group, clock, runtime):
    group.add_signed_in_member().user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=15)
    upload_rows(group, ROWS)

    erase_due_accounts(runtime)

    assert count_uploads(group) == 0
