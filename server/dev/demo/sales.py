"""Invented sales of the best-known games over the last 90 days, with their ratings."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import get_demo_user_id
from dev.demo.catalog import ACCEPTANCE_GAME_TITLE
from dev.demo.collections import FEATURED_TITLES
from dev.demo.market import FEATURED_PRICE_RATIOS
from vitrine.core.settings import ServerSettings
from vitrine.models.catalog import Game, Region
from vitrine.models.orders import Carrier, Order, OrderStatus, Rating
from vitrine.models.valuation import Condition, PriceEstimate
from vitrine.orders.terms import compute_processing_cost

GAME_COUNT = 45
SHIPPING_COST = 490
# Centred on 1, so that the median of the sales is the demo estimate.
PRICE_RATIOS = {Condition.CIB: [0.91, 0.96, 1, 1.03, 1.09], Condition.LOOSE: [0.93, 1, 1.08]}
# The other sales were made by accounts that have since been deleted.
RATED_SHARE = 0.3
TRADER_NAMES = ["lea", "hugo", "chloe", "yanis", "manon"]
COMMENTS = [
    "Emballage impeccable, jeu conforme aux photos. Merci !",
    "Envoi rapide et soigné, je recommande.",
    "Encore plus beau en vrai. Un plaisir d’échanger entre passionnés.",
    "Bien protégé, fonctionne parfaitement.",
    "Description honnête et réponses rapides.",
    None,
    None,
]
ADDRESS_LINES = {
    "camille": ("Camille Roussel", "18 rue Paul Bert", "69003", "Lyon"),
    "lea": ("Léa Marchand", "4 quai des Antilles", "44200", "Nantes"),
    "malik": ("Malik Benali", "27 rue de Gand", "59800", "Lille"),
    "hugo": ("Hugo Perrin", "9 rue du Taur", "31000", "Toulouse"),
    "chloe": ("Chloé Garnier", "52 cours Julien", "13006", "Marseille"),
    "yanis": ("Yanis Morel", "11 rue de Nemours", "35000", "Rennes"),
    "manon": ("Manon Lefèvre", "6 rue des Frères", "67000", "Strasbourg"),
}


def build_address(user_name: str) -> dict[str, str]:
    fields = zip(("name", "line1", "postcode", "city"), ADDRESS_LINES[user_name], strict=True)
    return dict(fields) | {"country": "FR"}


async def load_demo_sales(session: AsyncSession, settings: ServerSettings, now: datetime) -> None:
    random = Random("sales")
    is_featured = Game.title.in_([*FEATURED_TITLES, *FEATURED_PRICE_RATIOS])
    estimates = await session.scalars(
        select(PriceEstimate)
        .join(Game)
        .where(Game.region == Region.PAL, Game.title != ACCEPTANCE_GAME_TITLE)
        .order_by(is_featured.desc(), Game.popularity.desc(), Game.title, Game.console_id)
        .limit(GAME_COUNT)
    )
    orders = [
        _build_sale(random, settings, estimate, condition, ratio, now)
        for estimate in estimates
        for condition, ratios in PRICE_RATIOS.items()
        for ratio in ratios
    ]
    session.add_all(orders)
    await session.flush()
    for order in orders:
        if order.buyer_id:
            session.add_all(_build_ratings(random, order))


def _build_sale(
    random: Random,
    settings: ServerSettings,
    estimate: PriceEstimate,
    condition: Condition,
    price_ratio: float,
    now: datetime,
) -> Order:
    amount = round(getattr(estimate, condition) * price_ratio / 50) * 50
    completed_at = now - timedelta(days=random.uniform(1, 85))
    is_rated = random.random() < RATED_SHARE
    buyer_name, seller_name = random.sample(TRADER_NAMES, 2)
    return Order(
        id=uuid4(),
        buyer_id=get_demo_user_id(buyer_name) if is_rated else None,
        seller_id=get_demo_user_id(seller_name) if is_rated else None,
        game_id=estimate.game_id,
        condition=condition,
        has_box=condition == Condition.CIB,
        has_manual=condition == Condition.CIB,
        has_media=True,
        region=Region.PAL,
        amount=amount,
        shipping_cost=SHIPPING_COST,
        processing_cost=compute_processing_cost(settings, amount + SHIPPING_COST),
        address=build_address(buyer_name) if is_rated else None,
        carrier=Carrier.MONDIAL_RELAY,
        status=OrderStatus.COMPLETED,
        created_at=completed_at - timedelta(days=5),
        paid_at=completed_at - timedelta(days=5),
        shipped_at=completed_at - timedelta(days=3),
        completed_at=completed_at,
        copy_claimed_at=completed_at,
        updated_at=completed_at,
    )


def _build_ratings(random: Random, order: Order) -> list[Rating]:
    buyer_rating = Rating(
        order_id=order.id,
        rater_id=order.buyer_id,
        ratee_id=order.seller_id,
        stars=random.choices([5, 4], weights=(5, 1))[0],
        comment=random.choice(COMMENTS),
        created_at=order.updated_at,
    )
    seller_rating = Rating(
        order_id=order.id,
        rater_id=order.seller_id,
        ratee_id=order.buyer_id,
        stars=5,
        created_at=order.updated_at,
    )
    return [buyer_rating, seller_rating]
