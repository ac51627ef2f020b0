"""Bodies of the collection routes. Amounts are cents of EUR."""

import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from vitrine.catalog.schemas import GameResponse, Gtin
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade
from vitrine.models.valuation import Condition

MAX_AMOUNT = 100_000_000
MAX_NOTE_LENGTH = 500
MAX_EDITION_LENGTH = 60
MAX_PHOTO_COUNT = 4
EARLIEST_PURCHASE_DATE = datetime.date(1970, 1, 1)

Amount = Annotated[int, Field(ge=0, le=MAX_AMOUNT)]
PurchaseDate = Annotated[datetime.date, Field(ge=EARLIEST_PURCHASE_DATE)]
Note = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH)]
Edition = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_EDITION_LENGTH)
]
PhotoUrls = Annotated[list[str], Field(max_length=MAX_PHOTO_COUNT)]


class CopyFields(ApiModel):
    """What the owner says about a copy."""

    game_id: UUID
    condition: Condition
    has_box: bool
    has_manual: bool
    has_media: bool
    region: Region
    wear_grade: WearGrade | None = None
    edition: Edition | None = None
    purchase_price: Amount | None = None
    purchase_date: PurchaseDate | None = None
    own_estimate: Amount | None = None
    note: Note = ""
    photo_urls: PhotoUrls = Field(default_factory=list)

    @model_validator(mode="after")
    def complete_new_copy(self) -> Self:
        if self.condition == Condition.NEW:
            self.has_box = self.has_manual = self.has_media = True
        return self


class CopyDraft(CopyFields):
    id: UUID = Field(default_factory=uuid4, description="Sending an id again adds nothing")


class CopyCreateRequest(CopyDraft):
    barcode: Gtin | None = Field(None, description="A scanned barcode to attach to the game")


class CopyUpdateRequest(ApiModel):
    """An absent field keeps its value. Null clears an optional field."""

    game_id: UUID | None = None
    condition: Condition | None = None
    has_box: bool | None = None
    has_manual: bool | None = None
    has_media: bool | None = None
    region: Region | None = None
    wear_grade: WearGrade | None = None
    edition: Edition | None = None
    purchase_price: Amount | None = None
    purchase_date: PurchaseDate | None = None
    own_estimate: Amount | None = None
    note: Note | None = None
    photo_urls: PhotoUrls | None = None


class CopyResponse(CopyFields):
    id: UUID
    owner_id: UUID
    game: GameResponse
    listed: bool
    listing_id: UUID | None
    created_at: datetime.datetime
    value: int | None = Field(description="Null when neither the catalog nor the owner has a price")
    uses_own_estimate: bool
    is_low_confidence: bool
    market_change: int = Field(description="Movement of the catalog price over 30 days")


class CopyChangesResponse(ApiModel):
    items: list[CopyResponse]
    removed_ids: list[UUID]
    cursor: str = Field(description="Send it with the next request")
    has_more: bool


class ValuePoint(ApiModel):
    date: datetime.date
    value: int


class SnapshotResponse(ApiModel):
    date: datetime.date
    total_value: int


class CollectionSummaryResponse(ApiModel):
    date: datetime.date = Field(description="Today, in Europe/Paris")
    copy_count: int
    unvalued_count: int
    total_value: int
    own_estimate_value: int = Field(description="The part of totalValue that the owner estimated")
    total_change: int = Field(description="Over 30 days: marketChange + holdingsChange")
    market_change: int = Field(description="Price movement of the copies held for all 30 days")
    holdings_change: int = Field(description="Additions, removals, edits and first prices")
    market_change_ratio: float | None = Field(description="Null when nothing priced was held")
