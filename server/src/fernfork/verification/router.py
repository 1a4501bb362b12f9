from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, status

from fernfork.auth.dependencies import CurrentReviewer, CurrentUser
from fernfork.core.dependencies import AppRuntime, DatabaseSession, Now
from fernfork.core.schemas import Page
from fernfork.venues.dependencies import LockedOwnerAccess, OwnerAccess
from fernfork.venues.models import Venue
from fernfork.verification.applications import save_draft, submit_application
from fernfork.verification.models import VerificationApplication
from fernfork.verification.queries import load_application_queue, load_application_review, load_venue_verification
from fernfork.verification.reviews import lock_application, record_decision, start_review
from fernfork.verification.schemas import (
    ApplicationQueueQuery,
    ApplicationRequest,
    ApplicationReview,
    DecisionRequest,
    QueuedApplication,
    VenueVerification,
)

router = APIRouter(prefix="/v1", tags=["verification"])


async def require_locked_application(
    reviewer: CurrentReviewer, application_id: Annotated[UUID, Path(alias="applicationId")], session: DatabaseSession
) -> tuple[VerificationApplication, Venue]:
    return await lock_application(session, reviewer, application_id)


LockedApplication = Annotated[tuple[VerificationApplication, Venue], Depends(require_locked_application)]


@router.get("/venues/{venueId}/verification")
async def get_venue_verification(access: OwnerAccess, session: DatabaseSession, now: Now) -> VenueVerification:
    return await load_venue_verification(session, access.venue, now)


@router.put("/venues/{venueId}/verification/draft")
async def save_verification_draft(
    access: LockedOwnerAccess,
    user: CurrentUser,
    request: ApplicationRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> VenueVerification:
    await save_draft(session, runtime.settings, access.venue, user, request)
    return await load_venue_verification(session, access.venue, now)


@router.post("/venues/{venueId}/verification/applications", status_code=status.HTTP_201_CREATED)
async def submit_verification_application(
    access: LockedOwnerAccess,
    user: CurrentUser,
    request: ApplicationRequest,
    session: DatabaseSession,
    runtime: AppRuntime,
    now: Now,
) -> VenueVerification:
    await submit_application(session, runtime.settings, access.venue, user, request, now)
    return await load_venue_verification(session, access.venue, now)


@router.get("/verification-applications")
async def list_pending_applications(
    reviewer: CurrentReviewer, query: Annotated[ApplicationQueueQuery, Query()], session: DatabaseSession, now: Now
) -> Page[QueuedApplication]:
    """Oldest first, without the venues of which the reviewer is a member."""
    return await load_application_queue(session, reviewer, query, now)


@router.post("/verification-applications/{applicationId}/open")
async def open_application(
    locked_application: LockedApplication, session: DatabaseSession, now: Now
) -> ApplicationReview:
    """Return the evidence. The first call moves the application to `under_review`, and later calls change nothing."""
    application, venue = locked_application
    await start_review(session, application, venue, now)
    return await load_application_review(session, application, venue, now)


@router.post("/verification-applications/{applicationId}/decision")
async def decide_application(
    reviewer: CurrentReviewer,
    locked_application: LockedApplication,
    request: DecisionRequest,
    session: DatabaseSession,
    now: Now,
) -> ApplicationReview:
    application, venue = locked_application
    await record_decision(session, application, venue, reviewer, request, now)
    return await load_application_review(session, application, venue, now)
