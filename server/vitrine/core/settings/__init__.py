"""Settings, read from environment variables of the same name in upper case, or from `.env`."""

from pathlib import Path

from pydantic import EmailStr, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from vitrine.core.settings.accounts import AccountSettings
from vitrine.core.settings.app_links import AppLinkSettings
from vitrine.core.settings.payments import PaymentSettings
from vitrine.core.settings.scans import ScanSettings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "development", "example", "placeholder", "secret")


class DatabaseSettings(BaseSettings):
    """All that a command needs when it only reads and writes the database."""

    model_config = SettingsConfigDict(
        env_file=("../.env", ".env"), extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(20, ge=2)


class StorageSettings(DatabaseSettings):
    """Adds the media store: S3 when `s3_bucket` is set, otherwise `media_directory`."""

    media_directory: Path = Path("var/media")
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None


class ServerSettings(
    StorageSettings, AccountSettings, AppLinkSettings, PaymentSettings, ScanSettings
):
    secret_key: SecretStr
    public_url: str = Field(pattern=r"^https?://\S+[^/]$")
    cors_origins: list[str] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: EmailStr

    uploads_per_hour: int = 600

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value().lower()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in value for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError("too short or a placeholder; generate one with `openssl rand -hex 32`")
        return secret_key
