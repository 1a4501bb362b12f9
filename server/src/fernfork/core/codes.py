"""Short codes that people read aloud and type, in Crockford's base32 alphabet."""

import secrets

from fernfork.core.search_text import remove_format_characters

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
TYPED_CHARACTER_TABLE = str.maketrans("OIL", "011", "-‐–—")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def normalize_code(typed_code: str) -> str:
    """Ignore case, spaces, hyphens and invisible marks, and read O as 0 and I or L as 1."""
    return "".join(remove_format_characters(typed_code).split()).upper().translate(TYPED_CHARACTER_TABLE)
