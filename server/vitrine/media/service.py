"""Stores images under unguessable names and tracks who uploaded them.

A media URL is a path from the API's root, such as `/media/<name>.jpg`.
"""

import asyncio
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from secrets import token_hex
from uuid import UUID

from PIL import Image
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import InvalidInputError
from vitrine.gateways.storage import StorageGateway
from vitrine.media.images import decode_image, encode_jpeg
from vitrine.models.media import MediaFile

FULL_IMAGE_SIDE = 1600
THUMBNAIL_SIDE = 480

# Two threads bound the memory of a burst: a 50-megapixel PNG decodes to 200 MB.
_decoding_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


def get_thumbnail_url(url: str) -> str:
    return url.removesuffix(".jpg") + ".thumbnail.jpg"


def get_storage_key(url: str) -> str:
    return url.removeprefix("/")


def write_image(storage: StorageGateway, image: Image.Image) -> str:
    """Write `image` and its thumbnail, and return its URL. Blocks."""
    url = f"/media/{token_hex(16)}.jpg"
    storage.write_object(get_storage_key(url), encode_jpeg(image, FULL_IMAGE_SIDE))
    thumbnail_key = get_storage_key(get_thumbnail_url(url))
    storage.write_object(thumbnail_key, encode_jpeg(image, THUMBNAIL_SIDE))
    return url


def erase_image(storage: StorageGateway, url: str) -> None:
    """Remove an image and its thumbnail from `storage`. Blocks."""
    storage.delete_object(get_storage_key(url))
    storage.delete_object(get_storage_key(get_thumbnail_url(url)))


async def store_upload(
    session: AsyncSession, storage: StorageGateway, owner_id: UUID, content: bytes, now: datetime
) -> str:
    """Re-encode an uploaded image, record its owner and return its URL."""
    url = await asyncio.get_running_loop().run_in_executor(
        _decoding_executor, lambda: write_image(storage, decode_image(content, FULL_IMAGE_SIDE))
    )
    session.add(MediaFile(url=url, owner_id=owner_id, created_at=now))
    await session.flush()
    return url


async def require_owned_media(session: AsyncSession, owner_id: UUID, urls: Collection[str]) -> None:
    """Refuse any of `urls` that `owner_id` did not upload."""
    if not urls:
        return
    owned_urls = await session.scalars(
        select(MediaFile.url).where(
            MediaFile.url.in_(urls), MediaFile.owner_id == owner_id, MediaFile.deleted_at.is_(None)
        )
    )
    if set(urls) - set(owned_urls):
        raise InvalidInputError("unknown_photo", "a photo URL was not uploaded by this user")
