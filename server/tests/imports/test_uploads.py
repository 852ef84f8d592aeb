from sqlalchemy import func, select

from evencall.features.imports.jobs import delete_expired_uploads
from evencall.features.users.jobs import erase_due_accounts
from evencall.models.schedule_import import ImportUpload
from tests.support.imports import apply_import, build_csv, read_sample, send_upload, upload_rows

ROWS = [("2026-11-03", "Okafor")]


def count_uploads(group):
    with group.open_context() as context:
        return context.session.scalar(select(func.count(ImportUpload.id)))


def test_upload_returns_date_range_and_skipped_sheets(group):
    upload = send_upload(group, read_sample("columns.xlsx")).json()

    assert (upload["startDate"], upload["endDate"]) == ("2026-11-01", "2026-12-31")
    assert upload["skippedSheetNames"] == ["Totals"]


def test_date_order_parameter_applies_to_ambiguous_dates(group):
    upload = send_upload(group, b"Date,Name\n3/4/2026,Doe", dateOrder="day_first").json()

    assert (upload["startDate"], upload["isDateOrderAmbiguous"]) == ("2026-04-03", True)


def test_invalid_file_returns_422_with_row_and_value(group):
    response = send_upload(group, read_sample("error-invalid-date.csv"))

    assert response.status_code == 422
    assert response.json()["parameters"] == {"sheet": "", "row": 3, "value": "11/31/2026"}


def test_file_beyond_name_limit_is_refused(group):
    content = build_csv([("2026-11-03", f"Doe{index}") for index in range(1001)])

    assert send_upload(group, content).json()["parameters"] == {"name": "name_count", "limit": 1000}


def test_uploads_beyond_rate_limit_return_429(group):
    statuses = [send_upload(group, b"").status_code for _ in range(21)]

    assert statuses[-2:] == [422, 429]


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

    delete_expired_uploads(runtime)

    assert count_uploads(group) == 1


def test_account_erasure_deletes_uploads_of_its_groups(group, clock, runtime):
    group.add_signed_in_member().user.fetch_json("POST", "/me/deletion")
    clock.advance_time(days=15)
    upload_rows(group, ROWS)

    erase_due_accounts(runtime)

    assert count_uploads(group) == 0
