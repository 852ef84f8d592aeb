import datetime as dt
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from evencall.domain.schemas import ApiModel, CalendarDate, Id, constrain_text
from evencall.features.imports import limits
from evencall.features.imports.dates import DateOrder

MAX_LISTED_DUPLICATE_COUNT = 500
MAX_LISTED_OVERWRITE_COUNT = 2500
MAX_LISTED_ADDITION_COUNT = 200

# A member's id, or the id of an entry of ImportPreviewResponse.new_members.
PersonId = Annotated[str, constrain_text(1, 36)]


class NameAction(StrEnum):
    MATCH = "match"
    ADD_MEMBER = "add_member"
    ADD_PAST_MEMBER = "add_past_member"
    SKIP = "skip"


class ImportSkipReason(StrEnum):
    MONTH_COMPLETE = "month_complete"
    POSITION_RETIRED = "position_retired"
    NAME_SKIPPED = "name_skipped"
    MEMBER_REMOVED = "member_removed"


class TaskChoice(ApiModel):
    task_index: int = Field(ge=0, lt=limits.TASK_COUNT.maximum)
    # Null skips the task.
    position_id: Id | None


class NameChoice(ApiModel):
    name_index: int = Field(ge=0, lt=limits.NAME_COUNT.maximum)
    action: NameAction
    # Set with action=match.
    member_id: PersonId | None = None


class DuplicateChoice(ApiModel):
    position_id: Id
    date: CalendarDate
    # Null leaves the slot out.
    member_id: PersonId | None


class ImportChoices(ApiModel):
    """The editor's decisions. A task or name without one is matched by the server."""

    tasks: list[TaskChoice] = Field(default=[], max_length=limits.TASK_COUNT.maximum)
    names: list[NameChoice] = Field(default=[], max_length=limits.NAME_COUNT.maximum)
    duplicates: list[DuplicateChoice] = Field(default=[], max_length=MAX_LISTED_DUPLICATE_COUNT)
    overwrites_assigned: bool = False


class ApplyImportInput(ImportChoices):
    plan_hash: Annotated[str, constrain_text(1, 64)]


class ImportUploadResponse(ApiModel):
    id: str
    start_date: dt.date
    end_date: dt.date
    row_count: int
    date_order: DateOrder
    is_date_order_ambiguous: bool
    skipped_sheet_names: list[str]


class ImportTaskResponse(ApiModel):
    task_index: int
    name: str | None
    row_count: int
    position_id: str | None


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
    # The name of the member that it would become; null if that name is taken or too long.
    new_display_name: str | None


class ImportNewMemberResponse(ApiModel):
    id: str
    display_name: str
    is_past: bool


class ImportChangeResponse(ApiModel):
    position_id: str
    date: dt.date
    previous_member_id: str | None
    new_member_id: str


class ImportDuplicateResponse(ApiModel):
    """A slot for which the file names several people."""

    position_id: str
    date: dt.date
    member_ids: list[str]
    chosen_member_id: str | None


class ImportSkipResponse(ApiModel):
    reason: ImportSkipReason
    slot_count: int


class ImportPositionStartResponse(ApiModel):
    position_id: str
    start_date: dt.date


class ImportPreviewResponse(ApiModel):
    tasks: list[ImportTaskResponse]
    # Only the names in tasks that have a position.
    names: list[ImportNameResponse]
    new_members: list[ImportNewMemberResponse]
    # Each of the next three lists is truncated; its count is not.
    additions: list[ImportChangeResponse]
    addition_count: int
    overwrites: list[ImportChangeResponse]
    overwrite_count: int
    duplicates: list[ImportDuplicateResponse]
    duplicate_count: int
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
    new_member_count: int
    start_date: dt.date
    end_date: dt.date
