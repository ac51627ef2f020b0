"""HTTP routes of scans."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Form, Request, UploadFile

from vitrine.accounts.dependencies import ActiveUser, CurrentUser
from vitrine.catalog.schemas import Gtin
from vitrine.core.errors import InvalidInputError
from vitrine.scans import offers, service
from vitrine.scans.recognizer import Recognizer
from vitrine.scans.schemas import BoxPhotoOfferRequest, ScanResponse
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit

RATE_LIMIT_WINDOW = timedelta(hours=1)


@asynccontextmanager
async def run_recognizer(app: FastAPI) -> AsyncIterator[None]:
    with closing(Recognizer(app.state.context)) as app.state.recognizer:
        yield


async def get_recognizer(request: Request) -> Recognizer:
    recognizer: Recognizer = request.app.state.recognizer
    return recognizer


router = APIRouter(tags=["scans"], lifespan=run_recognizer)


@router.post("/scans", status_code=201)
async def create_scan(
    user: CurrentUser,
    session: Session,
    context: Context,
    now: Now,
    recognizer: Annotated[Recognizer, Depends(get_recognizer)],
    photo: UploadFile | None = None,
    barcode: Annotated[Gtin | None, Form()] = None,
) -> ScanResponse:
    """Identify a game from exactly one of `photo` and `barcode`."""
    if barcode and not photo:
        limit = RateLimit(
            "barcode_scans", context.settings.barcode_scans_per_hour, RATE_LIMIT_WINDOW
        )
        await enforce_rate_limit(session, limit, user.id, now)
        return await service.scan_barcode(session, user.id, barcode, now)
    if photo and not barcode:
        limit = RateLimit("photo_scans", context.settings.photo_scans_per_hour, RATE_LIMIT_WINDOW)
        await enforce_rate_limit(session, limit, user.id, now)
        content = await photo.read()
        return await service.scan_photo(context, session, recognizer, user.id, content, now)
    raise InvalidInputError("invalid_scan", "send exactly one of the form fields photo and barcode")


@router.put("/scans/{scan_id}/offer", status_code=204)
async def offer_box_photo(
    scan_id: UUID, body: BoxPhotoOfferRequest, user: ActiveUser, session: Session, now: Now
) -> None:
    """Offer the scan's photo as a reference image of a game, subject to moderation."""
    await offers.offer_box_photo(session, user, scan_id, body.game_id, now)
