"""Databases for tests and benchmarks, on the PostgreSQL server of DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from vitrine.core.database import get_engine_url, migrate_database


def _open_connection(server_url: str) -> Connection:
    return create_engine(
        get_engine_url(server_url), isolation_level="AUTOCOMMIT", poolclass=NullPool
    ).connect()


def _build_database_url(server_url: str, name: str) -> str:
    return make_url(server_url).set(database=name).render_as_string(hide_password=False)


def find_database(server_url: str, name: str) -> str | None:
    """Return the URL of the database `name`, or None when it does not exist."""
    with _open_connection(server_url) as connection:
        names = connection.scalars(text("SELECT datname FROM pg_database")).all()
    return _build_database_url(server_url, name) if name in names else None


def create_database(server_url: str, name: str) -> str:
    """Return the URL of a new, empty database."""
    with _open_connection(server_url) as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    return _build_database_url(server_url, name)


def drop_database(server_url: str, name: str) -> None:
    with _open_connection(server_url) as connection:
        connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


@contextmanager
def create_temporary_database(server_url: str, revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new database migrated to `revision`, and drop it afterwards."""
    name = f"vitrine_temporary_{token_hex(6)}"
    database_url = create_database(server_url, name)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        drop_database(server_url, name)
