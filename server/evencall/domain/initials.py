"""Initials that are unique within a group."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterator, Sequence
from itertools import count

from evencall.domain.person_names import parse_person_name

MAX_SURNAME_LETTER_COUNT = 3


def _list_name_words(display_name: str) -> list[str]:
    given_names, surname = parse_person_name(display_name)
    words = given_names + surname
    return list(filter(None, (re.sub(r"[\W_]", "", word) for word in words)))


def _generate_options(display_name: str) -> Iterator[str]:
    """Yield initials for "Dr. Amara Okafor, MD", shortest first: AO, AOk, AmO, AOka, AO2, AO3."""
    words = _list_name_words(unicodedata.normalize("NFC", display_name)) or ["?"]
    first, last = (words[0], words[-1]) if len(words) > 1 else (words[0][0], words[0][1:])
    shortest = (first[0] + last[:1]).upper()
    yield shortest
    yield first[0].upper() + last[:2].capitalize()
    yield first[:2].capitalize() + last[:1].upper()
    yield first[0].upper() + last[:MAX_SURNAME_LETTER_COUNT].capitalize()
    for number in count(2):
        yield f"{shortest}{number}"


def assign_initials(display_names: Sequence[str], reserved: Sequence[str] = ()) -> list[str]:
    """Return unique initials, none in `reserved`. Names that collide all get longer ones."""
    shortest_counts = Counter(next(_generate_options(name)) for name in display_names)
    used_initials = {initials for initials, name_count in shortest_counts.items() if name_count > 1}
    used_initials.update(reserved)
    assigned_initials = []
    for name in display_names:
        initials = next(option for option in _generate_options(name) if option not in used_initials)
        used_initials.add(initials)
        assigned_initials.append(initials)
    return assigned_initials
