"""Bodies of the report and moderation routes."""

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from vitrine.catalog.schemas import GameResponse
from vitrine.core.schemas import ApiModel
from vitrine.listings.schemas import ListingFields
from vitrine.models.moderation import (
    DecisionAction,
    ReportCategory,
    ReportStatus,
    ReportTargetType,
)
from vitrine.models.valuation import Condition

MAX_TEXT_LENGTH = 1000

OptionalText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]
Explanation = Annotated[OptionalText, StringConstraints(min_length=1)]
ReportAction = Literal[
    DecisionAction.HIDE_LISTING, DecisionAction.DISMISS_REPORTS, DecisionAction.SUSPEND_USER
]
ReversalAction = Literal[
    DecisionAction.UNHIDE_LISTING,
    DecisionAction.REOPEN_REPORTS,
    DecisionAction.LIFT_SUSPENSION,
    DecisionAction.INCLUDE_SALE,
]


class ReportRequest(ApiModel):
    """`reason` is in the reporter's words. `thread_id` lets moderators read that conversation."""

    target_type: ReportTargetType
    target_id: UUID
    category: ReportCategory = ReportCategory.OTHER
    reason: OptionalText = ""
    thread_id: UUID | None = None

    @model_validator(mode="after")
    def require_reason_for_other(self) -> Self:
        if self.category == ReportCategory.OTHER and not self.reason:
            raise ValueError("reason is required when category is other")
        return self


class ReportResponse(ApiModel):
    id: UUID
    reporter_id: UUID
    target_type: ReportTargetType
    target_id: UUID
    thread_id: UUID | None
    category: ReportCategory
    reason: str
    status: ReportStatus
    created_at: datetime


class CaseReport(ReportResponse):
    reporter_name: str


class ReportedUser(ApiModel):
    id: UUID
    display_name: str
    created_at: datetime
    suspended_at: datetime | None
    # Hidden listings and suspensions that were not reversed.
    sanction_count: int


class ReportedListing(ListingFields):
    game: GameResponse


class ReportCase(ApiModel):
    """The open reports about one target. `id` is that of the oldest."""

    id: UUID
    user: ReportedUser
    listing: ReportedListing | None
    reports: list[CaseReport]
    allowed_actions: list[ReportAction]


class ExplainedRequest(ApiModel):
    explanation: Explanation


class ReportDecisionRequest(ExplainedRequest):
    action: ReportAction


class PayoutDecisionRequest(ExplainedRequest):
    """A payout that is not released is refunded to the buyer."""

    is_released: bool


class ContributionDecisionRequest(ApiModel):
    is_approved: bool
    explanation: OptionalText = ""

    @model_validator(mode="after")
    def require_explanation_for_rejection(self) -> Self:
        if not self.is_approved and not self.explanation:
            raise ValueError("explanation is required when isApproved is false")
        return self


class GameMergeRequest(ApiModel):
    target_game_id: UUID


class PendingGame(ApiModel):
    id: UUID
    game: GameResponse
    creator_name: str
    # The barcodes that the creator attached, as GTIN-14. Approval confirms them.
    claimed_barcodes: list[str]
    created_at: datetime


class CountedSale(ApiModel):
    """A completed order that valuations read, unless it is excluded."""

    id: UUID
    game: GameResponse
    condition: Condition
    amount: int
    estimate: int | None
    is_outlier: bool = Field(description="At least twice the estimate, or at most half of it")
    is_repeated: bool = Field(description="The same two users traded this game another time")
    buyer_name: str | None
    seller_name: str | None
    completed_at: datetime


class DecisionResponse(ApiModel):
    id: UUID
    action: DecisionAction
    explanation: str
    moderator_name: str | None
    subject_name: str | None
    game_title: str | None
    gtin: str | None
    created_at: datetime
    reversed_at: datetime | None
    # What reversing this decision would do; null if it cannot be reversed now.
    reversal_action: ReversalAction | None


class QueueCounts(ApiModel):
    reports: int
    disputes: int
    payouts: int
    games: int
    barcodes: int
    photos: int
