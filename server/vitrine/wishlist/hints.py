"""Tells whether games are on a user's wishlist or missing from a set that they started."""

from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.models.catalog import Game
from vitrine.models.progress import GameSet, SetKind, SetMember, SetProgress
from vitrine.models.wishlist import WishlistItem
from vitrine.progress.ownership import build_slot_is_owned
from vitrine.wishlist.schemas import GameHints

# Without a threshold, one PlayStation 2 game would put the hint on 2,500 others.
MIN_FULL_SET_PERCENTAGE = 10


@cache
def _select_hints() -> Select[UUID, bool, bool]:
    """The parameters are `user_id` and `game_ids`."""
    user_id = bindparam("user_id", type_=Uuid)
    is_wishlisted = exists().where(WishlistItem.user_id == user_id, WishlistItem.game_id == Game.id)
    incomplete_sets = (
        select(SetMember.set_id)
        .join(GameSet, GameSet.id == SetMember.set_id)
        .join(SetProgress, SetProgress.set_id == SetMember.set_id)
        .where(SetMember.game_id == Game.id, SetProgress.user_id == user_id)
        .where(
            or_(GameSet.kind == SetKind.SERIES, SetProgress.percentage >= MIN_FULL_SET_PERCENTAGE),
            ~build_slot_is_owned(user_id),
        )
    )
    return select(
        Game.id,
        is_wishlisted.label("is_wishlisted"),
        incomplete_sets.exists().label("is_missing_from_set"),
    ).where(Game.id == any_(bindparam("game_ids", type_=ARRAY(Uuid))))


async def get_game_hints(
    session: AsyncSession, user_id: UUID, game_ids: Collection[UUID]
) -> dict[UUID, GameHints]:
    """Return the hints of each of `game_ids`, in one statement."""
    rows = await session.execute(_select_hints(), {"user_id": user_id, "game_ids": list(game_ids)})
    hints = {row.id: GameHints.model_validate(row) for row in rows}
    return {game_id: hints.get(game_id, GameHints()) for game_id in game_ids}
