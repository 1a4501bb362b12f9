"""Collects what each feature stores about a user."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.account.schemas import UserProfile
from fernfork.account.service import load_profile
from fernfork.articles import export as articles
from fernfork.articles.schemas import ArticleDetail
from fernfork.auth import export as auth
from fernfork.core.schemas import Schema
from fernfork.favourites import export as favourites
from fernfork.favourites.schemas import ExportedFavourite
from fernfork.loyalty import export as loyalty
from fernfork.media import export as media
from fernfork.reports import export as reports
from fernfork.social import export as social
from fernfork.users.models import User
from fernfork.venues import export as venues
from fernfork.verification import export as verification


class AccountExport(Schema):
    exported_at: datetime
    profile: UserProfile
    sessions: list[auth.ExportedSession]
    photos: list[media.ExportedPhoto]
    venues: venues.ExportedVenueData
    favourites: list[ExportedFavourite]
    stamp_cards: list[loyalty.ExportedStampCard]
    verification: verification.ExportedVerification
    reports: reports.ExportedReports
    social: social.ExportedSocialData
    articles: list[ArticleDetail]


async def build_account_export(session: AsyncSession, user: User, now: datetime) -> AccountExport:
    return AccountExport(
        exported_at=now,
        profile=await load_profile(session, user),
        sessions=await auth.export_user_data(session, user.id),
        photos=await media.export_user_data(session, user.id),
        venues=await venues.export_user_data(session, user.id),
        favourites=await favourites.export_user_data(session, user.id),
        stamp_cards=await loyalty.export_user_data(session, user.id),
        verification=await verification.export_user_data(session, user.id),
        reports=await reports.export_user_data(session, user.id),
        social=await social.export_user_data(session, user.id),
        articles=await articles.export_user_data(session, user.id),
    )
