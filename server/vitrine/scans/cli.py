"""Operator commands of scans."""

import typer

app = typer.Typer(help="Manage cover images and the recognition index.", no_args_is_help=True)
