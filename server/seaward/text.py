"""Validation of text that members type and other people read."""

import unicodedata

# The embeddings, overrides and isolates, which can reorder the text that follows them.
BIDIRECTIONAL_CONTROLS = frozenset("\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069")


def reject_control_characters(text: str) -> str:
    """Line breaks and tabs are allowed. PostgreSQL cannot store NUL or a lone surrogate."""
    for character in text:
        if unicodedata.category(character) in ("Cc", "Cs") and character not in "\t\n\r":
            raise ValueError(f"must not contain the character U+{ord(character):04X}")
    return text


def remove_bidirectional_controls(text: str) -> str:
    return "".join(character for character in text if character not in BIDIRECTIONAL_CONTROLS)
