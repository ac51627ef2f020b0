"""Upload and download of images."""

import asyncio
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Path, UploadFile

from vitrine.accounts.dependencies import CurrentUser
from vitrine.core.errors import NotFoundError
from vitrine.media import service
from vitrine.media.schemas import MediaResponse
from vitrine.web.dependencies import Context, Now, Session
from vitrine.web.rate_limits import RateLimit, enforce_rate_limit
from vitrine.web.responses import JpegResponse

router = APIRouter(tags=["media"])

FileName = Annotated[str, Path(pattern=r"^[0-9a-f]{32}(\.thumbnail)?\.jpg$")]


@router.post("/media", status_code=201)
async def upload_media(
    file: UploadFile, user: CurrentUser, session: Session, context: Context, now: Now
) -> MediaResponse:
    limit = RateLimit("uploading", context.settings.uploads_per_hour, timedelta(hours=1))
    await enforce_rate_limit(session, limit, user.id, now)
    storage = context.gateways.storage
    url = await service.store_upload(session, storage, user.id, await file.read(), now)
    return MediaResponse(url=url, thumbnail_url=service.get_thumbnail_url(url))


@router.get("/media/{name}", response_class=JpegResponse)
async def download_media(name: FileName, context: Context) -> JpegResponse:
    key = service.get_storage_key(f"/media/{name}")
    try:
        content = await asyncio.to_thread(context.gateways.storage.read_object, key)
    except FileNotFoundError as error:
        raise NotFoundError("media_not_found", f"no image is named {name}") from error
    return JpegResponse(content, headers={"cache-control": "private, max-age=31536000, immutable"})
