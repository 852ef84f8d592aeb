"""Removes the characters that pasted text carries but that no screen shows."""

import unicodedata

# Blank or default-ignorable code points outside the Unicode category Cf.
BLANK_CODE_POINTS = (
    *(0x034F, 0x115F, 0x1160, 0x17B4, 0x17B5, 0x2065, 0x2800, 0x3164, 0xFFA0),
    *range(0x180B, 0x1810),
    *range(0xFE00, 0xFE10),
    *range(0xFFF0, 0xFFF9),
    *range(0xE0000, 0xE1000),
)
BLANK_CHARACTERS = frozenset(map(chr, BLANK_CODE_POINTS))
# Persian and the Indic scripts spell words with these.
JOINERS = "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}"


def require_visible_text(text: str) -> str:
    if not remove_invisible_characters(text):
        raise ValueError("expected at least one visible character")
    return text


def remove_invisible_characters(text: str, kept_characters: str = "") -> str:
    """Return `text` with single spaces between its words and nothing invisible in them."""
    visible_text = "".join(
        character
        for character in text
        if character in kept_characters
        or not (unicodedata.category(character) == "Cf" or character in BLANK_CHARACTERS)
    )
    return " ".join(filter(None, (word.strip(kept_characters) for word in visible_text.split())))
