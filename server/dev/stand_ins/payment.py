"""Stands in for the payment provider, with a page to pay, refuse or abandon a payment."""

from pathlib import Path
from typing import Annotated, Literal

import httpx2
from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import ChoiceLoader, Environment, FileSystemLoader, PackageLoader

from dev.stand_ins.payment_provider import SignedWebhook, SimulatedPaymentProvider
from vitrine.core.language import localize_euros
from vitrine.core.settings import ServerSettings
from vitrine.flows.checkout import PAYMENT_RETURN_PATH
from vitrine.gateways.payment import PaymentGateway
from vitrine.models.payments import PaymentStatus
from vitrine.orders.checkout_router import WEBHOOK_PATH

_templates = Environment(
    loader=ChoiceLoader([FileSystemLoader(Path(__file__).parent), PackageLoader("vitrine")]),
    autoescape=True,
)


def create_payment_stand_in(settings: ServerSettings) -> tuple[PaymentGateway, APIRouter]:
    """Every URL is root-relative, so it works at whatever address the phone reaches the API."""
    provider = SimulatedPaymentProvider()
    router = APIRouter(prefix="/dev/payments")

    def is_payment_open(payment_ref: str) -> bool:
        state = provider.payments.get(payment_ref)
        return state is not None and state.status == PaymentStatus.PENDING

    @router.get("/{payment_ref}")
    async def show_payment_page(payment_ref: str) -> HTMLResponse:
        payment = provider.requests[payment_ref] if is_payment_open(payment_ref) else None
        page = _templates.get_template("payment_page.html").render(
            language="fr",
            payment=payment,
            amount=localize_euros(payment.amount).fr if payment else None,
        )
        return HTMLResponse(page)

    @router.post("/{payment_ref}")
    async def submit_payment_page(
        payment_ref: str,
        choice: Annotated[Literal["pay", "refuse", "abandon"], Form()],
        request: Request,
        is_popup: Annotated[bool, Form()] = False,
    ) -> Response:
        if is_payment_open(payment_ref) and choice == "pay":
            await deliver_webhook(request, provider.capture_payment(payment_ref))
        elif is_payment_open(payment_ref) and choice == "refuse":
            await deliver_webhook(request, provider.refuse_payment(payment_ref))
        if is_popup:
            # A browser has no app to return to: closing the popup ends the session instead.
            return HTMLResponse("<script>window.close()</script>")
        return RedirectResponse(PAYMENT_RETURN_PATH, status_code=303)

    return provider, router


async def deliver_webhook(request: Request, webhook: SignedWebhook) -> None:
    transport = httpx2.ASGITransport(request.app)
    async with httpx2.AsyncClient(transport=transport, base_url=str(request.base_url)) as client:
        response = await client.post(WEBHOOK_PATH, content=webhook.body, headers=webhook.headers)
    response.raise_for_status()
