"""Moderators' routes: the games, barcodes and box photos that users contribute."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from vitrine.accounts.dependencies import Moderator
from vitrine.catalog import barcodes
from vitrine.catalog.schemas import BarcodeClaimResponse, Gtin
from vitrine.core.schemas import CursorPage
from vitrine.flows import contribution_merge
from vitrine.moderation import contributions
from vitrine.moderation.contributions import ContributionRuling
from vitrine.moderation.schemas import ContributionDecisionRequest, GameMergeRequest, PendingGame
from vitrine.scans import offers
from vitrine.scans.schemas import BoxPhotoOfferResponse
from vitrine.web.dependencies import Context, Now, Paging, Session

router = APIRouter(prefix="/moderation")


async def build_ruling(
    body: ContributionDecisionRequest, moderator: Moderator, now: Now
) -> ContributionRuling:
    return ContributionRuling(moderator.id, body.is_approved, body.explanation, now)


Ruling = Annotated[ContributionRuling, Depends(build_ruling)]


@router.get("/games")
async def list_pending_games(
    moderator: Moderator, session: Session, page: Paging
) -> CursorPage[PendingGame]:
    return await contributions.list_pending_games(session, moderator.id, page)


@router.post("/games/{game_id}/decision", status_code=204)
async def decide_pending_game(
    game_id: UUID, ruling: Ruling, context: Context, session: Session
) -> None:
    await contributions.decide_game(session, context.settings, game_id, ruling)


@router.post("/games/{game_id}/merge", status_code=204)
async def merge_pending_game(
    game_id: UUID,
    body: GameMergeRequest,
    moderator: Moderator,
    context: Context,
    session: Session,
    now: Now,
) -> None:
    await contribution_merge.merge_pending_game(
        session, context.settings, moderator.id, game_id, body.target_game_id, now
    )


@router.get("/barcodes")
async def list_barcode_claims(session: Session, page: Paging) -> CursorPage[BarcodeClaimResponse]:
    return await barcodes.list_barcode_claims(session, page)


@router.post("/games/{game_id}/barcodes/{gtin}/decision", status_code=204)
async def decide_barcode_claim(
    game_id: UUID, gtin: Gtin, ruling: Ruling, context: Context, session: Session
) -> None:
    await contributions.decide_barcode(session, context.settings, game_id, gtin, ruling)


@router.get("/photos")
async def list_offered_photos(session: Session, page: Paging) -> CursorPage[BoxPhotoOfferResponse]:
    return await offers.list_box_photo_offers(session, page)


@router.post("/photos/{offer_id}/decision", status_code=204)
async def decide_offered_photo(
    offer_id: UUID, ruling: Ruling, context: Context, session: Session
) -> None:
    await contributions.decide_photo(context, session, offer_id, ruling)
