"""Decides who each name in a file is, from the editor's choices and then by matching."""

import re
from collections.abc import Mapping, Sequence

from evencall.core.roster.names import normalize_display_name
from evencall.domain.person_names import format_person_name
from evencall.domain.schemas import MAX_DISPLAY_NAME_LENGTH
from evencall.features.imports.matching import NameIndex
from evencall.features.imports.schemas import (
    ImportNameResponse,
    ImportNewMemberResponse,
    NameAction,
    NameChoice,
)
from evencall.infrastructure.errors import NotFoundError
from evencall.models.member import Member

NEW_MEMBER_ID_PREFIX = "new-"
ADD_ACTIONS = (NameAction.ADD_MEMBER, NameAction.ADD_PAST_MEMBER)
MAX_CANDIDATE_COUNT = 20
# A footnote mark or a remark such as `(swap)`. One with a digit may be a time, and is kept.
ANNOTATION_PATTERN = re.compile(r"[*†‡]+|\([^()\d]*\)|\[[^\[\]\d]*\]")
WORD_PATTERN = re.compile(r"\w[\w'’]+")
# Such a remark says that the person works part of the shift or none, so the editor decides.
RESTRICTION_PATTERN = re.compile(
    r"\b([ap]\.?m|morning|afternoon|evening|days?|nights?|half|until|till?|from|after|before|only"
    r"|off|out|away|vac|vacation|pto|cme|leave|sick|no|not|cancell?ed|covered|back ?up)\b",
    re.IGNORECASE,
)


class NameResolver:
    def __init__(
        self, names: Sequence[str], members: Sequence[Member], choices: Mapping[int, NameChoice]
    ) -> None:
        """`choices` is keyed by index in `names`."""
        self._written_names = names
        member_names = {normalize_display_name(item.display_name) for item in members}
        self._names = names = [
            name if normalize_display_name(name) in member_names else _remove_annotations(name)
            for name in names
        ]
        self._display_names = [format_person_name(name) for name in names]
        self._choices = choices
        self._used_names = {
            normalize_display_name(item.display_name) for item in members if not item.removed_at
        }
        self._new_member_by_index = self._build_new_members()
        self.new_members = list(
            {item.id: item for item in self._new_member_by_index.values()}.values()
        )
        self._name_by_id = {item.id: item.display_name for item in members}
        self._name_by_id.update({item.id: item.display_name for item in self.new_members})
        self._member_index = NameIndex(self._name_by_id)
        self._matches = [self._member_index.match_name(name) for name in names]
        self._unmatched_index = NameIndex(
            {
                str(index): name
                for index, name in enumerate(names)
                if not self._matches[index].candidate_ids
            }
        )

    def resolve_name(self, index: int, row_counts: Mapping[int, int]) -> ImportNameResponse:
        """`row_counts` has an entry for each name that occurs in an imported task."""
        name, match = self._names[index], self._matches[index]
        candidate_ids = match.candidate_ids or sorted(self._member_index.find_similar_ids(name))
        is_abbreviation = any(other in row_counts for other in self._list_longer_names(index))
        action, member_id = self._apply_choice(index) or self._apply_match(index)
        return ImportNameResponse(
            name_index=index,
            name=self._written_names[index],
            row_count=row_counts[index],
            action=action,
            member_id=member_id,
            candidate_member_ids=candidate_ids[:MAX_CANDIDATE_COUNT],
            is_unknown=not candidate_ids and not is_abbreviation,
            new_display_name=self._get_new_display_name(index),
        )

    def _get_new_display_name(self, index: int) -> str | None:
        name = self._display_names[index]
        is_used = normalize_display_name(name) in self._used_names
        return name if 0 < len(name) <= MAX_DISPLAY_NAME_LENGTH and not is_used else None

    def _build_new_members(self) -> dict[int, ImportNewMemberResponse]:
        """`Doe, Jane` and `Jane Doe` become one member even if both are added."""
        by_index = {}
        by_name: dict[str, ImportNewMemberResponse] = {}
        for index, choice in sorted(self._choices.items()):
            if choice.action in ADD_ACTIONS and (name := self._get_new_display_name(index)):
                new_member = ImportNewMemberResponse(
                    id=f"{NEW_MEMBER_ID_PREFIX}{index}",
                    display_name=name,
                    is_past=choice.action is NameAction.ADD_PAST_MEMBER,
                )
                by_index[index] = by_name.setdefault(normalize_display_name(name), new_member)
        return by_index

    def _apply_choice(self, index: int) -> tuple[NameAction | None, str | None] | None:
        """Return None without a choice, or if a later change has invalidated it."""
        choice = self._choices.get(index)
        if new_member := self._new_member_by_index.get(index):
            action = NameAction.ADD_PAST_MEMBER if new_member.is_past else NameAction.ADD_MEMBER
            return action, new_member.id
        if choice and choice.action is NameAction.SKIP:
            return NameAction.SKIP, None
        if choice and choice.action is NameAction.MATCH and choice.member_id:
            if choice.member_id in self._name_by_id:
                return NameAction.MATCH, choice.member_id
            if not choice.member_id.startswith(NEW_MEMBER_ID_PREFIX):
                detail = f"group has no member_id={choice.member_id}"
                raise NotFoundError("member_not_found", detail)
        return None

    def _apply_match(self, index: int) -> tuple[NameAction | None, str | None]:
        """`Doe` is not matched to the member Jane Doe if the file also has a John Doe."""
        member_id = self._matches[index].person_id
        if member_id is None or self._has_ambiguous_remark(index, member_id):
            return None, None
        is_exact = bool(self._member_index.find_exact_ids(self._names[index]))
        if is_exact or not self._list_longer_names(index):
            return NameAction.MATCH, member_id
        return None, None

    def _has_ambiguous_remark(self, index: int, member_id: str) -> bool:
        """Return whether a remark restricts the call, or names a member who may work it instead."""
        if self._names[index] == self._written_names[index]:
            return False
        remarks = " ".join(ANNOTATION_PATTERN.findall(self._written_names[index]))
        matches = map(self._member_index.match_name, WORD_PATTERN.findall(remarks))
        return bool(RESTRICTION_PATTERN.search(remarks)) or any(
            match.candidate_ids and member_id not in match.candidate_ids for match in matches
        )

    def _list_longer_names(self, index: int) -> list[int]:
        """Return the file's unmatched names that this one can abbreviate. Ties go to the first."""

        def compute_rank(name_index: int) -> tuple[int, int]:
            return len(self._display_names[name_index]), -name_index

        others = map(int, self._unmatched_index.match_inexactly(self._names[index]).candidate_ids)
        return [other for other in others if compute_rank(other) > compute_rank(index)]


def _remove_annotations(name: str) -> str:
    return " ".join(ANNOTATION_PATTERN.sub(" ", name).split()) or name
