"""Operator commands of valuation."""

import typer

app = typer.Typer(help="Manage reference prices.", no_args_is_help=True)
