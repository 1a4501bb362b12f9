import pytest

from tests.factories.base import create_user


@pytest.fixture
async def reviewer_client(client, session, sign_in):
    client.headers.update(await sign_in(await create_user(session, is_reviewer=True)))
    return client
