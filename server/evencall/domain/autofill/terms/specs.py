"""The form in which each rule is written. `problems.py` turns it into a contract Term."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from evencall.domain.autofill.calls import Call, GroupCall
from evencall.domain.autofill.evaluation import FloatArray
from evencall.domain.autofill.priorities import Rule


class Summand(NamedTuple):
    """Adds `coefficient` to the total of a member who holds at least min_count of `calls`."""

    calls: tuple[Call, ...]
    coefficient: float = 1
    min_count: int = 1


@dataclass
class TermSpec:
    """Costs `weight` for each unit by which a member's total lies outside [lower, upper].

    An array has a value for each member.
    """

    rule: Rule
    summands: list[Summand]
    lower: float | FloatArray | None = None
    upper: float | FloatArray | None = None
    weight: float | FloatArray = 1
    # A squared distance spreads a shortfall or an excess evenly over the members.
    is_squared: bool = False
    # The one member to whom the term applies. None means every member.
    member_index: int | None = None


def count_any(calls: Iterable[Call], coefficient: float = 1) -> Summand:
    return Summand(tuple(calls), coefficient)


def count_each(calls: Iterable[Call]) -> list[Summand]:
    return [Summand((call,)) for call in calls]


def count_fractions(calls: Iterable[GroupCall]) -> list[Summand]:
    return [Summand((call,), call.fraction) for call in calls]


def count_points(calls: Iterable[GroupCall]) -> list[Summand]:
    return [Summand((call,), call.fraction * call.definition.points) for call in calls]


def penalize_both(rule: Rule, first: Sequence[Call], second: Sequence[Call]) -> TermSpec:
    """Costs 1 for a member who holds a call of `first` and a call of `second`."""
    return TermSpec(rule, [count_any(first), count_any(second)], upper=1)
