"""`python -m vitrine prices import`: loads reference prices."""

import asyncio
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal, InvalidOperation
from pathlib import Path
from typing import Annotated

import typer

from vitrine.core.clock import SystemClock, get_business_date
from vitrine.core.database import open_database
from vitrine.core.settings import DatabaseSettings
from vitrine.valuation.price_file import PriceRow, read_price_file
from vitrine.valuation.reference_prices import (
    PriceImportReport,
    Reference,
    import_reference_prices,
)

MAX_SOURCE_LENGTH = 60
MAX_EXCHANGE_RATE = 1000

app = typer.Typer(help="Manage reference prices.", no_args_is_help=True)


def parse_exchange_rate(text: str) -> Decimal:
    try:
        if 0 < Decimal(text) <= MAX_EXCHANGE_RATE:
            return Decimal(text)
    except InvalidOperation:
        pass
    raise typer.BadParameter(f"{text!r} is not a positive rate such as 0.92")


@app.command("import")
def import_prices(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    source: Annotated[str, typer.Option(help="The publisher's name, which users see.")],
    date: Annotated[datetime, typer.Option(formats=["%Y-%m-%d"], help="The day of the prices.")],
    exchange_rate: Annotated[
        Decimal,
        typer.Option(
            parser=parse_exchange_rate,
            metavar="RATE",
            help="Euros per unit of the file's currency: 1 for a file in euros.",
        ),
    ],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report and store nothing.")] = False,
) -> None:
    """Load a CSV file of prices that you have a licence for. Marketplace prices stay."""
    now = SystemClock().get_now()
    reference = Reference(source.strip(), date.date())
    if not 0 < len(reference.name) <= MAX_SOURCE_LENGTH:
        raise typer.BadParameter(f"--source needs 1 to {MAX_SOURCE_LENGTH} characters")
    if reference.date > get_business_date(now):
        raise typer.BadParameter(f"--date {reference.date} is in the future")

    rows = read_price_file(path, exchange_rate)
    report = asyncio.run(_import_rows(DatabaseSettings(), rows, reference, now, dry_run))
    for row, reason in report.unmatched_rows:
        typer.echo(f"Line {row.line_number} ({row.title or row.gtin!r}): {reason}")
    typer.echo(
        f"{len(rows):,} rows read, {len(report.unmatched_rows):,} unmatched; "
        f"{len(report.rows_by_game):,} games matched, {report.updated_count:,} "
        f"{'would be updated' if dry_run else 'updated'}."
    )


async def _import_rows(
    settings: DatabaseSettings,
    rows: Sequence[PriceRow],
    reference: Reference,
    now: datetime,
    dry_run: bool,
) -> PriceImportReport:
    async with open_database(settings) as sessions, sessions() as session:
        report = await import_reference_prices(session, rows, reference, now)
        if not dry_run:
            await session.commit()
        return report
