import datetime as dt
from enum import StrEnum

from evencall.core.schedule.cover_hours import HoursResponse
from evencall.domain.availability import TimeOffType
from evencall.domain.schemas import ApiModel, SerialId


class CallChange(StrEnum):
    NEW = "new"
    CHANGED = "changed"


class MyCallResponse(ApiModel):
    """Uninterrupted hours of one slot."""

    group_id: str
    group_name: str
    site: str
    time_zone: str
    # Whether the user is a covering provider in the group.
    is_covering: bool
    position_id: str
    # Null in a group that has one position.
    position_name: str | None
    date: dt.date
    shift: HoursResponse
    # The slots of one position that have the same value are one block. Null for a cover.
    block_start_date: dt.date | None
    holiday_labels: list[str]
    is_draft: bool
    # Whether the user works these hours without holding the slot, and its holder if it has one.
    is_cover: bool = False
    covering_for_name: str | None = None
    # The colleague who covers these hours for the user.
    covered_by_name: str | None = None
    # Whether the user works earlier hours of the same slot or block.
    is_continuation: bool = False
    has_overlap: bool = False
    has_swap_request: bool = False
    has_cover_request: bool = False
    # The user's absence on the date, in any of their groups.
    absence_type: TimeOffType | None = None
    # What happened to the slot since the user last opened My schedule.
    change: CallChange | None = None


class MyScheduleResponse(ApiModel):
    # The hours that the user works, running or ahead. Each list is in order of start.
    calls: list[MyCallResponse]
    # The hours of the user's own calls that a colleague covers.
    covered_calls: list[MyCallResponse]
    # The calls that the user has lost since they last opened My schedule.
    lost_calls: list[MyCallResponse]
    # The latest change that this response reflects. Null if the user has seen them all.
    last_change_id: int | None


class SeenChangesInput(ApiModel):
    last_change_id: SerialId
