"""Matches a file's names to members."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from typing import NamedTuple

from evencall.core.roster.names import normalize_display_name
from evencall.domain.person_names import (
    MAX_INITIAL_COUNT,
    Words,
    format_person_name,
    split_words,
)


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
