"""Engine, sessions and migrations of the PostgreSQL database."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from vitrine.core.settings import DatabaseSettings

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 12
# The default random_page_cost suits rotating disks: with it, valuing a large collection scans the
# whole catalog. JIT and parallel workers take longer to start than a request's statements run.
SESSION_OPTIONS = (
    "-c timezone=UTC -c random_page_cost=1.1 -c jit=off -c max_parallel_workers_per_gather=0"
)


def get_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[SessionFactory]:
    engine = create_async_engine(
        get_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Statement parameters hold personal data and would otherwise reach the logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": SESSION_OPTIONS,
        },
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


def get_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "vitrine:migrations")
    return config


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(get_alembic_config(database_url), revision)
