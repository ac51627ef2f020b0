"""Keyset pagination: the cost of a page does not depend on how many pages precede it."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Any

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.errors import InvalidInputError
from vitrine.core.sql import SqlColumn

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    sort_columns: Sequence[SqlColumn],
    page: PageRequest,
    *,
    descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` and the cursor of the next page.

    `sort_columns` must be non-null and unique together; they are appended to each row.
    """
    if page.cursor is not None:
        sort_key = tuple_(*sort_columns)
        last_key = decode_cursor(page.cursor, [column.type.python_type for column in sort_columns])
        statement = statement.where(sort_key < last_key if descending else sort_key > last_key)
    statement = (
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column for column in sort_columns))
        .limit(page.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[:-1], encode_cursor(rows[-2][-len(sort_columns) :])


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        return _get_tuple_adapter(*value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("invalid_cursor", "cursor was not issued by this list") from error


@cache
def _get_tuple_adapter(*value_types: type) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(GenericAlias(tuple, value_types))
