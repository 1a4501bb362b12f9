import pytest
from pydantic import ValidationError

from fernfork.venues.fields import format_phone
from fernfork.venues.schemas import VenueChanges
from tests.factories.discovery import build_hours


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("example.org", "https://example.org"),
        (" WWW.Example.org/ ", "https://www.example.org"),
        ("Http://example.org/Menu?day=1", "http://example.org/Menu?day=1"),
        ("example.co.uk/menu/", "https://example.co.uk/menu/"),
        ("café.example", "https://xn--caf-dma.example"),
        ("\u202aexample.org\u202c", "https://example.org"),
        ("", None),
    ],
)
def test_website_is_stored_as_a_url(text, expected_url):
    assert VenueChanges(website=text).website == expected_url


@pytest.mark.parametrize(
    "text",
    [
        "javascript:alert(1)",
        "JavaScript://example.org/%0Aalert(1)",
        "ftp://example.org",
        "hello@example.org",
        "@the.fern",
        "example.org/ www.example.com",
        "my cafe",
        "mycafe",
        "https://192.0.2.1",
    ],
)
def test_text_that_is_no_web_address_is_refused(text):
    with pytest.raises(ValidationError, match="Enter a web address"):
        VenueChanges(website=text)


def test_website_that_exceeds_the_limit_once_encoded_is_refused():
    with pytest.raises(ValidationError, match="too long"):
        VenueChanges(website="example.org/" + "é" * 100)


@pytest.mark.parametrize(
    "text", ["020 7946 0000", "+44 (0)20 7946 0000", "(020) 7946-0000", "0044 20 7946 0000", "\u202a02079460000\u202c"]
)
def test_spellings_of_a_phone_number_give_one_stored_number(text):
    assert VenueChanges(phone=text).phone == "+442079460000"


@pytest.mark.parametrize("text", ["7946 0000", "020 7946", "ring us"])
def test_incomplete_phone_number_is_refused(text):
    with pytest.raises(ValidationError, match="area code"):
        VenueChanges(phone=text)


def test_phone_extension_is_refused_and_not_dropped():
    with pytest.raises(ValidationError, match="Leave out the extension"):
        VenueChanges(phone="020 7946 0000 ext. 12")


@pytest.mark.parametrize(
    ("phone", "expected_text"), [("+442079460000", "020 7946 0000"), ("+35312345678", "+353 1 234 5678")]
)
def test_phone_is_displayed_in_national_format_only_for_the_uk(phone, expected_text):
    assert format_phone(phone) == expected_text


@pytest.mark.parametrize(
    ("hours", "expected_day"),
    [
        (build_hours((1, "09:00", "15:00"), (1, "14:00", "22:00")), "Tuesday"),
        (build_hours((4, "18:00", "02:00"), (5, "01:00", "05:00")), "Saturday"),
        (build_hours((6, "20:00", "01:00"), (0, "00:30", "05:00")), "Monday"),
        (build_hours((2, "00:00", "00:00"), (2, "09:00", "10:00")), "Wednesday"),
    ],
)
def test_overlapping_hours_are_refused_with_the_day(hours, expected_day):
    with pytest.raises(ValidationError, match=f"overlap on {expected_day}"):
        VenueChanges(hours=hours)


def test_adjacent_intervals_are_accepted_and_sorted():
    changes = VenueChanges(hours=build_hours((0, "11:00", "15:00"), (0, "08:00", "11:00")))

    assert [interval.open for interval in changes.hours] == ["08:00", "11:00"]


def test_fourth_interval_in_a_day_is_refused():
    hours = build_hours(*[(0, f"1{hour}:00", f"1{hour}:30") for hour in range(4)])

    with pytest.raises(ValidationError, match="Monday can have up to 3"):
        VenueChanges(hours=hours)


def test_white_space_in_a_name_is_collapsed():
    assert VenueChanges(name="  The \n Fern ").name == "The Fern"


@pytest.mark.parametrize("name", ["", "   ", "\u200b", None])
def test_name_cannot_be_cleared(name):
    with pytest.raises(ValidationError):
        VenueChanges(name=name)


def test_repeated_feature_is_stored_once():
    assert VenueChanges(features=["reusable_cups", "reusable_cups"]).features == ["reusable_cups"]
