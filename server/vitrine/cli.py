"""Operator commands: `python -m vitrine --help`."""

import asyncio
import signal
from typing import Annotated

import typer
import uvicorn

from vitrine.catalog import cli as catalog
from vitrine.catalog.store import store_consoles
from vitrine.context import open_context
from vitrine.core.commands import exit_on_expected_error
from vitrine.core.database import migrate_database, open_database
from vitrine.core.logs import configure_logging
from vitrine.core.settings import DatabaseSettings, ServerSettings
from vitrine.gateways import create_gateways
from vitrine.moderation import cli as moderation
from vitrine.orders import cli as orders
from vitrine.scans import cli as scans
from vitrine.scheduler import run_scheduler
from vitrine.valuation import cli as valuation

GRACEFUL_SHUTDOWN_SECONDS = 20
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(catalog.app, name="catalog")
app.add_typer(scans.app, name="covers")
app.add_typer(valuation.app, name="prices")
app.add_typer(moderation.app, name="moderators")
app.add_typer(orders.app, name="transfers")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
    trusted_proxy: Annotated[
        list[str] | None,
        typer.Option(help="Address or network of a proxy whose X-Forwarded-For header is trusted."),
    ] = None,
) -> None:
    """Serve the API."""
    ServerSettings()  # Refuses bad settings here, once, before any process starts.
    uvicorn.run(
        "vitrine.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        proxy_headers=bool(trusted_proxy),
        forwarded_allow_ips=trusted_proxy,
        access_log=False,
        log_config=None,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
    )


@app.command("worker")
def run_worker() -> None:
    """Run the scheduled jobs until SIGTERM or SIGINT."""
    configure_logging()
    asyncio.run(_run_jobs_until_stopped(ServerSettings()))


async def _run_jobs_until_stopped(settings: ServerSettings) -> None:
    stop_requested = asyncio.Event()
    for stop_signal in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(stop_signal, stop_requested.set)
    async with open_context(settings, create_gateways(settings)) as context, run_scheduler(context):
        await stop_requested.wait()


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database to the current schema."""
    settings = DatabaseSettings()
    migrate_database(settings.database_url)
    asyncio.run(_update_consoles(settings))
    typer.echo("The database is up to date.")


async def _update_consoles(settings: DatabaseSettings) -> None:
    async with open_database(settings) as sessions, sessions.begin() as session:
        await store_consoles(session)


def main() -> None:
    with exit_on_expected_error():
        app(prog_name="python -m vitrine")
