"""Stands in for the payment provider."""

from fastapi import APIRouter

from vitrine.core.settings import ServerSettings
from vitrine.gateways.payment import PaymentGateway


def create_payment_stand_in(settings: ServerSettings) -> tuple[PaymentGateway | None, APIRouter]:
    return None, APIRouter()
