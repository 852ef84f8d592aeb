"""The in-memory form of a schedule."""

from datetime import date
from typing import NamedTuple


class Slot(NamedTuple):
    """One position on one date."""

    position_id: str
    date: date


# The member id of each assigned slot. Open slots are absent.
Assignments = dict[Slot, str]
# The new member id of each slot to change. None opens the slot.
AssignmentUpdates = dict[Slot, str | None]
