"""HTTP routes of collection."""

from fastapi import APIRouter

router = APIRouter(tags=["collection"])
