"""Splits large reads and writes, so that the event loop serves other requests between batches."""

import asyncio
from collections.abc import Iterator, Sequence
from typing import Any, TypeVar

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

ItemT = TypeVar("ItemT")

BATCH_SIZE = 1000


def split_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE))


async def fetch_rows(
    session: AsyncSession, statement: Select[*tuple[Any, ...]]
) -> list[Row[*tuple[Any, ...]]]:
    rows: list[Row[*tuple[Any, ...]]] = []
    result = await session.stream(statement.execution_options(yield_per=BATCH_SIZE))
    async for batch in result.partitions():
        rows += batch
        # The driver does not suspend when the next batch has already arrived.
        await asyncio.sleep(0)
    return rows
