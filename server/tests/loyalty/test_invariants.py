"""Runs seeded sequences of operations against the API and against a model of the rules."""

import random
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories.loyalty import Counter, Diner
from tests.fakes import FakeClock

STEP_COUNT = 150
CLOCK_STEPS_SECONDS = [30, 60, 3600, 4 * 3600, 4 * 3600, 9 * 3600]


@dataclass
class ExpectedCard:
    stamps_required: int
    stamps: int = 0
    state: str = "collecting"


@dataclass
class ExpectedDiner:
    api: Diner
    cards: list[ExpectedCard] = field(default_factory=list)
    last_stamped_at: datetime | None = None
    successful_requests: list[tuple[str, str]] = field(default_factory=list)


@dataclass
class LoyaltyModel:
    generator: random.Random
    clock: FakeClock
    counter: Counter
    diners: list[ExpectedDiner]
    stamps_required: int = 5
    is_active: bool = True
    nonce: str = ""
    nonce_issued_at: datetime | None = None

    async def issue_nonce(self):
        if self.is_active:
            self.nonce, self.nonce_issued_at = await self.counter.issue_nonce(), self.clock.now

    async def advance_clock(self):
        self.clock.advance_by(seconds=self.generator.choice(CLOCK_STEPS_SECONDS))
        if self.generator.random() < 0.8:
            await self.issue_nonce()

    async def edit_template(self):
        self.stamps_required, self.is_active = self.generator.randint(5, 7), self.generator.random() < 0.85
        await self.counter.update_template(stampsRequired=self.stamps_required, active=self.is_active)

    def predict_refusal(self, diner):
        if self.clock.now - self.nonce_issued_at >= timedelta(seconds=60):
            return "stamp_code_expired"
        if not self.is_active:
            return "stamp_card_inactive"
        if diner.last_stamped_at and self.clock.now - diner.last_stamped_at < timedelta(hours=4):
            return "already_stamped"
        return None

    async def send_stamp(self):
        diner, request_id = self.generator.choice(self.diners), uuid4().hex
        response = await diner.api.send_stamp(self.nonce, request_id=request_id)
        assert response.json().get("code") == self.predict_refusal(diner)
        if response.is_success:
            if not diner.cards or diner.cards[-1].state != "collecting":
                diner.cards.append(ExpectedCard(self.stamps_required))
            card = diner.cards[-1]
            card.stamps += 1
            card.state = "reward_ready" if card.stamps == card.stamps_required else "collecting"
            diner.last_stamped_at = self.clock.now
            diner.successful_requests.append((self.nonce, request_id))

    async def retry_stamp(self):
        diner = self.generator.choice(self.diners)
        if diner.successful_requests:
            nonce, request_id = self.generator.choice(diner.successful_requests)
            assert (await diner.api.send_stamp(nonce, request_id=request_id)).is_success

    async def redeem_reward(self):
        diner = self.generator.choice(self.diners)
        card_pairs = zip(diner.cards, await list_cards_oldest_first(diner), strict=True)
        full_card_pairs = [(expected, actual) for expected, actual in card_pairs if actual["rewardCode"]]
        if full_card_pairs:
            expected_card, actual_card = self.generator.choice(full_card_pairs)
            response = await self.counter.redeem_reward(actual_card["rewardCode"])
            assert response.is_success == (expected_card.state == "reward_ready")
            expected_card.state = "redeemed"

    async def check_cards(self):
        for diner in self.diners:
            cards = await list_cards_oldest_first(diner)
            assert [card["stamps"] for card in cards] == [len(card["history"]) for card in cards]
            assert [
                ExpectedCard(card["stampsRequired"], card["stamps"], card["state"]) for card in cards
            ] == diner.cards


async def list_cards_oldest_first(diner):
    return sorted(await diner.api.list_cards(), key=lambda card: card["lastStampedAt"])


@pytest.mark.parametrize("seed", [1, 2])
async def test_every_card_count_equals_its_events(counter, create_diner, clock, seed):
    diners = [ExpectedDiner(await create_diner()) for _ in range(2)]
    model = LoyaltyModel(random.Random(seed), clock, counter, diners)
    await counter.update_template(stampsRequired=model.stamps_required)
    await model.issue_nonce()
    operations = [model.send_stamp, model.advance_clock, model.retry_stamp, model.redeem_reward, model.edit_template]

    for operation in model.generator.choices(operations, weights=[9, 6, 2, 2, 1], k=STEP_COUNT):
        await operation()
        await model.check_cards()

    assert any(card.state == "redeemed" for diner in diners for card in diner.cards)
