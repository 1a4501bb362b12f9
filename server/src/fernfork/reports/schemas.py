from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from fernfork.core.schemas import RequestSchema, Schema
from fernfork.reports.models import ReportAction, ReportReason
from fernfork.venues.summary import VenueSummary

MAX_DETAILS_LENGTH = 1000
MAX_REASON_LENGTH = 1000


class ReportRequest(RequestSchema):
    reason: Literal["misleading_claims", "closed", "wrong_details", "inappropriate", "other"]
    details: str = Field("", max_length=MAX_DETAILS_LENGTH, validate_default=True)

    @field_validator("details")
    @classmethod
    def require_details_for_other(cls, details: str, info: ValidationInfo) -> str:
        if not details and info.data.get("reason") == ReportReason.OTHER:
            raise ValueError("Tell us what’s wrong.")
        return details


class ReportResolutionRequest(RequestSchema):
    action: ReportAction
    reason: str = Field(min_length=1, max_length=MAX_REASON_LENGTH)


class OpenReport(Schema):
    id: UUID
    venue: VenueSummary
    postcode: str | None
    is_hidden_by_reviewer: bool
    reason: ReportReason
    details: str
    previous_name: str | None
    previous_postcode: str | None
    created_at: datetime


class HiddenVenue(Schema):
    venue: VenueSummary
    postcode: str | None
    reason: str
    hidden_at: datetime
