"""Settings for development and tests, where only DATABASE_URL has to be given."""

from pydantic import EmailStr, Field, HttpUrl, SecretStr

from vitrine.core.settings import ServerSettings


class DevSettings(ServerSettings):
    # Production refuses this key, so its validation is skipped here.
    secret_key: SecretStr = Field(
        SecretStr("development-only-key-0123456789abcdef"), validate_default=False
    )
    public_url: str = "http://localhost:8000"
    cors_origins: list[str] = ["*"]  # noqa: RUF012
    smtp_host: str = "localhost"
    mail_sender: EmailStr = "bonjour@vitrine.example.com"
    terms_url: HttpUrl | None = HttpUrl("https://vitrine.example.com/conditions")
    privacy_url: HttpUrl | None = HttpUrl("https://vitrine.example.com/confidentialite")
    # Tests sign up many users from one address.
    bcrypt_cost: int = 4
    auth_requests_per_address_per_hour: int = 100_000
    # False indexes only the games of the sample photos, which spares a test server 25 s of CPU.
    indexes_all_demo_covers: bool = True
