from datetime import date
from enum import StrEnum

from pydantic import Field

from evencall.core.stale_forms import FormInput
from evencall.domain.schemas import ApiModel, CalendarDate, Month

MAX_MONTH_COUNT = 12


class RequestRoundInput(ApiModel):
    month: Month
    month_count: int = Field(default=1, ge=1, le=MAX_MONTH_COUNT)
    deadline: CalendarDate


class DeadlineInput(FormInput):
    deadline: CalendarDate


class AnswerStatus(StrEnum):
    WAITING = "waiting"
    ANSWERED = "answered"
    NO_ACCOUNT = "no_account"


class MemberAnswerResponse(ApiModel):
    member_id: str
    status: AnswerStatus


class RequestRoundResponse(ApiModel):
    id: str
    group_id: str
    group_name: str
    site: str
    start_date: date
    end_date: date
    deadline: date
    is_overdue: bool
    # Null if the caller takes no call in these months.
    viewer_status: AnswerStatus | None
    # The members who take call in these months. Null unless the caller is an editor.
    answers: list[MemberAnswerResponse] | None


class RoundDayResponse(ApiModel):
    date: date
    # The members other than the caller who take call and have an entry other than a wish.
    out_count: int
    has_viewer_entry: bool
