"""The one parser of a phone number: a member's own, or a call-in line."""

import re
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from evencall.domain.invisible_characters import remove_invisible_characters

MIN_DIGIT_COUNT = 3
MAX_DIGIT_COUNT = 15
MAX_INPUT_LENGTH = 60
PHONE_NUMBER_PATTERN = re.compile(
    r"(?:tel: ?)?(?P<number>\(?\+?[0-9 ()./-]+?)"
    r"(?:(?:,+|[,;]? ?(?:x|#|ext(?:n|ension)?)[.:=]?) ?(?P<extension>[0-9]{1,8}))?",
    re.IGNORECASE,
)


def format_phone_number(text: str) -> str:
    """Return the digits as they were grouped, with an extension as `ext. 204`. Keep empty text."""
    if not remove_invisible_characters(text):
        return ""
    number, extension = _parse_phone_number(text)
    return f"{number} ext. {extension}" if extension else number


def build_phone_uri(text: str) -> str:
    number, extension = _parse_phone_number(text)
    # The trunk prefix in `+44 (0)20` is not dialed after a country code.
    digits = re.sub(r"[^+0-9]", "", number.replace("(0)", "") if "+" in number else number)
    # A comma makes the dialer pause before it sends the extension.
    return f"tel:{digits},{extension}" if extension else f"tel:{digits}"


def _parse_phone_number(text: str) -> tuple[str, str | None]:
    """Return the number and its extension. Raise ValueError if `text` is not a phone number."""
    characters = remove_invisible_characters(unicodedata.normalize("NFKC", text))
    match = PHONE_NUMBER_PATTERN.fullmatch("".join(map(_replace_dash, characters)))
    if match is None:
        raise ValueError("expected a phone number with an optional extension")
    if not MIN_DIGIT_COUNT <= sum(map(str.isdigit, match["number"])) <= MAX_DIGIT_COUNT:
        raise ValueError(f"expected {MIN_DIGIT_COUNT} to {MAX_DIGIT_COUNT} digits")
    return match["number"].strip(), match["extension"]


def _replace_dash(character: str) -> str:
    is_dash = unicodedata.category(character) == "Pd" or character in "\N{MINUS SIGN}\u2043"
    return "-" if is_dash else character


# A request field. Empty means no number.
PhoneNumber = Annotated[
    str, StringConstraints(max_length=MAX_INPUT_LENGTH), AfterValidator(format_phone_number)
]
