"""HTTP routes of accounts."""

from fastapi import APIRouter

from vitrine.accounts import (
    about_router,
    auth_router,
    federation_router,
    pages_router,
    personal_data_router,
    profile_router,
)

router = APIRouter(tags=["accounts"])
router.include_router(auth_router.router)
router.include_router(federation_router.router)
router.include_router(profile_router.router)
router.include_router(personal_data_router.router)
router.include_router(pages_router.router)
router.include_router(about_router.router)
