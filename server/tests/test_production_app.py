import pytest
from fastapi.routing import iter_route_contexts
from pydantic import ValidationError

from fernfork.core.commands import read_settings
from fernfork.core.database import parse_database_url
from fernfork.core.settings import Settings
from fernfork.main import create_production_app

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/fernfork",
    "REDIS_URL": "redis://localhost:6379/0",
    "PUBLIC_BASE_URL": "https://fernfork.example.org",
    "SECRET_KEY": "k" * 32,
    "MEDIA_DIRECTORY": "media",
    "OPERATOR_NAME": "Example Ltd",
    "SUPPORT_EMAIL": "support@example.org",
    "SMTP_HOST": "localhost",
    "MAIL_FROM": "hello@example.org",
}


@pytest.fixture
def environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_production_app_has_no_dev_routes(environment, restored_logging):
    paths = [route.path for route in iter_route_contexts(create_production_app().routes)]

    assert "/v1/venues" in paths
    assert [path for path in paths if path.startswith("/dev")] == []


@pytest.mark.parametrize("secret_key", ["", "changeme"])
def test_production_app_refuses_to_start_without_a_real_secret_key(environment, secret_key):
    environment.setenv("SECRET_KEY", secret_key)

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("MAIL_FROM", "Fernfork"),
        ("MAIL_FROM", "hello@example.org\n"),
        ("SUPPORT_EMAIL", "Support <support@example.org>"),
        ("SMTP_HOST", "smtp://mail.example.org"),
        ("SMTP_PORT", "70000"),
    ],
)
def test_setting_with_which_no_mail_can_be_sent_is_refused(environment, name, value):
    environment.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"), [("DATABASE_URL", "localhost"), ("REDIS_URL", "localhost:6379"), ("TRUSTED_PROXIES", "10.0.0.5")]
)
def test_command_exits_with_the_name_of_a_malformed_setting(environment, name, value):
    environment.setenv(name, value)

    with pytest.raises(SystemExit, match=f"(?i){name}"):
        read_settings(Settings)


def test_partial_meta_settings_name_what_is_missing(environment):
    environment.setenv("META_APP_ID", "123")

    with pytest.raises(ValidationError, match="META_APP_SECRET, META_LOGIN_CONFIG_ID, META_TOKEN_ENCRYPTION_KEY"):
        Settings()


def test_public_base_url_may_end_in_a_slash(environment):
    environment.setenv("PUBLIC_BASE_URL", "https://fernfork.example.org/")

    assert Settings().public_base_url == "https://fernfork.example.org"


def test_database_url_may_be_in_the_libpq_form():
    url = parse_database_url("postgres://db.example.org/fernfork?sslmode=require")

    assert str(url) == "postgresql+asyncpg://db.example.org/fernfork?ssl=require"
