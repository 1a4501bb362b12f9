"""Applications that match the state of each demo venue, and a report."""

from datetime import datetime, time, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.evidence_sheets import EvidenceSheet, draw_evidence_sheet
from dev.demo.photos import encode_picture
from dev.demo.users import DINER, REVIEWER, get_demo_user
from dev.demo.venues import get_demo_venue
from fernfork.core.clock import LONDON
from fernfork.core.runtime import Runtime
from fernfork.media.encoding import EncodedPhoto, encode_photo
from fernfork.media.models import PhotoPurpose
from fernfork.media.service import store_photo
from fernfork.reports.models import ReportReason, VenueReport
from fernfork.users.models import User
from fernfork.venues.enums import SustainabilityCategory, VerificationState
from fernfork.venues.models import Venue
from fernfork.verification.models import ApplicationDecision, EvidencePhoto, VerificationApplication
from fernfork.verification.periods import TERM

NOTES = {
    "sourcing": "Vegetables come from two growers in Kent, twice a week. We rewrite the menu every six weeks around "
    "what they have, and keep every delivery note.",
    "waste": "We weigh preparation and plate waste at close. It has fallen by a third since July. Surplus goes to a "
    "community fridge on Tuesdays and Fridays.",
    "energy": "We are on a renewable tariff and read the meter each month. The closing checklist covers the "
    "extraction fan, the hot cupboard and the bar fridges.",
    "packaging": "Takeaway orders go out in returnable tins with a £2 deposit. Our growers take their crates back.",
    "plant_based": "Nine of our sixteen dishes are meat-free and they come first on the menu. Oat milk costs nothing "
    "extra.",
}
SHEETS = {
    SustainabilityCategory.WASTE: EvidenceSheet("Food waste log", "kg", (186, 171, 158, 149, 133, 124), "#5b9a52"),
    SustainabilityCategory.ENERGY: EvidenceSheet("Electricity", "kWh", (3120, 3040, 2890, 2910, 2760, 2700), "#e29a3c"),
    SustainabilityCategory.PACKAGING: EvidenceSheet("Tins returned", "%", (61, 68, 74, 81, 83, 88), "#4f8fb0"),
}
PICTURES = {
    SustainabilityCategory.SOURCING: ("tomato-salad", "roast-vegetables"),
    SustainabilityCategory.PLANT_BASED: ("grain-bowl", "squash-soup"),
}
APPROVAL_COMMENT = "Clear records in every category. Keep the waste log going for your renewal."
REJECTION_COMMENT = (
    "Your sourcing is strong, but we saw no records for energy or packaging. Send three months of meter readings "
    "and show what your takeaway orders go out in."
)
REJECTION_SCORES = {"sourcing": 4, "waste": 2, "energy": 0, "packaging": 1, "plant_based": 2}
REVIEW_DURATION = timedelta(days=3)


async def seed_verification(session: AsyncSession, runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    reviewer = await get_demo_user(session, REVIEWER)
    evidence = [(category, encode_photo(draw_evidence_sheet(sheet))) for category, sheet in SHEETS.items()]
    evidence += [(category, encode_picture(name)) for category, names in PICTURES.items() for name in names]
    statement = select(Venue).where(Venue.stored_verification_state != VerificationState.NONE).order_by(Venue.name)
    for index, venue in enumerate((await session.scalars(statement)).all()):
        application = build_application(venue, reviewer, now - timedelta(hours=30 + 7 * index))
        session.add(application)
        if application.decision is ApplicationDecision.PENDING:
            await add_evidence(session, runtime, application, evidence)
    await seed_report(session, now)


def build_application(venue: Venue, reviewer: User, changed_at: datetime) -> VerificationApplication:
    """`changed_at` is when a pending application was submitted, or a rejected one decided."""
    application = VerificationApplication(
        venue_id=venue.id, notes=NOTES, submitted_at=changed_at, decision=ApplicationDecision.PENDING
    )
    if venue.stored_verification_state is VerificationState.UNDER_REVIEW:
        application.opened_at = changed_at + timedelta(days=1)
    elif venue.stored_verification_state is VerificationState.REJECTED:
        set_decision(application, ApplicationDecision.REJECTED, reviewer, changed_at)
        application.comment = REJECTION_COMMENT
        application.scores = REJECTION_SCORES
    elif venue.verified_until and venue.category_scores:
        decided_at = datetime.combine(venue.verified_until - TERM, time(11), LONDON)
        set_decision(application, ApplicationDecision.APPROVED, reviewer, decided_at)
        application.comment = APPROVAL_COMMENT
        application.scores = venue.category_scores
        application.rating = venue.rating
        application.verified_until = venue.verified_until
    return application


def set_decision(
    application: VerificationApplication, decision: ApplicationDecision, reviewer: User, decided_at: datetime
) -> None:
    application.submitted_at = decided_at - REVIEW_DURATION
    application.opened_at = decided_at - timedelta(days=1)
    application.decision = decision
    application.decided_at = decided_at
    application.reviewer_id = reviewer.id


async def add_evidence(
    session: AsyncSession,
    runtime: Runtime,
    application: VerificationApplication,
    evidence: list[tuple[SustainabilityCategory, EncodedPhoto]],
) -> None:
    now = runtime.adapters.clock.get_now()
    for index, (category, encoded_photo) in enumerate(evidence):
        photo = await store_photo(
            session, runtime.settings, encoded_photo, purpose=PhotoPurpose.EVIDENCE, uploader_id=None, now=now
        )
        photo.is_attached = True
        session.add(
            EvidencePhoto(photo_id=photo.id, application_id=application.id, category=category, sort_order=index)
        )


async def seed_report(session: AsyncSession, now: datetime) -> None:
    session.add(
        VenueReport(
            venue_id=(await get_demo_venue(session, "Tamarind Leaf")).id,
            reporter_id=(await get_demo_user(session, DINER)).id,
            reason=ReportReason.MISLEADING_CLAIMS,
            details="My takeaway on Friday came in three plastic tubs and a carrier bag. That doesn’t fit the rating.",
            created_at=now - timedelta(hours=20),
        )
    )
