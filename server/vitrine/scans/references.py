"""Turns images into the reference images of games."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from hashlib import sha256
from uuid import UUID

import numpy as np
from PIL import Image
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.covers import set_missing_covers
from vitrine.gateways.storage import StorageGateway
from vitrine.media.images import decode_image
from vitrine.media.service import FULL_IMAGE_SIDE, write_image
from vitrine.models.media import MediaFile
from vitrine.models.scans import ReferenceImage
from vitrine.scans.recognition.features import extract_reference, serialize_reference


@dataclass(frozen=True)
class NewReference:
    checksum: str
    features: bytes
    image_url: str | None = None


def compute_checksum(content: bytes) -> str:
    return sha256(content).hexdigest()


def extract_features(image: Image.Image) -> bytes:
    return serialize_reference(extract_reference(np.asarray(image)))


def prepare_reference(storage: StorageGateway, content: bytes) -> NewReference:
    """Validate an image file, write it to `storage` and extract its features. Blocks."""
    image = decode_image(content, FULL_IMAGE_SIDE)
    features = extract_features(image)
    return NewReference(compute_checksum(content), features, write_image(storage, image))


async def add_reference(
    session: AsyncSession, game_ids: Collection[UUID], reference: NewReference, now: datetime
) -> None:
    """Give `reference` to each of `game_ids`, and its image as a cover to those that have none.

    It is recognized after the next index update.
    """
    if reference.image_url:
        session.add(MediaFile(url=reference.image_url, owner_id=None, created_at=now))
        await set_missing_covers(session, game_ids, reference.image_url)
    await session.execute(
        insert(ReferenceImage).on_conflict_do_nothing(),
        [{"game_id": game_id, **vars(reference)} for game_id in game_ids],
    )
