"""The demo users' copies, bought over the past year."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from PIL import ImageOps
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import get_demo_user_id
from dev.demo.catalog import ACCEPTANCE_GAME_TITLE
from vitrine.catalog.cover_art.painter import paint_cover
from vitrine.catalog.popularity import refresh_popularity
from vitrine.collection.snapshots import DAILY_HISTORY, take_snapshots
from vitrine.context import ServerContext
from vitrine.core.clock import get_business_date
from vitrine.gateways.storage import StorageGateway
from vitrine.media.service import write_image
from vitrine.models.catalog import Console, Game, Region
from vitrine.models.collection import Copy, WearGrade
from vitrine.models.media import MediaFile
from vitrine.models.valuation import Condition, PriceEstimate

GAME_COUNTS = {
    "camille": 140,
    "lea": 60,
    "malik": 25,
    "hugo": 45,
    "chloe": 40,
    "yanis": 40,
    "manon": 35,
    "ines": 12,
}
DUPLICATE_SHARE = 0.06
FOREIGN_RELEASE_SHARE = 0.3
PHOTO_SIDE = 560
TABLE_COLOR = "#c9a27a"
HISTORY_DAY_COUNT = 364

# Camille's latest additions, newest first, so that the first screen shows familiar games.
FEATURED_TITLES = [
    "Super Metroid",
    "The Legend of Zelda: Ocarina of Time",
    "Streets of Rage 2",
    "Pokémon Version Rouge",
    "Shenmue",
]
NOTES = [
    "Trouvé à la braderie de Lille.",
    "Pile de sauvegarde changée.",
    "Mon exemplaire d’enfance.",
    "Petite étiquette de prix au dos.",
    "Vide-grenier, dans un lot.",
]


def _build_copy(
    random: Random, owner_id: UUID, game: Game, estimate: PriceEstimate, created_at: datetime
) -> Copy:
    condition = random.choices(list(Condition), weights=(38, 60, 2))[0]
    if game.title in FEATURED_TITLES:
        condition = Condition.CIB
    is_boxed = condition != Condition.LOOSE
    price: int = getattr(estimate, condition)
    has_receipt = random.random() < 0.85
    return Copy(
        id=UUID(int=random.getrandbits(128), version=4),
        owner_id=owner_id,
        game_id=game.id,
        condition=condition,
        has_box=is_boxed,
        has_manual=condition == Condition.NEW or (is_boxed and random.random() < 0.85),
        has_media=True,
        region=game.region,
        wear_grade=random.choice([WearGrade.MINT, WearGrade.VERY_GOOD, WearGrade.GOOD, None]),
        purchase_price=round(price * random.uniform(0.3, 1) / 100) * 100 if has_receipt else None,
        purchase_date=created_at.date() if has_receipt else None,
        note=random.choice(NOTES) if random.random() < 0.15 else "",
        created_at=created_at,
    )


def _build_collection(
    name: str, priced_games: list[tuple[Game, PriceEstimate]], now: datetime
) -> list[Copy]:
    random = Random(name)
    candidates = [
        (game, estimate)
        for game, estimate in priced_games
        if game.title not in FEATURED_TITLES
        and (game.region == Region.PAL or random.random() < FOREIGN_RELEASE_SHARE)
    ]
    owned = random.sample(candidates, GAME_COUNTS[name])
    owned += random.sample(owned, round(len(owned) * DUPLICATE_SHARE))
    # Half of a collection predates the year of history; the rest arrives through the year.
    ages = [min(random.uniform(20, 700), 390) for _ in owned]
    if name == "camille":
        pal_games = {row[0].title: row for row in priced_games if row[0].region == Region.PAL}
        owned += [pal_games[title] for title in (*FEATURED_TITLES, FEATURED_TITLES[1])]
        ages += [2, 6, 11, 15, 19, 200]
    return [
        _build_copy(random, get_demo_user_id(name), game, estimate, now - timedelta(days=age))
        for (game, estimate), age in zip(owned, ages, strict=True)
    ]


async def _add_duplicate_photos(
    session: AsyncSession, storage: StorageGateway, now: datetime
) -> None:
    """Give one of each of Camille's duplicates a photo, so that it can be listed at once."""
    owner_id = get_demo_user_id("camille")
    duplicate_ids = (
        select(Copy.game_id)
        .where(Copy.owner_id == owner_id)
        .group_by(Copy.game_id)
        .having(func.count() > 1)
    )
    rows = await session.execute(
        select(Copy, Game, Console)
        .join(Game, Game.id == Copy.game_id)
        .join(Console)
        .where(Copy.owner_id == owner_id, Game.id.in_(duplicate_ids))
        .order_by(Copy.created_at)
    )
    for copy, game, console in {row.Game.id: row for row in rows}.values():
        cover = paint_cover(game.id, game.title, console.id, console.name, PHOTO_SIDE)
        framed_cover = ImageOps.expand(cover, PHOTO_SIDE // 10, TABLE_COLOR)
        photo = ImageOps.pad(framed_cover, (PHOTO_SIDE, PHOTO_SIDE), color=TABLE_COLOR)
        copy.photo_urls = [write_image(storage, photo)]
        session.add(MediaFile(url=copy.photo_urls[0], owner_id=owner_id, created_at=now))


async def _take_past_snapshots(session: AsyncSession, now: datetime) -> None:
    """Take only the snapshots that the API serves: daily for a month, and Sundays before."""
    today = get_business_date(now)
    for day in (today - timedelta(days=age) for age in range(1, HISTORY_DAY_COUNT + 1)):
        if day >= today - DAILY_HISTORY or day.isoweekday() == 7:
            await take_snapshots(session, day)


async def load_demo_collections(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    async with context.sessions.begin() as session:
        rows = await session.execute(
            select(Game, PriceEstimate)
            .join(PriceEstimate)
            .where(Game.title != ACCEPTANCE_GAME_TITLE)
            .order_by(Game.console_id, Game.title, Game.region)
        )
        priced_games = [(game, estimate) for game, estimate in rows]
        for name in GAME_COUNTS:
            session.add_all(_build_collection(name, priced_games, now))
        await session.flush()
        await _add_duplicate_photos(session, context.gateways.storage, now)
        await _take_past_snapshots(session, now)
        await refresh_popularity(session)
