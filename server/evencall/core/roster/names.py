"""Keeps the display names of a group's active members distinct."""

import unicodedata
from collections.abc import Iterable

from evencall.core.contexts import GroupContext
from evencall.core.roster.members import list_active_members
from evencall.domain.invisible_characters import remove_invisible_characters
from evencall.domain.schemas import MAX_DISPLAY_NAME_LENGTH
from evencall.infrastructure.errors import ConflictError


def normalize_display_name(display_name: str) -> str:
    """Return a comparison key that ignores letter case, spacing and invisible differences."""
    return remove_invisible_characters(unicodedata.normalize("NFKC", display_name)).casefold()


def build_unused_name(context: GroupContext, display_name: str) -> str:
    """Return `display_name`, followed by a number if an active member already has it."""
    used_keys = _load_used_name_keys(context)
    name, number = display_name, 1
    while normalize_display_name(name) in used_keys:
        number += 1
        suffix = f" ({number})"
        name = display_name[: MAX_DISPLAY_NAME_LENGTH - len(suffix)] + suffix
    return name


def _load_used_name_keys(context: GroupContext) -> set[str]:
    return {normalize_display_name(member.display_name) for member in list_active_members(context)}


def require_unused_names(context: GroupContext, display_names: Iterable[str]) -> None:
    """The public page shows only the name, so the name must identify one person."""
    used_keys = _load_used_name_keys(context)
    for index, display_name in enumerate(display_names):
        key = normalize_display_name(display_name)
        if key in used_keys:
            detail = f"displayName at index={index} equals that of another active member"
            raise ConflictError("member_name_taken", detail, {"displayName": display_name})
        used_keys.add(key)
