"""In generated files of every layout, however damaged, each name is read or listed as unused."""

import re
from datetime import date, timedelta
from itertools import count
from string import ascii_lowercase

from hypothesis import given, settings
from hypothesis import strategies as st

from evencall.features.imports.options import ColumnRole, Layout
from tests.support.imports import build_csv, list_unused_cells, read_schedule

# Stands for a name, which is made unique once the file is complete.
NAME = "{name}"
NAME_PATTERN = re.compile(r"Zz[a-z]{3}")
DAYS = [date(2026, 11, 1) + timedelta(offset) for offset in range(14)]
WEEKS = [DAYS[:7], DAYS[7:]]
WEEKDAYS = [f"{day:%a}" for day in WEEKS[0]]
DATE_FORMATS = ["%Y-%m-%d", "%m/%d/%y", "%d.%m.%Y", "%b %d, %Y", "%d-%b", "%a %m/%d/%Y"]
NAME_FORMS = [
    *(NAME, f"{NAME}*", f"P: {NAME}", f"{NAME}\n{NAME}", f"{NAME} (from 12:00)"),
    *(f"{NAME} / {NAME} after 5pm", f"{NAME} 5:30", f"Christmas\n{NAME}", f"{NAME}: TBD"),
]
NOISE = ["", '"', "TBD", "#N/A", "Total", "Notes:", "11/31/2026", "7", "May", *NAME_FORMS]


def build_layouts(date_format, name):
    """Return the rows of each layout, and how many of them are the header."""

    def format_dates(days):
        return [day.strftime(date_format) for day in days]

    def build_weeks(build_rows):
        return [row for week in WEEKS for row in build_rows(week)]

    dates, title = format_dates(DAYS), ["November 2026"]
    numbered = build_weeks(lambda week: [[day.day for day in week], [name] * 7, [name] * 7])
    return [
        (0, [[text, name] for text in dates]),
        (1, [["Date", "Primary", "Backup", "Notes"], *([text, *[name] * 3] for text in dates)]),
        (1, [["Name", "Task", "Date"], *([name, "Call", text] for text in dates)]),
        (1, [["Date", "Name"] * 2, *([text, name] * 2 for text in dates)]),
        (1, [["Week", "Name"], *([" - ".join(format_dates(w[::6])), name] for w in WEEKS)]),
        (0, [[name, 1, 2, "Call", 3, 4, text, "0700", "0700"] for text in dates]),
        (1, [["Staff", *dates], *[[name, *["Call"] * 14]] * 3]),
        (2, [title, WEEKDAYS, *numbered]),
        (2, [title, WEEKDAYS, *([f"{day.day} {name}" for day in week] for week in WEEKS)]),
        (1, [["", *WEEKDAYS], *build_weeks(lambda w: [["", *format_dates(w)], [name] * 8])]),
        (
            1,
            [
                [cell for text in WEEKDAYS for cell in (text, "")],
                [cell for text in dates[:7] for cell in (text, "")],
                [name, "Call"] * 7,
            ],
        ),
    ]


@st.composite
def generate_file(draw):
    layouts = build_layouts(draw(st.sampled_from(DATE_FORMATS)), draw(st.sampled_from(NAME_FORMS)))
    header_count, rows = draw(st.sampled_from(layouts))
    rows = [list(row) for row in rows]
    for _ in range(draw(st.integers(0, 5))):
        row_index = draw(st.integers(header_count, len(rows)))
        if row_index == len(rows) or draw(st.booleans()):
            rows.insert(row_index, [])
        column_index = draw(st.integers(0, len(rows[row_index])))
        rows[row_index][column_index : column_index + 1] = [draw(st.sampled_from(NOISE))]
    numbers = count()

    def build_name(_):
        number = next(numbers)
        return "Zz" + "".join(ascii_lowercase[number // 26**power % 26] for power in range(3))

    return re.sub(NAME, build_name, build_csv(rows).decode())


corrections = st.fixed_dictionaries(
    {"sheetIndex": st.just(0)},
    optional={
        "layout": st.sampled_from(Layout),
        "month": st.just("2026-11"),
        "columns": st.lists(
            st.fixed_dictionaries(
                {"columnIndex": st.integers(0, 4), "role": st.sampled_from(ColumnRole)}
            ),
            max_size=2,
        ),
    },
)


@settings(max_examples=400, derandomize=True)
@given(generate_file(), st.lists(corrections, max_size=1), st.sampled_from([None, 2026]))
def test_no_name_is_both_unread_and_unlisted(text, sheets, year):
    schedule = read_schedule(text.encode(), sheets=sheets, year=year)

    shown_texts = [f"{entry.task} {entry.name}" for entry in schedule.entries]
    shown_texts += [cell.text for cell in list_unused_cells(schedule)]
    assert set(NAME_PATTERN.findall(text)) == set(NAME_PATTERN.findall(" ".join(shown_texts)))
