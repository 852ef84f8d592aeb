"""Matches a file's names to members and its tasks to positions."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from evencall.core.roster.names import normalize_display_name
from evencall.domain.person_names import (
    MAX_INITIAL_COUNT,
    Words,
    format_person_name,
    split_words,
)
from evencall.features.imports.layouts.table_columns import normalize_heading
from evencall.models.position import Position


class NameMatch(NamedTuple):
    candidate_ids: list[str]
    # Set if exactly one person fits, in a form that identifies a person.
    person_id: str | None


class NameIndex:
    """Finds the people whom a name can denote."""

    def __init__(self, name_by_id: Mapping[str, str]) -> None:
        self._by_text: dict[str, set[str]] = defaultdict(set)
        self._by_words: dict[Words, set[str]] = defaultdict(set)
        self._by_short_form: dict[Words, set[str]] = defaultdict(set)
        self._by_partial_form: dict[Words, set[str]] = defaultdict(set)
        for person_id, name in name_by_id.items():
            self._by_text[normalize_display_name(name)].add(person_id)
            if words := split_words(name):
                self._by_words[words].add(person_id)
                for form in _list_short_forms(words):
                    self._by_short_form[form].add(person_id)
                for form in _list_partial_forms(words):
                    self._by_partial_form[form].add(person_id)

    def find_exact_ids(self, name: str) -> set[str]:
        """Return the people whose whole name equals `name`."""
        words = split_words(name)
        is_full_name = sum(len(word) > 1 for word in words) > 1
        same_word_ids = self._by_words[words] if is_full_name else set()
        return self._by_text[normalize_display_name(name)] or same_word_ids

    def match_name(self, name: str) -> NameMatch:
        exact_ids = self.find_exact_ids(name)
        return _build_match(exact_ids, exact_ids) if exact_ids else self.match_inexactly(name)

    def match_inexactly(self, name: str) -> NameMatch:
        words = split_words(name)
        identified_ids = self._by_words[words] | self._by_short_form[words]
        if _is_initials(name):
            identified_ids |= self._by_short_form[tuple("".join(words))]
        has_middle_initial = len(words) == 3 and len(words[1]) == 1 and words[1].isalpha()
        if has_middle_initial:
            identified_ids |= self._by_words[words[0], words[2]]
        candidate_ids = identified_ids | self._by_partial_form[words] | self._by_words[words[-1:]]
        return _build_match(candidate_ids, identified_ids)

    def find_similar_ids(self, name: str) -> set[str]:
        """Return the people who share the last word of `name`, as Bob and Robert Smith do."""
        return self._by_partial_form[split_words(name)[-1:]]


def _build_match(candidate_ids: set[str], identified_ids: set[str]) -> NameMatch:
    is_unique = len(candidate_ids) == len(identified_ids) == 1
    return NameMatch(sorted(candidate_ids), min(identified_ids) if is_unique else None)


def _is_initials(name: str) -> bool:
    """`NG` is initials; `Ng` is a surname."""
    text = format_person_name(name)
    return text.isalpha() and text.isupper() and len(text) <= MAX_INITIAL_COUNT


def _list_short_forms(words: Words) -> Iterator[Words]:
    """Yield the forms that identify a person if nobody else shares them."""
    initials = tuple(word[0] for word in words)
    for index in range(1, len(words)):
        surname = words[index:]
        yield from (surname, initials, (initials[0], initials[index]), (words[0], initials[index]))
        for given_name in (words[:1], words[:index], initials[:1], initials[:index]):
            yield from (given_name + surname, surname + given_name)


def _list_partial_forms(words: Words) -> Iterator[Words]:
    """Yield the forms that make a person a candidate, but never a match."""
    yield ("".join(word[0] for word in words),)
    yield words[:1]
    for word in words[1:]:
        yield from ((word,), (words[0], word), (words[0][0], word), (words[0][0] + word[0],))


def match_tasks(tasks: Sequence[str], positions: Sequence[Position]) -> list[str | None]:
    """Return the id of the position that each task evidently is, or None."""
    active_positions = [position for position in positions if position.end_date is None]
    # An active position replaces a retired one of the same name.
    id_by_name = {
        normalize_display_name(item.name): item.id for item in [*positions, *active_positions]
    }
    position_ids = [id_by_name.get(normalize_display_name(task)) for task in tasks]
    if position_ids == [None] and len(active_positions) == 1:
        return [active_positions[0].id]
    unmatched_positions = [item for item in active_positions if item.id not in position_ids]
    for index, task in enumerate(tasks):
        if position_ids[index] is None and (prefix := _normalize_task(task)):
            matches = [
                item.id
                for item in unmatched_positions
                if _normalize_task(item.name).startswith(prefix)
            ]
            position_ids[index] = matches[0] if len(matches) == 1 else None
    return position_ids


def _normalize_task(name: str) -> str:
    """Return `backup` for `Back-up call`."""
    return "".join(word for word in normalize_heading(name).split() if word not in ("on", "call"))
