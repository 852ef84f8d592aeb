from typing import Annotated

from pydantic import AfterValidator, ConfigDict

from evencall.core.stale_forms import FormInput
from evencall.domain.schemas import ApiModel

RANKS = list(range(1, 8))


def validate_weekday_rank(weekday_rank: list[int]) -> list[int]:
    if sorted(weekday_rank) != RANKS:
        raise ValueError("expected a permutation of the ranks 1 to 7")
    return weekday_rank


# The ranks of Monday to Sunday; 1 is the first choice.
WeekdayRank = Annotated[list[int], AfterValidator(validate_weekday_rank)]


class PreferencesInput(FormInput):
    """An omitted field keeps its value. A null weekdayRank clears the ranking."""

    # An ignored field would be reported as saved.
    model_config = ConfigDict(extra="forbid")

    weekday_rank: WeekdayRank | None = None


class PreferencesResponse(ApiModel):
    weekday_rank: list[int] | None
    can_edit_rank: bool
