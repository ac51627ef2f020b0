"""HTTP routes of progress."""

from fastapi import APIRouter

router = APIRouter(tags=["progress"])
