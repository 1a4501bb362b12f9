from datetime import date, datetime

import pytest

from fernfork.venues.badge import is_verified
from fernfork.verification.periods import compute_reapplication_date, compute_verified_until
from fernfork.verification.rating import compute_rating, list_weakest_categories
from tests.factories.verification import build_scores


@pytest.mark.parametrize(
    ("scores", "expected"),
    [((4, 4, 5, 3, 4), 4.0), ((0, 0, 0, 0, 0), 0.0), ((5, 5, 5, 5, 4), 4.8), ((0, 1, 1, 0, 1), 0.6)],
)
def test_rating_is_the_mean_to_one_decimal_place(scores, expected):
    assert compute_rating(build_scores(*scores)) == expected


@pytest.mark.parametrize(
    ("scores", "expected"),
    [
        ((4, 2, 0, 3, 5), ["energy", "waste"]),
        ((3, 3, 3, 3, 3), ["sourcing", "waste"]),
        ((None, None, 2, None, None), ["energy"]),
    ],
)
def test_weakest_categories_are_the_two_lowest_of_those_scored(scores, expected):
    assert list_weakest_categories(build_scores(*scores)) == expected


@pytest.mark.parametrize(
    ("verified_until", "instant", "expected"),
    [
        (date(2027, 6, 15), "2027-06-15T22:59:59Z", True),
        (date(2027, 6, 15), "2027-06-15T23:00:00Z", False),
        (date(2027, 1, 15), "2027-01-15T23:59:59Z", True),
        (date(2027, 1, 15), "2027-01-16T00:00:00Z", False),
        (None, "2027-01-15T12:00:00Z", False),
    ],
)
def test_badge_ends_at_midnight_in_london(verified_until, instant, expected):
    assert is_verified(verified_until, datetime.fromisoformat(instant)) is expected


@pytest.mark.parametrize(
    ("previous_verified_until", "decided_at", "expected"),
    [
        (None, "2027-01-13T12:00:00Z", date(2028, 1, 13)),
        (None, "2027-06-15T23:30:00Z", date(2028, 6, 16)),
        (None, "2028-02-29T12:00:00Z", date(2029, 2, 28)),
        (date(2027, 3, 1), "2027-01-13T12:00:00Z", date(2028, 3, 1)),
        (date(2026, 11, 1), "2027-01-13T12:00:00Z", date(2028, 1, 13)),
    ],
)
def test_term_is_12_months_from_the_later_of_decision_and_expiry(previous_verified_until, decided_at, expected):
    assert compute_verified_until(previous_verified_until, datetime.fromisoformat(decided_at)) == expected


def test_reapplication_date_counts_from_the_london_date():
    assert compute_reapplication_date(datetime.fromisoformat("2027-06-15T23:30:00Z")) == date(2027, 7, 16)
