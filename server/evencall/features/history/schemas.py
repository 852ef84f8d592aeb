import datetime as dt
from enum import StrEnum

from evencall.domain.schemas import ApiModel
from evencall.models.history import ChangeKind


class AssignmentChangeResponse(ApiModel):
    position_id: str
    date: dt.date
    # Null is an open day.
    previous_member_id: str | None
    new_member_id: str | None


class ChangeSetResponse(ApiModel):
    id: int
    kind: ChangeKind
    # Null when a scheduled job made the change.
    actor_member_id: str | None
    created_at: dt.datetime
    # Set for kind=lock and kind=unlock, which have no changes.
    month: str | None
    change_count: int
    # The earliest changes by date. A swap's are always all here.
    first_changes: list[AssignmentChangeResponse]
    last_date: dt.date | None
    # Set for kind=undo.
    undone_kind: ChangeKind | None
    is_undone: bool
    can_undo: bool


class HistoryPageResponse(ApiModel):
    # Newest first.
    change_sets: list[ChangeSetResponse]
    # The `before` parameter of the next page, if there is one.
    next_before: int | None


class ChangePageResponse(ApiModel):
    changes: list[AssignmentChangeResponse]
    next_offset: int | None


class UndoSkipReason(StrEnum):
    CHANGED_SINCE = "changed_since"
    MONTH_COMPLETE = "month_complete"
    SHIFT_STARTED = "shift_started"
    MEMBER_REMOVED = "member_removed"
    POSITION_RETIRED = "position_retired"


class UndoSkipResponse(ApiModel):
    reason: UndoSkipReason
    slot_count: int


class UndoResponse(ApiModel):
    restored_slot_count: int
    skips: list[UndoSkipResponse]
    changes_current_shift: bool
