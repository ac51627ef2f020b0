"""Operator commands of moderation."""

import typer

app = typer.Typer(help="Manage moderators.", no_args_is_help=True)
