"""Dated call shares."""

from collections.abc import Sequence
from datetime import date
from itertools import pairwise
from typing import NamedTuple

from evencall.domain.dates import ONE_DAY, DateRange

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


def apply_leaves(shares: Sequence[DatedShare], leaves: Sequence[DateRange]) -> list[DatedShare]:
    """Return shares that are 0 during `leaves` and equal to `shares` on every other date."""
    ordered = sorted(shares)
    boundaries = {share.start_date for share in ordered}
    boundaries.update(day for leave in leaves for day in (leave.start, leave.end + ONE_DAY))
    combined: list[DatedShare] = []
    for day in sorted(day for day in boundaries if day >= ordered[0].start_date):
        is_on_leave = any(leave.start <= day <= leave.end for leave in leaves)
        percent = 0 if is_on_leave else get_share_percent(ordered, day)
        if not combined or combined[-1].percent != percent:
            combined.append(DatedShare(day, percent))
    return combined


def split_leaves(shares: Sequence[DatedShare]) -> tuple[list[DatedShare], list[DateRange]]:
    """Invert `apply_leaves`. A leave is a share of 0 between two that are above 0."""
    compact = apply_leaves(shares, [])
    leave_by_share = {
        share: DateRange(share.start_date, following.start_date - ONE_DAY)
        for share, following in pairwise(compact[1:])
        if share.percent == 0
    }
    base_shares = [share for share in compact if share not in leave_by_share]
    return apply_leaves(base_shares, []), list(leave_by_share.values())
