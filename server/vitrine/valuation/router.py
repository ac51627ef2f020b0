"""HTTP routes of valuation."""

from fastapi import APIRouter

router = APIRouter(tags=["valuation"])
