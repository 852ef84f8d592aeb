from typing import Annotated

from pydantic import AfterValidator, Field

from evencall.domain.schemas import ApiModel
from evencall.features.time_off.schemas import WeekdayExclusionResponse

RANKS = list(range(1, 8))
# A member who takes no call at all has a call share of 0 instead, and then owes no fair share.
MAX_EXCLUDED_WEEKDAY_COUNT = 6


def validate_weekday_rank(weekday_rank: list[int]) -> list[int]:
    if sorted(weekday_rank) != RANKS:
        raise ValueError("expected a permutation of the ranks 1 to 7")
    return weekday_rank


# Monday is 0.
Weekday = Annotated[int, Field(ge=0, le=6)]
# The ranks of Monday to Sunday; 1 is the first choice.
WeekdayRank = Annotated[list[int], AfterValidator(validate_weekday_rank)]


class PreferencesInput(ApiModel):
    """An omitted field keeps its value. A null weekdayRank clears the ranking."""

    weekday_rank: WeekdayRank | None = None
    excluded_weekdays: list[Weekday] = Field(
        default_factory=list, max_length=MAX_EXCLUDED_WEEKDAY_COUNT
    )


class PreferencesResponse(ApiModel):
    weekday_rank: list[int] | None
    can_edit_rank: bool
    exclusions: list[WeekdayExclusionResponse]
