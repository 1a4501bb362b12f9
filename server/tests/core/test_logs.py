import json
import logging

import pytest
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Integer, literal, select
from sqlalchemy.exc import DBAPIError

from fernfork.core.logs import configure_logging
from tests.factories.base import create_user

EMAIL = "sam@example.org"

pytestmark = pytest.mark.usefixtures("restored_logging")


def format_error_entry(capsys, error):
    """Log `error` as Celery does, and return the line."""
    configure_logging("INFO")
    logging.getLogger("celery.app.trace").error("Task raised %r", error, exc_info=error)
    return capsys.readouterr().err


async def test_constraint_violation_is_logged_by_name_without_the_row(session, capsys):
    await create_user(session, email=EMAIL)
    with pytest.raises(DBAPIError) as failure:
        await create_user(session, email=EMAIL)

    entry = format_error_entry(capsys, failure.value)

    assert "uq_app_user_email" in json.loads(entry)["exception"]
    assert EMAIL not in entry


async def test_invalid_query_argument_is_logged_without_its_value(session, capsys):
    with pytest.raises(DBAPIError) as failure:
        await session.execute(select(literal(EMAIL, Integer)))

    assert EMAIL not in format_error_entry(capsys, failure.value)


def test_validation_error_is_logged_without_its_input(capsys):
    with pytest.raises(ValidationError) as failure:
        TypeAdapter(int).validate_python(EMAIL)

    assert EMAIL not in format_error_entry(capsys, failure.value)


def test_urls_that_libraries_log_are_dropped_at_every_level(capsys):
    configure_logging("DEBUG")

    logging.getLogger("httpx").info("HTTP Request: GET /oauth/access_token?client_secret=secret")

    assert capsys.readouterr().err == ""
