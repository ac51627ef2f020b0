"""Development commands: `python -m dev serve`."""

import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.settings import DevSettings
from vitrine.core.commands import exit_on_expected_error
from vitrine.core.database import migrate_database

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.callback()
def describe_commands() -> None:
    """Run the server with stand-ins and demo data."""


@app.command("serve")
def serve_dev_api(
    port: int = 8000,
    temporary_database: Annotated[
        bool, typer.Option(help="Use a new database and media directory, and delete both on exit.")
    ] = False,
) -> None:
    """Migrate, load the demo data once, then serve the API and run the scheduled jobs."""
    settings = DevSettings(public_url=f"http://localhost:{port}")
    # uvicorn raises SIGTERM again once it has stopped; exiting normally lets the cleanup run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        if temporary_database:
            settings.database_url = stack.enter_context(
                create_temporary_database(settings.database_url)
            )
            settings.media_directory = Path(stack.enter_context(TemporaryDirectory()))
            settings.indexes_all_demo_covers = False
        else:
            migrate_database(settings.database_url)
        # A phone on the same network must reach the API; tests need loopback only.
        host = "127.0.0.1" if temporary_database else "0.0.0.0"
        uvicorn.run(create_dev_app(settings), host=host, port=port, access_log=False)


if __name__ == "__main__":
    with exit_on_expected_error():
        app()
