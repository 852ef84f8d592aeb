"""Splits typed or pasted text into people's names, and matches an address to a name."""

import re
from collections.abc import Mapping

from evencall.domain.person_names import (
    TITLE_PATTERN,
    clean_person_name,
    is_name_suffix,
    parse_person_name,
    split_words,
)
from evencall.domain.schemas import MAX_DISPLAY_NAME_LENGTH

LIST_MARKER_PATTERN = re.compile(r"^([-*•]|\d+[.)]) ")


def split_name_list(text: str) -> list[str]:
    """Names are separated by line breaks, semicolons, commas or tabs."""
    cells = (cell for line in re.split("[\r\n;]", text) for cell in _split_at_tabs(line))
    return [name for cell in cells for name in _split_at_commas(LIST_MARKER_PATTERN.sub("", cell))]


def _split_at_tabs(line: str) -> list[str]:
    """Split a spreadsheet row of whole names, but not one of a given name and a surname."""
    cells = list(filter(None, map(clean_person_name, line.split("\t"))))
    names = (LIST_MARKER_PATTERN.sub("", cell)[:MAX_DISPLAY_NAME_LENGTH] for cell in cells)
    return cells if all(map(_is_whole_name, names)) else [" ".join(cells)]


def _split_at_commas(line: str) -> list[str]:
    """Split `Amy Lee, Bob Ray`, but neither `Ruiz, Carmen M.` nor `Carmen Ruiz, MD`."""
    names: list[str] = []
    for part in filter(None, map(str.strip, line.split(","))):
        is_suffix = names and is_name_suffix(part[:MAX_DISPLAY_NAME_LENGTH])
        names.append(f"{names.pop()}, {part}" if is_suffix else part)
    is_surname_first = len(names) == 2 and not all(
        _is_whole_name(name[:MAX_DISPLAY_NAME_LENGTH]) for name in names
    )
    return [", ".join(names)] if is_surname_first else names


def _is_whole_name(text: str) -> bool:
    return bool(parse_person_name(text).given_names or TITLE_PATTERN.match(text))


class AddressMatcher:
    """Finds the person to whom an e-mail address probably belongs."""

    def __init__(self, name_by_id: Mapping[str, str]) -> None:
        self._ids_by_key: dict[str, set[str]] = {}
        for person_id, name in name_by_id.items():
            for key in _list_keys(name):
                self._ids_by_key.setdefault(key, set()).add(person_id)

    def find_person_id(self, address: str, recipient_name: str) -> str | None:
        """Return the only person who fits `recipient_name`, or else the address's local part."""
        local_part = re.sub(r"[^a-z]+", " ", address.partition("@")[0])
        for text in (recipient_name, local_part):
            # The first two keys are the whole name, in either order.
            for key in _list_keys(text)[:2]:
                if person_ids := self._ids_by_key.get(key):
                    return min(person_ids) if len(person_ids) == 1 else None
        return None


def _list_keys(name: str) -> list[str]:
    """Return the letters of `name` in the forms that mail systems use, most specific first."""
    given_names, surname = parse_person_name(name)
    first, last = ("".join(split_words(" ".join(words))) for words in (given_names[:1], surname))
    return [first + last, last + first, first[:1] + last, last + first[:1], last] if last else []
