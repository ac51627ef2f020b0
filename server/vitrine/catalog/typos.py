"""Finds the catalog words that a misspelled query word may stand for."""

from collections import defaultdict
from collections.abc import Collection

from rapidfuzz.distance import OSA
from sqlalchemy import literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.sql import match_any
from vitrine.models.catalog import CatalogWord

_MIN_CORRECTED_LENGTH = 3
_MIN_LENGTH_FOR_TWO_EDITS = 6


async def find_corrections(session: AsyncSession, words: Collection[str]) -> dict[str, list[str]]:
    """Return the closest other catalog words, within one or two edits, of each suspect word.

    The words that the catalog lacks are suspect. If it has them all ("mario cart"), each one is.
    """
    correctable_words = {
        word
        for word in words
        if word.isascii() and word.isalpha() and len(word) >= _MIN_CORRECTED_LENGTH
    }
    if not correctable_words:
        return {}
    known_words = await session.scalars(
        select(CatalogWord.word).where(match_any(CatalogWord.word, correctable_words))
    )
    statements = [
        select(literal(word), CatalogWord.word).where(
            CatalogWord.word != word,
            CatalogWord.word.bool_op("%")(word) | match_any(CatalogWord.word, _list_swaps(word)),
        )
        for word in correctable_words.difference(known_words) or correctable_words
    ]
    candidates: dict[str, dict[int, list[str]]] = defaultdict(lambda: defaultdict(list))
    for word, candidate in await session.execute(union_all(*statements)):
        distance = OSA.distance(word, candidate)
        if distance <= (2 if len(word) >= _MIN_LENGTH_FOR_TWO_EDITS else 1):
            candidates[word][distance].append(candidate)
    return {word: by_distance[min(by_distance)] for word, by_distance in candidates.items()}


def _list_swaps(word: str) -> list[str]:
    """Swap each pair of adjacent letters: "mraio" shares too few trigrams with "mario"."""
    return [
        word[:index] + word[index + 1] + word[index] + word[index + 2 :]
        for index in range(len(word) - 1)
    ]
