from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.account.schemas import ProfileUpdateRequest, UserProfile, UserRole
from fernfork.auth.email_codes import delete_attempts
from fernfork.core.errors import NotFoundError
from fernfork.core.runtime import Runtime
from fernfork.core.settings import Settings
from fernfork.geocoding.models import Postcode
from fernfork.geocoding.schemas import LocationKind
from fernfork.geocoding.service import build_location, get_postcode
from fernfork.mail.service import delete_pending_mail
from fernfork.media.profile_photos import find_profile_photo, set_profile_photo
from fernfork.media.schemas import get_photo_urls
from fernfork.media.service import delete_personal_photos
from fernfork.users.emails import normalize_email
from fernfork.users.models import User
from fernfork.venues.membership import is_manager
from fernfork.venues.team import check_account_deletable


async def list_roles(session: AsyncSession, user: User) -> list[UserRole]:
    roles = [UserRole.DINER]
    if await is_manager(session, user.id):
        roles.append(UserRole.MANAGER)
    if user.is_reviewer:
        roles.append(UserRole.REVIEWER)
    return roles


async def load_profile(session: AsyncSession, user: User) -> UserProfile:
    photo = await find_profile_photo(session, user.id)
    postcode = await session.get(Postcode, user.home_postcode) if user.home_postcode else None
    return UserProfile(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        home_postcode=user.home_postcode,
        home_location=build_location(LocationKind.POSTCODE, postcode) if postcode else None,
        photo=get_photo_urls(photo) if photo else None,
        roles=await list_roles(session, user),
        created_at=user.created_at,
    )


async def apply_profile_update(
    session: AsyncSession, settings: Settings, user: User, changes: ProfileUpdateRequest
) -> None:
    if changes.display_name is not None:
        user.display_name = changes.display_name
    if "home_postcode" in changes.model_fields_set:
        typed_postcode = changes.home_postcode
        postcode = await get_postcode(session, typed_postcode, field="homePostcode") if typed_postcode else None
        user.home_postcode = postcode.label if postcode else None
    if "photo_id" in changes.model_fields_set:
        await set_profile_photo(session, settings, user.id, changes.photo_id)


async def delete_user(session: AsyncSession, settings: Settings, user: User) -> None:
    """Foreign keys delete the user's other rows, or clear their authorship."""
    await check_account_deletable(session, user.id)
    # The lock waits for an upload in progress, whose photo would otherwise outlive the account.
    await session.execute(select(User.id).filter_by(id=user.id).with_for_update())
    await delete_personal_photos(session, settings, user.id)
    await delete_attempts(session, user.email)
    await delete_pending_mail(session, user.email)
    await session.execute(delete(User).filter_by(id=user.id))


async def delete_user_by_email(runtime: Runtime, typed_email: str) -> None:
    """Carry out a deletion request that reached the operator by email."""
    email = normalize_email(typed_email)
    async with runtime.open_transaction() as session:
        user = await session.scalar(select(User).filter_by(email=email))
        if user is None:
            raise NotFoundError(f"No account has the email {email}.")
        await delete_user(session, runtime.settings, user)
