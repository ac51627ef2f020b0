"""HTTP routes of wishlist."""

from fastapi import APIRouter

router = APIRouter(tags=["wishlist"])
