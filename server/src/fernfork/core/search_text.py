"""The form in which names and search queries are compared."""

import re
import unicodedata

APOSTROPHES = "'‘’`´ʼ"


def normalize_search_text(text: str) -> str:
    """Fold the differences that people do not type: case, accents, apostrophes, separators and "&" for "and"."""
    without_apostrophes = re.sub(f"[{APOSTROPHES}]", "", text)
    decomposed = unicodedata.normalize("NFKD", without_apostrophes).casefold()
    without_accents = "".join(character for character in decomposed if not unicodedata.combining(character))
    return re.sub(r"[\s.,\-–—]+", " ", without_accents.replace("&", " and ")).strip()
