"""Settings read from the environment. Secrets and addresses have no defaults."""

from functools import cache
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from caskline.core.schemas import VERSION_PATTERN


class ConfigurationError(Exception):
    """A required environment variable is missing or invalid."""


class DatabaseSettings(BaseSettings):
    """The subset that migrations and database-only commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    broker_url: str = Field(validation_alias="REDIS_URL")
    media_directory: Path
    dashboard_directory: Path
    web_url: str
    api_url: str

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str

    min_supported_version: str = Field(default="1.0.0", pattern=VERSION_PATTERN)
    latest_version: str = Field(default="1.0.0", pattern=VERSION_PATTERN)
    ios_store_url: str | None = None
    android_store_url: str | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, reporting invalid variables by name and never by value."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise ConfigurationError(
            f"Set these environment variables: {', '.join(problems)}"
        ) from None


@cache
def get_settings() -> Settings:
    return load_settings(Settings)
