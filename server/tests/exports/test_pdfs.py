from io import BytesIO
from itertools import cycle

import pytest
from pypdf import PdfReader

from evencall.domain.dates import get_month_range
from evencall.features.exports.pdf.fallback_fonts import find_cjk_font_path
from evencall.features.exports.pdf.text import split_runs
from tests.support.exports import fetch_export, send_export
from tests.support.members import remove_member
from tests.support.shift_inputs import WORKDAYS, build_shift

REQUIRES_CJK_FONT = pytest.mark.skipif(not find_cjk_font_path(), reason="Noto Sans CJK is missing")
CJK_NAMES = [pytest.param(name, marks=REQUIRES_CJK_FONT) for name in ("李明", "김민준", "さくら")]
SIX_WEEK_MONTH = "2027-05"
LONG_NAME = "María de los Ángeles {:03} Fernández-Villalobos y Castellanos"


def fetch_pages(group, file_name="schedule.pdf", month=SIX_WEEK_MONTH):
    return PdfReader(BytesIO(fetch_export(group, file_name, month=month))).pages


def fetch_page(group, **options):
    (page,) = fetch_pages(group, **options)
    return page


def fetch_text(group, **options):
    return " ".join(fetch_page(group, **options).extract_text().split())


def fill_positions(group, names, position_count=6):
    member_ids = cycle([group.add_member(name) for name in names])
    added_ids = [group.add_position(f"Site {index}") for index in range(1, position_count)]
    for position_id in (group.position_id, *added_ids):
        dates = map(str, get_month_range(SIX_WEEK_MONTH))
        group.assign_days(dict(zip(dates, member_ids, strict=False)), position_id)


@pytest.mark.parametrize("name", ["Nguyễn Thị Hồng", "Łukasz Şahin", "Жанна Ким", "<b>Ben</b> &"])
def test_month_prints_name_exactly(group, name):
    group.assign_days({"2027-05-03": group.add_member(name)})

    assert f"3 {name} 4 Not assigned" in fetch_text(group)


def test_month_composes_combining_accents(group):
    group.assign_days({"2027-05-03": group.add_member("Jose\u0301")})

    assert "Jos\u00e9" in fetch_text(group)


@pytest.mark.parametrize("name", [*CJK_NAMES, "محمد", "דוד", "अमित", "สมชาย"])
def test_month_draws_name_in_a_fallback_font(group, name):
    group.assign_days({"2027-05-03": group.add_member(name)})

    page = fetch_page(group)

    assert "\ufffd" not in page.extract_text()
    assert b"c" in [operator for _, operator in page.get_contents().operations]


def test_right_to_left_words_form_one_run_beside_their_footnote_number():
    runs = split_runs("[1] د. محمد علي [2] דוד כהן")

    texts = [run if isinstance(run, str) else (run.text, run.is_right_to_left) for run in runs]
    assert texts == ["[1] ", ("د. محمد علي", True), " [2] ", ("דוד כהן", True)]


def test_month_numbers_and_explains_names_with_missing_glyphs(group):
    group.assign_days({"2027-05-03": group.add_member("አበ"), "2027-05-04": group.add_member("ሀና")})

    text = fetch_text(group)

    assert "3 \ufffd\ufffd [1] 4 \ufffd\ufffd [2]" in text
    assert text.count("some characters can’t be printed") == 2


def test_month_with_six_positions_has_all_40_long_names_on_one_page(group):
    names = [LONG_NAME.format(index) for index in range(40)]
    fill_positions(group, names)

    text = fetch_text(group)

    assert [name for name in names if name not in text] == []


def test_month_continues_on_second_page_when_footnotes_do_not_fit(group):
    fill_positions(group, [LONG_NAME.format(index) for index in range(90)])

    assert len(fetch_pages(group)) > 1


def test_month_with_12_positions_has_two_pages_with_names_of_at_least_8_points(group):
    fill_positions(group, ["Ben Lindqvist"], position_count=12)
    name_sizes = []

    def record_size(text, _transform, _text_matrix, _font, size):
        name_sizes.extend([size] * text.count("Ben Lindqvist"))

    texts = [page.extract_text(visitor_text=record_size) for page in fetch_pages(group)]

    assert "Page 2 of 2" in texts[-1]
    assert len(name_sizes) == 31 * 12
    assert min(name_sizes) >= 8


def test_month_returns_422_when_one_week_exceeds_page(group):
    member_id = group.add_member("Ben Lindqvist")
    for hour in range(8, 24):
        start = f"2027-05-03T{hour:02}"
        group.add_cover("2027-05-03", member_id, f"{start}:00-05:00", f"{start}:30-05:00")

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


def test_month_leaves_day_without_slot_blank(group):
    group.set_pattern(shifts=[build_shift("09:00", "19:00", WORKDAYS)])

    assert fetch_text(group).count("Not assigned") == 21


def test_month_prints_each_segment_of_covered_call(group, ben_id):
    group.assign_days({"2027-05-03": group.owner_member_id})

    group.add_cover("2027-05-03", ben_id, "2027-05-03T13:00-05:00")

    assert "3 Amara Okafor 7 AM–1 PM Ben Lindqvist 1 PM–7 AM for Okafor 4" in fetch_text(group)


def test_month_states_hours_of_each_position(group):
    shifts = [
        build_shift("17:00", "07:00", WORKDAYS),
        build_shift("07:00", "19:00", ["sat", "sun", "holiday"]),
    ]

    group.set_pattern(group.add_position("Backup"), shifts=shifts)

    assert (
        "Primary: every day from 7:00 AM to 7:00 AM the next day. "
        "Backup: Mon–Fri from 5:00 PM to 7:00 AM the next day; "
        "Sat, Sun, holidays from 7:00 AM to 7:00 PM."
    ) in fetch_text(group)


def test_month_dates_change_of_hours(group):
    body = {"name": "Cardiology", "timeZone": "America/Chicago", "shiftStart": "08:00"}

    group.owner.fetch_json("PUT", group.path, body | {"effectiveDate": "2027-05-10"})

    assert "the next day. From May 10, 2027, every day from 8:00 AM" in fetch_text(group)


def test_month_footer_uses_group_time_zone(group):
    text = fetch_text(group)

    assert "from 7:00 AM to 7:00 AM the next day. Times are in Central Time." in text
    assert "As of Jan 15, 2027 at 12:00 PM" in text


def test_poster_has_current_public_link_and_call_in_line(group):
    group.set_columns(call_in_line="(555) 010-0142")
    url = group.owner.fetch_json("POST", f"{group.path}/public-link/regenerate")["url"]

    assert fetch_text(group, file_name="poster.pdf").endswith(f"(555) 010-0142 {url}")
