import dataclasses

import pytest
from pydantic import SecretStr
from structlog.testing import capture_logs

from dev.graph.state import APP_SECRET, Failure
from tests.factories.social import build_graph_failure

ATTEMPT_COUNT = 4


@pytest.fixture
async def connected_owner(social_owner, facebook):
    await social_owner.connect_page()
    facebook.request_count = 0
    return social_owner


@pytest.mark.parametrize("code", [190, 102, 3, 10, 200, 299])
async def test_token_or_permission_error_asks_to_reconnect_without_a_retry(connected_owner, facebook, code):
    facebook.failures = [build_graph_failure(code)]

    connection = await connected_owner.sync_now()

    assert (connection["syncState"], connection["needsReconnect"], facebook.request_count) == ("failed", True, 1)


@pytest.mark.parametrize("code", [100, 370, 371])
async def test_refused_request_fails_without_a_retry(connected_owner, facebook, code):
    facebook.failures = [build_graph_failure(code)]

    connection = await connected_owner.sync_now()

    assert (connection["syncState"], connection["needsReconnect"], facebook.request_count) == ("failed", False, 1)


@pytest.mark.parametrize("code", [4, 17, 32, 613, 80001, 341, 368])
async def test_rate_limit_or_policy_block_fails_at_once_and_allows_a_later_sync(connected_owner, facebook, code):
    facebook.failures = [build_graph_failure(code, is_transient=True)]

    assert (await connected_owner.sync_now())["failureMessage"] == f"Error {code}"
    assert (await connected_owner.sync_now())["syncState"] == "ok"


@pytest.mark.parametrize(
    "failure",
    [
        pytest.param(build_graph_failure(1), id="code 1"),
        pytest.param(build_graph_failure(2), id="code 2"),
        pytest.param(build_graph_failure(999, is_transient=True), id="is_transient"),
        pytest.param(build_graph_failure(999, status_code=500), id="HTTP 500"),
        pytest.param(Failure(502, "<html>Bad gateway</html>"), id="error that is not JSON"),
        pytest.param(Failure(200, "<html>Log in</html>"), id="success that is not JSON"),
    ],
)
async def test_temporary_failure_is_retried_three_times(connected_owner, facebook, failure):
    facebook.failures = [failure] * 10

    connection = await connected_owner.sync_now()

    assert (connection["syncState"], facebook.request_count) == ("failed", ATTEMPT_COUNT)


async def test_sync_succeeds_on_its_last_retry(connected_owner, facebook):
    facebook.failures = [build_graph_failure(2)] * (ATTEMPT_COUNT - 1)

    assert (await connected_owner.sync_now())["syncState"] == "ok"


async def test_timeout_fails_the_sync(connected_owner, facebook):
    connected_owner.graph_client = dataclasses.replace(connected_owner.graph_client, timeout_seconds=0.05)
    facebook.failures = [Failure(200, '{"id": "2001", "name": "Late"}', delay_seconds=0.5)] * ATTEMPT_COUNT

    connection = await connected_owner.sync_now()

    assert connection["failureMessage"] == "Facebook didn’t answer. Try again in a few minutes."


async def test_message_for_users_is_preferred(connected_owner, facebook):
    facebook.failures = [build_graph_failure(190, error_user_msg="Log in to Facebook again.")]

    assert (await connected_owner.sync_now())["failureMessage"] == "Log in to Facebook again."


async def test_changed_encryption_key_asks_to_reconnect(connected_owner, settings):
    settings.meta_token_encryption_key = SecretStr("another key" * 4)

    assert (await connected_owner.sync_now())["needsReconnect"] is True


async def test_failure_logs_the_trace_id_and_no_secret(connected_owner, facebook):
    facebook.revoke_access()

    with capture_logs() as logs:
        await connected_owner.sync_now()

    assert "FakeTrace" in str(logs)
    assert "fake-token" not in str(logs)
    assert APP_SECRET not in str(logs)
