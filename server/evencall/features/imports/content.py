"""A file's entries in the compact form that is stored between the reading and Apply."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, time

from pydantic import BaseModel

from evencall.core.roster.names import normalize_display_name
from evencall.features.imports import limits
from evencall.features.imports.reading import Entry

MAX_LABEL_LENGTH = 100
# A task of a shorter span says nothing about the weekdays on which it does not occur.
MIN_WEEKLY_PATTERN_DAY_COUNT = 14

# A date, a task index and a name index.
ContentRow = tuple[date, int, int]
Hours = tuple[time, time]


class UploadContent(BaseModel):
    """Each list of rows is in date order."""

    # An empty task holds the rows that name none.
    tasks: list[str]
    names: list[str]
    rows: list[ContentRow]
    # The last days of ranges that count as time off but not as calls.
    hand_off_rows: list[ContentRow]
    # With the local start and end time; None stands for the shift's.
    cover_rows: list[tuple[ContentRow, time | None, time | None]]
    # By task index, the usual hours of each weekday.
    hours: dict[int, dict[int, Hours]]


def build_upload_content(entries: Sequence[Entry]) -> UploadContent:
    tasks, task_indexes = _index_labels(entry.task for entry in entries)
    names, name_indexes = _index_labels(entry.name for entry in entries)
    limits.TASK_COUNT.check_value(len(tasks))
    limits.NAME_COUNT.check_value(len(names))
    rows, hand_off_rows, cover_rows = set(), set(), []
    dated_hours = defaultdict(list)
    for entry in entries:
        row = (entry.date, task_indexes[entry.task], name_indexes[entry.name])
        if entry.is_hand_off:
            hand_off_rows.add(row)
        elif entry.cover:
            cover_rows.append((row, entry.cover.start, entry.cover.end))
        else:
            rows.add(row)
            if entry.hours and entry.hours.start and entry.hours.end:
                dated_hours[row[1]].append((entry.date, (entry.hours.start, entry.hours.end)))
    return UploadContent(
        tasks=tasks,
        names=names,
        rows=sorted(rows),
        hand_off_rows=sorted(hand_off_rows),
        # The sort is stable, because a later cover overrides an earlier one.
        cover_rows=sorted(dict.fromkeys(cover_rows), key=lambda item: item[0][0]),
        hours={index: _find_usual_hours(items) for index, items in dated_hours.items()},
    )


def _index_labels(texts: Iterable[str]) -> tuple[list[str], dict[str, int]]:
    """Return the labels that differ in more than letter case, and each text's index among them."""
    labels: list[str] = []
    index_by_key: dict[str, int] = {}
    index_by_text = {}
    for text in dict.fromkeys(texts):
        key = normalize_display_name(text)
        if key not in index_by_key:
            index_by_key[key] = len(labels)
            labels.append(" ".join(text.split())[:MAX_LABEL_LENGTH])
        index_by_text[text] = index_by_key[key]
    return labels, index_by_text


def _find_usual_hours(dated_hours: Sequence[tuple[date, Hours]]) -> dict[int, Hours]:
    counts_by_weekday: dict[int, Counter[Hours]] = defaultdict(Counter)
    for day, hours in dated_hours:
        counts_by_weekday[day.weekday()][hours] += 1
    usual_hours = {key: counts.most_common(1)[0][0] for key, counts in counts_by_weekday.items()}
    if (max(dated_hours)[0] - min(dated_hours)[0]).days < MIN_WEEKLY_PATTERN_DAY_COUNT:
        return dict.fromkeys(range(7), dated_hours[0][1]) | usual_hours
    return dict(sorted(usual_hours.items()))
