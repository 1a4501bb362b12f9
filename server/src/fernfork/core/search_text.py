"""The form in which names and search queries are compared."""

import re
import unicodedata

APOSTROPHES = "'‘’`´ʼ"
# Unicode has no decomposition for these letters.
LETTER_FOLDING_TABLE = str.maketrans({"æ": "ae", "đ": "d", "ð": "d", "ı": "i", "ł": "l", "ø": "o", "œ": "oe"})


def remove_format_characters(text: str) -> str:
    """Remove the invisible direction marks and zero-width characters that text copied from other apps contains."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_search_text(text: str) -> str:
    """Fold the differences that people do not type: case, accents, apostrophes, separators and "&" for "and"."""
    without_apostrophes = re.sub(f"[{APOSTROPHES}]", "", remove_format_characters(text))
    decomposed = unicodedata.normalize("NFKD", without_apostrophes).casefold().translate(LETTER_FOLDING_TABLE)
    without_accents = "".join(character for character in decomposed if not unicodedata.combining(character))
    return re.sub(r"[\s.,\-‐–—]+", " ", without_accents.replace("&", " and ")).strip()
