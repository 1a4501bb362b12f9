"""Facebook Login, from the dialog to the choice of a Page.

The browser carries no bearer token, so two single-use secrets link the steps. `state` goes to Meta and back. The
connect code goes from the callback to the app, and works only for the member who started the login.
"""

import hashlib
import secrets
from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fernfork.core.errors import InvalidInputError
from fernfork.core.runtime import Runtime
from fernfork.core.settings import Settings
from fernfork.social.connections import connect_page
from fernfork.social.encryption import create_token_cipher
from fernfork.social.errors import MetaLoginExpiredError, MetaPageUnavailableError
from fernfork.social.graph_client import GraphAccount, GraphClient
from fernfork.social.models import MetaGrant, MetaLogin
from fernfork.social.schemas import MetaPageChoice
from fernfork.venues.models import VenueMember

CALLBACK_PATH = "/meta/callback"
LOGIN_LIFETIME = timedelta(minutes=15)
ACCOUNT_LIST = TypeAdapter(list[GraphAccount])


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


async def start_login(
    session: AsyncSession, settings: Settings, graph: GraphClient, member: VenueMember, redirect_uri: str, now: datetime
) -> str:
    """Replace the member's previous login, and return the dialog's URL."""
    if redirect_uri not in settings.get_app_links("meta-connect"):
        raise InvalidInputError(f"redirectUri must be the app's meta-connect link, got {redirect_uri!r}")
    await session.execute(delete(MetaLogin).filter_by(member_id=member.id))
    state = secrets.token_urlsafe()
    session.add(
        MetaLogin(
            member_id=member.id,
            app_redirect_uri=redirect_uri,
            expires_at=now + LOGIN_LIFETIME,
            state_hash=hash_secret(state),
        )
    )
    return graph.build_login_url(redirect_uri=settings.public_base_url + CALLBACK_PATH, state=state)


async def consume_state(session: AsyncSession, state: str, now: datetime) -> MetaLogin | None:
    statement = update(MetaLogin).where(MetaLogin.state_hash == hash_secret(state), MetaLogin.expires_at > now)
    return await session.scalar(statement.values(state_hash=None).returning(MetaLogin))


async def complete_login(runtime: Runtime, graph: GraphClient, login: MetaLogin, code: str) -> str:
    """Store the user's Pages on `login` and return its connect code. No transaction is open while Meta is called."""
    redirect_uri = runtime.settings.public_base_url + CALLBACK_PATH
    user_token = await graph.fetch_long_lived_token(code=code, redirect_uri=redirect_uri)
    meta_user_id = await graph.fetch_user_id(user_token)
    accounts = await graph.fetch_accounts(user_token)

    connect_code = secrets.token_urlsafe()
    statement = update(MetaLogin).filter_by(id=login.id)
    async with runtime.open_transaction() as session:
        await session.execute(
            statement.values(
                connect_code_hash=hash_secret(connect_code),
                meta_user_id=meta_user_id,
                encrypted_accounts=create_token_cipher(runtime.settings).encrypt(ACCOUNT_LIST.dump_json(accounts)),
                expires_at=runtime.adapters.clock.get_now() + LOGIN_LIFETIME,
            )
        )
    return connect_code


async def get_completed_login(
    session: AsyncSession, member: VenueMember, connect_code: str, now: datetime
) -> MetaLogin:
    statement = select(MetaLogin).filter_by(member_id=member.id, connect_code_hash=hash_secret(connect_code))
    login = await session.scalar(statement.where(MetaLogin.expires_at > now))
    if login is None:
        raise MetaLoginExpiredError
    return login


def decrypt_accounts(settings: Settings, login: MetaLogin) -> list[GraphAccount]:
    assert login.encrypted_accounts is not None
    return ACCOUNT_LIST.validate_json(create_token_cipher(settings).decrypt(login.encrypted_accounts))


async def choose_page(
    session: AsyncSession, settings: Settings, member: VenueMember, choice: MetaPageChoice, now: datetime
) -> None:
    """Connect the chosen Page, and discard the tokens of the others."""
    login = await get_completed_login(session, member, choice.connect_code, now)
    account = next((account for account in decrypt_accounts(settings, login) if account.id == choice.page_id), None)
    if account is None or account.access_token is None:
        raise MetaPageUnavailableError
    grant = MetaGrant(
        member_id=member.id,
        meta_user_id=login.meta_user_id,
        encrypted_page_token=create_token_cipher(settings).encrypt(account.access_token.encode()),
    )
    await session.delete(login)
    await connect_page(session, member.venue_id, account, grant, now)
