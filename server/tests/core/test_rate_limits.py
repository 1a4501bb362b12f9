import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from fernfork.core.errors import RateLimitedError
from fernfork.core.models import RateLimitHit
from fernfork.core.rate_limits import RateLimit, consume_rate_limit
from fernfork.core.tasks import delete_expired_rate_limit_hits

ONE_PER_MINUTE = RateLimit("example", 1, timedelta(minutes=1), "Wait a minute.")


async def is_allowed(runtime, subject="sam"):
    try:
        async with runtime.open_transaction() as session:
            await consume_rate_limit(session, ONE_PER_MINUTE, subject, runtime.adapters.clock.get_now())
    except RateLimitedError:
        return False
    return True


async def test_parallel_requests_cannot_pass_the_limit(runtime):
    results = await asyncio.gather(*(is_allowed(runtime) for _ in range(10)))

    assert results.count(True) == 1


async def test_subjects_are_counted_apart(runtime):
    await is_allowed(runtime, "sam")

    assert await is_allowed(runtime, "alex")


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(59, False), (60, True)])
async def test_hit_counts_for_the_length_of_the_window(runtime, clock, elapsed_seconds, expected):
    await is_allowed(runtime)

    clock.advance_by(seconds=elapsed_seconds)

    assert await is_allowed(runtime) is expected


async def test_clean_up_deletes_only_expired_hits(runtime, session, clock):
    await is_allowed(runtime, "sam")
    clock.advance_by(minutes=1)
    await is_allowed(runtime, "alex")

    await delete_expired_rate_limit_hits(runtime)

    assert list(await session.scalars(select(RateLimitHit.key))) == [ONE_PER_MINUTE.build_key("alex")]
