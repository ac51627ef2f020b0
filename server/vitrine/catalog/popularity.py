"""Scores how likely a game is to be the one that a search means, from the data alone."""

from sqlalchemy import Integer, case, cast, distinct, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.store import lock_catalog
from vitrine.models.catalog import Console, ConsoleKind, Game, GameStatus, Region
from vitrine.models.collection import Copy

# Points per region, and per natural logarithm of the other counts.
REGION_WEIGHT = 3
SOURCE_ROW_WEIGHT = 8
SERIES_SIZE_WEIGHT = 4
DOWNLOAD_REISSUE_WEIGHT = 8
OWNER_WEIGHT = 10
FRENCH_MARKET_BONUS = 8
NTSC_BONUS = 3
NOT_BOXED_CONSOLE_GAME_PENALTY = 35
MIXED_CONSOLE_PENALTY = 5


async def refresh_popularity(session: AsyncSession) -> None:
    """Rescore every public game in one statement, and write the scores that changed."""
    await lock_catalog(session)
    is_public = Game.status == GameStatus.APPROVED
    works = (
        select(
            Game.work_id,
            func.count(distinct(Game.region)).label("region_count"),
            func.sum(Game.source_row_count).label("row_count"),
        )
        .where(is_public)
        .group_by(Game.work_id)
        .subquery()
    )
    series = (
        select(Game.series_name, func.count(distinct(Game.work_id)).label("work_count"))
        .where(is_public, Game.series_name.is_not(None))
        .group_by(Game.series_name)
        .subquery()
    )
    reissues = (
        select(Game.title_key, func.count().label("release_count"))
        .where(is_public, Game.is_download_only)
        .group_by(Game.title_key)
        .subquery()
    )
    owners = (
        select(Copy.game_id, func.count(distinct(Copy.owner_id)).label("owner_count"))
        .where(Copy.removed_at.is_(None))
        .group_by(Copy.game_id)
        .subquery()
    )
    weighted_counts = [
        (SOURCE_ROW_WEIGHT, works.c.row_count),
        (SERIES_SIZE_WEIGHT, series.c.work_count),
        (DOWNLOAD_REISSUE_WEIGHT, case((~Game.is_download_only, reissues.c.release_count))),
        (OWNER_WEIGHT, owners.c.owner_count),
    ]
    score = (
        REGION_WEIGHT * works.c.region_count
        + sum(weight * func.ln(1 + func.coalesce(count, 0)) for weight, count in weighted_counts)
        + case(
            (Game.is_sold_in_france, FRENCH_MARKET_BONUS),
            (Game.region == Region.NTSC, NTSC_BONUS),
            else_=0,
        )
        - case(
            (Game.is_download_only, NOT_BOXED_CONSOLE_GAME_PENALTY),
            (Console.kind == ConsoleKind.COMPUTER, NOT_BOXED_CONSOLE_GAME_PENALTY),
            (Console.kind == ConsoleKind.MIXED, MIXED_CONSOLE_PENALTY),
            else_=0,
        )
    )
    scores = (
        select(Game.id, cast(score, Integer).label("popularity"))
        .join(Console, Console.id == Game.console_id)
        .join(works, works.c.work_id == Game.work_id)
        .outerjoin(series, series.c.series_name == Game.series_name)
        .outerjoin(reissues, reissues.c.title_key == Game.title_key)
        .outerjoin(owners, owners.c.game_id == Game.id)
        .where(is_public)
        .subquery()
    )
    await session.execute(
        update(Game)
        .where(Game.id == scores.c.id, Game.popularity != scores.c.popularity)
        # The app never sees the score, so a new one must not resend the game.
        .values(popularity=scores.c.popularity, change_id=Game.change_id)
        .execution_options(synchronize_session=False)
    )
