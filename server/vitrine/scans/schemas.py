"""Bodies of the scan routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from vitrine.catalog.schemas import GameResponse
from vitrine.core.schemas import ApiModel
from vitrine.models.scans import ScanKind, ScanStatus
from vitrine.wishlist.schemas import GameHints


class ScannedRelease(ApiModel):
    game: GameResponse
    owned_count: int
    hints: GameHints


class ScanCandidate(ScannedRelease):
    game_id: UUID
    confidence: float = Field(description="Probability of the title, whatever its release")
    other_releases: list[ScannedRelease] = Field(
        description="The same title on other consoles and regions, the most similar box first"
    )


class ScanResponse(ApiModel):
    id: UUID
    kind: ScanKind
    status: ScanStatus = Field(description="`failed` when there is no candidate")
    image_url: str | None
    barcode: str | None = Field(description="GTIN-14")
    candidates: list[ScanCandidate]
    is_confident: bool = Field(description="False when the user has to pick a candidate")
    gained_xp: int
    created_at: datetime


class BoxPhotoOfferRequest(ApiModel):
    game_id: UUID


class BoxPhotoOfferResponse(ApiModel):
    id: UUID
    photo_url: str
    game: GameResponse
    user_id: UUID
    created_at: datetime
