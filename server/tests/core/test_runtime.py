import pytest
from sqlalchemy import func, select

from fernfork.core.errors import ConflictError
from fernfork.core.jobs import enqueue_job
from fernfork.core.runtime import run_after_commit
from fernfork.users.models import User
from tests.fakes import START_TIME


async def add_user_and_raise(runtime, error):
    async with runtime.open_transaction() as session:
        session.add(User(email="sam@example.org", created_at=START_TIME))
        enqueue_job(session, "example_job")
        raise error


async def count_users(session):
    return await session.scalar(select(func.count()).select_from(User))


async def test_refusal_rolls_back(runtime, session):
    with pytest.raises(ConflictError):
        await add_user_and_raise(runtime, ConflictError())

    assert await count_users(session) == 0


async def test_refusal_queues_no_job(runtime, job_queue):
    with pytest.raises(ConflictError):
        await add_user_and_raise(runtime, ConflictError())

    assert job_queue.jobs == []


async def test_refusal_can_ask_for_a_commit(runtime, session):
    with pytest.raises(ConflictError):
        await add_user_and_raise(runtime, ConflictError().with_commit())

    assert await count_users(session) == 1


async def test_failed_action_after_the_commit_does_not_stop_the_others(runtime, job_queue):
    async def raise_connection_error(_adapters):
        raise ConnectionError

    async with runtime.open_transaction() as session:
        run_after_commit(session, raise_connection_error)
        enqueue_job(session, "example_job", mail_id="1")

    assert job_queue.jobs == [("example_job", {"mail_id": "1"})]
