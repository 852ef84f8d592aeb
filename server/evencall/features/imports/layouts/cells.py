"""How the text of a cell becomes names or tasks."""

import re
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from evencall.features.imports.dates import is_written_date
from evencall.features.imports.options import KnownNames
from evencall.features.imports.reading import SheetReading, UnusedReason
from evencall.features.imports.sheets import Row, normalize_heading
from evencall.features.imports.times import CLOCK_TIME_PATTERN, TimeRange, split_timed_name

OPEN_DAY_MARKERS = {"n/a", "none", "not assigned", "null", "open", "tba", "tbd", "unassigned"}
DITTO_PATTERN = re.compile(r"[\"“”„〃″]{1,2}|''|’’|ditto|same( as above)?|-*>+|[→↓]", re.IGNORECASE)
ERROR_VALUE_PATTERN = re.compile(r"#(N/A|[A-Z/0_]+[!?])|Err:\d+", re.IGNORECASE)
HOLIDAY_PATTERN = re.compile(
    r"(day after )?(thanksgiving|christmas|xmas|new year( ?s)?|easter( sunday)?|good friday"
    r"|juneteenth|halloween|holiday|mlk|(july 4|4th of july)(th)?"
    r"|(memorial|labor|independence|veteran ?s|president ?s|columbus) day)"
    r"( day| eve)?( observed)?"
)
FOOTER_PATTERN = re.compile(
    r"(phone numbers|notes?|legend|(grand |sub)?totals?)$"
    r"|(notes?|legend|key|source|totals?):"
    r"|(printed|generated|exported|prepared|(last )?updated|revised)\b",
    re.IGNORECASE,
)
TASK_WORD_PATTERN = re.compile(
    r"\b(call|primary|back ?up|vacation|vac|pto|cme|off|out|clinic|night|late|early|x)\b",
    re.IGNORECASE,
)
TIME_OFF_TITLE_PATTERN = re.compile(r"\b(vacation|pto|cme|leave|time o(?:ut|ff))s?\b", re.I)
# The colon of `P: Doe`, but not that of `12:00`.
TASK_SEPARATOR_PATTERN = re.compile(r"(?<!\d):|:(?!\d)")
PERSON_SEPARATOR_PATTERN = re.compile(r" ?[/;] ?")


class CellName(NamedTuple):
    # Empty unless the line has the form `task: name`.
    task: str
    name: str
    cover: TimeRange | None = None


def is_ditto(text: str) -> bool:
    return bool(DITTO_PATTERN.fullmatch(text))


def is_footer(row: Row) -> bool:
    return bool(FOOTER_PATTERN.match(next(iter(row.cells.values()), "")))


def _has_open_day_word(text: str) -> bool:
    """Ignore the punctuation of `(open)`, `TBD?` and `T.B.D.`."""
    return text.lower().replace(".", "").strip("()[]*?!-– ") in OPEN_DAY_MARKERS


def _is_open_day_marker(text: str) -> bool:
    return _has_open_day_word(text) or not any(map(str.isalnum, text))


def is_placeholder(text: str) -> bool:
    """Return whether `text` is a placeholder for a name."""
    return _is_open_day_marker(text) or is_ditto(text) or bool(ERROR_VALUE_PATTERN.fullmatch(text))


def is_time_off_title(text: str) -> bool:
    return bool(TIME_OFF_TITLE_PATTERN.search(text)) and "call" not in text.lower()


def has_name(text: str, known_names: KnownNames) -> bool:
    return any(isinstance(item, CellName) for _, item in _parse_lines(text, known_names))


def has_more_task_words(texts: Iterable[str], other_texts: Iterable[str]) -> bool:
    """Return whether a larger share of the distinct `texts` than of `other_texts` are tasks."""

    def compute_share(values: set[str]) -> float:
        return sum(bool(TASK_WORD_PATTERN.search(text)) for text in values) / max(len(values), 1)

    return compute_share(set(texts)) > max(compute_share(set(other_texts)), 0.3)


def read_names(reading: SheetReading, row: Row, index: int, text: str) -> list[CellName]:
    """Return the names in `text`, the content of a cell, and record its other lines as unused."""
    names = []
    for line, item in _parse_lines(text, reading.known_names):
        if isinstance(item, CellName):
            names.append(item)
        else:
            reading.reject_text(row, index, line, item)
    return names


def read_tasks(reading: SheetReading, row: Row, index: int, text: str) -> list[str]:
    """The counterpart of `read_names` for a cell of a staff grid."""
    tasks = []
    for line in text.splitlines():
        if ERROR_VALUE_PATTERN.fullmatch(line):
            reading.reject_text(row, index, line, UnusedReason.ERROR_VALUE)
        elif _has_open_day_word(line) or not line.strip("-–—."):
            reading.reject_text(row, index, line, UnusedReason.OPEN_DAY)
        else:
            tasks.append(line)
    return tasks


def join_task_parts(*parts: str) -> str:
    return ": ".join(dict.fromkeys(filter(None, parts)))


def _parse_lines(
    text: str, known_names: KnownNames
) -> Iterator[tuple[str, CellName | UnusedReason]]:
    """A line in parentheses continues the line above it."""
    for line in text.replace("\n(", " (").splitlines():
        timed_name = split_timed_name(line) if _can_have_time(line) else None
        if known_names.is_member(line):
            yield line, CellName("", line)
        elif timed_name and known_names.is_member(timed_name[0]):
            yield line, CellName("", *timed_name)
        else:
            *task_parts, people = map(str.strip, TASK_SEPARATOR_PATTERN.split(line))
            parts = PERSON_SEPARATOR_PATTERN.split(people) if timed_name else [people]
            for part in parts:
                item = _parse_person(part, join_task_parts(*task_parts), known_names)
                yield part if len(parts) > 1 else line, item


def _can_have_time(text: str) -> bool:
    return any(map(str.isdigit, text)) or "noon" in text.lower() or "midnight" in text.lower()


def _parse_person(text: str, task: str, known_names: KnownNames) -> CellName | UnusedReason:
    name, cover = (_can_have_time(text) and split_timed_name(text)) or (text, None)
    if known_names.is_member(name):
        return CellName(task, name, cover)
    if ERROR_VALUE_PATTERN.fullmatch(name):
        return UnusedReason.ERROR_VALUE
    if is_ditto(name):
        return UnusedReason.NOT_RECOGNIZED
    if _is_open_day_marker(name):
        return UnusedReason.OPEN_DAY
    if HOLIDAY_PATTERN.fullmatch(normalize_heading(name)):
        return UnusedReason.NOTE
    if not any(map(str.isalpha, name)) or is_written_date(name):
        return UnusedReason.NOT_RECOGNIZED
    if CLOCK_TIME_PATTERN.search(name):
        return UnusedReason.TIME_UNCLEAR
    return CellName(task, name, cover)
