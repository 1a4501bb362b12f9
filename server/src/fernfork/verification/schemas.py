from datetime import date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from fernfork.core.cursors import MAX_CURSOR_LENGTH
from fernfork.core.schemas import MAX_PAGE_SIZE, RequestSchema, Schema
from fernfork.media.schemas import PhotoUrls
from fernfork.venues.enums import SustainabilityCategory, VenueFeature, VerificationState
from fernfork.venues.summary import VenueSummary
from fernfork.verification.eligibility import SubmissionBlocker
from fernfork.verification.models import ApplicationDecision
from fernfork.verification.rating import MAX_SCORE, MIN_SCORE

MAX_NOTE_LENGTH = 2000
MAX_COMMENT_LENGTH = 2000
MAX_PHOTOS_PER_CATEGORY = 6
DEFAULT_PAGE_SIZE = 20

Score = Annotated[int, Field(ge=MIN_SCORE, le=MAX_SCORE, strict=True)]


class CategoryEvidenceRequest(RequestSchema):
    key: SustainabilityCategory
    note: str = Field("", max_length=MAX_NOTE_LENGTH)
    photo_ids: list[UUID] = Field([], max_length=MAX_PHOTOS_PER_CATEGORY)


class ApplicationRequest(RequestSchema):
    categories: list[CategoryEvidenceRequest] = Field(max_length=len(SustainabilityCategory))
    draft_version: int = Field(0, ge=0, description="The version of the draft that was edited, or 0 without one")

    @model_validator(mode="after")
    def refuse_duplicates(self) -> Self:
        keys = [category.key.value for category in self.categories]
        if len(set(keys)) < len(keys):
            raise ValueError(f"categories must list each key at most once, got {', '.join(keys)}")
        photo_ids = [photo_id for category in self.categories for photo_id in category.photo_ids]
        if len(set(photo_ids)) < len(photo_ids):
            raise ValueError("Use each photo only once.")
        return self


class DecisionRequest(RequestSchema):
    decision: Literal["approved", "rejected"]
    scores: dict[SustainabilityCategory, Score] = {}
    comment: str = Field("", max_length=MAX_COMMENT_LENGTH)


class QueuePageQuery(RequestSchema):
    cursor: str | None = Field(None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ApplicationQueueQuery(QueuePageQuery):
    state: Literal["submitted", "under_review"] | None = Field(None, description="Omit it for both states")


class CategoryEvidence(Schema):
    key: SustainabilityCategory
    note: str
    photos: list[PhotoUrls]
    score: int | None


class ApplicationDraft(Schema):
    version: int
    categories: list[CategoryEvidence]


class SubmittedApplication(Schema):
    id: UUID
    categories: list[CategoryEvidence]
    submitted_at: datetime
    opened_at: datetime | None
    decision: ApplicationDecision
    decided_at: datetime | None
    comment: str | None
    weakest_categories: list[SustainabilityCategory]


class RevocationDetail(Schema):
    reason: str
    revoked_at: datetime


class VenueVerification(Schema):
    venue_name: str
    state: VerificationState
    rating: float | None = Field(description="Null unless the venue is verified now")
    verified_until: date | None = Field(description="Null unless the venue is verified now")
    expired_on: date | None = Field(description="The last day of a term that has ended")
    submission_blocker: SubmissionBlocker | None = Field(description="Null when the venue can apply now")
    submission_opens_on: date | None
    application: SubmittedApplication | None = Field(description="The latest one")
    revocation: RevocationDetail | None = Field(description="Null once an application has followed it")
    draft: ApplicationDraft | None


class QueuedApplication(Schema):
    id: UUID
    venue: VenueSummary
    postcode: str | None
    state: Literal["submitted", "under_review"]
    submitted_at: datetime
    photo_count: int


class ApplicantVenue(VenueSummary):
    address_line: str | None
    postcode: str | None
    features: list[VenueFeature]
    feature_note: str | None


class PreviousDecision(Schema):
    decision: Literal["approved", "rejected", "revoked"]
    decided_at: datetime
    comment: str | None
    rating: float | None


class ApplicationReview(Schema):
    application: SubmittedApplication
    venue: ApplicantVenue
    previous_decision: PreviousDecision | None
