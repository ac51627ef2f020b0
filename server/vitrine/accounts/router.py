"""HTTP routes of accounts."""

from fastapi import APIRouter

from vitrine.accounts import (
    about_router,
    auth_router,
    federation_router,
    pages_router,
    profile_router,
)

router = APIRouter(tags=["accounts"])
for module in (auth_router, federation_router, profile_router, pages_router, about_router):
    router.include_router(module.router)
