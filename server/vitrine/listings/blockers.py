"""What prevents a seller from listing a copy."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.listings.hiding import (
    IS_HIDDEN_BY_MODERATOR,
    IS_HIDDEN_BY_REPORTS,
    MODERATOR_HIDDEN_AT,
)
from vitrine.listings.schemas import HiddenListingResponse, PublishBlocker
from vitrine.models.accounts import User
from vitrine.models.catalog import Game, GameStatus
from vitrine.models.collection import Copy
from vitrine.models.listings import Listing
from vitrine.models.orders import PayoutAccount, PayoutStatus

SAME_GAME_BLOCK_DURATION = timedelta(days=30)


async def list_blockers(
    session: AsyncSession, seller: User, copy: Copy, now: datetime, *, is_marketplace_open: bool
) -> list[PublishBlocker]:
    if not is_marketplace_open:
        return [PublishBlocker.MARKETPLACE_CLOSED]
    if seller.suspended_at is not None:
        return [PublishBlocker.ACCOUNT_SUSPENDED]
    account = await session.get(PayoutAccount, seller.id)
    payout_status = account.status if account else PayoutStatus.NONE
    game = await session.get_one(Game, copy.game_id)
    applies_by_blocker = {
        PublishBlocker.PAYOUT_SETUP_REQUIRED: payout_status == PayoutStatus.NONE,
        PublishBlocker.PAYOUT_SETUP_PENDING: payout_status == PayoutStatus.PENDING,
        PublishBlocker.EMAIL_NOT_VERIFIED: seller.email_verified_at is None,
        PublishBlocker.GAME_NOT_APPROVED: game.status != GameStatus.APPROVED,
        PublishBlocker.LISTING_HIDDEN: await find_hidden_listing(session, copy, now) is not None,
    }
    return [blocker for blocker, applies in applies_by_blocker.items() if applies]


async def find_hidden_listing(
    session: AsyncSession, copy: Copy, now: datetime
) -> HiddenListingResponse | None:
    """Return the hidden listing of the owner of `copy` that blocks it the longest.

    A listing blocks its own copy for as long as it is hidden. A copy that was deleted and added
    again is indistinguishable from a duplicate, so it also blocks the seller's other copies of any
    release of that game: while its reports are open, then for `SAME_GAME_BLOCK_DURATION`.
    """
    game = await session.get_one(Game, copy.game_id)
    is_same_copy = Listing.copy_id == copy.id
    has_no_end = IS_HIDDEN_BY_REPORTS | (is_same_copy & IS_HIDDEN_BY_MODERATOR)
    blocks_until = MODERATOR_HIDDEN_AT + SAME_GAME_BLOCK_DURATION
    result = await session.execute(
        select(Listing.id, has_no_end.label("has_no_end"), blocks_until.label("blocks_until"))
        .join(Game)
        .where(
            Listing.seller_id == copy.owner_id,
            is_same_copy | (Game.work_id == game.work_id),
            has_no_end | (blocks_until > now),
        )
        .order_by(has_no_end.desc(), blocks_until.desc())
    )
    row = result.first()
    if row is None:
        return None
    return HiddenListingResponse(
        id=row.id, blocks_until=None if row.has_no_end else row.blocks_until
    )
