"""Configuration, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class ConfigurationError(Exception):
    """A setting that this process needs is missing or invalid."""


def _validate_database_url(value: str) -> str:
    try:
        url = make_url(value)
    except ArgumentError:
        raise ValueError("must have the form postgresql://user@host:port/database") from None
    if url.get_backend_name() not in ("postgresql", "postgres") or not url.database:
        raise ValueError("must have the form postgresql://user@host:port/database")
    return value


class Settings(BaseSettings):
    """Each field is read from `SAYSO_<FIELD>`, except `DATABASE_URL` and `REDIS_URL`."""

    model_config = SettingsConfigDict(
        env_prefix="SAYSO_",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
        frozen=True,
    )

    database_url: Annotated[str, AfterValidator(_validate_database_url)] = Field(
        validation_alias="DATABASE_URL", repr=False
    )
    database_pool_size: int = Field(default=10, ge=2)
    redis_url: str = Field(
        default="redis://localhost:6379/0",
        validation_alias="REDIS_URL",
        pattern=r"^rediss?://",
        repr=False,
    )
    redis_key_prefix: str | None = None
    media_directory: Path = Path("var/media")
    secret_key: SecretStr | None = None

    mail_sender: str | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: float = Field(default=8, gt=0)

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    @field_validator("secret_key")
    @classmethod
    def _reject_weak_secret(cls, secret: SecretStr | None) -> SecretStr | None:
        if secret is None:
            return None
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters (openssl rand -hex 32)"
            )
        return secret

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_namespace(self) -> str:
        """The prefix of every Redis key and channel. Defaults to one per database name."""
        return f"{self.redis_key_prefix or f'sayso:{self.sqlalchemy_url.database}'}:"

    def require_secret_key(self) -> str:
        """Return the signing secret, which the API needs and operator commands do not."""
        if self.secret_key is None:
            raise ConfigurationError("SAYSO_SECRET_KEY is not set (openssl rand -hex 32)")
        return self.secret_key.get_secret_value()


def load_settings() -> Settings:
    """Read the environment. Raise ConfigurationError naming each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{_get_variable_name(str(problem['loc'][0]))}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise ConfigurationError("; ".join(problems)) from None


def _get_variable_name(field_name: str) -> str:
    return field_name if field_name.isupper() else f"SAYSO_{field_name.upper()}"
