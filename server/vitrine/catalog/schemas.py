"""Bodies of the catalog routes."""

from uuid import UUID

from vitrine.catalog.prices import GamePrices
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import GameStatus, Region


class GameResponse(ApiModel):
    id: UUID
    title: str
    console_id: str
    console: str
    console_short_name: str
    region: Region | None
    release_year: int | None
    work_id: UUID
    status: GameStatus
    cover_url: str
    thumbnail_url: str
    prices: GamePrices
