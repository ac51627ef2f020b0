"""Writes a collection as a CSV file that French Excel opens and that the import reads back."""

import asyncio
import csv
import io
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.collection.queries import is_in_collection
from vitrine.core.batches import fetch_rows
from vitrine.core.language import Language, LocalizedText
from vitrine.imports.formulas import escape_formula
from vitrine.models.catalog import Console, Game
from vitrine.models.collection import Copy, WearGrade
from vitrine.models.valuation import Condition, PriceEstimate
from vitrine.valuation.copy_value import build_catalog_value

_HEADERS = [
    LocalizedText(fr="Titre", en="Title"),
    LocalizedText(fr="Console", en="Console"),
    LocalizedText(fr="Région", en="Region"),
    LocalizedText(fr="Complétude", en="Completeness"),
    LocalizedText(fr="Cartouche ou disque", en="Cartridge or disc"),
    LocalizedText(fr="Boîte", en="Box"),
    LocalizedText(fr="Notice", en="Manual"),
    LocalizedText(fr="Usure", en="Wear"),
    LocalizedText(fr="Édition", en="Edition"),
    LocalizedText(fr="Prix d'achat (€)", en="Purchase price (€)"),
    LocalizedText(fr="Date d'achat", en="Purchase date"),
    LocalizedText(fr="Mon estimation (€)", en="My estimate (€)"),
    LocalizedText(fr="Cote Vitrine (€)", en="Vitrine price (€)"),
    LocalizedText(fr="Note", en="Note"),
    LocalizedText(fr="Identifiant Vitrine", en="Vitrine ID"),
]
_LABELS: dict[object, LocalizedText] = {
    True: LocalizedText(fr="Oui", en="Yes"),
    False: LocalizedText(fr="Non", en="No"),
    None: LocalizedText(fr="", en=""),
    Condition.LOOSE: LocalizedText(fr="Loose", en="Loose"),
    Condition.CIB: LocalizedText(fr="Complet", en="CIB"),
    Condition.NEW: LocalizedText(fr="Neuf", en="New"),
    WearGrade.MINT: LocalizedText(fr="Comme neuf", en="Mint"),
    WearGrade.VERY_GOOD: LocalizedText(fr="Très bon", en="Very good"),
    WearGrade.GOOD: LocalizedText(fr="Bon", en="Good"),
    WearGrade.FAIR: LocalizedText(fr="Correct", en="Fair"),
    WearGrade.POOR: LocalizedText(fr="Abîmé", en="Poor"),
}


async def export_collection(session: AsyncSession, owner_id: UUID, language: Language) -> bytes:
    copies = await fetch_rows(
        session,
        select(
            *(Copy.game_id, Copy.region, Copy.condition, Copy.wear_grade, Copy.edition, Copy.note),
            *(Copy.has_media, Copy.has_box, Copy.has_manual),
            *(Copy.purchase_price, Copy.purchase_date, Copy.own_estimate),
            Game.title,
            Console.name.label("console"),
            build_catalog_value(Copy).label("catalog_value"),
        )
        .join(Game, Game.id == Copy.game_id)
        .join(Console, Console.id == Game.console_id)
        .outerjoin(PriceEstimate, PriceEstimate.game_id == Copy.game_id)
        .where(is_in_collection(owner_id))
        .order_by(Console.name, Game.title_key, Copy.created_at, Copy.id),
    )
    return await asyncio.to_thread(_write_csv, copies, language)


def _write_csv(copies: Iterable[Row[*tuple[Any, ...]]], language: Language) -> bytes:
    """French Excel expects semicolons and decimal commas, and needs the BOM to read UTF-8."""
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow(header.get_text(language) for header in _HEADERS)
    writer.writerows(_format_copy(copy, language) for copy in copies)
    return output.getvalue().encode("utf-8-sig")


def _format_copy(copy: Row[*tuple[Any, ...]], language: Language) -> list[object]:
    labelled_values = (copy.condition, copy.has_media, copy.has_box, copy.has_manual)
    return [
        escape_formula(copy.title),
        copy.console,
        copy.region,
        *(_LABELS[value].get_text(language) for value in (*labelled_values, copy.wear_grade)),
        escape_formula(copy.edition or ""),
        _format_amount(copy.purchase_price),
        copy.purchase_date,
        _format_amount(copy.own_estimate),
        _format_amount(copy.catalog_value),
        escape_formula(copy.note),
        copy.game_id,
    ]


def _format_amount(cents: int | None) -> str:
    return "" if cents is None else f"{cents // 100},{cents % 100:02}"
