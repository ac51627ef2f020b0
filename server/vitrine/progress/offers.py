"""The listings that a user could buy to fill a set or a wish."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, select

from vitrine.accounts.blocks import has_blocked
from vitrine.models.listings import LISTING_IS_ACTIVE, Listing
from vitrine.models.progress import SetMember
from vitrine.progress.ownership import IS_SLOT_VARIANT, Variant


def build_is_offered_to(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Return the condition that a `Listing` is a playable copy that this user can buy."""
    return and_(
        LISTING_IS_ACTIVE,
        Listing.has_media,
        Listing.seller_id != user_id,
        ~has_blocked(user_id, Listing.seller_id),
        ~has_blocked(Listing.seller_id, user_id),
    )


def select_slot_listings(user_id: UUID) -> Select[UUID, int]:
    """Return the game id and price of the offers for any variant of the row's `SetMember`."""
    return (
        select(Listing.game_id, Listing.price)
        .join_from(Variant, Listing, Listing.game_id == Variant.game_id)
        .where(IS_SLOT_VARIANT, build_is_offered_to(user_id))
        .correlate(SetMember)
    )
