import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from evencall.core.group.settings_inputs import MAX_ACTIVE_POSITION_COUNT, NamedPatternInput
from evencall.core.schedule.conflict_schema import ConflictResponse
from evencall.domain.availability import TimeOffType
from evencall.domain.pattern_schemas import LocalTime, ShiftSchema
from evencall.domain.schemas import ApiModel, CalendarDate, Id, constrain_text
from evencall.features.imports import limits

MAX_LISTED_DUPLICATE_COUNT = 500
MAX_LISTED_OVERWRITE_COUNT = 2500
MAX_LISTED_ITEM_COUNT = 400

# A member's id, or the id of an entry of ImportPreviewResponse.new_members.
PersonId = Annotated[str, constrain_text(1, 36)]
NewPositionId = Annotated[str, StringConstraints(pattern=r"^new-[0-9]{1,3}$")]
ImportableTimeOffType = Literal[
    TimeOffType.VACATION, TimeOffType.OUT, TimeOffType.CME, TimeOffType.NO_CALL
]


class NameAction(StrEnum):
    MATCH = "match"
    ADD_MEMBER = "add_member"
    ADD_PAST_MEMBER = "add_past_member"
    SKIP = "skip"


class ImportSkipReason(StrEnum):
    MONTH_COMPLETE = "month_complete"
    POSITION_RETIRED = "position_retired"
    # The position has no shift on that date.
    NO_SLOT = "no_slot"
    COVER_OUTSIDE_SHIFT = "cover_outside_shift"
    NAME_SKIPPED = "name_skipped"
    MEMBER_REMOVED = "member_removed"


class NewPositionChoice(NamedPatternInput):
    """Apply adds the position if it gets a call."""

    id: NewPositionId


class TaskChoice(ApiModel):
    task_index: int = Field(ge=0, lt=limits.TASK_COUNT.maximum)
    position_id: Id | NewPositionId | None
    # Applies if position_id is null. With both null, the task is skipped.
    time_off_type: ImportableTimeOffType | None = None


class NameChoice(ApiModel):
    name_index: int = Field(ge=0, lt=limits.NAME_COUNT.maximum)
    action: NameAction
    # Set with action=match.
    member_id: PersonId | None = None


class DuplicateChoice(ApiModel):
    position_id: Id | NewPositionId
    date: CalendarDate
    # Null leaves the slot out.
    member_id: PersonId | None


class ImportChoices(ApiModel):
    """The editor's decisions. A task or name without one is matched by the server."""

    tasks: list[TaskChoice] = Field(default=[], max_length=limits.TASK_COUNT.maximum)
    new_positions: list[NewPositionChoice] = Field(default=[], max_length=MAX_ACTIVE_POSITION_COUNT)
    names: list[NameChoice] = Field(default=[], max_length=limits.NAME_COUNT.maximum)
    duplicates: list[DuplicateChoice] = Field(default=[], max_length=MAX_LISTED_DUPLICATE_COUNT)
    overwrites_assigned: bool = False


class ApplyImportInput(ImportChoices):
    plan_hash: Annotated[str, constrain_text(1, 64)]


class ImportTaskResponse(ApiModel):
    task_index: int
    name: str | None
    row_count: int
    position_id: str | None
    time_off_type: TimeOffType | None
    # What the file's times suggest for a new position; empty if it has none.
    shifts: list[ShiftSchema]


class ImportNameResponse(ApiModel):
    name_index: int
    name: str
    row_count: int
    # Null until the editor decides.
    action: NameAction | None
    member_id: str | None
    candidate_member_ids: list[str]
    # True if the name resembles no member and abbreviates no other name in the file.
    is_unknown: bool
    # The name of the member that it would become; null if that name is in use or too long.
    new_display_name: str | None


class ImportNewMemberResponse(ApiModel):
    id: str
    display_name: str
    is_past: bool


class ImportSlotResponse(ApiModel):
    position_id: str
    date: dt.date


class ImportCoverResponse(ApiModel):
    member_id: str
    # Null is the shift's own start or end.
    start_time: LocalTime | None
    end_time: LocalTime | None


class ImportChangeResponse(ImportSlotResponse):
    previous_member_id: str | None
    # Null if the file names only someone for part of an open shift.
    new_member_id: str | None
    covers: list[ImportCoverResponse]
    removed_cover_count: int


class ImportConflictResponse(ImportSlotResponse):
    member_id: str
    conflicts: list[ConflictResponse]


class ImportTimeOffResponse(ApiModel):
    member_id: str
    type: TimeOffType
    start_date: dt.date
    end_date: dt.date


class ImportDuplicateResponse(ImportSlotResponse):
    """A slot for which the file names several people."""

    member_ids: list[str]
    chosen_member_id: str | None


class ImportSkipResponse(ApiModel):
    reason: ImportSkipReason
    # Truncated; `slot_count` is not.
    slots: list[ImportSlotResponse]
    slot_count: int


class ImportPositionStartResponse(ApiModel):
    position_id: str
    start_date: dt.date


class ImportNewPositionResponse(ApiModel):
    id: str
    name: str
    # The date of its first call. Null if it gets none, and is not added.
    start_date: dt.date | None


class ImportPreviewResponse(ApiModel):
    tasks: list[ImportTaskResponse]
    # Only the names in tasks that are imported.
    names: list[ImportNameResponse]
    new_members: list[ImportNewMemberResponse]
    new_positions: list[ImportNewPositionResponse]
    # Each list that has a count is truncated; its count is not.
    additions: list[ImportChangeResponse]
    addition_count: int
    overwrites: list[ImportChangeResponse]
    overwrite_count: int
    duplicates: list[ImportDuplicateResponse]
    duplicate_count: int
    time_off: list[ImportTimeOffResponse]
    time_off_count: int
    conflicts: list[ImportConflictResponse]
    conflict_count: int
    open_slots: list[ImportSlotResponse]
    open_slot_count: int
    unchanged_count: int
    skips: list[ImportSkipResponse]
    earlier_position_starts: list[ImportPositionStartResponse]
    changes_current_shift: bool
    write_count: int
    can_apply: bool
    plan_hash: str


class AppliedImportResponse(ApiModel):
    change_set_id: int
    write_count: int
    time_off_count: int
    new_member_count: int
    start_date: dt.date
    end_date: dt.date
