"""The queue of games that users created, and rulings on games, barcodes and box photos."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.barcodes import confirm_barcode, reject_barcode
from vitrine.catalog.private_games import approve_game, reject_game
from vitrine.catalog.service import get_games
from vitrine.context import ServerContext
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.core.settings import ServerSettings
from vitrine.models.accounts import User
from vitrine.models.catalog import BarcodeClaim, Game, GameStatus
from vitrine.models.moderation import Decision, DecisionAction
from vitrine.models.scans import BoxPhotoOffer
from vitrine.moderation.decision_log import announce_decision, require_impartial
from vitrine.moderation.schemas import PendingGame
from vitrine.scans.offers import approve_box_photo_offer, reject_box_photo_offer


@dataclass(frozen=True)
class ContributionRuling:
    moderator_id: UUID
    is_approved: bool
    explanation: str
    created_at: datetime

    def build_decision(
        self, action: DecisionAction, contributor_id: UUID | None, game_id: UUID
    ) -> Decision:
        return Decision(
            action=action,
            explanation=self.explanation,
            moderator_id=self.moderator_id,
            subject_id=contributor_id,
            game_id=game_id,
            created_at=self.created_at,
        )


def is_game_pending_for(moderator_id: UUID) -> ColumnElement[bool]:
    return (Game.status == GameStatus.PENDING) & (Game.creator_id != moderator_id)


async def list_pending_games(
    session: AsyncSession, moderator_id: UUID, page: PageRequest
) -> CursorPage[PendingGame]:
    claimed_barcodes = select(func.array_agg(BarcodeClaim.gtin)).where(
        BarcodeClaim.game_id == Game.id
    )
    statement = (
        select(Game.id, Game.updated_at, User.display_name, claimed_barcodes.label("gtins"))
        .join(User)
        .where(is_game_pending_for(moderator_id))
    )
    sort_columns = [Game.updated_at, Game.id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page, descending=False)
    games = await get_games(session, [row.id for row in rows])
    items = [
        PendingGame(
            id=row.id,
            game=games[row.id],
            creator_name=row.display_name,
            claimed_barcodes=row.gtins or [],
            created_at=row.updated_at,
        )
        for row in rows
    ]
    return CursorPage(items=items, next_cursor=next_cursor)


async def decide_game(
    session: AsyncSession, settings: ServerSettings, game_id: UUID, ruling: ContributionRuling
) -> None:
    creator_id = await session.scalar(select(Game.creator_id).filter_by(id=game_id))
    require_impartial(ruling.moderator_id, creator_id)
    if ruling.is_approved:
        action = DecisionAction.APPROVE_GAME
        await approve_game(session, game_id, ruling.created_at)
    else:
        action = DecisionAction.REJECT_GAME
        await reject_game(session, game_id, ruling.created_at)
    await announce_decision(session, settings, ruling.build_decision(action, creator_id, game_id))


async def decide_barcode(
    session: AsyncSession,
    settings: ServerSettings,
    game_id: UUID,
    gtin: str,
    ruling: ContributionRuling,
) -> None:
    statement = select(BarcodeClaim.user_id).filter_by(game_id=game_id, gtin=gtin)
    claimant_ids = (await session.scalars(statement)).all()
    require_impartial(ruling.moderator_id, *claimant_ids)
    if ruling.is_approved:
        action = DecisionAction.APPROVE_BARCODE
        await confirm_barcode(session, game_id, gtin)
    else:
        action = DecisionAction.REJECT_BARCODE
        await reject_barcode(session, game_id, gtin)
    for claimant_id in claimant_ids:
        decision = ruling.build_decision(action, claimant_id, game_id)
        decision.gtin = gtin
        await announce_decision(session, settings, decision)


async def decide_photo(
    context: ServerContext, session: AsyncSession, offer_id: UUID, ruling: ContributionRuling
) -> None:
    author_id = await session.scalar(select(BoxPhotoOffer.user_id).filter_by(id=offer_id))
    require_impartial(ruling.moderator_id, author_id)
    if ruling.is_approved:
        action = DecisionAction.APPROVE_PHOTO
        offer = await approve_box_photo_offer(context, session, offer_id, ruling.created_at)
    else:
        action = DecisionAction.REJECT_PHOTO
        offer = await reject_box_photo_offer(session, offer_id)
    decision = ruling.build_decision(action, author_id, offer.game_id)
    await announce_decision(session, context.settings, decision)
