import pytest

from tests.factories.account import list_user_foreign_keys
from tests.factories.base import create_user

# An authorization code is a credential that lasts five minutes. Stamp events are read through their card.
EXEMPT_COLUMNS = {"authorization_code.user_id", "stamp_event.user_id"}


@pytest.fixture
def export_account(client, sign_in):
    async def fetch_export(user):
        return await client.get("/v1/me/export", headers=await sign_in(user))

    return fetch_export


async def test_the_export_reads_every_column_that_refers_to_the_user(export_account, active_user, sql_statements):
    sql_statements.clear()

    await export_account(active_user)

    columns = {str(key.parent) for key in list_user_foreign_keys()}
    unread_columns = {column for column in columns if f"{column} = $" not in " ".join(sql_statements)}
    assert unread_columns == EXEMPT_COLUMNS


async def test_the_export_holds_the_profile_and_activity(export_account, active_user):
    export = (await export_account(active_user)).json()

    assert export["profile"]["email"] == "nia@example.org"
    row_counts = {name: len(export[name]) for name in ("sessions", "photos", "favourites", "stampCards", "articles")}
    assert row_counts == {"sessions": 1, "photos": 2, "favourites": 1, "stampCards": 1, "articles": 1}


async def test_the_export_holds_the_stamp_events_of_each_card(export_account, active_user):
    [card] = (await export_account(active_user)).json()["stampCards"]

    assert len(card["history"]) == 3


@pytest.mark.parametrize("value", ["Nia Evans", "nia@example.org", "Corner Cafe", "Shared Kitchen"])
async def test_the_export_holds_nothing_of_another_user(export_account, session, active_user, value):
    assert value in (await export_account(active_user)).text
    assert value not in (await export_account(await create_user(session))).text
