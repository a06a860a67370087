"""Characters that keyboards and the clipboard add to users' text."""

import unicodedata
from typing import Any

from pydantic import BeforeValidator

# Controls, format characters, separators and combining marks.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zl", "Zp", "Zs", "Mn"}
# Hangul fillers, the empty Braille pattern, and the placeholder that iOS dictation leaves.
BLANK_SYMBOLS = "\u115f\u1160\u3164\uffa0\u2800\ufffc"


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def simplify_characters(text: str) -> str:
    """Make full-width forms and the curly apostrophe ASCII, and remove format characters."""
    normalized = unicodedata.normalize("NFKC", text).replace("\u2019", "'")
    return "".join(character for character in normalized if unicodedata.category(character) != "Cf")


def is_invisible(character: str) -> bool:
    return character in BLANK_SYMBOLS or unicodedata.category(character) in INVISIBLE_CATEGORIES


def clear_invisible_text(value: Any) -> Any:
    return "" if isinstance(value, str) and all(map(is_invisible, value)) else value


# Text without a visible character counts as empty, so that it fails a minimum length.
VisibleText = BeforeValidator(clear_invisible_text)
