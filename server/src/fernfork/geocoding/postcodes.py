"""The syntax of UK postcodes: an outcode such as SW1A, a space, and an incode such as 1AA."""

import re
import unicodedata

from fernfork.core.search_text import remove_format_characters

OUTCODE_PATTERN = r"[A-Z]{1,2}[0-9][A-Z0-9]?"
# An incode starts with a digit, so a typed O or I in that position can only mean 0 or 1.
INCODE_PATTERN = r"[0-9OI][A-Z]{2}"
LETTERS_TO_DIGITS = str.maketrans("OI", "01")


def remove_separators(text: str) -> str:
    """Return `text` in upper case, without white space or the punctuation that people put around a postcode."""
    return re.sub(r"[\s.,\-‐–]", "", unicodedata.normalize("NFKC", remove_format_characters(text))).upper()


def normalize_postcode(text: str) -> str | None:
    """Return `text` as "SW1A 1AA", or None if it lacks a postcode's syntax. The postcode need not exist."""
    match = re.fullmatch(f"({OUTCODE_PATTERN})({INCODE_PATTERN})", remove_separators(text))
    if match is None:
        return None
    outcode, incode = match.groups()
    return f"{outcode} {incode[0].translate(LETTERS_TO_DIGITS)}{incode[1:]}"


def extract_postcode(text: str) -> str | None:
    """Return the normalized postcode that `text` consists of, or that a pasted address in `text` contains."""
    match = re.search(rf"\b{OUTCODE_PATTERN}\s*[0-9][A-Z]{{2}}\b", text.upper())
    return normalize_postcode(match.group() if match else text)


def get_outcode(postcode: str) -> str:
    return postcode.partition(" ")[0]


def list_postcode_prefixes(text: str) -> list[str]:
    """Return each prefix of a normalized postcode that the incomplete `text` can stand for.

    Without a space the outcode's end is ambiguous: "M11" gives "M11 " and "M1 1".
    """
    compact_text = remove_separators(text)
    words = text.split()
    outcode_lengths = [len(remove_separators(words[0]))] if len(words) == 2 else [4, 3, 2]
    prefixes = [
        f"{compact_text[:length]} {compact_text[length:]}" for length in outcode_lengths if length <= len(compact_text)
    ]
    return [prefix for prefix in prefixes if re.fullmatch(f"{OUTCODE_PATTERN} ([0-9][A-Z]?)?", prefix)]
