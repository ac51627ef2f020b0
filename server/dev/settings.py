"""Settings for development and tests, where only DATABASE_URL has to be given."""

from pydantic import EmailStr, SecretStr

from vitrine.core.settings import ServerSettings


class DevSettings(ServerSettings):
    secret_key: SecretStr = SecretStr("development-only-key-0123456789abcdef")
    public_url: str = "http://localhost:8000"
    cors_origins: list[str] = ["*"]  # noqa: RUF012
    smtp_host: str = "localhost"
    mail_sender: EmailStr = "bonjour@vitrine.example.com"
