"""Whether the marketplace is open, and what a seller receives for a price."""

from typing import Annotated

from fastapi import APIRouter, Query

from vitrine.models.listings import MAX_PRICE, MAX_SHIPPING_COST, MIN_PRICE
from vitrine.orders.terms import MarketplaceTermsResponse, ProceedsResponse, compute_proceeds
from vitrine.web.dependencies import Context

router = APIRouter(prefix="/marketplace")


@router.get("/terms")
async def get_marketplace_terms(context: Context) -> MarketplaceTermsResponse:
    return MarketplaceTermsResponse(
        is_open=context.gateways.payment is not None,
        processing_cost_basis_points=context.settings.processing_cost_basis_points,
        processing_cost_fixed=context.settings.processing_cost_fixed_cents,
    )


@router.get("/proceeds")
async def get_seller_proceeds(
    price: Annotated[int, Query(ge=MIN_PRICE, le=MAX_PRICE)],
    shipping_cost: Annotated[int, Query(alias="shippingCost", ge=0, le=MAX_SHIPPING_COST)],
    context: Context,
) -> ProceedsResponse:
    return compute_proceeds(context.settings, price + shipping_cost)
