import pytest

from fernfork.core.database import Base
from tests.factories.base import create_user

# A credential that lasts five minutes.
UNEXPORTED_COLUMNS = {"authorization_code.user_id"}


def list_user_columns():
    """Name each column that holds a user's ID, by a foreign key to the user or to a row that the user keys."""
    columns = (column for table in Base.metadata.sorted_tables for column in table.columns)
    return {
        str(column)
        for column in columns
        if any(key.target_fullname.endswith(("app_user.id", ".user_id")) for key in column.foreign_keys)
    }


@pytest.fixture
def export_account(client, sign_in):
    async def fetch_export(user):
        return await client.get("/v1/me/export", headers=await sign_in(user))

    return fetch_export


async def test_the_export_reads_every_column_that_refers_to_the_user(export_account, active_user, sql_statements):
    sql_statements.clear()

    await export_account(active_user)

    unread_columns = {column for column in list_user_columns() if f"{column} = $" not in " ".join(sql_statements)}
    assert unread_columns == UNEXPORTED_COLUMNS


async def test_the_export_holds_the_profile_and_activity(export_account, active_user):
    export = (await export_account(active_user)).json()

    assert export["profile"]["email"] == "nia@example.org"
    row_counts = {name: len(export[name]) for name in ("sessions", "photos", "favourites", "stampCards", "articles")}
    assert row_counts == {"sessions": 1, "photos": 2, "favourites": 1, "stampCards": 1, "articles": 1}


@pytest.mark.parametrize("value", ["Nia Evans", "nia@example.org", "Corner Cafe", "Shared Kitchen"])
async def test_the_export_holds_nothing_of_another_user(export_account, session, active_user, value):
    assert value in (await export_account(active_user)).text
    assert value not in (await export_account(await create_user(session))).text
