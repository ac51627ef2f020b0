"""HTTP routes of orders."""

from fastapi import APIRouter

from vitrine.orders import terms_router

router = APIRouter(tags=["orders"])
router.include_router(terms_router.router)
