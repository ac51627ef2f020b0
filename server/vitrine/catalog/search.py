"""Searches games by prefix on their search keys, and ranks them by relevance and popularity."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    case,
    cast,
    false,
    func,
    or_,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.schemas import GameSearchResponse
from vitrine.catalog.search_query import (
    Interpretation,
    build_tsqueries,
    interpret_query,
    list_required_words,
)
from vitrine.catalog.service import is_visible_to, list_games
from vitrine.catalog.text import build_title_key, split_words
from vitrine.catalog.typos import find_corrections
from vitrine.models.catalog import Game, Region
from vitrine.models.listings import Listing

PAGE_SIZE = 30
MAX_PAGE = 100
MAX_QUERY_LENGTH = 200

# Points added to a game's popularity.
EXACT_TITLE_BONUS = 20
WHOLE_WORDS_BONUS = 15
OWN_GAME_BONUS = 50
TITLE_CHARACTER_PENALTY = 0.3

Corrections = Mapping[str, Sequence[str]]
# A listing repeats its game's console and search keys.
SearchedModel = type[Game] | type[Listing]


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
    if game_ids := await _rank_games(session, user_id, search, {}):
        return game_ids, False
    if corrections := await find_query_corrections(session, search.text):
        game_ids = await _rank_games(session, user_id, search, corrections)
    return game_ids, bool(game_ids)


async def find_query_corrections(session: AsyncSession, text: str) -> Corrections:
    title_words = interpret_query(text)[-1].words
    return await find_corrections(session, set(list_required_words(title_words)))


def build_search_filter(
    text: str, corrections: Corrections, model: SearchedModel = Game
) -> ColumnElement[bool]:
    """Return the condition that a row of `model` matches `text`."""
    if text.strip() and not split_words(text):
        return false()
    return or_(*(_build_match(model, item, corrections) for item in interpret_query(text)))


async def _rank_games(
    session: AsyncSession, user_id: UUID, search: GameSearch, corrections: Corrections
) -> Sequence[UUID]:
    game_ids = await session.scalars(
        select(Game.id)
        .where(is_visible_to(user_id), _build_filter(Game, search.console_id, search.region))
        .where(build_search_filter(search.text, corrections))
        .order_by(_build_score(user_id, search.text, corrections).desc(), Game.id.desc())
        .limit(search.page * PAGE_SIZE + 1)
    )
    return game_ids.all()


def _build_filter(
    model: SearchedModel, console_id: str | None, region: Region | None
) -> ColumnElement[bool]:
    return and_(
        model.console_id == console_id if console_id else true(),
        model.region == region if region else true(),
    )


def _build_match(
    model: SearchedModel, interpretation: Interpretation, corrections: Corrections
) -> ColumnElement[bool]:
    condition = _build_filter(model, interpretation.console_id, interpretation.region)
    if not interpretation.words:
        return condition
    index_query, row_query = build_tsqueries(interpretation.words, corrections)
    keys = func.array_to_tsvector(model.search_keys)
    return and_(
        condition,
        keys.bool_op("@@")(cast(index_query, TSQUERY)),
        # The function behind `@@`: the planner cannot serve it from the index.
        func.ts_match_vq(keys, cast(row_query, TSQUERY)) if row_query else true(),
    )


def _build_score(user_id: UUID, text: str, corrections: Corrections) -> SQLColumnExpression[int]:
    titles = [item.words for item in interpret_query(text) if item.words]
    if not titles:
        return Game.popularity
    spellings = [
        *titles,
        *(
            [correction if word == typo else word for word in titles[-1]]
            for typo, candidates in corrections.items()
            for correction in candidates
        ),
    ]
    title_keys = [build_title_key(" ".join(words)) for words in spellings]
    has_whole_words = or_(
        *(Game.search_keys.contains(list_required_words(words)) for words in titles)
    )
    return (
        Game.popularity
        + case((Game.title_key.in_(title_keys), EXACT_TITLE_BONUS), else_=0)
        + case((has_whole_words, WHOLE_WORDS_BONUS), else_=0)
        + case((Game.creator_id == user_id, OWN_GAME_BONUS), else_=0)
        - TITLE_CHARACTER_PENALTY * func.length(Game.title_key)
    )
