"""Looks barcodes up, and lets users attach the ones that the catalog lacks."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.catalog.schemas import BarcodeClaimResponse, GameResponse
from vitrine.catalog.service import get_games, is_visible_to, list_games
from vitrine.core.errors import NotFoundError
from vitrine.core.pagination import PageRequest, fetch_page
from vitrine.core.schemas import CursorPage
from vitrine.core.sql import match_any
from vitrine.models.accounts import Role, User
from vitrine.models.catalog import Barcode, BarcodeClaim, Game, GameStatus
from vitrine.models.change_tracking import CURRENT_TRANSACTION_ID

CLAIMS_TO_CONFIRM = 2
MAX_GAMES_PER_BARCODE = 20


async def find_games_by_barcode(
    session: AsyncSession, user_id: UUID, gtin: str
) -> list[GameResponse]:
    """Return the games that `gtin` (GTIN-14) resolves to for this user, the best known first."""
    matching_ids = union(
        select(Barcode.game_id).where(Barcode.gtin == gtin),
        select(BarcodeClaim.game_id).filter_by(gtin=gtin, user_id=user_id),
    )
    game_ids = await session.scalars(
        select(Game.id)
        .where(Game.id.in_(matching_ids), is_visible_to(user_id))
        .order_by(Game.popularity.desc(), Game.id)
        .limit(MAX_GAMES_PER_BARCODE)
    )
    return await list_games(session, game_ids.all())


async def add_own_barcodes(
    session: AsyncSession, user_id: UUID, games: Iterable[GameResponse]
) -> None:
    """Append the user's unconfirmed barcodes to `games`, so that they resolve offline too."""
    game_by_id = {game.id: game for game in games}
    for game_id, gtin in await session.execute(
        select(BarcodeClaim.game_id, BarcodeClaim.gtin).where(
            BarcodeClaim.user_id == user_id, match_any(BarcodeClaim.game_id, game_by_id)
        )
    ):
        game_by_id[game_id].barcodes.append(gtin)


async def attach_barcode(
    session: AsyncSession, user: User, game: Game, gtin: str, now: datetime
) -> bool:
    """Make `gtin` resolve to `game` for `user`, and return whether it does for everyone."""
    barcode_key = {"gtin": gtin, "game_id": game.id}
    if await session.get(Barcode, barcode_key):
        return True
    # Without the row lock, two simultaneous claims would each count only themselves.
    await _mark_game_changed(session, game.id)
    if await session.get(Barcode, barcode_key):
        return True
    await session.execute(
        insert(BarcodeClaim)
        .values(gtin=gtin, game_id=game.id, user_id=user.id, created_at=now)
        .on_conflict_do_nothing()
    )
    claimant_roles = await session.scalars(
        select(User.role)
        .join(BarcodeClaim)
        .where(BarcodeClaim.gtin == gtin, BarcodeClaim.game_id == game.id)
        .where(User.suspended_at.is_(None))
    )
    roles = claimant_roles.all()
    is_confirmed = len(roles) >= CLAIMS_TO_CONFIRM or Role.MODERATOR in roles
    if is_confirmed and game.status == GameStatus.APPROVED:
        await confirm_barcode(session, game.id, gtin)
        return True
    return False


async def detach_barcode(session: AsyncSession, user_id: UUID, game_id: UUID, gtin: str) -> None:
    """Withdraw the user's own claim. A confirmed barcode stays."""
    claim_key = {"gtin": gtin, "game_id": game_id, "user_id": user_id}
    if await session.get(BarcodeClaim, claim_key):
        await _mark_game_changed(session, game_id)
        await session.execute(delete(BarcodeClaim).filter_by(**claim_key))


async def confirm_barcode(session: AsyncSession, game_id: UUID, gtin: str) -> None:
    await reject_barcode(session, game_id, gtin)
    await session.execute(
        insert(Barcode).values(gtin=gtin, game_id=game_id).on_conflict_do_nothing()
    )


async def reject_barcode(session: AsyncSession, game_id: UUID, gtin: str) -> None:
    await _mark_game_changed(session, game_id)
    deleted_claims = await session.scalars(
        delete(BarcodeClaim).filter_by(gtin=gtin, game_id=game_id).returning(BarcodeClaim.user_id)
    )
    if not deleted_claims.all():
        raise NotFoundError("barcode_claim_not_found", f"nobody attached {gtin} to game {game_id}")


async def _mark_game_changed(session: AsyncSession, game_id: UUID) -> None:
    """Lock the game's row, and make the delta sync resend it with its barcodes."""
    await session.execute(
        update(Game).where(Game.id == game_id).values(change_id=CURRENT_TRANSACTION_ID)
    )


async def list_barcode_claims(
    session: AsyncSession, page: PageRequest
) -> CursorPage[BarcodeClaimResponse]:
    """Return the unconfirmed barcodes of public games, oldest first, for moderators."""
    statement = select(BarcodeClaim).join(Game).where(Game.status == GameStatus.APPROVED)
    sort_columns = [BarcodeClaim.created_at, BarcodeClaim.gtin, BarcodeClaim.game_id]
    rows, next_cursor = await fetch_page(session, statement, sort_columns, page, descending=False)
    claims: list[BarcodeClaim] = [row.BarcodeClaim for row in rows]
    games = await get_games(session, {claim.game_id for claim in claims})
    items = [
        BarcodeClaimResponse(
            gtin=claim.gtin,
            game=games[claim.game_id],
            user_id=claim.user_id,
            created_at=claim.created_at,
        )
        for claim in claims
    ]
    return CursorPage(items=items, next_cursor=next_cursor)
