import pytest

from caskline.core.settings import ConfigurationError, CorsSettings, Settings, load_settings
from caskline_dev.environment import REPOSITORY_DIRECTORY


def test_missing_variable_is_named(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        load_settings(Settings)


def test_invalid_secret_is_not_printed(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ConfigurationError) as error:
        load_settings(Settings)

    assert "hunter2" not in str(error.value)


def test_media_needs_a_directory_or_a_bucket(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("MEDIA_DIRECTORY")

    with pytest.raises(ConfigurationError, match="MEDIA_DIRECTORY or S3_BUCKET"):
        load_settings(Settings)


def test_wildcard_cors_origin_is_refused(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("CORS_ORIGINS", "*")

    with pytest.raises(ConfigurationError, match="CORS_ORIGINS"):
        load_settings(CorsSettings)


def test_every_setting_is_documented() -> None:
    page = (REPOSITORY_DIRECTORY / "docs" / "deployment.md").read_text()
    fields = Settings.model_fields | CorsSettings.model_fields
    names = [str(field.validation_alias or name).upper() for name, field in fields.items()]

    assert [name for name in names if f"`{name}`" not in page] == []
