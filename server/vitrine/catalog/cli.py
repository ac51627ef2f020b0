"""`python -m vitrine catalog import`: loads a source into the catalog."""

import asyncio
from collections.abc import Callable, Sequence
from enum import StrEnum
from pathlib import Path
from typing import Annotated

import typer
from rich import print as print_rich
from rich.progress import Progress
from rich.table import Table

from vitrine.catalog.release import ReleaseBatch
from vitrine.catalog.sources import generic_csv, libretro, madb, mame, playstation_titles
from vitrine.core.clock import SystemClock
from vitrine.core.database import open_database
from vitrine.core.settings import DatabaseSettings
from vitrine.flows.catalog_import import ImportSummary, import_catalog

app = typer.Typer(help="Manage the game catalog.", no_args_is_help=True)


class Source(StrEnum):
    LIBRETRO = "libretro"
    MAME = "mame"
    MADB = "madb"
    PLAYSTATION_TITLES = "playstation-titles"
    CSV = "csv"


READERS: dict[Source, Callable[[Path], list[ReleaseBatch]]] = {
    Source.LIBRETRO: libretro.list_batches,
    Source.MAME: mame.list_batches,
    Source.MADB: madb.list_batches,
    Source.PLAYSTATION_TITLES: playstation_titles.list_batches,
    Source.CSV: generic_csv.list_batches,
}


@app.command("import")
def import_source(source: Source, path: Annotated[Path, typer.Argument(exists=True)]) -> None:
    """Merge a source's files into the catalog. Import libretro first; repeating is safe."""
    summary = asyncio.run(_import_batches(DatabaseSettings(), READERS[source](path)))
    table = Table(show_header=False, box=None)
    for label, count in (
        ("Retail rows read", summary.row_count),
        ("Rows that match no game", summary.unmatched_count),
        ("Games added", summary.created_count),
        ("Games updated", summary.updated_count),
        ("Private games merged", summary.merged_private_count),
        ("Games in the catalog", summary.game_count),
        ("Games with a barcode", summary.barcoded_game_count),
    ):
        table.add_row(label, f"{count:>9,}")
    print_rich(table)


async def _import_batches(
    settings: DatabaseSettings, batches: Sequence[ReleaseBatch]
) -> ImportSummary:
    async with open_database(settings) as sessions:
        with Progress(transient=True) as progress:
            task_id = progress.add_task("Importing", total=len(batches) + 1)
            return await import_catalog(
                sessions,
                batches,
                SystemClock().get_now(),
                on_step=lambda name: progress.update(task_id, description=name, advance=1),
            )
