from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from fernfork.core.codes import normalize_code
from fernfork.core.cursors import MAX_CURSOR_LENGTH
from fernfork.core.schemas import MAX_PAGE_SIZE, RequestSchema, Schema
from fernfork.loyalty.models import StampCardState, StampSource
from fernfork.venues.fields import normalize_required_line
from fernfork.venues.summary import VenueSummary

NONCE_LENGTH = 6
REWARD_CODE_LENGTH = 8

TypedCode = Annotated[str, Field(max_length=40, description="Case, spaces and hyphens are ignored")]
RequestId = Annotated[
    str, Field(min_length=1, max_length=64, description="New for each scan. Sending it again repeats the first success")
]


def parse_code(typed_code: str, length: int, code_name: str) -> str:
    code = normalize_code(typed_code)
    if len(code) != length:
        raise ValueError(f"A {code_name} has {length} letters and numbers.")
    return code


class StampCardTemplateDetail(Schema):
    stamps_required: int
    reward_text: str
    active: bool


class StampCardTemplateUpdate(RequestSchema):
    stamps_required: int = Field(ge=5, le=12)
    reward_text: str = Field(min_length=1, max_length=80)
    active: bool

    @field_validator("reward_text")
    @classmethod
    def normalize_reward_text(cls, reward_text: str) -> str:
        return normalize_required_line(reward_text, "Enter a reward.")


class StampCardSettings(Schema):
    venue: VenueSummary
    template: StampCardTemplateDetail | None
    collecting_card_count: int


class StampCode(Schema):
    venue_id: UUID
    venue_name: str
    nonce: str
    expires_in_seconds: int
    template: StampCardTemplateDetail


class StampRequest(RequestSchema):
    nonce: TypedCode
    request_id: RequestId
    venue_id: UUID | None = Field(default=None, description="Present when the code was scanned, absent when typed")

    @field_validator("nonce")
    @classmethod
    def parse_nonce(cls, nonce: str) -> str:
        return parse_code(nonce, NONCE_LENGTH, "stamp code")


class StampEventDetail(Schema):
    created_at: datetime
    issued_by: StampSource


class StampCardDetail(Schema):
    id: UUID
    venue_id: UUID
    venue: VenueSummary
    state: StampCardState
    stamps: int
    stamps_required: int
    reward_text: str
    reward_code: str | None
    last_stamped_at: datetime
    completed_at: datetime | None
    redeemed_at: datetime | None
    next_stamp_at: datetime | None = Field(description="Null when the 4-hour limit allows a stamp now")
    is_venue_stamping: bool = Field(description="The venue is available and its stamp card is on")
    is_redeemable: bool = Field(description="The reward is waiting and its venue has not been deleted")
    history: list[StampEventDetail] = Field(description="Oldest first")


class StampCardListQuery(RequestSchema):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RedemptionRequest(RequestSchema):
    reward_code: TypedCode
    request_id: RequestId

    @field_validator("reward_code")
    @classmethod
    def parse_reward_code(cls, reward_code: str) -> str:
        return parse_code(reward_code, REWARD_CODE_LENGTH, "reward code")


class Redemption(Schema):
    card_id: UUID
    state: StampCardState
    reward_text: str
    diner_name: str | None
    redeemed_at: datetime


class RecentStamp(Schema):
    id: UUID
    created_at: datetime
    diner_name: str | None
    stamps: int
    stamps_required: int


class DailyStampCount(Schema):
    date: date
    stamp_count: int


class StampStatistics(Schema):
    days: list[DailyStampCount] = Field(description="30 London days, ending today")
    stamp_count: int
    diner_count: int
    returning_diner_count: int = Field(description="Diners with a stamp in the period that was not their first here")
    completed_card_count: int
    redeemed_reward_count: int
