"""A reviewer's hide, which is separate from the owner's and which only a reviewer clears."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.events.publishing import LiveEvent
from fernfork.mail.service import MailContent
from fernfork.reports.errors import VenueAlreadyHiddenError, VenueNotHiddenError
from fernfork.users.models import User
from fernfork.venues.errors import VenueNotFoundError
from fernfork.venues.membership import publish_to_owners
from fernfork.venues.models import Venue
from fernfork.verification.impartiality import check_impartiality
from fernfork.verification.notifications import mail_owners


async def hide_venue(session: AsyncSession, venue: Venue, reason: str, now: datetime) -> None:
    """The caller holds the lock on `venue`."""
    if venue.reviewer_hidden_at:
        raise VenueAlreadyHiddenError
    venue.reviewer_hidden_at = now
    venue.reviewer_hidden_reason = reason
    mail = MailContent(
        subject=f"{venue.name} has been hidden",
        heading="Your venue is hidden from diners",
        paragraphs=[f"A reviewer has hidden {venue.name} after a report. They wrote:"],
        quotation=reason,
        closing_paragraphs=[
            "You can still edit your venue and redeem rewards that diners have earned. Only a reviewer can restore it."
        ],
    )
    await notify_visibility_change(session, venue, mail, now)


async def restore_venue(session: AsyncSession, venue_id: UUID, reviewer: User, now: datetime) -> None:
    venue = await session.get(Venue, venue_id, with_for_update={"key_share": True})
    if venue is None or venue.deleted_at:
        raise VenueNotFoundError
    await check_impartiality(session, reviewer, venue)
    if venue.reviewer_hidden_at is None:
        raise VenueNotHiddenError
    venue.reviewer_hidden_at = None
    venue.reviewer_hidden_reason = None
    mail = MailContent(
        subject=f"{venue.name} has been restored",
        heading="Your venue is restored",
        paragraphs=[f"A reviewer has restored {venue.name}. Diners can find it again, unless you have hidden it too."],
    )
    await notify_visibility_change(session, venue, mail, now)


async def notify_visibility_change(session: AsyncSession, venue: Venue, mail: MailContent, now: datetime) -> None:
    await mail_owners(session, venue, mail, now)
    await publish_to_owners(session, venue.id, LiveEvent(type="venue_visibility_changed", venue_id=venue.id))
