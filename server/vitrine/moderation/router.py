"""HTTP routes of moderation."""

from fastapi import APIRouter

router = APIRouter(tags=["moderation"])
