"""Well-known games, with invented prices and a year of invented price history."""

import csv
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import count
from pathlib import Path
from random import Random
from typing import Any

from sqlalchemy import insert

from vitrine.catalog.gtin import GTIN_LENGTH, has_valid_check_digit
from vitrine.catalog.release import Release
from vitrine.catalog.store import store_releases
from vitrine.context import ServerContext
from vitrine.core.clock import get_business_date
from vitrine.models.catalog import Barcode, Region
from vitrine.models.valuation import Condition, PriceEstimate, PricePoint
from vitrine.valuation.history import refresh_market_changes

GAMES_PATH = Path(__file__).with_name("games.csv")

# The game of the acceptance checks: loose 20 €, complete 45 €, new 90 €. No demo user owns it.
ACCEPTANCE_GAME_TITLE = "Crash Bandicoot"
ACCEPTANCE_BARCODE = "1234567890123"
# One box code on two games, as happens with reissues.
SHARED_BARCODE = "2000000099996"
SHARED_BARCODE_TITLES = {"Gran Turismo", "Gran Turismo 2"}

RECENT_PRICE_DAYS = range(0, 36, 4)
OLDER_PRICE_DAYS = range(36, 380, 12)


@dataclass(frozen=True)
class DemoGame:
    release: Release
    prices: dict[Condition, int]


def read_demo_games() -> list[DemoGame]:
    with GAMES_PATH.open(encoding="utf-8", newline="") as file:
        return [_parse_game(index, row) for index, row in enumerate(csv.DictReader(file), start=1)]


def _parse_game(index: int, row: dict[str, str]) -> DemoGame:
    title, release_year, cib = row["title"], int(row["release_year"]), int(row["cib_euros"])
    barcode = ACCEPTANCE_BARCODE if title == ACCEPTANCE_GAME_TITLE else _build_store_barcode(index)
    sealed_factor = 1.3 if release_year >= 2017 else 2 if release_year >= 1996 else 4.5
    release = Release(
        title=title,
        console_id=row["console_id"],
        region=Region(row["region"]),
        release_year=release_year,
        # The title in the open catalog, where it differs, so that an import merges with this game.
        aliases=(row["alias"],) if row["alias"] else (),
        is_sold_in_france=row["region"] == Region.PAL,
        barcodes=(barcode.zfill(GTIN_LENGTH),),
    )
    euros = (int(row["loose_euros"]), cib, round(cib * sealed_factor))
    return DemoGame(release, dict(zip(Condition, (price * 100 for price in euros), strict=True)))


def _build_store_barcode(index: int) -> str:
    """Return an EAN-13 with prefix 2, which is reserved for in-store use."""
    codes = (f"2{index:011d}{check_digit}" for check_digit in count())
    return next(code for code in codes if has_valid_check_digit(code.zfill(GTIN_LENGTH)))


def _build_history(game: DemoGame, today: date) -> list[dict[str, Any]]:
    """Walk back from today's prices, mostly downwards."""
    random = Random(f"{game.release.title} {game.release.console_id} {game.release.region}")
    trend = random.uniform(-0.004, 0.011)
    day_offset = random.randint(1, 4)
    factor = 1.0
    points = []
    for days_ago in (*RECENT_PRICE_DAYS, *OLDER_PRICE_DAYS):
        prices = {
            name.value: round(price * factor / 50) * 50 for name, price in game.prices.items()
        }
        points.append({"date": today - timedelta(days=days_ago + day_offset), **prices})
        factor *= 1 - random.gauss(trend, 0.018)
    return points


async def load_demo_catalog(context: ServerContext) -> None:
    now = context.gateways.clock.get_now()
    today = get_business_date(now)
    games = read_demo_games()
    async with context.sessions.begin() as session:
        stored = await store_releases(session, [game.release for game in games], now)
        estimates, points = [], []
        for game_id, game in zip(stored.game_ids, games, strict=True):
            prices = {condition.value: price for condition, price in game.prices.items()}
            estimates.append({"game_id": game_id, "updated_at": now, **prices})
            points += [{"game_id": game_id, **point} for point in _build_history(game, today)]
            if game.release.title in SHARED_BARCODE_TITLES:
                session.add(Barcode(gtin=SHARED_BARCODE.zfill(GTIN_LENGTH), game_id=game_id))
        await session.execute(insert(PriceEstimate), estimates)
        # RETURNING makes SQLAlchemy send 1,000 rows per statement instead of one.
        await session.execute(insert(PricePoint).returning(PricePoint.date), points)
        await refresh_market_changes(session, now)
