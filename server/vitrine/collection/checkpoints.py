"""Tells which rows were committed after an earlier read.

A timestamp or a sequence cannot: a slow transaction commits after a faster one that started
later. A checkpoint is PostgreSQL's own list of the transactions that a read could not see.
"""

from typing import Annotated

from pydantic import BaseModel, Field
from sqlalchemy import BigInteger, ColumnElement, Text, and_, cast, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

TransactionId = Annotated[int, Field(ge=0, lt=2**63)]


class Checkpoint(BaseModel):
    # Every transaction from this id on, and those of `running_ids`, had not committed.
    next_id: TransactionId
    running_ids: list[TransactionId]


async def read_checkpoint(session: AsyncSession) -> Checkpoint:
    """Call it before reading the rows that it covers."""
    snapshot = (await session.execute(select(cast(func.pg_current_snapshot(), Text)))).scalar_one()
    _, next_id, running_ids = snapshot.split(":")
    return Checkpoint(
        next_id=int(next_id),
        running_ids=[int(running_id) for running_id in running_ids.split(",") if running_id],
    )


def is_changed_between(
    change_id: QueryableAttribute[int], previous: Checkpoint, current: Checkpoint
) -> ColumnElement[bool]:
    """Match every row committed between the checkpoints, and none committed before `previous`."""
    return or_(
        and_(change_id >= _inline_id(previous.next_id), change_id < _inline_id(current.next_id)),
        *(change_id == _inline_id(running_id) for running_id in previous.running_ids),
    )


def _inline_id(transaction_id: int) -> ColumnElement[int]:
    """With a parameter, a prepared plan cannot see that few rows match, and scans the table."""
    return literal(transaction_id, BigInteger, literal_execute=True)
