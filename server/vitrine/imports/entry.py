"""What one row of an imported file says, whatever the file's format."""

import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from vitrine.core.schemas import ApiModel
from vitrine.models.catalog import Region
from vitrine.models.collection import WearGrade
from vitrine.models.valuation import Condition


class SkipReason(StrEnum):
    NOT_A_GAME = "not_a_game"
    DIGITAL = "digital"
    NOT_OWNED = "not_owned"
    NO_TITLE = "no_title"
    EXTRA_CELLS = "extra_cells"
    UNKNOWN_SHEET = "unknown_sheet"
    ALREADY_OWNED = "already_owned"
    ALREADY_WISHED = "already_wished"
    WISHLIST_FULL = "wishlist_full"
    USER_CHOICE = "user_choice"


class Contents(ApiModel):
    condition: Condition
    has_box: bool
    has_manual: bool
    has_media: bool


class Entry(ApiModel):
    """Amounts are hundredths of the file's currency."""

    row_number: int
    sheet_name: str | None = None
    title: str
    # Set by matching: `title` without its edition and region.
    game_title: str = ""
    console_name: str = ""
    console_id: str | None = None
    skip_reason: SkipReason | None = None
    # From Vitrine's own export.
    exported_game_id: UUID | None = None
    # A demo, a hack or a reproduction, which only the user may match with a retail game.
    is_unofficial: bool = False
    is_wish: bool = False
    quantity: int = 1
    region: Region | None = None
    # GAMEYE gives "United States of America" to every game whose owner chose no country.
    is_region_doubtful: bool = False
    contents: Contents | None = None
    wear_grade: WearGrade | None = None
    edition: str | None = None
    purchase_price: int | None = None
    purchase_date: datetime.date | None = None
    own_estimate: int | None = None
    note: str = ""
    # "header: value" of each cell that could not be read.
    unread_cells: list[str] = Field(default_factory=list)
