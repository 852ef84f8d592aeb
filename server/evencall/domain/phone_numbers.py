"""A group's call-in line: a phone number as the Owner typed it, with an optional extension."""

import re

MIN_DIGIT_COUNT = 3
MAX_DIGIT_COUNT = 15
CALL_IN_LINE_PATTERN = re.compile(
    r"(?P<number>\+?[0-9 ().-]+)((,|,? ?(x|ext\.?)) ?(?P<extension>[0-9]{1,8}))?", re.IGNORECASE
)


def build_phone_uri(call_in_line: str) -> str:
    """Return the tel: URI. Raise ValueError if `call_in_line` is not a phone number."""
    match = CALL_IN_LINE_PATTERN.fullmatch(call_in_line)
    if match is None:
        raise ValueError("expected a phone number with an optional extension")
    number = re.sub(r"[^+0-9]", "", match["number"])
    if not MIN_DIGIT_COUNT <= len(number.lstrip("+")) <= MAX_DIGIT_COUNT:
        raise ValueError(f"expected {MIN_DIGIT_COUNT} to {MAX_DIGIT_COUNT} digits")
    # A comma makes the dialer pause before it sends the extension.
    return f"tel:{number},{match['extension']}" if match["extension"] else f"tel:{number}"


def validate_call_in_line(call_in_line: str) -> str:
    if call_in_line:
        build_phone_uri(call_in_line)
    return call_in_line
