"""HTTP routes of listings."""

from fastapi import APIRouter

router = APIRouter(tags=["listings"])
