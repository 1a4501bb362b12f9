import asyncio

import pytest
from typer.testing import CliRunner

from fernfork.cli import app as cli
from tests.factories.base import create_user


@pytest.fixture
def run_command(database_url, engine):
    """A command starts its own event loop, so it runs in a thread."""
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})


@pytest.mark.parametrize(
    ("command", "was_reviewer", "expected_roles"),
    [("grant-reviewer", False, ["diner", "reviewer"]), ("revoke-reviewer", True, ["diner"])],
)
async def test_a_role_change_applies_to_an_existing_session(
    run_command, client, session, sign_in, command, was_reviewer, expected_roles
):
    headers = await sign_in(await create_user(session, email="sam@example.org", is_reviewer=was_reviewer))

    await run_command(command, "Sam@Example.org")

    assert (await client.get("/v1/me", headers=headers)).json()["roles"] == expected_roles


async def test_granting_to_an_unknown_address_fails(run_command):
    result = await run_command("grant-reviewer", "nobody@example.org")

    assert result.exit_code == 2
    assert "No account has the email" in result.output


async def test_list_reviewers_prints_only_reviewers(run_command, session):
    await create_user(session, email="reviewer@example.org", is_reviewer=True)
    await create_user(session, email="diner@example.org")

    assert (await run_command("list-reviewers")).output == "reviewer@example.org\n"
