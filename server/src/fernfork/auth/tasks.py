from datetime import timedelta

from sqlalchemy import delete

from fernfork.auth.models import AuthorizationCode, SignInAttempt, UserSession
from fernfork.auth.sessions import SESSION_IDLE_TIMEOUT
from fernfork.core.jobs import Task
from fernfork.core.runtime import Runtime

# An expired attempt stays for a while, so that its page can still offer a new code.
EXPIRED_ATTEMPT_RETENTION = timedelta(hours=1)


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.adapters.clock.get_now()
    async with runtime.open_transaction() as session:
        await session.execute(delete(SignInAttempt).where(SignInAttempt.expires_at <= now - EXPIRED_ATTEMPT_RETENTION))
        await session.execute(delete(AuthorizationCode).where(AuthorizationCode.expires_at <= now))
        await session.execute(delete(UserSession).where(UserSession.last_used_at <= now - SESSION_IDLE_TIMEOUT))


TASKS = [Task(delete_expired_credentials, schedule=timedelta(hours=1))]
