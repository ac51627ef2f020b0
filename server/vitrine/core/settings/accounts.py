"""Settings of sign-in, accounts and moderation."""

from pydantic import BaseModel, EmailStr, Field, HttpUrl, SecretStr


class OidcProviderSettings(BaseModel):
    id: str = Field(pattern=r"^[a-z0-9-]+$")
    name: str
    issuer: str
    client_id: str
    client_secret: SecretStr | None = None
    # For a provider that requires its own scheme; the app's default is vitrine://oidc-return.
    redirect_uri: str | None = None


class AccountSettings(BaseModel):
    access_token_minutes: int = 15
    login_idle_days: int = 90
    bcrypt_cost: int = Field(12, ge=4, le=16)
    oidc_providers: list[OidcProviderSettings] = []

    auth_requests_per_address_per_hour: int = 300
    failed_sign_ins_per_quarter_hour: int = 10
    account_mails_per_hour: int = 5
    reports_per_day: int = 30
    personal_data_exports_per_hour: int = 5

    terms_url: HttpUrl | None = None
    privacy_url: HttpUrl | None = None
    contact_email: EmailStr | None = None
