from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.settings import Settings
from fernfork.social.connections import build_connection_detail, find_connection
from fernfork.social.errors import MetaLinkManagedError
from fernfork.social.models import SocialLink, SocialPlatform
from fernfork.social.schemas import SocialSettings, SocialUrlChanges, SocialUrls


async def get_urls_by_platform(session: AsyncSession, venue_id: UUID) -> dict[SocialPlatform, str]:
    """The result is in the order of `SocialPlatform`."""
    rows = await session.execute(select(SocialLink.platform, SocialLink.url).filter_by(venue_id=venue_id))
    urls = {row.platform: row.url for row in rows}
    return {platform: urls[platform] for platform in SocialPlatform if platform in urls}


async def build_social_settings(
    session: AsyncSession, settings: Settings, venue_id: UUID, now: datetime
) -> SocialSettings:
    urls = await get_urls_by_platform(session, venue_id)
    connection = await find_connection(session, venue_id)
    return SocialSettings(
        urls=SocialUrls.model_validate(urls),
        is_meta_sync_available=settings.meta_app_id is not None,
        meta_connection=build_connection_detail(connection, now) if connection else None,
    )


async def save_urls(session: AsyncSession, venue_id: UUID, changes: SocialUrlChanges) -> None:
    """The caller holds the venue's lock."""
    if SocialPlatform.META in changes.model_fields_set and await find_connection(session, venue_id):
        raise MetaLinkManagedError.for_field(SocialPlatform.META)
    for name, url in changes.model_dump(exclude_unset=True).items():
        if url:
            await session.merge(SocialLink(venue_id=venue_id, platform=SocialPlatform(name), url=url))
        else:
            await session.execute(delete(SocialLink).filter_by(venue_id=venue_id, platform=SocialPlatform(name)))
