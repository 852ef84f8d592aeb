"""The one parser of a person's name."""

import re
import unicodedata
from typing import NamedTuple

from evencall.domain.invisible_characters import JOINERS, remove_invisible_characters

TITLE_PATTERN = re.compile(r"^(?:(?:dr|doctor|prof|professor|mr|mrs|ms)(?:\. ?| ))+(?=\S)", re.I)
DEGREES = (
    r"m\.?d|ph\.?d|d\.o|mbbs|mbchb|mph|msc|fac[cps]|facog|aprn|crna|cnm|[df]?np(?:-b?c)?|rn|pa-c"
    r"|dds|dmd|dpm|pharm\.?d|psy\.?d|[bm]sn|(?:a[cr]|ag[ap]c|[cnp]|pmh|wh)np(?:-[ab]?c)?|esq"
)
JOB_TITLES = r"locums?|fellow|resident|attending|chief|pgy-?\d|\w+olog(?:y|ist)"
# These are also names, so they are removed only in capitals after a mixed-case name.
AMBIGUOUS_DEGREES = r"DO|PA|M\.?B\.?A|MHA|MS|JD|CAA|CNS|F[AR][A-Z]{2,3}"
CREDENTIAL_PATTERN = re.compile(
    rf"(?:(?i:(?:, ?|[ /])(?:{DEGREES})|, ?(?:do|pa|mba|{JOB_TITLES}))"
    rf"|(?<=[a-z.]) (?:{AMBIGUOUS_DEGREES})|, ?(?:MHA|F[AR]C[A-Z]{{1,2}}|FA[AH][AP]))\.?$"
)
ABBREVIATION_PATTERN = re.compile(r" ?(?:[A-Z][A-Z-]{2,7}|JD|MS)")
GENERATION_PATTERN = re.compile(r",? (jr|sr|ii|iii|iv)\.?$", re.I)
REMARK_PATTERN = re.compile(r" \([^()]*\)")
SURNAME_PARTICLES = frozenset(
    ("al", "bin", "da", "de", "del", "della", "den", "der", "di", "dos", "du", "el", "la", "le")
) | {"st.", "ten", "ter", "van", "von"}
MAX_INITIAL_COUNT = 3

Words = tuple[str, ...]


class PersonName(NamedTuple):
    given_names: Words
    # With its particles, as in `van der Berg`. Empty only if the text has no word.
    surname: Words

    @property
    def has_full_surname(self) -> bool:
        """False for `Sarah K.`, `Resident 12` and `Former member`."""
        last_word = self.surname[-1] if self.surname else ""
        return sum(map(str.isalpha, last_word)) > 1 and not last_word.islower()


def clean_person_name(text: str) -> str:
    return remove_invisible_characters(text, JOINERS)


def format_person_name(text: str) -> str:
    """Return `Jane Doe` for `Dr. Jane Doe`, `Doe, Jane, MD`, `Jane Doe, MBA` or `JANE DOE`."""
    parts, generation = _split_parts(text)
    name = " ".join(reversed(parts)).strip() if len(parts) == 2 else ", ".join(parts)
    if (name.isupper() or name.islower()) and len(name) > MAX_INITIAL_COUNT:
        name = name.title()
    return name + generation


def parse_person_name(text: str) -> PersonName:
    """Omit titles, credentials, a generation such as `Jr.` and a remark in parentheses."""
    parts, _ = _split_parts(REMARK_PATTERN.sub("", text))
    words = tuple(parts[0].split())
    if len(parts) > 1 and words and parts[1]:
        return PersonName(tuple(parts[1].split()), words)
    index = max(len(words) - 1, 0)
    while index > 1 and words[index - 1].lower() in SURNAME_PARTICLES:
        index -= 1
    return PersonName(words[:index], words[index:])


def build_short_name(text: str) -> str:
    """Return the surname, or the whole name if the surname alone identifies nobody."""
    name = parse_person_name(text)
    words = name.surname if name.has_full_surname else name.given_names + name.surname
    return " ".join(words) or text


def build_sort_name(text: str) -> str:
    """Return `doe jane` for `Dr. Jane Doe`: the short name first."""
    name = parse_person_name(text)
    given_names, surname = name
    words = surname + given_names if name.has_full_surname else given_names + surname
    return _fold_letters(" ".join(words))


def split_words(text: str) -> Words:
    """Return the words of a name, given name first, without titles, accents or letter case."""
    letters = _fold_letters(format_person_name(text))
    return tuple(re.findall(r"[^\s.\-–]+", re.sub("['’`]", "", letters)))


def is_name_suffix(text: str) -> bool:
    """Return whether `text`, after a comma, is a credential or generation of the name before it."""
    # `Do` and `Pa` are surnames in a list of surnames.
    return text not in ("Do", "Pa") and _split_parts(f"Jane Doe, {text}")[0] == ["Jane Doe"]


def _split_parts(text: str) -> tuple[list[str], str]:
    """Return the comma-separated parts without titles, and the generation with a leading space."""
    text = _remove_titles(clean_person_name(text))
    generation = GENERATION_PATTERN.search(text)
    parts = _remove_titles(GENERATION_PATTERN.sub("", text)).split(",")
    return list(map(_remove_titles, parts)), generation[0].lstrip(",") if generation else ""


def _remove_titles(text: str) -> str:
    text = TITLE_PATTERN.sub("", text.strip())
    while match := CREDENTIAL_PATTERN.search(text):
        text = text[: match.start()]
    name, _, last_part = text.rpartition(",")
    # Any other abbreviation is a credential if a whole mixed-case name and a comma precede it.
    is_whole_name = not name.isupper() and len(name.replace(",", " ").split()) > 1
    is_credential = ABBREVIATION_PATTERN.fullmatch(last_part) and not GENERATION_PATTERN.search(
        text
    )
    return _remove_titles(name) if is_whole_name and is_credential else text


def _fold_letters(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", remove_invisible_characters(text).casefold())
    return "".join(item for item in decomposed if not unicodedata.combining(item))
