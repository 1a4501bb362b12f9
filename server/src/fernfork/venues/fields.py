"""The rules of a venue's editable fields. Each error message is shown to the owner beside the field."""

import re
from collections import Counter
from itertools import pairwise
from typing import Annotated

import phonenumbers
from phonenumbers import PhoneNumberFormat
from pydantic import AfterValidator, Field, HttpUrl, StringConstraints, ValidationError

from fernfork.core.search_text import remove_format_characters
from fernfork.venues.enums import VenueFeature
from fernfork.venues.opening_hours import MINUTES_PER_DAY, OpeningInterval, list_minute_ranges

MAX_NAME_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 1000
MAX_ADDRESS_LINE_LENGTH = 160
MAX_FEATURE_NOTE_LENGTH = 500
MAX_WEBSITE_LENGTH = 500
MAX_INTERVALS_PER_DAY = 3

PHONE_REGION = "GB"
WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")

INVALID_PHONE_MESSAGE = "Enter the full number with its area code, like 020 7946 0000."
INVALID_WEBSITE_MESSAGE = "Enter a web address, like example.org."


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_required_line(text: str, blank_message: str) -> str:
    """Return `text` on one line, or refuse it with `blank_message` when it has no visible character."""
    line = collapse_whitespace(text)
    if not any(character.isprintable() and character != " " for character in line):
        raise ValueError(blank_message)
    return line


def normalize_name(text: str) -> str:
    return normalize_required_line(text, "Enter a name.")


def convert_empty_to_none(text: str | None) -> str | None:
    return text or None


def normalize_phone(text: str) -> str:
    """Return the number in E.164 format, or "" for empty `text`."""
    if not text:
        return ""
    try:
        number = phonenumbers.parse(text, PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError(INVALID_PHONE_MESSAGE) from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError(INVALID_PHONE_MESSAGE)
    if number.extension:
        raise ValueError("Leave out the extension.")
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def format_phone(phone: str | None) -> str | None:
    """Return a stored number for display: in national format for the UK, and with its country code otherwise."""
    if phone is None:
        return None
    number_format = PhoneNumberFormat.NATIONAL if phone.startswith("+44") else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(phonenumbers.parse(phone, PHONE_REGION), number_format)


def normalize_website(text: str) -> str:
    """Return an http or https URL on a domain name, or "" for empty `text`. A missing scheme means https."""
    text = remove_format_characters(text)
    if not text:
        return ""
    # The URL parser would read the handle "@the.fern" as a domain, and a second address as part of a path.
    if text.startswith("@") or len(text.split()) > 1:
        raise ValueError(INVALID_WEBSITE_MESSAGE)
    has_scheme = re.match(r"[a-z]+:", text, re.IGNORECASE)
    try:
        url = HttpUrl(text if has_scheme else f"https://{text}")
    except ValidationError as error:
        raise ValueError(INVALID_WEBSITE_MESSAGE) from error
    has_domain_name = re.fullmatch(r"([a-z0-9_-]+\.)+[a-z][a-z0-9-]+", url.host or "")
    if not has_domain_name or url.username or url.password:
        raise ValueError(INVALID_WEBSITE_MESSAGE)
    is_home_page = url.path == "/" and not url.query and not url.fragment
    website = str(url).removesuffix("/") if is_home_page else str(url)
    # The scheme and percent-encoding lengthen the text, and the editor sends the stored value back.
    if len(website) > MAX_WEBSITE_LENGTH:
        raise ValueError("That address is too long. Use your home page.")
    return website


def normalize_hours(intervals: list[OpeningInterval]) -> list[OpeningInterval]:
    for day, interval_count in Counter(interval.day for interval in intervals).items():
        if interval_count > MAX_INTERVALS_PER_DAY:
            raise ValueError(f"{WEEKDAY_NAMES[day]} can have up to {MAX_INTERVALS_PER_DAY} sets of hours.")
    for (_, previous_end), (start, _) in pairwise(list_minute_ranges(intervals)):
        if start < previous_end:
            raise ValueError(f"Two sets of hours overlap on {WEEKDAY_NAMES[start // MINUTES_PER_DAY]}.")
    return sorted(intervals, key=lambda interval: (interval.day, interval.open))


def normalize_features(features: list[VenueFeature]) -> list[VenueFeature]:
    return [feature for feature in VenueFeature if feature in features]


EmptyToNone = AfterValidator(convert_empty_to_none)

Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]
Description = Annotated[str, StringConstraints(max_length=MAX_DESCRIPTION_LENGTH)]
AddressLine = Annotated[str, StringConstraints(max_length=MAX_ADDRESS_LINE_LENGTH), AfterValidator(collapse_whitespace)]
PostcodeText = Annotated[str, StringConstraints(max_length=100)]
Phone = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_phone)]
Website = Annotated[str, StringConstraints(max_length=MAX_WEBSITE_LENGTH), AfterValidator(normalize_website)]
FeatureNote = Annotated[str, StringConstraints(max_length=MAX_FEATURE_NOTE_LENGTH)]
Hours = Annotated[list[OpeningInterval], Field(max_length=7 * MAX_INTERVALS_PER_DAY), AfterValidator(normalize_hours)]
Features = Annotated[list[VenueFeature], Field(max_length=len(VenueFeature)), AfterValidator(normalize_features)]
