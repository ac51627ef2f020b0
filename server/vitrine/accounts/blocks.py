"""Users whom a user has blocked."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.accounts.schemas import BlockedUserResponse
from vitrine.accounts.service import get_user
from vitrine.core.errors import InvalidInputError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.models.accounts import User, UserBlock

UserIdExpression = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id)
        .correlate_except(UserBlock)
    )


def has_block_between(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    """SQL condition that either user blocks the other. Each id is a value or a column."""
    return or_(has_blocked(first_id, second_id), has_blocked(second_id, first_id))


async def add_block(
    session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    if blocker_id == blocked_id:
        raise InvalidInputError("cannot_block_self", "userId is the caller's own id")
    await get_user(session, blocked_id)
    await session.execute(
        insert(UserBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def remove_block(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(UserBlock).where(
            UserBlock.blocker_id == blocker_id, UserBlock.blocked_id == blocked_id
        )
    )


async def list_blocks(
    session: AsyncSession, blocker_id: UUID, page: PageRequest
) -> CursorPage[BlockedUserResponse]:
    statement = (
        select(User.id, User.display_name, UserBlock.created_at.label("blocked_at"))
        .join(UserBlock, UserBlock.blocked_id == User.id)
        .where(UserBlock.blocker_id == blocker_id)
    )
    sort_columns = [UserBlock.created_at, UserBlock.blocked_id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page)
    items = [BlockedUserResponse.model_validate(row) for row in rows]
    return CursorPage(items=items, next_cursor=next_cursor)
