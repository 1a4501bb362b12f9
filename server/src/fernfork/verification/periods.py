"""The calendar of a verification. Every date is a London date."""

from datetime import date, datetime, timedelta

from dateutil.relativedelta import relativedelta

from fernfork.core.clock import get_london_date

TERM = relativedelta(months=12)
REAPPLICATION_DELAY = timedelta(days=30)
RENEWAL_WINDOW = timedelta(days=60)
REMINDER_WINDOW = timedelta(days=30)


def compute_verified_until(previous_verified_until: date | None, decided_at: datetime) -> date:
    """A renewal starts when the previous term ends, so applying early loses no days."""
    decision_date = get_london_date(decided_at)
    return max(decision_date, previous_verified_until or decision_date) + TERM


def compute_reapplication_date(rejected_at: datetime) -> date:
    return get_london_date(rejected_at) + REAPPLICATION_DELAY


def compute_renewal_date(verified_until: date) -> date:
    return verified_until - RENEWAL_WINDOW


def format_date(value: date) -> str:
    return f"{value.day} {value:%B %Y}"
