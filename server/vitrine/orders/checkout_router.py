"""Checkout, the return from the provider's page, and the provider's webhook."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from fastapi.responses import HTMLResponse

from vitrine.accounts.dependencies import ActiveUser, CurrentUser
from vitrine.flows import checkout
from vitrine.flows.payment_webhook import receive_webhook
from vitrine.orders import reservations, service
from vitrine.orders.schemas import CheckoutResponse, CreateOrderRequest, OrderResponse
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.pages import PageLanguage, render_page
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

WEBHOOK_PATH = "/payments/webhook"

router = APIRouter()


async def limit_gateway_calls(
    user: CurrentUser, context: Context, session: Session, now: Now
) -> None:
    limit = RateLimit(
        "payment_requests", context.settings.payment_requests_per_hour, timedelta(hours=1)
    )
    await enforce_rate_limit(session, limit, user.id, now)


GATEWAY_RATE_LIMIT = Depends(limit_gateway_calls)


@router.get("/listings/{listing_id}/checkout")
async def get_checkout(
    listing_id: UUID, user: CurrentUser, session: Session, now: Now
) -> CheckoutResponse:
    return await reservations.get_checkout(session, user.id, listing_id, now)


@router.post("/orders", status_code=201, dependencies=[GATEWAY_RATE_LIMIT])
async def create_order(
    request: CreateOrderRequest, user: ActiveUser, context: Context, session: Session, now: Now
) -> OrderResponse:
    """Reserve the listing. Repeating the request resumes the same order."""
    order_id = await checkout.start_checkout(context, session, user.id, request)
    return await service.get_order(session, user, order_id, now)


@router.post("/orders/{order_id}/payment/sync", dependencies=[GATEWAY_RATE_LIMIT])
async def sync_order_payment(
    order_id: UUID, user: CurrentUser, context: Context, session: Session, now: Now
) -> OrderResponse:
    """Query the provider when the buyer comes back, without waiting for its webhook."""
    await checkout.sync_order_payment(context, session, user.id, order_id)
    return await service.get_order(session, user, order_id, now)


@router.get(checkout.PAYMENT_RETURN_PATH, include_in_schema=False)
async def show_payment_return_page(language: PageLanguage) -> HTMLResponse:
    return render_page("payment_return.html", language=language)


@router.post(WEBHOOK_PATH, include_in_schema=False)
async def receive_payment_webhook(request: Request, context: Context, session: Session) -> None:
    await receive_webhook(context, session, await request.body(), request.headers)
