from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

LONDON = ZoneInfo("Europe/London")


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_london_date(instant: datetime) -> date:
    return instant.astimezone(LONDON).date()
