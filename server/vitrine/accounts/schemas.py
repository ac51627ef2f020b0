"""Bodies of the sign-in, profile and settings routes."""

from datetime import datetime
from typing import Annotated, Literal
from unicodedata import category
from uuid import UUID

import pycountry
from pydantic import AfterValidator, BeforeValidator, EmailStr, HttpUrl, StringConstraints

from vitrine.core.language import Language
from vitrine.core.schemas import ApiModel
from vitrine.models.accounts import Role
from vitrine.models.notifications import NotificationCategory
from vitrine.models.orders import OrderStatus, PayoutStatus

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200
MAX_DISPLAY_NAME_LENGTH = 40
BIDIRECTIONAL_OVERRIDES = frozenset("\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069")


def validate_display_name(name: str) -> str:
    if any(category(letter) == "Cc" or letter in BIDIRECTIONAL_OVERRIDES for letter in name):
        raise ValueError("must not contain control characters")
    if not any(category(letter)[0] in "LNS" for letter in name):
        raise ValueError("must contain a letter, a digit or a symbol")
    return name


def validate_country(code: str) -> str:
    if pycountry.countries.get(alpha_2=code) is None:
        raise ValueError("must be an ISO 3166-1 alpha-2 code")
    return code


def normalize_email(value: object) -> object:
    return value.strip().lower() if isinstance(value, str) else value


Email = Annotated[EmailStr, BeforeValidator(normalize_email)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    AfterValidator(validate_display_name),
]
Country = Annotated[
    str,
    StringConstraints(to_upper=True, min_length=2, max_length=2),
    AfterValidator(validate_country),
]
Token = Annotated[str, StringConstraints(min_length=1, max_length=4000)]
# Mail about moderation and account security cannot be turned off.
OptionalMailCategory = Literal[
    NotificationCategory.ORDERS, NotificationCategory.MESSAGES, NotificationCategory.WISHLIST
]


class SignUpRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    country: Country
    language: Language = Language.FR


class SignInRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class ReauthenticationRequest(ApiModel):
    password: Password


class PasswordResetRequest(ApiModel):
    email: Email


class EmailChangeRequest(ApiModel):
    email: Email


class PasswordChangeRequest(ApiModel):
    """`current_password` is required unless the account has only federated sign-in."""

    current_password: Password | None = None
    new_password: NewPassword


class IdentityProviderResponse(ApiModel):
    id: str
    name: str
    client_id: str
    authorization_endpoint: str
    redirect_uri: str | None


class AuthorizationGrant(ApiModel):
    """The outcome of the app's authorization request, and the values that it was made with."""

    provider_id: Token
    code: Token
    code_verifier: Token
    redirect_uri: Token
    nonce: Token


class FederatedSignInRequest(AuthorizationGrant):
    """`country` and `language` apply only when this sign-in creates the account."""

    country: Country = "FR"
    language: Language = Language.FR


class ProfileResponse(ApiModel):
    id: UUID
    display_name: str
    country: str
    level: int
    xp: int
    rating_avg: float
    rating_count: int
    payout_status: PayoutStatus
    role: Role
    created_at: datetime
    email: str
    email_verified: bool
    language: Language
    has_password: bool
    muted_mail_categories: list[OptionalMailCategory]
    suspended_at: datetime | None
    suspension_reason: str | None


class ProfileUpdateRequest(ApiModel):
    display_name: DisplayName | None = None
    country: Country | None = None
    language: Language | None = None
    muted_mail_categories: set[OptionalMailCategory] | None = None


class BlockedUserResponse(ApiModel):
    id: UUID
    display_name: str
    blocked_at: datetime


class BlockingOrder(ApiModel):
    """An order that prevents deletion. With a final `status`, its refund or payout is pending."""

    id: UUID
    status: OrderStatus
    is_sale: bool
    game_title: str


class CatalogCredit(ApiModel):
    """`licence` is null for data that is free to reuse under no named licence."""

    name: str
    licence: str | None
    url: str


class AboutResponse(ApiModel):
    terms_url: HttpUrl | None
    privacy_url: HttpUrl | None
    contact_email: str
    catalog_credits: list[CatalogCredit]
