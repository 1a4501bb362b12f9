"""Mail and live events for a venue's owners."""

from datetime import date, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.events.publishing import LiveEvent
from fernfork.mail.service import MailContent, queue_mail
from fernfork.venues.badge import is_verified
from fernfork.venues.membership import list_owners, publish_to_owners
from fernfork.venues.models import Venue
from fernfork.verification.eligibility import Eligibility, SubmissionBlocker
from fernfork.verification.periods import compute_reapplication_date, format_date


async def publish_verification_change(session: AsyncSession, venue: Venue) -> None:
    await publish_to_owners(session, venue.id, LiveEvent(type="verification_changed", venue_id=venue.id))


async def mail_owners(session: AsyncSession, venue: Venue, content: MailContent, now: datetime) -> None:
    for owner in await list_owners(session, venue.id):
        queue_mail(session, owner.email, content, now)


def build_approval_mail(venue: Venue, rating: float, verified_until: date, comment: str | None) -> MailContent:
    return MailContent(
        subject=f"{venue.name} is verified",
        heading="You’re verified",
        paragraphs=[
            f"A reviewer has checked the evidence for {venue.name} and rated it {rating:.1f} out of 5.",
            f"Diners will see your badge and rating until {format_date(verified_until)}.",
        ],
        quotation=comment,
        closing_paragraphs=["Open Verification in the Fernfork app to see your score in each category."],
    )


def build_rejection_mail(venue: Venue, comment: str, now: datetime) -> MailContent:
    closing_paragraphs = [describe_reapplication(now)]
    if venue.verified_until and is_verified(venue.verified_until, now):
        closing_paragraphs.append(f"Your current badge stays until {format_date(venue.verified_until)}.")
    return MailContent(
        subject=f"Your application for {venue.name} wasn’t approved",
        heading="Not approved this time",
        paragraphs=[f"A reviewer has checked the evidence for {venue.name} and couldn’t approve it. They wrote:"],
        quotation=comment,
        closing_paragraphs=closing_paragraphs,
    )


def build_revocation_mail(venue: Venue, reason: str, now: datetime) -> MailContent:
    return MailContent(
        subject=f"{venue.name} is no longer verified",
        heading="Your badge has been removed",
        paragraphs=[f"A reviewer has removed the badge and rating of {venue.name}. They wrote:"],
        quotation=reason,
        closing_paragraphs=[describe_reapplication(now)],
    )


def describe_reapplication(rejected_at: datetime) -> str:
    reapplication_date = format_date(compute_reapplication_date(rejected_at))
    return f"You can apply again from {reapplication_date}. The guidance hub in the app can help you prepare."


def build_reminder_mail(venue: Venue, verified_until: date, eligibility: Eligibility) -> MailContent:
    if eligibility.blocker is SubmissionBlocker.APPLICATION_PENDING:
        next_step = "Your renewal is with our reviewers, and we’ll email you when they decide."
    elif eligibility.opens_on:
        next_step = f"You can apply again from {format_date(eligibility.opens_on)}."
    else:
        next_step = "To renew, open Verification in the Fernfork app. Your new 12 months start when this term ends."
    return MailContent(
        subject=f"The badge for {venue.name} ends on {format_date(verified_until)}",
        heading="Your badge ends soon",
        paragraphs=[
            f"{venue.name} is verified until {format_date(verified_until)}. "
            "After that day, diners no longer see its badge or rating.",
            next_step,
        ],
    )
