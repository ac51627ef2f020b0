"""Operator commands that grant and remove the moderator role. No API call can."""

import asyncio

import typer
from sqlalchemy import select

from vitrine.accounts.service import set_user_role
from vitrine.core.database import open_database
from vitrine.core.settings import DatabaseSettings
from vitrine.models.accounts import Role, User

app = typer.Typer(help="Manage moderators.", no_args_is_help=True)


@app.command("add")
def add_moderator(email: str) -> None:
    """Grant the moderator role to the account that uses EMAIL."""
    user = asyncio.run(_store_role(email, Role.MODERATOR))
    typer.echo(f"{user.display_name} <{user.email}> is a moderator.")
    if user.email_verified_at is None:
        typer.echo("Warning: the address is not verified; check who holds this account.", err=True)


@app.command("remove")
def remove_moderator(email: str) -> None:
    """Remove the moderator role from the account that uses EMAIL."""
    user = asyncio.run(_store_role(email, Role.USER))
    typer.echo(f"{user.display_name} <{user.email}> is not a moderator.")


@app.command("list")
def list_moderators() -> None:
    """Print the address of each moderator."""
    for email in asyncio.run(_fetch_moderator_emails()):
        typer.echo(email)


async def _store_role(email: str, role: Role) -> User:
    async with open_database(DatabaseSettings()) as sessions, sessions.begin() as session:
        return await set_user_role(session, email, role)


async def _fetch_moderator_emails() -> list[str]:
    async with open_database(DatabaseSettings()) as sessions, sessions() as session:
        return sorted(await session.scalars(select(User.email).filter_by(role=Role.MODERATOR)))
