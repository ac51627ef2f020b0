"""The value of a copy, as SQL expressions.

The statement selects from `Copy` and outer-joins `PriceEstimate` on the game id.
`COPY_HAS_LOW_CONFIDENCE` also needs `Game`.
"""

from sqlalchemy import (
    ColumnElement,
    Integer,
    SQLColumnExpression,
    and_,
    case,
    cast,
    false,
    func,
    null,
    or_,
)

from vitrine.models.catalog import Game
from vitrine.models.collection import Copy, ItemDescription
from vitrine.models.valuation import (
    MIN_SAMPLE_COUNT,
    WITHOUT_MANUAL_RATIO,
    Condition,
    ConditionPrices,
    PriceEstimate,
)

NullableInteger = SQLColumnExpression[int] | SQLColumnExpression[int | None]


def _choose_by_parts(
    item: type[ItemDescription],
    *,
    loose: NullableInteger,
    cib: NullableInteger,
    new: NullableInteger,
    cib_without_manual: NullableInteger,
) -> ColumnElement[int | None]:
    return case(
        (item.condition == Condition.NEW, new),
        (~item.has_media, null()),
        (or_(item.condition == Condition.LOOSE, ~item.has_box), loose),
        (~item.has_manual, cib_without_manual),
        else_=cib,
    )


def build_catalog_value(
    item: type[ItemDescription], prices: type[ConditionPrices] = PriceEstimate
) -> ColumnElement[int | None]:
    """Return the catalog price of `item` (`Copy`, `Listing` or `Order`) for its parts."""
    return _choose_by_parts(
        item,
        loose=prices.loose,
        cib=prices.cib,
        new=prices.new,
        cib_without_manual=prices.cib_without_manual,
    )


def _build_uses_own_estimate(prices: type[ConditionPrices]) -> ColumnElement[bool]:
    has_no_price = build_catalog_value(Copy, prices).is_(None)
    return and_(Copy.own_estimate.is_not(None), or_(Copy.edition.is_not(None), has_no_price))


def build_copy_value(prices: type[ConditionPrices]) -> ColumnElement[int | None]:
    """Return the value of a copy at `prices`; null when its owner has no estimate either."""
    return case(
        (_build_uses_own_estimate(prices), Copy.own_estimate),
        else_=build_catalog_value(Copy, prices),
    )


COPY_VALUE = build_copy_value(PriceEstimate)
COPY_USES_OWN_ESTIMATE = _build_uses_own_estimate(PriceEstimate)

_USES_CATALOG_VALUE = and_(~COPY_USES_OWN_ESTIMATE, build_catalog_value(Copy).is_not(None))

_PREVIOUS_LOOSE = PriceEstimate.loose - PriceEstimate.loose_market_change
_PREVIOUS_CIB = PriceEstimate.cib - PriceEstimate.cib_market_change
_PREVIOUS_WITHOUT_MANUAL = cast(
    _PREVIOUS_LOOSE + (_PREVIOUS_CIB - _PREVIOUS_LOOSE) * WITHOUT_MANUAL_RATIO, Integer
)

_MARKET_CHANGE = _choose_by_parts(
    Copy,
    loose=PriceEstimate.loose_market_change,
    cib=PriceEstimate.cib_market_change,
    new=PriceEstimate.new_market_change,
    cib_without_manual=PriceEstimate.cib_without_manual - _PREVIOUS_WITHOUT_MANUAL,
)

# Cents of market movement over the last 30 days, however long the copy has been owned.
COPY_MARKET_CHANGE: ColumnElement[int] = case((_USES_CATALOG_VALUE, _MARKET_CHANGE), else_=0)

_SAMPLE_COUNT = _choose_by_parts(
    Copy,
    loose=PriceEstimate.loose_sample_count,
    cib=PriceEstimate.cib_sample_count,
    new=PriceEstimate.new_sample_count,
    cib_without_manual=func.least(PriceEstimate.loose_sample_count, PriceEstimate.cib_sample_count),
)

COPY_HAS_LOW_CONFIDENCE = and_(
    _USES_CATALOG_VALUE,
    or_(_SAMPLE_COUNT < MIN_SAMPLE_COUNT, func.coalesce(Copy.region != Game.region, false())),
)
