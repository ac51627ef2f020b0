"""Demo listings, with photos made from the generated cover art, and Camille's threads."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import get_demo_user_id
from dev.demo.catalog import ACCEPTANCE_GAME_TITLE
from dev.demo.threads import load_demo_threads
from vitrine.catalog.cover_art.painter import paint_cover
from vitrine.context import ServerContext
from vitrine.gateways.storage import StorageGateway
from vitrine.listings.lifecycle import build_listing
from vitrine.media.service import write_image
from vitrine.models.catalog import Console, Game, Region
from vitrine.models.collection import Copy, WearGrade
from vitrine.models.listings import Listing
from vitrine.models.media import MediaFile
from vitrine.models.valuation import Condition, PriceEstimate

LISTING_COUNT = 42
PHOTO_SIDE = 560
SELLER_NAMES = ["lea", "hugo", "chloe", "yanis", "manon"]
CAMILLE_TITLE = "Tekken 3"

# The newest listings, with their price as a share of the estimate. They have three photos.
FEATURED_PRICE_RATIOS = {
    "Final Fantasy VII": 0.88,
    "The Legend of Zelda: Majora's Mask": 0.98,
    "Ico": 1.0,
    "Shenmue": 1.04,
    "Super Metroid": 0.93,
    CAMILLE_TITLE: 0.95,
}
DESCRIPTIONS = {
    Condition.LOOSE: [
        "Testé ce week-end, démarre du premier coup. Étiquette propre.",
        "Le jeu seul, nettoyé et testé. Quelques traces d’usage, rien de gênant.",
        "Doublon trouvé dans un lot. Original, fonctionne parfaitement.",
    ],
    Condition.CIB: [
        "Doublon de ma collection, conservé à l’abri de la lumière. Envoi soigné sous 48 h.",
        "Acheté à sa sortie, un seul propriétaire. Un coin légèrement marqué, visible en photo.",
        "Très bel exemplaire, version française. Expédié dans un carton avec papier bulle.",
        "Je recentre ma collection, celui-ci part à regret. D’autres photos sur demande.",
    ],
    Condition.NEW: ["Jamais ouvert, blister d’origine intact. Livré dans une boîte de protection."],
}

PricedGame = tuple[Game, Console, PriceEstimate]


async def load_demo_market(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    random = Random("market")
    async with context.sessions.begin() as session:
        listings_by_title: dict[str, Listing] = {}
        for index, priced_game in enumerate(await _choose_games(session, random)):
            created_at = now - timedelta(minutes=20 + 12 * index**2)
            listing = await _add_listing(session, random, priced_game, index, created_at)
            _add_photos(session, context.gateways.storage, listing, priced_game)
            listings_by_title.setdefault(priced_game[0].title, listing)
        await session.flush()
        await load_demo_threads(session, listings_by_title, now)


async def _choose_games(session: AsyncSession, random: Random) -> list[PricedGame]:
    result = await session.execute(
        select(Game, Console, PriceEstimate)
        .join(Console)
        .join(PriceEstimate)
        .where(Game.title != ACCEPTANCE_GAME_TITLE)
        .order_by(Game.console_id, Game.title, Game.region)
    )
    games = [(game, console, estimate) for game, console, estimate in result]
    pal_games = {row[0].title: row for row in games if row[0].region == Region.PAL}
    featured = [pal_games[title] for title in FEATURED_PRICE_RATIOS]
    # Two featured games are also listed loose, so that their page has offers to compare.
    repeated = [pal_games["Super Metroid"], pal_games["Final Fantasy VII"]]
    others = [row for row in games if row[0].title not in FEATURED_PRICE_RATIOS]
    other_count = LISTING_COUNT - len(featured) - len(repeated)
    return [*featured, *random.sample(others, other_count), *repeated]


async def _add_listing(
    session: AsyncSession, random: Random, priced_game: PricedGame, index: int, created_at: datetime
) -> Listing:
    game, _, estimate = priced_game
    next_seller_name = SELLER_NAMES[index % len(SELLER_NAMES)]
    seller_name = "camille" if game.title == CAMILLE_TITLE else next_seller_name
    if index < len(FEATURED_PRICE_RATIOS):
        condition, price_ratio = Condition.CIB, FEATURED_PRICE_RATIOS[game.title]
    elif game.title in FEATURED_PRICE_RATIOS:
        condition, price_ratio = Condition.LOOSE, 0.93
    else:
        condition = random.choices(list(Condition), weights=(40, 52, 8))[0]
        price_ratio = random.uniform(0.82, 1.15)
    copy = _build_copy(random, get_demo_user_id(seller_name), game, condition, created_at)
    session.add(copy)
    await session.flush()
    listing = build_listing(copy, game, created_at)
    listing.price = max(round(getattr(estimate, condition) * price_ratio / 100), 1) * 100
    listing.shipping_cost = random.choice([0, 390, 490, 490, 650])
    listing.description = random.choice(DESCRIPTIONS[condition])
    session.add(listing)
    return listing


def _build_copy(
    random: Random, owner_id: UUID, game: Game, condition: Condition, listed_at: datetime
) -> Copy:
    wear_grades = [WearGrade.VERY_GOOD, WearGrade.VERY_GOOD, WearGrade.GOOD, WearGrade.MINT]
    return Copy(
        id=uuid4(),
        owner_id=owner_id,
        game_id=game.id,
        condition=condition,
        has_box=condition != Condition.LOOSE,
        has_manual=condition != Condition.LOOSE,
        has_media=True,
        region=game.region,
        wear_grade=None if condition == Condition.NEW else random.choice(wear_grades),
        listed=True,
        created_at=listed_at - timedelta(days=120),
    )


def _add_photos(
    session: AsyncSession, storage: StorageGateway, listing: Listing, priced_game: PricedGame
) -> None:
    game, console, _ = priced_game
    cover = paint_cover(game.id, game.title, console.id, console.name, PHOTO_SIDE)
    photos = [cover]
    if game.title in FEATURED_PRICE_RATIOS:
        corner = cover.crop((0, cover.height // 3, cover.width * 2 // 3, cover.height))
        tilted = cover.rotate(6, Image.Resampling.BILINEAR, expand=True, fillcolor="#c9a27a")
        photos += [tilted, corner]
    listing.photo_urls = [write_image(storage, photo) for photo in photos]
    session.add_all(
        MediaFile(url=url, owner_id=listing.seller_id, created_at=listing.created_at)
        for url in listing.photo_urls
    )
