"""Schemathesis sends valid and invalid requests to every operation, with a fixed seed."""

import asyncio
import sys

import pytest

from dev.servers import serve_app
from fernfork.menus.models import Dish, Menu
from fernfork.reports.models import ReportReason, VenueReport
from fernfork.venues.enums import MemberRole
from tests.factories.base import add_member, create_user, create_venue, save_row
from tests.factories.loyalty import create_template
from tests.factories.verification import create_application
from tests.fakes import START_TIME

SCHEMATHESIS_COMMAND = [
    sys.executable,
    "-m",
    "schemathesis.cli",
    "run",
    "--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance",
    "--phases=fuzzing",
    "--mode=all",
    "--max-examples=12",
    "--seed=1",
    "--generation-database=none",
    "--suppress-health-check=all",
    "--no-shrink",
]
# These run last, because they take away the access that the other operations need.
ACCESS_ENDING_OPERATIONS = "^(delete_.*|leave_venue|end_current_session)$"


@pytest.fixture
async def users_by_role(session):
    roles = ["diner", "staff", "owner", "reviewer"]
    return {role: await create_user(session, is_reviewer=role == "reviewer") for role in roles}


@pytest.fixture
async def path_ids(session, users_by_role):
    """The IDs of stored rows, without which nearly every request would end at 404."""
    venue = await create_venue(session, users_by_role["owner"])
    await add_member(session, venue, users_by_role["staff"], MemberRole.STAFF)
    await create_template(session, venue)
    menu = await save_row(session, Menu(venue_id=venue.id, name="Lunch", sort_order=0))
    dish = await save_row(session, Dish(menu_id=menu.id, name="Soup", price_pence=650, sort_order=0))
    application = await create_application(session, await create_venue(session))
    report = await save_row(session, VenueReport(venue_id=venue.id, reason=ReportReason.OTHER, created_at=START_TIME))
    rows = {"venueId": venue, "menuId": menu, "dishId": dish, "applicationId": application, "reportId": report}
    return {name: row.id for name, row in rows.items()}


@pytest.mark.parametrize("role", ["signed_out", "diner", "staff", "owner", "reviewer"])
async def test_every_reply_follows_the_schema(app, sign_in, users_by_role, path_ids, postcodes, tmp_path, role):
    headers = await sign_in(users_by_role[role]) if role in users_by_role else {}
    parameter_lines = [f'"path.{name}" = "{value}"' for name, value in path_ids.items()]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *parameter_lines]))

    async with serve_app(app) as base_url:
        for selection in ["--exclude-operation-id-regex", "--include-operation-id-regex"]:
            process = await asyncio.create_subprocess_exec(
                *SCHEMATHESIS_COMMAND,
                f"{base_url}/openapi.json",
                f"{selection}={ACCESS_ENDING_OPERATIONS}",
                *(f"--header={name}: {value}" for name, value in headers.items()),
                cwd=tmp_path,
                stdout=asyncio.subprocess.PIPE,
            )
            output, _ = await process.communicate()

            assert process.returncode == 0, output.decode()
