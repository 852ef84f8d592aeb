"""Builds schedule files and imports them through the API as a group's Owner."""

import csv
import io
import json
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from evencall.features.imports.errors import ScheduleFileError
from evencall.features.imports.options import KnownNames, ReadingOptions
from evencall.features.imports.parser import parse_schedule, parse_schedule_file

SAMPLE_DIRECTORY = Path(__file__).parents[1] / "imports" / "samples"
EXPECTED_BY_SAMPLE = json.loads((SAMPLE_DIRECTORY / "expected.json").read_text("utf-8"))
VALID_SAMPLE_NAMES = [name for name in EXPECTED_BY_SAMPLE if not name.startswith("error-")]


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def build_csv(rows, encoding="utf-8", **options):
    output = io.StringIO()
    csv.writer(output, **options).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(rows_by_title, merged_ranges=()):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_title.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
        for merged_range in merged_ranges:
            sheet.merged_cells.add(merged_range)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_rows(content, filename="schedule"):
    """Return the set of (ISO date, position name, member name) in a file."""
    return {(str(day), *names) for day, *names in parse_schedule_file(filename, content)}


def read_schedule(content, **options):
    return parse_schedule(content, ReadingOptions.model_validate(options), KnownNames())


def list_unused_cells(schedule):
    return [cell for reading in schedule.readings for cell in reading.list_unused_cells()]


def send_upload(group, content, **params):
    files = {"file": ("schedule.csv", content)}
    return group.owner.send("POST", f"{group.path}/imports", files=files, params=params)


def upload_file(group, content, **params):
    """Return the API path of the upload."""
    response = send_upload(group, content, **params)
    assert response.is_success, response.text
    return f"{group.path}/imports/{response.json()['id']}"


def upload_rows(group, rows, header=("Date", "Name")):
    return upload_file(group, build_csv([header, *rows]))


def fetch_preview(group, upload_path, **choices):
    return group.owner.fetch_json("POST", f"{upload_path}/preview", choices)


def send_import(group, upload_path, preview, **choices):
    body = {**choices, "planHash": preview["planHash"]}
    return group.owner.send("POST", f"{upload_path}/apply", body)


def undo_import(group, result):
    return group.owner.fetch_json("POST", f"{group.path}/history/{result['changeSetId']}/undo")


def apply_import(group, upload_path, **choices):
    preview = fetch_preview(group, upload_path, **choices)
    response = send_import(group, upload_path, preview, **choices)
    assert response.is_success, response.text
    return response.json()


def capture_parse_error(content, filename="schedule"):
    with pytest.raises(ScheduleFileError) as error_info:
        parse_schedule_file(filename, content)
    return error_info.value


def rewrite_archive_entry(content, path, convert):
    """Return a copy of a workbook in which `convert` has been applied to one entry's bytes."""
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            target.writestr(name, convert(source.read(name)) if name == path else source.read(name))
    return output.getvalue()
