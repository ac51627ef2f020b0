"""Bodies of the wishlist routes, and the hints that feeds and scan results carry."""

from datetime import datetime

from pydantic import Field

from vitrine.catalog.schemas import GameResponse
from vitrine.core.schemas import ApiModel
from vitrine.models.listings import MAX_PRICE, MIN_PRICE
from vitrine.models.valuation import Condition
from vitrine.progress.schemas import OfferSummary


class WishCriteria(ApiModel):
    max_price: int | None = Field(None, ge=MIN_PRICE, le=MAX_PRICE, strict=True)
    condition: Condition | None = None


class WishlistItemResponse(ApiModel):
    game: GameResponse
    max_price: int | None
    condition: Condition | None
    owned_count: int
    offer: OfferSummary | None = Field(description="Only the listings that meet the criteria")
    created_at: datetime


class GameHints(ApiModel):
    is_wishlisted: bool = False
    is_missing_from_set: bool = False
