"""Temporary databases on the PostgreSQL server of DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

from sqlalchemy import NullPool, create_engine, make_url, text

from vitrine.core.database import get_engine_url, migrate_database


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    name = f"vitrine_temporary_{token_hex(6)}"
    engine = create_engine(
        get_engine_url(server_url), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
    try:
        database_url = make_url(server_url).set(database=name).render_as_string(hide_password=False)
        migrate_database(database_url)
        yield database_url
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
