from datetime import date

from fernfork.venues.enums import SustainabilityCategory, VerificationState
from fernfork.verification.models import ApplicationDecision, EvidencePhoto, VerificationApplication
from tests.factories.base import create_venue, save_row
from tests.fakes import START_TIME

VERIFIED_UNTIL = date(2027, 6, 15)


def build_scores(*scores):
    """Map `scores` to the categories, in the order of the form. None leaves a category unscored."""
    pairs = zip(SustainabilityCategory, scores, strict=True)
    return {category.value: score for category, score in pairs if score is not None}


def build_application_body(draft_version=0, **values_by_category):
    """A request with a note in every category. `waste={"note": ""}` overrides one category's fields."""
    categories = [
        {"key": key.value, "note": f"Evidence for {key.value}", **values_by_category.get(key.value, {})}
        for key in SustainabilityCategory
    ]
    return {"categories": categories, "draftVersion": draft_version}


async def create_verified_venue(session, owner=None, **values):
    defaults = {
        "stored_verification_state": VerificationState.VERIFIED,
        "verified_until": VERIFIED_UNTIL,
        "rating": 4.0,
        "category_scores": build_scores(4, 4, 5, 3, 4),
    }
    return await create_venue(session, owner, **(defaults | values))


async def create_application(session, venue, photos=(), **values):
    """Create a pending application, with `photos` as its sourcing evidence, and set the venue's state to match."""
    defaults = {
        "notes": {key.value: f"Evidence for {key.value}" for key in SustainabilityCategory},
        "submitted_at": START_TIME,
        "decision": ApplicationDecision.PENDING,
    }
    application = VerificationApplication(venue_id=venue.id, **(defaults | values))
    if application.decision is ApplicationDecision.PENDING:
        is_opened = application.opened_at is not None
        venue.stored_verification_state = VerificationState.UNDER_REVIEW if is_opened else VerificationState.SUBMITTED
    await save_row(session, application)
    for index, photo in enumerate(photos):
        photo.is_attached = True
        category = SustainabilityCategory.SOURCING
        await save_row(
            session,
            EvidencePhoto(photo_id=photo.id, application_id=application.id, category=category, sort_order=index),
        )
    return application
