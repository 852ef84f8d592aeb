"""The four forms in which every rule is written. A term maps one member's calls to a cost."""

from dataclasses import dataclass, field
from enum import IntEnum
from itertools import pairwise

from evencall.domain.autofill.masks import Mask, merge_masks

# Targets have two decimals. They are scaled to hundredths so that every cost is an integer.
TARGET_SCALE = 100


class Rule(IntEnum):
    """In strict order of priority. The value is the rule's index in a Score."""

    ONE_CALL_A_DAY = 0
    CONSECUTIVE_LIMIT = 1
    UNFILLED_DAY = 2
    SPLIT_BLOCK = 3
    SHORT_REST = 4
    MONTH_BALANCE = 5
    HOLIDAY_CAP = 6
    HOLIDAY_RECENCY = 7
    HOLIDAY_BALANCE = 8
    WEEKEND_BALANCE = 9
    YEAR_BALANCE = 10
    TIME_OFF_EVE = 11
    FRIDAY_EXCESS = 12
    PREFERENCE = 13
    SPACING = 14


# No new assignment may raise the cost of these rules. The others are minimized in order.
CONSTRAINTS = (Rule.ONE_CALL_A_DAY, Rule.CONSECUTIVE_LIMIT)
OBJECTIVES = tuple(rule for rule in Rule if rule not in CONSTRAINTS)

# The total cost of each Rule. Tuples compare lexicographically, and lower is better.
Score = tuple[int, ...]


@dataclass(slots=True)
class ExcessTerm:
    """Costs `weight` for each call in `mask` beyond the first `limit`."""

    rule: Rule
    mask: Mask
    limit: int = 0
    weight: int = 1

    def compute_cost(self, calls: Mask) -> int:
        excess = (calls & self.mask).bit_count() - self.limit
        return self.weight * excess if excess > 0 else 0


@dataclass(slots=True)
class DeviationTerm:
    """Costs the squared distance of the count of calls in `mask` from [`lower`, `upper`].

    The bounds and the cost are multiplied by TARGET_SCALE.
    """

    rule: Rule
    mask: Mask
    lower: int
    upper: int

    def compute_cost(self, calls: Mask) -> int:
        return self.compute_count_cost((calls & self.mask).bit_count())

    def compute_count_cost(self, call_count: int) -> int:
        scaled_count = call_count * TARGET_SCALE
        if scaled_count > self.upper:
            return (scaled_count - self.upper) ** 2 // TARGET_SCALE
        if scaled_count < self.lower:
            return (self.lower - scaled_count) ** 2 // TARGET_SCALE
        return 0


@dataclass(slots=True)
class PatternTerm:
    """Costs `weight` if there is a call in each of `required_masks`."""

    rule: Rule
    required_masks: tuple[Mask, ...]
    weight: int = 1
    mask: Mask = field(init=False)

    def __post_init__(self) -> None:
        self.mask = merge_masks(self.required_masks)

    def compute_cost(self, calls: Mask) -> int:
        for required_mask in self.required_masks:
            if not calls & required_mask:
                return 0
        return self.weight


@dataclass(slots=True)
class RunCountTerm:
    """Costs 1 for each run of calls beyond the first, in the consecutive days of `day_masks`."""

    rule: Rule
    day_masks: tuple[Mask, ...]
    mask: Mask = field(init=False)

    def __post_init__(self) -> None:
        self.mask = merge_masks(self.day_masks)

    def compute_cost(self, calls: Mask) -> int:
        if (calls & self.mask).bit_count() < 2:
            return 0
        days = pairwise((0, *self.day_masks))
        return sum(1 for previous, day in days if calls & day and not calls & previous) - 1


Term = ExcessTerm | DeviationTerm | PatternTerm | RunCountTerm
