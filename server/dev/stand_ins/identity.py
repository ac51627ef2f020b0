"""Stands in for an OpenID Connect provider."""

from fastapi import APIRouter

from vitrine.core.settings import ServerSettings
from vitrine.gateways.identity import IdentityGateway, create_identity_gateway


def create_identity_stand_in(settings: ServerSettings) -> tuple[IdentityGateway, APIRouter]:
    return create_identity_gateway(settings), APIRouter()
