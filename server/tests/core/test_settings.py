import pytest

from caskline.core.settings import ConfigurationError, Settings, load_settings


def test_missing_variable_is_named(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        load_settings(Settings)


def test_invalid_secret_is_not_printed(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ConfigurationError) as error:
        load_settings(Settings)

    assert "hunter2" not in str(error.value)
