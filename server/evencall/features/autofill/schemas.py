from typing import Self

from dateutil.relativedelta import relativedelta
from pydantic import Field, model_validator

from evencall.domain.dates import format_month, get_month_range
from evencall.domain.schemas import MAX_YEAR, ApiModel, Month
from evencall.features.autofill.proposal_schemas import AutofillProposal
from evencall.models.autofill_run import AutofillEngine, RunErrorCode, RunStatus

MAX_MONTH_COUNT = 12


class AutofillOptions(ApiModel):
    # The first month to fill.
    month: Month
    month_count: int = Field(default=1, ge=1, le=MAX_MONTH_COUNT)
    # Also reassigns the assigned shifts that have not begun.
    replaces_all: bool = False
    # False leaves open the days whose shift has ended.
    fills_past_days: bool = True

    @model_validator(mode="after")
    def check_last_month(self) -> Self:
        if (last_month := self.list_months()[-1]) > f"{MAX_YEAR}-12":
            raise ValueError(f"the last month is {last_month}; expected at most {MAX_YEAR}-12")
        return self

    def list_months(self) -> list[str]:
        start = get_month_range(self.month).start
        offsets = range(self.month_count)
        return [format_month(start + relativedelta(months=offset)) for offset in offsets]


class AutofillRunResponse(ApiModel):
    id: str
    status: RunStatus
    month_count: int
    solved_month_count: int
    engine: AutofillEngine | None
    proposal: AutofillProposal | None
    error: RunErrorCode | None


class AppliedRunResponse(ApiModel):
    # Null if the proposal changed no assignment.
    change_set_id: int | None
