"""Turns a command's expected failures into one line that names the fix."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from pydantic import ValidationError
from sqlalchemy.exc import ArgumentError, OperationalError, ProgrammingError

from vitrine.core.errors import ApiError


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    try:
        yield
    except ApiError as error:
        sys.exit(f"Error: {error.detail}")
    except ValidationError as error:
        if not error.title.endswith("Settings"):
            raise
        problems = (
            f"{'.'.join(map(str, field['loc'])).upper()} ({field['msg']})"
            for field in error.errors()
        )
        sys.exit(f"Error: set in the environment or in .env: {', '.join(problems)}")
    except ArgumentError as error:
        sys.exit(f"Error: {error}. DATABASE_URL reads postgresql://user:password@host/database")
    except (OperationalError, psycopg.OperationalError) as error:
        reason = str(getattr(error, "orig", error)).splitlines()[0]
        sys.exit(f"Error: cannot use PostgreSQL; start it or correct DATABASE_URL ({reason})")
    except ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.UndefinedTable):
            raise
        sys.exit("Error: the database is not migrated; run `python -m vitrine migrate`")
