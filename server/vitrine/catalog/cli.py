"""Operator commands of catalog."""

import typer

app = typer.Typer(help="Manage the game catalog.", no_args_is_help=True)
