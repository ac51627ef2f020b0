"""Maps an identity that a provider vouches for to an account."""

import asyncio
from datetime import datetime

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    AuthorizationGrant,
    DisplayName,
    Email,
    FederatedSignInRequest,
    IdentityProviderResponse,
)
from vitrine.accounts.service import find_user_by_email, register_user
from vitrine.core.errors import ConflictError, ForbiddenError
from vitrine.core.language import LocalizedText
from vitrine.core.sql import acquire_advisory_lock
from vitrine.gateways.identity import IdentityGateway, VerifiedIdentity
from vitrine.models.accounts import FederatedIdentity, User

DEFAULT_DISPLAY_NAME = LocalizedText(fr="Collectionneur", en="Collector")


async def list_providers(gateway: IdentityGateway) -> list[IdentityProviderResponse]:
    """Leave out a provider that is down, so that the others stay usable."""
    endpoints = await asyncio.gather(
        *(provider.find_authorization_endpoint() for provider in gateway.providers)
    )
    return [
        IdentityProviderResponse(
            **provider.settings.model_dump(include={"id", "name", "client_id", "redirect_uri"}),
            authorization_endpoint=endpoint,
        )
        for provider, endpoint in zip(gateway.providers, endpoints, strict=True)
        if endpoint is not None
    ]


async def verify_grant(gateway: IdentityGateway, grant: AuthorizationGrant) -> VerifiedIdentity:
    return await gateway.get_provider(grant.provider_id).exchange_code(
        grant.code,
        code_verifier=grant.code_verifier,
        redirect_uri=grant.redirect_uri,
        nonce=grant.nonce,
    )


async def find_identity_user(session: AsyncSession, identity: VerifiedIdentity) -> User | None:
    user: User | None = await session.scalar(
        select(User)
        .join(FederatedIdentity)
        .filter_by(issuer=identity.issuer, subject=identity.subject)
    )
    return user


async def resolve_identity_user(
    session: AsyncSession,
    identity: VerifiedIdentity,
    request: FederatedSignInRequest,
    now: datetime,
) -> User:
    """Return the account of `identity`, after linking or creating it on a first sign-in."""
    await acquire_advisory_lock(session, f"identity:{identity.issuer}:{identity.subject}")
    if user := await find_identity_user(session, identity):
        return user

    email = _parse_email(identity)
    user = await find_user_by_email(session, email)
    if user is None:
        user = User(
            email=email,
            email_verified_at=now if identity.is_email_verified else None,
            display_name=_parse_display_name(identity)
            or DEFAULT_DISPLAY_NAME.get_text(request.language),
            country=request.country,
            language=request.language,
            created_at=now,
        )
        await register_user(session, user, now)
    elif not identity.is_email_verified or user.email_verified_at is None:
        raise ConflictError(
            "identity_link_refused", "email has an account, and one side has not verified it"
        )
    session.add(
        FederatedIdentity(
            issuer=identity.issuer, subject=identity.subject, user_id=user.id, created_at=now
        )
    )
    return user


def _parse_email(identity: VerifiedIdentity) -> str:
    try:
        return TypeAdapter[str](Email).validate_python(identity.email)
    except ValidationError as error:
        raise ForbiddenError("identity_email_missing", "the ID token has no valid email") from error


def _parse_display_name(identity: VerifiedIdentity) -> str | None:
    name = (identity.given_name or "")[:MAX_DISPLAY_NAME_LENGTH]
    try:
        return TypeAdapter[str](DisplayName).validate_python(name)
    except ValidationError:
        return None
