"""Liveness and readiness probes."""

from fastapi import APIRouter
from sqlalchemy import select

from vitrine.web.dependencies import Session

router = APIRouter(tags=["health"])


@router.head("/health", status_code=204, include_in_schema=False)
@router.get("/health", status_code=204)
async def check_liveness() -> None:
    """The process answers. The app also uses this route to tell whether it is online."""


@router.get("/ready", status_code=204)
async def check_readiness(session: Session) -> None:
    """The process reaches its database."""
    await session.execute(select(1))
