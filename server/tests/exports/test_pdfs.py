from io import BytesIO
from itertools import cycle

import pytest
from pypdf import PdfReader

from evencall.domain.dates import get_month_range
from tests.support.exports import fetch_export, send_export
from tests.support.members import remove_member

SIX_WEEK_MONTH = "2027-05"
LONG_NAME = "María de los Ángeles {:03} Fernández-Villalobos y Castellanos"


def fetch_page(group, file_name="schedule.pdf", month=SIX_WEEK_MONTH):
    (page,) = PdfReader(BytesIO(fetch_export(group, file_name, month=month))).pages
    return page


def fetch_text(group, **options):
    return " ".join(fetch_page(group, **options).extract_text().split())


def fill_six_positions(group, names):
    member_ids = cycle([group.add_member(name) for name in names])
    position_ids = [group.position_id, *(group.add_position(f"Site {index}") for index in range(5))]
    for position_id in position_ids:
        dates = map(str, get_month_range(SIX_WEEK_MONTH))
        group.assign_days(dict(zip(dates, member_ids, strict=False)), position_id)


@pytest.mark.parametrize("name", ["Nguyễn Thị Hồng", "Łukasz Şahin", "Жанна Ким", "<b>Ben</b> &"])
def test_month_prints_name_exactly(group, name):
    group.assign_days({"2027-05-03": group.add_member(name)})

    assert f"3 {name} 4 Not assigned" in fetch_text(group)


def test_month_composes_combining_accents(group):
    group.assign_days({"2027-05-03": group.add_member("Jose\u0301")})

    assert "Jos\u00e9" in fetch_text(group)


def test_month_numbers_and_explains_names_with_missing_glyphs(group):
    group.assign_days(
        {"2027-05-03": group.add_member("李明"), "2027-05-04": group.add_member("王芳")}
    )

    text = fetch_text(group)

    assert "3 \ufffd\ufffd [1] 4 \ufffd\ufffd [2]" in text
    assert text.count("some characters can’t be printed") == 2


def test_month_with_six_positions_has_all_40_long_names_on_one_page(group):
    names = [LONG_NAME.format(index) for index in range(40)]
    fill_six_positions(group, names)

    text = fetch_text(group)

    assert [name for name in names if name not in text] == []


def test_month_returns_422_when_names_would_be_illegible(group):
    fill_six_positions(group, [LONG_NAME.format(index) for index in range(90)])

    response = send_export(group, "schedule.pdf", month=SIX_WEEK_MONTH)

    assert (response.status_code, response.json()["code"]) == (422, "month_exceeds_page")


def test_month_puts_date_under_its_weekday(group):
    group.assign_days({"2027-12-01": group.owner_member_id})
    left_by_text = {}

    def record_position(text, _transform, text_matrix, _font, _size):
        left_by_text[text.strip()] = text_matrix[4]

    fetch_page(group, month="2027-12").extract_text(visitor_text=record_position)

    assert left_by_text["Tuesday"] < left_by_text["Amara Okafor"] < left_by_text["Wednesday"]


def test_month_is_marked_draft_until_complete(group):
    assert "DRAFT" in fetch_text(group)

    group.mark_complete(SIX_WEEK_MONTH)

    assert "DRAFT" not in fetch_text(group)


def test_month_names_positions_only_with_two(group):
    assert "Primary" not in fetch_text(group)

    group.add_position("Backup")

    assert "Primary Backup" in fetch_text(group)


def test_month_omits_uncovered_call_of_removed_member(group):
    member_id = group.add_member("Ben Lindqvist")
    group.assign_days({"2027-05-03": member_id})
    group.mark_complete(SIX_WEEK_MONTH)

    remove_member(group, member_id)

    assert fetch_text(group).count("Not assigned") == 31


def test_month_footer_uses_group_time_zone(group):
    text = fetch_text(group)

    assert "from 7:00 AM to 7:00 AM the next day, Central Time" in text
    assert "As of Jan 15, 2027 at 12:00 PM" in text


def test_poster_has_current_public_link_and_call_in_line(group):
    group.set_columns(call_in_line="(555) 010-0142")
    url = group.owner.fetch_json("POST", f"{group.path}/public-link/regenerate")["url"]

    assert fetch_text(group, file_name="poster.pdf").endswith(f"(555) 010-0142 {url}")
