"""Bodies and query parameters of the listing and public profile routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, computed_field

from vitrine.catalog.schemas import GameResponse
from vitrine.catalog.search import MAX_QUERY_LENGTH
from vitrine.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from vitrine.core.schemas import ApiModel, CursorPage
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade
from vitrine.models.listings import MAX_PRICE, MAX_SHIPPING_COST, MIN_PRICE, ListingStatus
from vitrine.models.valuation import Condition
from vitrine.wishlist.schemas import GameHints

Price = Annotated[int, Field(ge=MIN_PRICE, le=MAX_PRICE)]
PriceBound = Annotated[int, Field(ge=0, le=MAX_PRICE)]
ShippingCost = Annotated[int, Field(ge=0, le=MAX_SHIPPING_COST)]
Description = Annotated[str, StringConstraints(strip_whitespace=True, max_length=1000)]
PhotoUrls = Annotated[
    list[str],
    Field(min_length=1, max_length=6),
    AfterValidator(lambda urls: list(dict.fromkeys(urls))),
]


class CreateListingRequest(ApiModel):
    copy_id: UUID
    price: Price
    shipping_cost: ShippingCost
    description: Description = ""
    photo_urls: PhotoUrls


class UpdateListingRequest(ApiModel):
    """A field that is absent or null keeps its value."""

    price: Price | None = None
    shipping_cost: ShippingCost | None = None
    description: Description | None = None
    photo_urls: PhotoUrls | None = None


class ListingSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASCENDING = "price_asc"
    PRICE_DESCENDING = "price_desc"


class FeedQuery(ApiModel):
    q: str = Field("", max_length=MAX_QUERY_LENGTH)
    console: str | None = None
    region: Region | None = None
    condition: Condition | None = None
    has_box: bool | None = None
    has_manual: bool | None = None
    has_media: bool | None = None
    min_price: PriceBound | None = None
    max_price: PriceBound | None = None
    game_id: UUID | None = None
    seller_id: UUID | None = None
    sort: ListingSort = ListingSort.NEWEST
    # FastAPI takes a query model only when it holds every query parameter of the route.
    cursor: str | None = Field(None, max_length=1000)
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Completion(ApiModel):
    box: bool
    manual: bool
    media: bool


class ListedItem(ApiModel):
    """The physical item, as its copy described it."""

    condition: Condition
    has_box: bool
    has_manual: bool
    has_media: bool
    region: Region
    wear_grade: WearGrade | None
    edition: str | None
    photo_urls: list[str]


class ListingFields(ListedItem):
    id: UUID
    seller_id: UUID
    copy_id: UUID
    game_id: UUID
    price: int
    shipping_cost: int
    description: str
    status: ListingStatus
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def completion(self) -> Completion:
        return Completion(box=self.has_box, manual=self.has_manual, media=self.has_media)


class ListingResponse(ListingFields):
    game: GameResponse
    # The catalog price for these parts; null for an edition or region that it does not cover.
    estimate: int | None
    # How many copies of the game the caller owns.
    owned_count: int
    hints: GameHints


class SellerResponse(ApiModel):
    id: UUID
    display_name: str
    country: str
    rating_avg: float | None
    rating_count: int


class ListingDetailResponse(ListingResponse):
    seller: SellerResponse
    share_url: str
    # The order in progress or completed, when the caller is its buyer or seller.
    order_id: UUID | None


class GameListingResponse(ListingFields):
    seller: SellerResponse


class GameListingsPage(CursorPage[GameListingResponse]):
    total_count: int


class PublishBlocker(StrEnum):
    """Why a copy cannot be listed. Each value is also the error code of `POST /listings`."""

    MARKETPLACE_CLOSED = "marketplace_closed"
    ACCOUNT_SUSPENDED = "account_suspended"
    PAYOUT_SETUP_REQUIRED = "payout_setup_required"
    PAYOUT_SETUP_PENDING = "payout_setup_pending"
    EMAIL_NOT_VERIFIED = "email_not_verified"
    GAME_NOT_APPROVED = "game_not_approved"
    LISTING_HIDDEN = "listing_hidden"


class HiddenListingResponse(ApiModel):
    id: UUID
    # Null when only a moderator can end the block.
    blocks_until: datetime | None


class ListingDraftResponse(ListedItem):
    """What prefills the listing form of a copy."""

    copy_id: UUID
    game: GameResponse
    suggested_price: int | None
    shipping_cost: int
    description: str
    blockers: list[PublishBlocker]
    # The cause of the `listing_hidden` blocker.
    hidden_listing: HiddenListingResponse | None
    # Set when the copy is listed already.
    listing_id: UUID | None


class PublicProfileResponse(SellerResponse):
    created_at: datetime
    sale_count: int
    # Whether the caller blocks this user.
    is_blocked: bool


class PublicRatingResponse(ApiModel):
    id: UUID
    stars: int
    comment: str | None
    # Null once the rater's account is deleted.
    rater_name: str | None
    is_from_buyer: bool
    created_at: datetime
