from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

import httpx

from fernfork.core.codes import generate_code
from fernfork.loyalty.models import StampCard, StampCardState, StampCardTemplate, StampEvent, StampSource
from fernfork.users.models import User
from fernfork.venues.models import Venue
from tests.factories.base import save_row
from tests.fakes import START_TIME


async def create_template(session, venue, **values):
    defaults = {"stamps_required": 8, "reward_text": "Free coffee", "active": True}
    return await save_row(session, StampCardTemplate(venue_id=venue.id, **(defaults | values)))


async def create_card(session, user, venue, stamps, stamps_required=8, last_stamped_at=None, **values):
    """Create a card with one stamp a day, the last one yesterday. A full card has its reward waiting."""
    last_stamped_at = last_stamped_at or START_TIME - timedelta(days=1)
    defaults = {"state": StampCardState.COLLECTING, "reward_text": "Free coffee"}
    if stamps == stamps_required:
        defaults |= {
            "state": StampCardState.REWARD_READY,
            "reward_code": generate_code(8),
            "completed_at": last_stamped_at,
        }
    owners = {"user_id": user.id, "venue_id": venue.id}
    card = StampCard(
        **owners, stamps=stamps, stamps_required=stamps_required, last_stamped_at=last_stamped_at, **(defaults | values)
    )
    await save_row(session, card)
    session.add_all(
        StampEvent(
            **owners,
            card_id=card.id,
            request_id=uuid4().hex,
            issued_by=StampSource.QR,
            is_return_visit=index > 0,
            created_at=last_stamped_at - timedelta(days=stamps - 1 - index),
        )
        for index in range(stamps)
    )
    await session.commit()
    return card


async def create_reward(session, user, venue, **values):
    return await create_card(session, user, venue, stamps=8, **values)


@dataclass
class Counter:
    """Calls the API as the owner of `venue`."""

    client: httpx.AsyncClient
    venue: Venue
    owner: User
    headers: dict[str, str]

    async def send_request(self, method, path, body=None):
        return await self.client.request(method, f"/v1/venues/{self.venue.id}/{path}", json=body, headers=self.headers)

    async def issue_nonce(self):
        return (await self.send_request("POST", "stamp-codes")).json()["nonce"]

    async def update_template(self, **values):
        body = {"stampsRequired": 8, "rewardText": "Free coffee", "active": True} | values
        return await self.send_request("PUT", "stamp-card-template", body)

    async def redeem_reward(self, reward_code, request_id=None):
        body = {"rewardCode": reward_code, "requestId": request_id or uuid4().hex}
        return await self.send_request("POST", "redemptions", body)

    async def get_statistics(self):
        return (await self.send_request("GET", "stamp-statistics")).json()


@dataclass
class Diner:
    """Calls the API as `user`."""

    client: httpx.AsyncClient
    user: User
    headers: dict[str, str]

    async def send_stamp(self, nonce, venue=None, request_id=None):
        body = {"nonce": nonce, "requestId": request_id or uuid4().hex, "venueId": venue and str(venue.id)}
        return await self.client.post("/v1/stamps", json=body, headers=self.headers)

    async def scan_new_code(self, counter):
        return await self.send_stamp(await counter.issue_nonce(), counter.venue)

    async def list_cards(self):
        return (await self.client.get("/v1/me/stamp-cards", headers=self.headers)).json()["items"]
