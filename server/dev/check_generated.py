"""Fails when `openapi.json` is stale or the migrations differ from the models."""

import sys
from pathlib import Path

from alembic import command

from dev.databases import create_temporary_database
from dev.export_openapi import build_openapi_text
from vitrine.core.commands import exit_on_expected_error
from vitrine.core.database import get_alembic_config
from vitrine.core.settings import DatabaseSettings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main() -> None:
    if OPENAPI_PATH.read_text(encoding="utf-8") != build_openapi_text():
        sys.exit("server/openapi.json is stale: run `npm run api:generate`")
    with create_temporary_database(DatabaseSettings().database_url) as database_url:
        command.check(get_alembic_config(database_url))


if __name__ == "__main__":
    with exit_on_expected_error():
        main()
