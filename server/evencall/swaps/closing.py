"""Closes the swap requests that another change has made impossible."""

from collections.abc import Collection

from evencall.contexts import GroupContext
from evencall.domain.slots import Slot


def close_swaps_for_slots(context: GroupContext, slots: Collection[Slot]) -> None:
    """Close every unresolved request that names one of the reassigned `slots`."""


def close_swaps_for_member(context: GroupContext, member_id: str) -> None:
    """Close every unresolved request to which the departing member is a party."""
