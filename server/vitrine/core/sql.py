"""SQL expressions and statements that several domains need."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, any_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

SqlColumn = QueryableAttribute[Any] | ColumnElement[Any]


def match_any(column: SqlColumn, values: Iterable[object]) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter: the statement is the same for any number of values."""
    return column == any_(literal(list(values), ARRAY(column.type)))


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Wait for the lock called `name`, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(name))))
