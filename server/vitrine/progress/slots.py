"""The slots of sets: one per work, filled by any of its language variants."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Subquery, func, select

from vitrine.core.sql import match_any
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing
from vitrine.models.progress import SetMember
from vitrine.progress.offers import build_is_offered_to
from vitrine.progress.ownership import COPY_IS_OWNED, build_has_rows


def select_slots(user_id: UUID, set_ids: Collection[UUID]) -> Subquery:
    """Return every slot of `set_ids`, in one pass over their members.

    The columns are `set_id`, the displayed variant's `game_id`, `is_owned` and `is_for_sale`.
    """
    copies = select(Copy.id).where(
        Copy.game_id == SetMember.game_id, Copy.owner_id == user_id, COPY_IS_OWNED
    )
    offers = select(Listing.id).where(
        Listing.game_id == SetMember.game_id, build_is_offered_to(user_id)
    )
    return (
        select(
            SetMember.set_id,
            func.array_agg(SetMember.game_id).filter(SetMember.is_primary)[1].label("game_id"),
            func.bool_or(build_has_rows(copies)).label("is_owned"),
            func.bool_or(build_has_rows(offers)).label("is_for_sale"),
        )
        .where(match_any(SetMember.set_id, set_ids))
        .group_by(SetMember.set_id, SetMember.work_id)
        # A merge can delete the displayed variant; the next rebuild chooses another.
        .having(func.bool_or(SetMember.is_primary))
        .subquery("slots")
    )
