"""The signed-in user's wishlist."""

from uuid import UUID

from fastapi import APIRouter

from vitrine.accounts.dependencies import CurrentUser
from vitrine.core.schemas import ItemList
from vitrine.web.dependencies import Now, Session
from vitrine.wishlist import service
from vitrine.wishlist.schemas import WishCriteria, WishlistItemResponse

router = APIRouter(tags=["wishlist"])


@router.get("/wishlist")
async def list_wishes(user: CurrentUser, session: Session) -> ItemList[WishlistItemResponse]:
    return ItemList(items=await service.list_wishes(session, user.id))


@router.put("/wishlist/{game_id}", status_code=204)
async def save_wish(
    game_id: UUID, criteria: WishCriteria, user: CurrentUser, session: Session, now: Now
) -> None:
    await service.save_wish(session, user, game_id, criteria, now)


@router.delete("/wishlist/{game_id}", status_code=204)
async def delete_wish(game_id: UUID, user: CurrentUser, session: Session) -> None:
    await service.delete_wish(session, user.id, game_id)
