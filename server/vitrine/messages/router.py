"""HTTP routes of messages."""

from fastapi import APIRouter

router = APIRouter(tags=["messages"])
