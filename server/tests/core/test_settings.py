import pytest

from sayso.adapters.bundle import build_adapters
from sayso.app import create_app
from sayso.core.settings import ConfigurationError, load_settings


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql://ana@localhost/shop")
    monkeypatch.delenv("SAYSO_SECRET_KEY", raising=False)
    monkeypatch.delenv("SAYSO_REDIS_KEY_PREFIX", raising=False)


def test_api_refuses_to_start_without_its_secret():
    settings = load_settings()

    with pytest.raises(ConfigurationError, match="SAYSO_SECRET_KEY"):
        create_app(settings, build_adapters(settings))


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("SAYSO_SECRET_KEY", "changeme"),
        ("SAYSO_SECRET_KEY", "ab" * 32),
        ("DATABASE_URL", "sqlite:///sayso.db"),
        ("DATABASE_URL", "hunter2"),
        ("REDIS_URL", "localhost:6379"),
    ],
)
def test_invalid_variable_is_named_without_its_value(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(ConfigurationError, match=variable) as error:
        load_settings()

    assert value not in str(error.value)


def test_partial_apple_settings_are_refused(monkeypatch):
    monkeypatch.setenv("SAYSO_APPLE_CLIENT_ID", "com.example.sayso")

    with pytest.raises(ConfigurationError, match="SAYSO_APPLE_PRIVATE_KEY"):
        build_adapters(load_settings())


def test_redis_namespace_defaults_to_the_database_name():
    assert load_settings().redis_namespace == "sayso:shop:"
