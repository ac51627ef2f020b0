"""Completes the titles that a scan found with their games, prices, owned counts and hints."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.catalog.service import get_games
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.collection import Copy
from vitrine.progress.ownership import COPY_IS_OWNED
from vitrine.scans.recognizer import FoundTitle
from vitrine.scans.schemas import ScanCandidate, ScannedRelease
from vitrine.wishlist.hints import get_game_hints

MAX_RELEASES_PER_TITLE = 16


async def add_related_releases(
    session: AsyncSession, titles: Sequence[FoundTitle]
) -> list[FoundTitle]:
    """Append the releases of each title that did not match, often for lack of a cover."""
    found = aliased(Game)
    rows = await session.execute(
        select(found.id, Game.id)
        .join(Game, or_(Game.work_id == found.work_id, Game.title_key == found.title_key))
        .where(found.id.in_([title.game_ids[0] for title in titles]))
        .where(Game.status == GameStatus.APPROVED, ~Game.is_download_only)
        .order_by(Game.work_id != found.work_id, Game.popularity.desc(), Game.id)
    )
    release_ids = {title.game_ids[0]: list(title.game_ids) for title in titles}
    for found_id, related_id in rows:
        release_ids[found_id].append(related_id)
    return [
        FoundTitle(title.confidence, list(dict.fromkeys(game_ids))[:MAX_RELEASES_PER_TITLE])
        for title, game_ids in zip(titles, release_ids.values(), strict=True)
    ]


async def build_candidates(
    session: AsyncSession, user_id: UUID, titles: Sequence[FoundTitle]
) -> list[ScanCandidate]:
    game_ids = {game_id for title in titles for game_id in title.game_ids}
    games = await get_games(session, game_ids)
    hints = await get_game_hints(session, user_id, game_ids)
    owned_counts = await _count_owned_copies(session, user_id, game_ids)

    candidates = []
    for title in titles:
        first_release, *other_releases = (
            ScannedRelease(game=games[id_], owned_count=owned_counts.get(id_, 0), hints=hints[id_])
            for id_ in title.game_ids
        )
        candidates.append(
            ScanCandidate(
                **dict(first_release),
                game_id=first_release.game.id,
                confidence=title.confidence,
                other_releases=other_releases,
            )
        )
    return candidates


async def _count_owned_copies(
    session: AsyncSession, user_id: UUID, game_ids: Collection[UUID]
) -> dict[UUID, int]:
    rows = await session.execute(
        select(Copy.game_id, func.count())
        .where(Copy.owner_id == user_id, Copy.game_id.in_(game_ids), COPY_IS_OWNED)
        .group_by(Copy.game_id)
    )
    return dict(rows.all())
