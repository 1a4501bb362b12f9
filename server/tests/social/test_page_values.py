import pytest

from fernfork.social.graph_client import GraphPage
from fernfork.social.page_values import read_page_values
from tests.factories.discovery import build_daily_hours, build_hours


def read_values(**fields):
    return read_page_values(GraphPage(id="1", name="Page", **fields))


@pytest.mark.parametrize(
    ("page_hours", "expected_hours"),
    [
        pytest.param(
            {"mon_1_open": "12:00", "mon_1_close": "15:00", "mon_2_open": "18:00", "mon_2_close": "22:00"},
            build_hours((0, "12:00", "15:00"), (0, "18:00", "22:00")),
            id="split",
        ),
        pytest.param(
            {"sun_1_open": "18:00", "sun_1_close": "5:59"}, build_hours((6, "18:00", "05:59")), id="overnight"
        ),
        pytest.param(
            {"sat_1_open": "00:00", "sat_1_close": "24:00"}, build_hours((5, "00:00", "00:00")), id="24 hours"
        ),
    ],
)
def test_page_hours_become_intervals(page_hours, expected_hours):
    assert read_values(hours=page_hours).valid_values == {"hours": expected_hours}


def test_always_open_page_is_open_all_day_every_day():
    assert read_values(is_always_open=True).valid_values == {"hours": build_daily_hours("00:00", "00:00")}


@pytest.mark.parametrize(("description", "expected"), [("Long text", "Long text"), (" ", "Short text")])
def test_description_falls_back_to_about(description, expected):
    assert read_values(description=description, about="Short text").valid_values == {"description": expected}


@pytest.mark.parametrize("website", ["example.org", "example.org, example.com", "https://example.org,www.example.com"])
def test_first_website_is_taken(website):
    assert read_values(website=website).valid_values == {"website": "https://example.org"}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("description", "a" * 1001),
        ("description", "Hidden\x00"),
        ("phone", "Message us"),
        ("website", "javascript:alert(1)"),
        ("hours", {"mon_1_open": "09:00"}),
        ("hours", {"mon_1_open": "9am", "mon_1_close": 17}),
        ("hours", {"mon_1_open": "09:00", "mon_1_close": "17:00", "mon_2_open": "16:00", "mon_2_close": "20:00"}),
    ],
)
def test_value_that_the_editor_would_refuse_is_skipped(name, value):
    values = read_values(**{name: value})

    assert (values.valid_values, list(values.skip_reasons)) == ({}, [name])
