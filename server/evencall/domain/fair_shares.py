"""Fair shares. A member's fair share of a day is their call share divided by that day's total."""

from bisect import bisect_right
from collections import Counter
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from evencall.domain.call_shares import DatedShare, get_share_percent
from evencall.domain.dates import ONE_DAY, DateRange, format_month

# Enough digits to keep any real difference, and few enough to drop floating-point error.
FAIR_SHARE_DECIMAL_COUNT = 6
TOLERATED_EXCESS_CALL_COUNT = 1


@dataclass(frozen=True)
class Participation:
    """One member's part in one position."""

    call_shares: Sequence[DatedShare]
    accrual_periods: Sequence[DateRange]
    # Outside accrual_periods, the member accrues only in these months, in which they hold a call.
    call_months: Collection[str]

    def get_weight(self, day: date) -> int:
        is_in_period = any(day in period for period in self.accrual_periods)
        if is_in_period or format_month(day) in self.call_months:
            return get_share_percent(self.call_shares, day)
        return 0

    def list_change_dates(self) -> Iterator[date]:
        """Yield the dates, besides the first of a month, on which the weight can change."""
        for share in self.call_shares:
            yield share.start_date
        for period in self.accrual_periods:
            yield period.start
            if period.end < date.max:
                yield period.end + ONE_DAY


def compute_fair_shares(
    days: Collection[date], participation_by_member: Mapping[str, Participation]
) -> dict[str, float]:
    """Return each member's fair share of `days`. A day whose weights sum to 0 counts for nobody."""
    change_dates = {day.replace(day=1) for day in days}
    for participation in participation_by_member.values():
        change_dates.update(participation.list_change_dates())
    # Weights are constant between two change dates, so each such segment is computed once.
    segment_starts = sorted(change_dates)
    day_counts = Counter(segment_starts[bisect_right(segment_starts, day) - 1] for day in days)

    fair_shares = dict.fromkeys(participation_by_member, 0.0)
    for segment_start, day_count in sorted(day_counts.items()):
        weights = {
            member_id: weight
            for member_id, participation in participation_by_member.items()
            if (weight := participation.get_weight(segment_start))
        }
        total_weight = sum(weights.values())
        for member_id, weight in weights.items():
            fair_shares[member_id] += day_count * weight / total_weight
    return fair_shares


def compute_excess(call_count: int, fair_share: float) -> float:
    """Return the calls above `fair_share`; negative for a member below it."""
    return round(call_count - fair_share, FAIR_SHARE_DECIMAL_COUNT)


def is_above_fair_share(call_count: int, fair_share: float) -> bool:
    return compute_excess(call_count, fair_share) > TOLERATED_EXCESS_CALL_COUNT
