"""`python -m vitrine covers`: imports cover images and maintains the recognition index."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import MofNCompleteColumn, Progress

from vitrine.core.clock import SystemClock
from vitrine.core.database import open_database
from vitrine.core.settings import StorageSettings
from vitrine.gateways.storage import create_storage_gateway
from vitrine.scans.cover_import import CoverImporter, CoverImportSummary
from vitrine.scans.index_builder import ProgressCallback, update_index

app = typer.Typer(help="Manage cover images and the recognition index.", no_args_is_help=True)


@app.command("import")
def import_covers(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Import <console>/Named_Boxarts/<release name or serial>.jpg files. A rerun resumes."""
    settings = StorageSettings()
    summary = asyncio.run(_import_directory(settings, directory))
    if summary.file_count == 0:
        raise typer.BadParameter(f"{directory} holds no JPEG, PNG or WebP file")
    indexed_count = asyncio.run(_update_index(settings, rebuild=False))
    for path, reason in summary.rejections.items():
        typer.echo(f"Skipped {path.relative_to(directory.resolve())}: {reason}")
    typer.echo(
        f"{summary.imported_count:,} files imported, {summary.unchanged_count:,} already stored, "
        f"{len(summary.rejections):,} skipped. The index holds {indexed_count:,} reference images."
    )


@app.command("reindex")
def rebuild_index() -> None:
    """Retrain the index from the stored reference images."""
    indexed_count = asyncio.run(_update_index(StorageSettings(), rebuild=True))
    typer.echo(f"The index holds {indexed_count:,} reference images.")


async def _import_directory(settings: StorageSettings, directory: Path) -> CoverImportSummary:
    async with open_database(settings) as sessions:
        storage = create_storage_gateway(settings)
        importer = CoverImporter(sessions, storage, SystemClock().get_now())
        with _create_progress_bar() as progress:
            return await importer.import_directory(directory, _add_task(progress, "Importing"))


async def _update_index(settings: StorageSettings, *, rebuild: bool) -> int:
    async with open_database(settings) as sessions:
        storage = create_storage_gateway(settings)
        with _create_progress_bar() as progress:
            version = await update_index(
                sessions, storage, rebuild=rebuild, on_progress=_add_task(progress, "Indexing")
            )
    return version.reference_count if version else 0


def _create_progress_bar() -> Progress:
    return Progress(*Progress.get_default_columns(), MofNCompleteColumn(), transient=True)


def _add_task(progress: Progress, description: str) -> ProgressCallback:
    task_id = progress.add_task(description, total=None)
    return lambda done_count, total_count: progress.update(
        task_id, completed=done_count, total=total_count
    )
