"""Recognizes times of day, in columns of their own and after a name."""

import re
from datetime import time
from typing import NamedTuple

from evencall.features.imports.dates import TIME_PATTERN

MERIDIEM = r" ?[ap](?:\.?m\.?)?"
CLOCK_TIME = rf"\d{{1,2}}:\d\d(?::\d\d)?(?:{MERIDIEM})?|\d{{1,2}}{MERIDIEM}"
TIME = rf"(?:{CLOCK_TIME}|[0-2]\d[0-5][05]|noon|midnight)"
FROM = r"(?:from|after|starting(?: at)?|at|@) ?"
UNTIL = r"(?:until|till?|before|to) "
CLOCK_TIME_PATTERN = re.compile(rf"\b(?:{CLOCK_TIME})(?!\w)", re.IGNORECASE)
TIME_PARTS_PATTERN = re.compile(
    r"(?P<hour>\d{1,2}?):?(?P<minute>\d\d)?(?::\d\d|\.0)? ?(?:(?P<meridiem>[ap])(?:\.?m\.?)?)?"
)
TIMED_NAME_PATTERNS = [
    re.compile(rf"(?P<name>.*?[^ ,(])[ ,(]+{times}\)?", re.IGNORECASE)
    for times in (
        rf"(?:{FROM})?(?P<start>{TIME})(?: ?[-–] ?| {UNTIL})(?P<end>{TIME})",
        rf"{FROM}(?P<start>{TIME})",
        rf"{UNTIL}(?P<end>{TIME})",
    )
]
# `5:00` can mean 17:00. A hand-off is rarely before 07:00.
AMBIGUOUS_TIME_PATTERN = re.compile(r"[1-6]:\d\d")


class TimeRange(NamedTuple):
    """Local times. In a cover, None stands for the start or the end of the shift."""

    start: time | None
    end: time | None


def parse_time(text: str) -> time | None:
    """Accept `7:00`, `7pm`, `0700` and `noon`. A spreadsheet saves 0700 as 700, and 0000 as 0."""
    text = {"noon": "12:00", "midnight": "0:00"}.get(text.lower(), text.lower())
    match = TIME_PARTS_PATTERN.fullmatch(text)
    if match is None:
        return None
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["meridiem"]:
        hour = hour % 12 + (12 if match["meridiem"] == "p" else 0)
    return time(hour % 24, minute) if hour <= 24 and minute < 60 else None


def find_time_in_date(text: str) -> time | None:
    """Return 07:00 for `11/3/2026 7:00 AM`. A time with a UTC offset is not local."""
    match = TIME_PATTERN.search(text.lower())
    return parse_time(match[0].lstrip("at, ")) if match else None


def split_timed_name(text: str) -> tuple[str, TimeRange] | None:
    """Split text such as `Chen (from 12:00)`. Return None unless its times are unambiguous."""
    for pattern in TIMED_NAME_PATTERNS:
        if match := pattern.fullmatch(text):
            texts = {key: value for key, value in match.groupdict().items() if key != "name"}
            times = {key: parse_time(value) for key, value in texts.items()}
            if None in times.values() or any(map(AMBIGUOUS_TIME_PATTERN.fullmatch, texts.values())):
                return None
            return match["name"], TimeRange(times.get("start"), times.get("end"))
    return None
