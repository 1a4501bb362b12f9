from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.media.models import Photo
from fernfork.users.models import User


async def can_read_evidence(session: AsyncSession, user: User, photo: Photo) -> bool:
    if not photo.is_attached:
        return photo.uploader_id == user.id
    return user.is_reviewer
