from typing import Self

from dateutil.relativedelta import relativedelta
from pydantic import Field, model_validator

from evencall.domain.dates import DateRange, format_month, get_month_range
from evencall.domain.schemas import MAX_YEAR, ApiModel, CalendarDate, Id, Month
from evencall.domain.slots import Slot
from evencall.features.autofill.proposal_schemas import AutofillProposal
from evencall.models.autofill_run import AutofillEngine, RunErrorCode, RunStatus

MAX_MONTH_COUNT = 12
MAX_PIN_COUNT = 1000


class Pin(ApiModel):
    """A scheduler's choice for one slot. The run fills the other slots around it."""

    position_id: Id
    date: CalendarDate
    # Null keeps the slot open.
    member_id: Id | None

    @property
    def slot(self) -> Slot:
        return Slot(self.position_id, self.date)


class AutofillOptions(ApiModel):
    # The first month to fill.
    month: Month
    month_count: int = Field(default=1, ge=1, le=MAX_MONTH_COUNT)
    # Also reassigns the assigned shifts that have not begun, and removes their covers.
    replaces_all: bool = False
    # Whether open shifts that have ended are filled. Null means only in a month without a call.
    fills_past_days: bool | None = None
    pins: list[Pin] = Field(default_factory=list, max_length=MAX_PIN_COUNT)

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if (last_month := self.list_months()[-1]) > f"{MAX_YEAR}-12":
            raise ValueError(f"the last month is {last_month}; expected at most {MAX_YEAR}-12")
        dates = self.dates
        if outside_dates := [pin.date for pin in self.pins if pin.date not in dates]:
            raise ValueError(f"pins has date={outside_dates[0]}; expected one in the run's months")
        if len({pin.slot for pin in self.pins}) < len(self.pins):
            raise ValueError("pins repeats a positionId and date; expected each once")
        return self

    @property
    def dates(self) -> DateRange:
        months = self.list_months()
        return DateRange(get_month_range(months[0]).start, get_month_range(months[-1]).end)

    def list_months(self) -> list[str]:
        start = get_month_range(self.month).start
        offsets = range(self.month_count)
        return [format_month(start + relativedelta(months=offset)) for offset in offsets]


class AutofillRunResponse(ApiModel):
    id: str
    status: RunStatus
    month_count: int
    # Null while the run waits for a worker.
    progress_percent: int | None
    engine: AutofillEngine | None
    proposal: AutofillProposal | None
    error: RunErrorCode | None


class AppliedRunResponse(ApiModel):
    # Null if the proposal changed no assignment.
    change_set_id: int | None
