"""Bodies of the import routes. Amounts are cents of EUR, after the exchange rate."""

import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from vitrine.core.schemas import ApiModel
from vitrine.imports.entry import Contents, SkipReason
from vitrine.imports.reading.errors import ProblemCode
from vitrine.imports.reading.reader import FileDescription, ReadingHints
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade
from vitrine.models.imports import ImportStatus, RowDecision
from vitrine.models.valuation import Condition

MAX_EXCHANGE_RATE = 1000


class RowStatus(StrEnum):
    MATCHED = "matched"
    AMBIGUOUS = "ambiguous"
    UNMATCHED = "unmatched"
    SKIPPED = "skipped"


class ImportOptions(ApiModel):
    default_region: Region = Field(Region.PAL, description="For the rows that name no region")
    replaces_doubtful_regions: bool = Field(
        False, description="Give defaultRegion to the rows that GAMEYE marks as American"
    )
    default_condition: Condition = Condition.LOOSE
    exchange_rate: float | None = Field(
        None, gt=0, le=MAX_EXCHANGE_RATE, description="Euros for one unit of the file's currency"
    )
    keeps_unmatched: bool = Field(True, description="Create private games for unmatched rows")
    skips_owned: bool = True


class RowDecisionRequest(ApiModel):
    decision: RowDecision
    game_id: UUID | None = Field(None, description="Required for the decision `game`")
    console_id: str | None = Field(
        None, max_length=40, description="For `private`, when the row's console is unknown"
    )

    @model_validator(mode="after")
    def require_game_id(self) -> Self:
        if (self.decision == RowDecision.GAME) != (self.game_id is not None):
            raise ValueError("gameId goes with the decision `game`, and with no other")
        return self


class ImportGame(ApiModel):
    """The few fields of a game that a list of 20,000 rows can afford."""

    id: UUID
    title: str
    console_id: str
    console: str
    region: Region | None
    release_year: int | None
    work_id: UUID
    thumbnail_url: str


class ImportRowResponse(Contents):
    index: int
    row_number: int = Field(description="As a spreadsheet shows it")
    sheet_name: str | None
    title: str
    console_name: str
    console_id: str | None
    status: RowStatus
    reason: SkipReason | None
    decision: RowDecision | None
    game: ImportGame | None
    candidates: list[ImportGame]
    is_private: bool = Field(description="Confirming creates a private game for this row")
    game_title: str = Field(description="`title` without its edition and region")
    is_wish: bool
    quantity: int = Field(description="Without the copies that are already owned")
    region: Region
    wear_grade: WearGrade | None
    edition: str | None
    purchase_price: int | None
    purchase_date: datetime.date | None
    own_estimate: int | None
    note: str
    unread_cells: list[str] = Field(description="Cells that could not be read; the note has them")

    def is_imported(self) -> bool:
        return self.status == RowStatus.MATCHED or self.is_private


class ImportSummary(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    copy_count: int = Field(description="Copies added, or that confirming would add")
    wish_count: int
    kept_copy_count: int = Field(description="Copies that an undo left: edited or listed")
    created_at: datetime.datetime
    expires_at: datetime.datetime = Field(description="The end of the preview, or of the undo")


class ImportResponse(ImportSummary, FileDescription):
    options: ImportOptions
    # The remaining fields describe a preview.
    has_amounts: bool = False
    needs_exchange_rate: bool = Field(False, description="The file is not in euros, with no rate")
    missing_region_count: int = 0
    doubtful_region_count: int = 0
    missing_condition_count: int = 0
    rows: list[ImportRowResponse] = Field(default_factory=list)


class FileColumn(ApiModel):
    header: str
    samples: list[str]


class FileProblem(ApiModel):
    code: ProblemCode
    row_number: int | None
    value: str | None


class FileInspectionResponse(ApiModel):
    columns: list[FileColumn]
    hints: ReadingHints = Field(description="Those that were sent, completed with the guesses")
    problem: FileProblem | None
