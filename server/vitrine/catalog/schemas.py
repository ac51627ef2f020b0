"""Bodies of the catalog routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from vitrine.catalog.gtin import normalize_barcode
from vitrine.catalog.prices import GamePrices
from vitrine.catalog.release import MAX_RELEASE_YEAR, MAX_TITLE_LENGTH, MIN_RELEASE_YEAR
from vitrine.catalog.text import build_title_key, clean_title
from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import ConsoleKind, GameStatus, Region


def _parse_barcode(code: str) -> str:
    gtin = normalize_barcode(code)
    if gtin is None:
        raise ValueError("a barcode has 8 to 14 digits")
    return gtin


def _parse_title(title: str) -> str:
    if not build_title_key(title):
        raise ValueError("a title needs at least one letter or digit")
    return clean_title(title)


Gtin = Annotated[str, Field(max_length=32), AfterValidator(_parse_barcode)]
GameTitle = Annotated[str, Field(max_length=MAX_TITLE_LENGTH), AfterValidator(_parse_title)]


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
    is_download_only: bool
    cover_url: str
    thumbnail_url: str
    barcodes: list[str] = Field(description="GTIN-14")
    search_keys: list[str] = Field(description="Each query word is a prefix of one of these")
    prices: GamePrices


class GameDetailResponse(GameResponse):
    other_releases: list[GameResponse] = Field(description="Other regions and languages")


class GameSearchResponse(ApiModel):
    items: list[GameResponse]
    page: int
    has_more: bool
    is_approximate: bool = Field(description="Nothing matched as typed, so typos were corrected")


class GameCreateRequest(ApiModel):
    title: GameTitle
    console_id: str = Field(max_length=40)
    region: Region
    release_year: int | None = Field(None, ge=MIN_RELEASE_YEAR, le=MAX_RELEASE_YEAR)
    barcode: Gtin | None = None


class BarcodeAttachRequest(ApiModel):
    barcode: Gtin


class BarcodeAttachResponse(ApiModel):
    is_confirmed: bool = Field(description="Whether the barcode now resolves for every user")


class BarcodeClaimResponse(ApiModel):
    gtin: str
    game: GameResponse
    user_id: UUID
    created_at: datetime


class ConsoleResponse(ApiModel):
    id: str
    name: str
    short_name: str
    aliases: list[str]
    manufacturer: str
    release_year: int | None
    kind: ConsoleKind


class ConsoleDownloadResponse(ApiModel):
    console_id: str
    name: str
    game_count: int
    estimated_bytes: int = Field(description="Size of the games as uncompressed JSON")
