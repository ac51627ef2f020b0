"""HTTP routes of accounts."""

from fastapi import APIRouter

from vitrine.accounts import auth_router, profile_router

router = APIRouter(tags=["accounts"])
router.include_router(auth_router.router)
router.include_router(profile_router.router)
