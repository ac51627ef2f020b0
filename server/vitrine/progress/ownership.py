"""What counts as owned, and the stored count of owned games per user and set."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, func, literal, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vitrine.models.collection import Copy
from vitrine.models.progress import GameSet, SetMember, SetProgress
from vitrine.progress.rules import COMPLETE_PERCENTAGE

# A box or a manual without its cartridge or disc does not count.
COPY_IS_OWNED = and_(Copy.removed_at.is_(None), Copy.has_media)

# The language variants of the enclosing statement's `SetMember`, itself included.
Variant = aliased(SetMember, name="variant")
IS_SLOT_VARIANT = and_(Variant.set_id == SetMember.set_id, Variant.work_id == SetMember.work_id)


def build_has_rows(statement: Select[UUID]) -> ColumnElement[bool]:
    """Like EXISTS, but always run per row: PostgreSQL may answer EXISTS by hashing every set."""
    return statement.limit(1).scalar_subquery().is_not(None)


def build_slot_is_owned(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    """Return the condition that the user owns any language variant of the row's `SetMember`."""
    return build_has_rows(
        select(Copy.id)
        .join_from(Variant, Copy, Copy.game_id == Variant.game_id)
        .where(IS_SLOT_VARIANT, Copy.owner_id == user_id, COPY_IS_OWNED)
    )


async def recount_sets(
    session: AsyncSession, set_ids: Select[UUID], user_id: UUID | None, now: datetime
) -> None:
    """Bring `SetProgress` up to date for `set_ids`: for one user, or with `None` for all."""
    owned_count = func.count(SetMember.work_id.distinct())
    percentage = func.least(
        COMPLETE_PERCENTAGE * owned_count // GameSet.game_count, COMPLETE_PERCENTAGE
    )
    counts = (
        select(Copy.owner_id, GameSet.id, owned_count.label("owned"), percentage.label("share"))
        .join(SetMember, SetMember.game_id == Copy.game_id)
        .join(GameSet, GameSet.id == SetMember.set_id)
        .where(GameSet.id.in_(set_ids), COPY_IS_OWNED)
        .group_by(Copy.owner_id, GameSet.id)
    )
    abandoned_sets = delete(SetProgress).where(SetProgress.set_id.in_(set_ids))
    if user_id is not None:
        # Inlined, because a generic plan assumes an average collection and scans all of it.
        counts = counts.where(Copy.owner_id == literal(user_id, literal_execute=True))
        abandoned_sets = abandoned_sets.where(SetProgress.user_id == user_id)

    counted = counts.cte("counted")
    is_started = exists().where(
        counted.c.owner_id == SetProgress.user_id, counted.c.id == SetProgress.set_id
    )
    statement = insert(SetProgress).from_select(
        ["user_id", "set_id", "owned_count", "percentage", "updated_at"],
        select(counted, literal(now)),
    )
    new_row = statement.excluded
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[SetProgress.user_id, SetProgress.set_id],
            set_={name: new_row[name] for name in ("owned_count", "percentage", "updated_at")},
            where=tuple_(SetProgress.owned_count, SetProgress.percentage)
            != tuple_(new_row.owned_count, new_row.percentage),
        ).add_cte(abandoned_sets.where(~is_started).cte("abandoned"))
    )
