"""Merges a game that a user created into the catalog's own entry for it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import ConflictError
from vitrine.core.settings import ServerSettings
from vitrine.flows.game_merge import merge_games
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.moderation import Decision, DecisionAction
from vitrine.moderation.decision_log import announce_decision, require_impartial


async def merge_pending_game(
    session: AsyncSession,
    settings: ServerSettings,
    moderator_id: UUID,
    game_id: UUID,
    target_id: UUID,
    now: datetime,
) -> None:
    creator_id = await session.scalar(
        select(Game.creator_id).filter_by(id=game_id, status=GameStatus.PENDING).with_for_update()
    )
    if creator_id is None:
        raise ConflictError("game_not_pending", f"game {game_id} is not awaiting review")
    require_impartial(moderator_id, creator_id)
    await merge_games(session, game_id, target_id, now)
    decision = Decision(
        action=DecisionAction.MERGE_GAME,
        moderator_id=moderator_id,
        subject_id=creator_id,
        game_id=target_id,
        created_at=now,
    )
    await announce_decision(session, settings, decision)
