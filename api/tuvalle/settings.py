"""Settings read from the environment."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """What `tuvalle migrate` and `tuvalle import` need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn


class Settings(DatabaseSettings):
    """What `tuvalle serve` needs."""

    jwt_secret: SecretStr = Field(min_length=32)
    public_url: HttpUrl
    media_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_from: str
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mapbox_web_token: str | None = None
    web_directory: Path | None = None

    def build_public_url(self, path: str) -> str:
        """Return the absolute address of `path`, which starts with a slash."""
        return str(self.public_url).rstrip("/") + path
