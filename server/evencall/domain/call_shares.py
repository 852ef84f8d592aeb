"""Dated call shares."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

FULL_SHARE_PERCENT = 100


class DatedShare(NamedTuple):
    # date.min for a share without a start date.
    start_date: date
    percent: int


def get_share_percent(shares: Sequence[DatedShare], day: date) -> int:
    """Return the percent in force on `day`. `shares` is ordered by start_date."""
    for share in reversed(shares):
        if share.start_date <= day:
            return share.percent
    return 0
