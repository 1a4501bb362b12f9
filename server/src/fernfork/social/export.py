from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.schemas import Schema
from fernfork.social.models import MetaConnection, MetaGrant, MetaLogin, SocialLink, SocialPlatform
from fernfork.venues.enums import MemberRole
from fernfork.venues.models import VenueMember


class ExportedSocialLink(Schema):
    venue_id: UUID
    platform: SocialPlatform
    url: str


class ExportedMetaConnection(Schema):
    venue_id: UUID
    meta_user_id: str
    page_id: str
    page_name: str
    last_sync_at: datetime | None


class ExportedMetaLogin(Schema):
    meta_user_id: str | None
    expires_at: datetime


class ExportedSocialData(Schema):
    links: list[ExportedSocialLink]
    meta_connections: list[ExportedMetaConnection]
    meta_logins: list[ExportedMetaLogin]


async def export_user_data(session: AsyncSession, user_id: UUID) -> ExportedSocialData:
    """Return the links of the user's venues and the user's own Facebook connections, without tokens."""
    member_ids = select(VenueMember.id).filter_by(user_id=user_id)
    owned_venue_ids = select(VenueMember.venue_id).filter_by(user_id=user_id, role=MemberRole.OWNER)
    connections = (
        select(
            MetaConnection.venue_id,
            MetaGrant.meta_user_id,
            MetaConnection.page_id,
            MetaConnection.page_name,
            MetaConnection.last_sync_at,
        )
        .join(MetaConnection.grant)
        .where(MetaGrant.member_id.in_(member_ids))
    )
    return ExportedSocialData(
        links=list(await session.scalars(select(SocialLink).where(SocialLink.venue_id.in_(owned_venue_ids)))),
        meta_connections=list(await session.execute(connections)),
        meta_logins=list(await session.scalars(select(MetaLogin).where(MetaLogin.member_id.in_(member_ids)))),
    )
