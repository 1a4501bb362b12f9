from dataclasses import dataclass, field
from typing import Any

APP_ID = "123"
APP_SECRET = "fake-graph-app-secret"
LOGIN_CONFIG_ID = "456"
USER_ID = "10001"

Page = dict[str, Any]


def build_demo_pages() -> dict[str, Page]:
    weekday_hours = {
        f"{day}_1_{edge}": time
        for day in ("mon", "tue", "wed", "thu", "fri")
        for edge, time in (("open", "7:30"), ("close", "16:00"))
    }
    pages: list[Page] = [
        {
            "id": "2001",
            "name": "The Allotment Kitchen",
            "link": "https://www.facebook.com/theallotmentkitchen",
            "about": "Breakfast and lunch from our own plot, with nothing thrown away.",
            "phone": "020 7946 0321",
            "website": "allotmentkitchen.example.org",
            "hours": weekday_hours | {"sat_1_open": "09:00", "sat_1_close": "15:00"},
        },
        {
            "id": "2002",
            "name": "Allotment Supper Club",
            "link": "https://www.facebook.com/allotmentsupperclub",
            "description": "One long table and five seasonal courses, every Friday night.",
            "phone": "Message us to book",
            "hours": {"fri_1_open": "18:00", "fri_1_close": "01:00"},
        },
    ]
    return {page["id"]: page for page in pages}


@dataclass(frozen=True)
class Failure:
    """A canned response that replaces the next API response."""

    status_code: int
    body: str
    delay_seconds: float = 0


@dataclass
class GraphState:
    """One Facebook user with their Pages. Tests read and change it directly."""

    pages: dict[str, Page] = field(default_factory=build_demo_pages)
    granted_page_ids: list[str] = field(default_factory=list)
    page_ids_without_token: set[str] = field(default_factory=set)
    redirect_uris_by_code: dict[str, str] = field(default_factory=dict)
    grant_number: int = 1
    """Part of every token, so that incrementing it revokes them all."""
    failures: list[Failure] = field(default_factory=list)
    request_count: int = 0

    def build_token(self, subject: str) -> str:
        return f"fake-token:{self.grant_number}:{subject}"

    def revoke_access(self) -> None:
        self.grant_number += 1
