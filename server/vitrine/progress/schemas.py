"""Bodies of the progress and set routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from vitrine.catalog.schemas import GameResponse
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import Region
from vitrine.models.progress import BadgeCode, CelebrationKind, SetKind, XpCause

MAX_CELEBRATIONS = 100


class LevelResponse(ApiModel):
    level: int
    xp: int
    level_xp: int = Field(description="The XP at which this level starts")
    next_level_xp: int


class BadgeResponse(ApiModel):
    code: BadgeCode
    current: int
    target: int
    earned_at: datetime | None


class SetName(ApiModel):
    id: UUID
    kind: SetKind
    name: str = Field(description="The name of the console or of the series")
    region: Region


class OfferSummary(ApiModel):
    """The active listings of a game that the user can buy."""

    game_id: UUID = Field(description="The language variant of the cheapest listing")
    lowest_price: int
    listing_count: int


class SetGameResponse(ApiModel):
    game: GameResponse
    is_owned: bool
    offer: OfferSummary | None = None


class SetResponse(SetName):
    game_count: int
    owned_count: int
    percentage: int = Field(description="Floored, so 100 means complete")


class SetCardResponse(SetResponse):
    preview_games: list[SetGameResponse] = Field(description="Empty for a full set")
    for_sale_count: int | None = Field(description="Missing games for sale; null for a full set")


class CompletionCost(ApiModel):
    amount: int | None = Field(description="Null when no missing game has a price")
    unpriced_count: int


class SetDetailResponse(SetResponse):
    for_sale_count: int
    loose_cost: CompletionCost
    cib_cost: CompletionCost


class SetStatus(StrEnum):
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    NOT_STARTED = "not_started"


class SetGameFilter(StrEnum):
    ALL = "all"
    OWNED = "owned"
    MISSING = "missing"
    FOR_SALE = "for_sale"


class ProgressResponse(LevelResponse):
    badges: list[BadgeResponse]
    sets: list[SetCardResponse] = Field(description="The started sets nearest to completion")
    started_set_count: int = Field(description="Started and not complete")
    completed_set_count: int


class XpEntryResponse(ApiModel):
    id: int
    cause: XpCause
    amount: int
    game_id: UUID | None
    game_title: str | None
    game_set: SetName | None
    created_at: datetime


class CelebrationResponse(ApiModel):
    id: int
    kind: CelebrationKind
    level: int | None
    badge_code: BadgeCode | None
    game_set: SetName | None


class CelebrationsSeenRequest(ApiModel):
    ids: list[Annotated[int, Field(ge=1, lt=2**63)]] = Field(max_length=MAX_CELEBRATIONS)
