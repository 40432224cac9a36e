"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_FRAGMENTS = ("change", "example", "password", "replace", "secret")


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    # The purge holds two connections.
    database_pool_size: int = Field(default=10, ge=2)

    jwt_secret: SecretStr
    sign_up_allowlist: Annotated[frozenset[str] | None, NoDecode] = None
    sign_in_requests_per_ip_per_hour: int = Field(default=60, ge=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "insecure"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str
    smtp_ca_file: str | None = None

    media_directory: Path
    media_quota_bytes: int = Field(default=20 * 1024**3, ge=0)

    @field_validator("jwt_secret")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(fragment in value.lower() for fragment in PLACEHOLDER_FRAGMENTS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate it with `openssl rand -hex 32`"
            )
        return secret

    @field_validator("sign_up_allowlist", mode="before")
    @classmethod
    def split_allowlist(cls, value: object) -> object:
        if isinstance(value, str):
            return {address.strip().lower() for address in value.split(",")}
        return value
