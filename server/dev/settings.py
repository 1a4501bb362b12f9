"""Settings for development: local services, with overrides from the environment or the repository's .env file."""

import base64
import secrets
import socket
from pathlib import Path
from typing import Any

import psutil
from pydantic_settings import BaseSettings, SettingsConfigDict

from fernfork.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
STATE_DIRECTORY = SERVER_DIRECTORY / "var"


class DevOptions(BaseSettings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", env_ignore_empty=True, extra="ignore")

    database_url: str = "postgresql://localhost/fernfork_dev"
    redis_url: str = "redis://localhost:6379/0"
    media_directory: Path = STATE_DIRECTORY / "media"
    demo_photo_directory: Path | None = None
    api_port: int = 8000
    preview_port: int = 8081
    smtp_port: int = 1025
    inbox_port: int = 8025
    graph_port: int = 8026


def list_local_addresses() -> list[str]:
    interfaces = psutil.net_if_addrs().values()
    return [address.address for interface in interfaces for address in interface if address.family == socket.AF_INET]


def get_checkout_secret() -> str:
    """Return a key that is random per checkout, because the dev API is reachable from the LAN."""
    path = STATE_DIRECTORY / "secret-key"
    if not path.exists():
        STATE_DIRECTORY.mkdir(exist_ok=True)
        path.write_text(base64.urlsafe_b64encode(secrets.token_bytes(32)).decode())
    return path.read_text()


def create_dev_settings(options: DevOptions, **overrides: Any) -> Settings:
    preview_origins = [f"http://{host}:{options.preview_port}" for host in ("localhost", "127.0.0.1")]
    expo_go_prefixes = [f"exp://{address}:{options.preview_port}/--/" for address in list_local_addresses()]
    values: dict[str, Any] = {
        "database_url": options.database_url,
        "redis_url": options.redis_url,
        "media_directory": options.media_directory,
        "public_base_url": f"http://localhost:{options.api_port}",
        "secret_key": get_checkout_secret(),
        "operator_name": "Fernfork (development)",
        "support_email": "support@example.org",
        "smtp_host": "127.0.0.1",
        "smtp_port": options.smtp_port,
        "smtp_tls_mode": "none",
        "smtp_username": None,
        "smtp_password": None,
        "mail_from": "Fernfork <hello@example.org>",
        "app_link_prefixes": ["fernfork://", *(f"{origin}/" for origin in preview_origins), *expo_go_prefixes],
        "cors_origins": preview_origins,
        "log_level": "WARNING",
        "meta_app_id": "123",
        "meta_app_secret": "fake-graph-app-secret",
        "meta_login_config_id": "456",
        "meta_token_encryption_key": get_checkout_secret(),
        "meta_graph_base_url": f"http://127.0.0.1:{options.graph_port}",
        "meta_dialog_base_url": f"http://localhost:{options.graph_port}",
    }
    return Settings(**(values | overrides))
