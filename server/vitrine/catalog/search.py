"""Searches games by prefix on their search keys, and ranks them by relevance and popularity."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, cast, false, func, or_, select, true
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.schemas import GameSearchResponse
from vitrine.catalog.search_query import (
    Interpretation,
    build_tsquery,
    interpret_query,
    list_required_words,
)
from vitrine.catalog.service import is_visible_to, list_games
from vitrine.catalog.text import build_title_key
from vitrine.catalog.typos import find_corrections
from vitrine.models.catalog import Game, Region

PAGE_SIZE = 30
MAX_PAGE = 100
MAX_QUERY_LENGTH = 200

# Points added to a game's popularity.
EXACT_TITLE_BONUS = 25
WHOLE_WORDS_BONUS = 15
OWN_GAME_BONUS = 50
TITLE_CHARACTER_PENALTY = 0.3

Corrections = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class GameSearch:
    text: str = ""
    console_id: str | None = None
    region: Region | None = None
    page: int = 1


async def search_games(
    session: AsyncSession, user_id: UUID, search: GameSearch
) -> GameSearchResponse:
    game_ids, is_approximate = await search_game_ids(session, user_id, search)
    page_end = search.page * PAGE_SIZE
    return GameSearchResponse(
        items=await list_games(session, game_ids[page_end - PAGE_SIZE : page_end]),
        page=search.page,
        has_more=len(game_ids) > page_end and search.page < MAX_PAGE,
        is_approximate=is_approximate,
    )


async def search_game_ids(
    session: AsyncSession, user_id: UUID, search: GameSearch
) -> tuple[Sequence[UUID], bool]:
    """Return the ranked ids up to one past `search.page`, and whether typos were corrected."""
    interpretations = interpret_query(search.text)
    if game_ids := await _rank_games(session, user_id, search, interpretations, {}):
        return game_ids, False
    words = set(list_required_words(interpretations[-1].words))
    if corrections := await find_corrections(session, words):
        game_ids = await _rank_games(session, user_id, search, interpretations, corrections)
    return game_ids, bool(game_ids)


async def _rank_games(
    session: AsyncSession,
    user_id: UUID,
    search: GameSearch,
    interpretations: Sequence[Interpretation],
    corrections: Corrections,
) -> Sequence[UUID]:
    # A bare console name lists that console's games.
    if not interpretations[-1].words:
        interpretations = interpretations[-1:]
    score = _build_score(user_id, interpretations) if interpretations[0].words else Game.popularity
    game_ids = await session.scalars(
        select(Game.id)
        .where(is_visible_to(user_id), _build_filter(search.console_id, search.region))
        .where(or_(*(_build_match(item, corrections) for item in interpretations)))
        .order_by(score.desc(), Game.id.desc())
        .limit(search.page * PAGE_SIZE + 1)
    )
    return game_ids.all()


def _build_filter(console_id: str | None, region: Region | None) -> ColumnElement[bool]:
    return and_(
        Game.console_id == console_id if console_id else true(),
        Game.region == region if region else true(),
    )


def _build_match(interpretation: Interpretation, corrections: Corrections) -> ColumnElement[bool]:
    condition = _build_filter(interpretation.console_id, interpretation.region)
    if not interpretation.words:
        return condition
    tsquery = cast(build_tsquery(interpretation.words, corrections), TSQUERY)
    return and_(condition, func.array_to_tsvector(Game.search_keys).bool_op("@@")(tsquery))


def _build_score(user_id: UUID, interpretations: Sequence[Interpretation]) -> ColumnElement[float]:
    title_keys = [build_title_key(" ".join(item.words)) for item in interpretations]
    has_whole_words = or_(
        false(),
        *(Game.search_keys.contains(list_required_words(item.words)) for item in interpretations),
    )
    return (
        Game.popularity
        + case((Game.title_key.in_(title_keys), EXACT_TITLE_BONUS), else_=0)
        + case((has_whole_words, WHOLE_WORDS_BONUS), else_=0)
        + case((Game.creator_id == user_id, OWN_GAME_BONUS), else_=0)
        - TITLE_CHARACTER_PENALTY * func.length(Game.title_key)
    )
