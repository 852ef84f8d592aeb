"""Splits a person's name into comparable words."""

import re
import unicodedata

TITLE_PATTERN = re.compile(r"^(?:(?:dr|doctor|prof|professor|mr|mrs|ms)(?:\. ?| ))+(?=\S)", re.I)
# DO and PA are also names, so without a comma they are removed only from a mixed-case name.
DEGREE_PATTERN = re.compile(
    r"(?:(?i:(?:, ?| )(?:m\.?d|ph\.?d|d\.o|mbbs|mph|fac[cps]|aprn|crna|cnm|d?np|rn|pa-c))"
    r"|(?i:, ?(?:do|pa))|(?<=[a-z]) (?:DO|PA))\.?$"
)
GENERATION_PATTERN = re.compile(r",? (jr|sr|ii|iii|iv)\.?$", re.I)
MAX_INITIAL_COUNT = 3

Words = tuple[str, ...]


def format_person_name(text: str) -> str:
    """Return `Jane Doe` for `Dr. Jane Doe`, `Doe, Jane, MD` or `JANE DOE`."""
    text = _remove_titles(text)
    generation = GENERATION_PATTERN.search(text)
    parts = list(map(_remove_titles, GENERATION_PATTERN.sub("", text).split(",")))
    name = " ".join(reversed(parts)).strip() if len(parts) == 2 else ", ".join(parts)
    if (name.isupper() or name.islower()) and len(name) > MAX_INITIAL_COUNT:
        name = name.title()
    return name + generation[0].lstrip(",") if generation else name


def split_words(text: str) -> Words:
    """Return the words of a name, given name first, without titles, accents or letter case."""
    decomposed = unicodedata.normalize("NFKD", format_person_name(text).casefold())
    letters = "".join(item for item in decomposed if not unicodedata.combining(item))
    return tuple(re.findall(r"[^\s.\-–]+", re.sub("['’`]", "", letters)))


def _remove_titles(text: str) -> str:
    text = TITLE_PATTERN.sub("", text.strip())
    while match := DEGREE_PATTERN.search(text):
        text = text[: match.start()]
    return text
