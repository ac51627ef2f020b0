"""Bodies of the collection routes. Amounts are cents of EUR."""

import datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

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
    photo_urls: PhotoUrls = []  # noqa: RUF012


class CopyDraft(CopyFields):
    id: UUID = Field(default_factory=uuid4, description="Sending an id again adds nothing.")

    @model_validator(mode="after")
    def complete_new_copy(self) -> Self:
        if self.condition == Condition.NEW:
            self.has_box = self.has_manual = self.has_media = True
        return self
