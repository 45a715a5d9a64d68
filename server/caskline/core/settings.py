"""Settings read from the environment. Secrets and addresses have no defaults."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from caskline.core.schemas import VERSION_PATTERN

Origin = Annotated[str, Field(pattern=r"^https?://[^/*\s]+$")]


class ConfigurationError(Exception):
    """A required environment variable is missing or invalid."""


class DatabaseSettings(BaseSettings):
    """The subset that migrations and database-only commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str


class CorsSettings(BaseSettings):
    """Has no required variable, because it is read when the application is imported."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    cors_origins: Annotated[list[Origin], NoDecode] = Field(default_factory=list)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    broker_url: str = Field(validation_alias="REDIS_URL")
    dashboard_directory: Path
    web_url: str
    api_url: str
    log_format: Literal["json", "text"] = "json"

    media_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None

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

    @model_validator(mode="after")
    def require_media_storage(self) -> Self:
        if self.media_directory is None and self.s3_bucket is None:
            raise ConfigurationError("Set the environment variable MEDIA_DIRECTORY or S3_BUCKET")
        if (self.s3_access_key_id is None) != (self.s3_secret_access_key is None):
            raise ConfigurationError("Set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together")
        return self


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
