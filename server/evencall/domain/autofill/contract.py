"""The request and response of POST /solve. A problem holds indexes and numbers, and no names."""

from collections.abc import Iterable
from typing import Annotated, Self

from pydantic import Field, NonNegativeInt, PositiveInt, model_validator

from evencall.domain.autofill.priorities import Rule
from evencall.domain.schemas import ApiModel

MAX_MEMBER_COUNT = 1000
# Bounds the solvers' memory: they keep one row for each member and term or indicator.
MAX_ROW_COUNT = 15_000_000

Number = Annotated[float, Field(ge=-1e6, le=1e6)]
Weight = Annotated[float, Field(ge=0, le=1e6)]
Indexes = Annotated[list[NonNegativeInt], Field(min_length=1)]


class OpenSlot(ApiModel):
    candidate_indexes: Indexes


class Indicator(ApiModel):
    """Is 1 for a member who holds at least min_count of the slots, and otherwise 0."""

    slot_indexes: Indexes
    min_count: PositiveInt = Field(default=1, le=10_000)


class Term(ApiModel):
    """A cost for each member: the weight times a distance, or times its square.

    The distance is from the sum of the member's indicators, each times its coefficient, to the
    interval [lower, upper]. A list in place of a number has an entry for each member of the term.
    """

    rule: Rule
    indicator_indexes: Indexes
    coefficients: list[Number]
    # Null means every member.
    member_indexes: Indexes | None = None
    lower: Number | list[Number] | None = None
    upper: Number | list[Number] | None = None
    weight: Weight | list[Weight] = 1.0
    is_squared: bool = False


class Problem(ApiModel):
    member_count: int = Field(ge=0, le=MAX_MEMBER_COUNT)
    # In date order.
    open_slots: list[OpenSlot]
    # The member of each slot that stays as it is. These slots are numbered after the open ones.
    fixed_member_indexes: list[NonNegativeInt] = Field(default_factory=list)
    # The open slots that move together, each slot exactly once. The greedy solver keeps this order.
    blocks: list[Indexes]
    indicators: list[Indicator]
    terms: list[Term]

    @property
    def unassigned_index(self) -> int:
        """The member index of a slot that stays open. The coverage terms apply to it."""
        return self.member_count

    @model_validator(mode="after")
    def check_slots(self) -> Self:
        open_count = len(self.open_slots)
        if sorted(index for block in self.blocks for index in block) != list(range(open_count)):
            raise ValueError(f"blocks must hold each of {open_count} open slots exactly once")
        _check_indexes("fixedMemberIndexes", self.fixed_member_indexes, self.member_count)
        for slot in self.open_slots:
            _check_indexes("candidateIndexes", slot.candidate_indexes, self.member_count)
        slot_count = open_count + len(self.fixed_member_indexes)
        for indicator in self.indicators:
            _check_indexes("slotIndexes", indicator.slot_indexes, slot_count)
        return self

    @model_validator(mode="after")
    def check_terms(self) -> Self:
        row_count = (self.member_count + 1) * (len(self.terms) + len(self.indicators))
        if row_count > MAX_ROW_COUNT:
            raise ValueError(f"row_count={row_count}; expected at most {MAX_ROW_COUNT}")
        for term in self.terms:
            _check_indexes("indicatorIndexes", term.indicator_indexes, len(self.indicators))
            _check_indexes("memberIndexes", term.member_indexes or (), self.member_count + 1)
            _check_length("coefficients", term.coefficients, len(term.indicator_indexes))
            member_count = len(term.member_indexes or range(self.member_count))
            for name in ("lower", "upper", "weight"):
                _check_length(name, getattr(term, name), member_count)
        return self


def _check_indexes(field_name: str, indexes: Iterable[int], count: int) -> None:
    if (index := max(indexes, default=-1)) >= count:
        raise ValueError(f"{field_name} has index={index}; expected below {count}")


def _check_length(field_name: str, value: object, expected_length: int) -> None:
    if isinstance(value, list) and len(value) != expected_length:
        raise ValueError(f"{field_name} has {len(value)} entries; expected {expected_length}")


class Solution(ApiModel):
    # One for each open slot.
    member_indexes: list[int]
    # The search reached its time limit, so a better schedule is likely to exist.
    is_cut_short: bool = False


class SolveUpdate(ApiModel):
    """One line of the response. Only the last has the solution."""

    progress_percent: int = Field(ge=0, le=100)
    solution: Solution | None = None
