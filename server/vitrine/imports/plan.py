"""Works out what confirming would do with each row, given the options and what the user has."""

from collections.abc import Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from vitrine.collection.schemas import MAX_AMOUNT
from vitrine.imports.entry import Entry, SkipReason
from vitrine.imports.reading.amounts import round_half_up
from vitrine.imports.reading.conditions import CONTENTS_BY_CONDITION
from vitrine.imports.schemas import ImportGame, ImportOptions, ImportRowResponse, RowStatus
from vitrine.models.catalog import Region
from vitrine.models.imports import RowDecision
from vitrine.models.valuation import Condition
from vitrine.wishlist.service import MAX_WISHLIST_SIZE


@dataclass(frozen=True)
class StoredRow:
    index: int
    entry: Entry
    decision: RowDecision | None
    game_id: UUID | None
    candidate_ids: Sequence[UUID]

    def list_game_ids(self) -> list[UUID]:
        return [self.game_id, *self.candidate_ids] if self.game_id else list(self.candidate_ids)

    def get_stated_region(self, options: ImportOptions) -> Region | None:
        is_replaced = self.entry.is_region_doubtful and options.replaces_doubtful_regions
        return None if is_replaced else self.entry.region


class CopyTraits(NamedTuple):
    """What tells whether a row is a copy that the user already has."""

    work_id: UUID
    has_media: bool
    region: Region
    condition: Condition
    edition: str | None


@dataclass(frozen=True)
class Holdings:
    copies: Sequence[CopyTraits]
    wished_work_ids: Sequence[UUID]


def plan_rows(
    stored_rows: Sequence[StoredRow],
    games: Mapping[UUID, ImportGame],
    options: ImportOptions,
    holdings: Holdings,
) -> list[ImportRowResponse]:
    """`games` holds the rows' games and their other releases, the most popular first."""
    releases = {(game.work_id, game.region): game for game in reversed(list(games.values()))}
    rows = [_plan_row(stored_row, games, releases, options) for stored_row in stored_rows]
    if options.skips_owned:
        uncertain_indexes = {
            row.index for row in stored_rows if not row.entry.region or row.entry.is_region_doubtful
        }
        _skip_owned_rows(rows, holdings.copies, uncertain_indexes)
    _skip_surplus_wishes(rows, holdings.wished_work_ids)
    return rows


def _plan_row(
    stored_row: StoredRow,
    games: Mapping[UUID, ImportGame],
    releases: Mapping[tuple[UUID, Region | None], ImportGame],
    options: ImportOptions,
) -> ImportRowResponse:
    entry, decision = stored_row.entry, stored_row.decision
    stated_region = stored_row.get_stated_region(options)
    region = stated_region or options.default_region

    def find_release(game_id: UUID) -> ImportGame:
        game = games[game_id]
        return game if game.region == region else releases.get((game.work_id, region), game)

    game_id = stored_row.game_id
    game = find_release(game_id) if game_id and game_id in games else None
    candidates = [find_release(id_) for id_ in stored_row.candidate_ids if id_ in games]
    reason = SkipReason.USER_CHOICE if decision == RowDecision.SKIP else entry.skip_reason
    if reason:
        status = RowStatus.SKIPPED
    elif game:
        status = RowStatus.MATCHED
    else:
        status = RowStatus.AMBIGUOUS if candidates and not decision else RowStatus.UNMATCHED
    is_kept = decision == RowDecision.PRIVATE or options.keeps_unmatched
    contents = entry.contents or CONTENTS_BY_CONDITION[options.default_condition]
    planned_values = {
        "index": stored_row.index,
        "status": status,
        "reason": reason,
        "decision": decision,
        "game": game,
        "candidates": candidates,
        "is_private": status == RowStatus.UNMATCHED and is_kept and entry.console_id is not None,
        # The default region gives way for a game that was never released there.
        "region": stated_region or (game.region if game else None) or region,
        "purchase_price": _convert_amount(entry.purchase_price, options.exchange_rate),
        "own_estimate": _convert_amount(entry.own_estimate, options.exchange_rate),
    }
    return ImportRowResponse.model_validate(vars(entry) | vars(contents) | planned_values)


def _convert_amount(amount: int | None, exchange_rate: float | None) -> int | None:
    if amount is None or exchange_rate is None:
        return amount
    return min(round_half_up(amount * Decimal(str(exchange_rate))), MAX_AMOUNT)


def _skip_row(row: ImportRowResponse, reason: SkipReason) -> None:
    row.status, row.reason, row.is_private = RowStatus.SKIPPED, reason, False


def _skip_owned_rows(
    rows: Sequence[ImportRowResponse], copies: Sequence[CopyTraits], uncertain_indexes: set[int]
) -> None:
    """Let each owned copy stand for one unit of the file: an identical one if there is one."""
    row_traits = [
        (row, CopyTraits(row.game.work_id, row.has_media, row.region, row.condition, row.edition))
        for row in rows
        if row.game and row.status == RowStatus.MATCHED and not row.is_wish
    ]
    uncertain_traits = [pair for pair in row_traits if pair[0].index in uncertain_indexes]
    copies = _pair_copies(row_traits, copies, lambda copy: copy)
    copies = _pair_copies(row_traits, copies, lambda c: (c.work_id, c.has_media, c.region))
    _pair_copies(uncertain_traits, copies, lambda copy: (copy.work_id, copy.has_media))
    for row, _ in row_traits:
        if row.quantity == 0:
            _skip_row(row, SkipReason.ALREADY_OWNED)


def _pair_copies(
    row_traits: Sequence[tuple[ImportRowResponse, CopyTraits]],
    copies: Sequence[CopyTraits],
    get_key: Callable[[CopyTraits], Hashable],
) -> list[CopyTraits]:
    """Lower each row's quantity by the copies that have its key, and return the other copies."""
    copies_by_key: dict[Hashable, list[CopyTraits]] = {}
    for copy in copies:
        copies_by_key.setdefault(get_key(copy), []).append(copy)
    for row, traits in row_traits:
        equal_copies = copies_by_key.get(get_key(traits), [])
        while row.quantity and equal_copies:
            equal_copies.pop()
            row.quantity -= 1
    return [copy for equal_copies in copies_by_key.values() for copy in equal_copies]


def _skip_surplus_wishes(rows: Sequence[ImportRowResponse], work_ids: Sequence[UUID]) -> None:
    wished_keys: set[Hashable] = set(work_ids)
    wish_count = len(work_ids)
    for row in rows:
        if not (row.is_wish and row.is_imported()):
            continue
        key = row.game.work_id if row.game else (row.console_id, row.game_title)
        if key in wished_keys:
            _skip_row(row, SkipReason.ALREADY_WISHED)
        elif wish_count >= MAX_WISHLIST_SIZE:
            _skip_row(row, SkipReason.WISHLIST_FULL)
        else:
            wished_keys.add(key)
            wish_count += 1
