from datetime import datetime
from uuid import UUID

from pydantic import Field

from fernfork.core.request_ids import CreationRequestId
from fernfork.core.schemas import RequestSchema, Schema
from fernfork.media.schemas import PhotoUrls
from fernfork.venues.enums import MemberRole, VenueFeature, VenueStatus, VenueType, VerificationState
from fernfork.venues.fields import Name
from fernfork.venues.opening_hours import OpeningInterval
from fernfork.venues.photos import MAX_PHOTOS_PER_VENUE
from fernfork.venues.schemas import VenueChanges
from fernfork.venues.summary import VenueSummary


class OwnerVenueChanges(VenueChanges):
    photo_ids: list[UUID] | None = Field(
        default=None, max_length=MAX_PHOTOS_PER_VENUE, description="In display order; the first is the cover"
    )


class VenueCreateRequest(OwnerVenueChanges):
    name: Name
    request_id: CreationRequestId = None


class VenueUpdateRequest(OwnerVenueChanges):
    version: int = Field(ge=1, le=2**31 - 1, description="The version that the changes are based on")


class MemberVenue(VenueSummary):
    """A venue in the list of one of its members."""

    role: MemberRole
    status: VenueStatus
    is_hidden_by_reviewer: bool
    verification_state: VerificationState
    postcode: str | None


class VenueChecklist(Schema):
    """Whether each part of the profile is filled in."""

    photos: bool
    address: bool
    menu: bool
    hours: bool
    description: bool
    features: bool
    contact: bool


class ManagedVenue(Schema):
    """A venue as its owners see it."""

    id: UUID
    version: int
    status: VenueStatus
    is_available: bool
    is_publishable: bool
    is_hidden_by_reviewer: bool
    reviewer_hidden_reason: str | None
    verification_state: VerificationState
    name: str
    type: VenueType
    description: str
    address_line: str | None
    postcode: str | None
    phone: str | None
    website: str | None
    hours: list[OpeningInterval]
    features: list[VenueFeature]
    feature_note: str | None
    photos: list[PhotoUrls]
    checklist: VenueChecklist


class VenueDeletionImpact(Schema):
    waiting_reward_count: int


class TeamMember(Schema):
    id: UUID = Field(description="The ID of the membership")
    display_name: str | None
    role: MemberRole
    created_at: datetime
    is_current_user: bool


class TeamInvite(Schema):
    id: UUID
    code: str
    role: MemberRole
    expires_at: datetime


class VenueTeam(Schema):
    venue_name: str
    members: list[TeamMember]
    invites: list[TeamInvite] = Field(description="Those that are neither used nor expired, newest first")


class InviteCreateRequest(RequestSchema):
    role: MemberRole


class JoinVenueRequest(RequestSchema):
    code: str = Field(min_length=1, max_length=40)
