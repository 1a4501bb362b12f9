from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
EMAIL_PATTERN = r"[^@\s<>]+@[^@\s<>]+"


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations and data commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """Read from environment variables of the same name. docs/configuration.md describes each one."""

    database_timeout_seconds: float = Field(default=10, gt=0)
    redis_url: str = Field(pattern=r"^rediss?://")
    public_base_url: str = Field(pattern=r"^https?://[^/]+$")
    secret_key: SecretStr
    media_directory: Path

    operator_name: str
    support_email: str = Field(pattern=f"^{EMAIL_PATTERN}$")

    smtp_host: str = Field(pattern=r"^[^\s/]+$")
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_tls_mode: Literal["starttls", "implicit", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str = Field(pattern=f"^({EMAIL_PATTERN}|.*<{EMAIL_PATTERN}>)$")

    app_link_prefixes: list[str] = ["fernfork://"]
    cors_origins: list[str] = []
    trusted_proxies: list[str] = ["127.0.0.1"]
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    meta_app_id: str | None = None
    meta_app_secret: SecretStr | None = None
    meta_login_config_id: str | None = None
    meta_token_encryption_key: SecretStr | None = None
    meta_graph_base_url: str = "https://graph.facebook.com"
    meta_dialog_base_url: str = "https://www.facebook.com"
    meta_graph_version: str = "v26.0"

    @field_validator("public_base_url", mode="before")
    @classmethod
    def strip_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("secret_key", "meta_token_encryption_key")
    @classmethod
    def refuse_short_secret(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret is not None and len(secret) < MIN_SECRET_LENGTH:
            raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters, got {len(secret)}")
        return secret

    @model_validator(mode="after")
    def refuse_partial_meta_settings(self) -> Self:
        names = ["meta_app_id", "meta_app_secret", "meta_login_config_id", "meta_token_encryption_key"]
        missing_names = [name.upper() for name in names if getattr(self, name) is None]
        if 0 < len(missing_names) < len(names):
            raise ValueError(f"Meta sync also needs {', '.join(missing_names)}")
        return self

    def get_app_links(self, path: str) -> list[str]:
        """Return the exact URLs at which a browser may return to `path` in the app."""
        return [prefix + path for prefix in self.app_link_prefixes]
