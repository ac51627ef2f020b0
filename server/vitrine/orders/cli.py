"""Operator commands for the refunds and payouts that do not finish by themselves."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.clock import SystemClock
from vitrine.core.database import open_database
from vitrine.core.language import localize_euros
from vitrine.core.settings import DatabaseSettings
from vitrine.models.payments import Transfer
from vitrine.orders import transfer_recovery

app = typer.Typer(help="Inspect and finish refunds and payouts.", no_args_is_help=True)


@app.command("list")
def list_transfers() -> None:
    """Print the refunds and payouts that wait for the gateway, oldest first."""
    for transfer in asyncio.run(_fetch_waiting_transfers()):
        typer.echo(_describe_transfer(transfer))


@app.command("fail")
def fail_attempt(payment_ref: str) -> None:
    """Give up the submitted attempt for PAYMENT_REF, so that a new one starts."""
    typer.confirm("Have you checked with the provider that this attempt cannot pay?", abort=True)
    transfer = asyncio.run(_change_transfer(transfer_recovery.fail_transfer_attempt, payment_ref))
    typer.echo(_describe_transfer(transfer))


@app.command("settle")
def settle_transfer(payment_ref: str) -> None:
    """Record the queued transfer of PAYMENT_REF as sent, before you send it by other means."""
    typer.confirm("Its recipient will be told that the money was sent. Continue?", abort=True)
    transfer = asyncio.run(_change_transfer(transfer_recovery.settle_transfer, payment_ref))
    typer.echo(_describe_transfer(transfer))


def _describe_transfer(transfer: Transfer) -> str:
    return (
        f"{transfer.payment_ref}  {transfer.created_at:%Y-%m-%d}  {transfer.kind}  "
        f"{localize_euros(transfer.amount).en}  {transfer.status}  "
        f"failures={transfer.failure_count}  key={transfer.idempotency_key}  "
        f"order={transfer.order_id}"
    )


async def _fetch_waiting_transfers() -> list[Transfer]:
    async with open_database(DatabaseSettings()) as sessions, sessions() as session:
        return await transfer_recovery.list_waiting_transfers(session)


async def _change_transfer(
    apply_change: Callable[[AsyncSession, str, datetime], Awaitable[Transfer]], payment_ref: str
) -> Transfer:
    async with open_database(DatabaseSettings()) as sessions, sessions.begin() as session:
        return await apply_change(session, payment_ref, SystemClock().get_now())
