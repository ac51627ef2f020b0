"""Demo data: invented prices, people and sales on well-known games."""

from dataclasses import replace

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.demo.accounts import load_demo_accounts
from dev.demo.catalog import load_demo_catalog
from dev.demo.collections import load_demo_collections
from dev.demo.market import load_demo_market
from dev.demo.moderation import load_demo_moderation
from dev.demo.orders import load_demo_orders
from dev.demo.progress import load_demo_progress
from dev.demo.scans import load_demo_scans
from vitrine.context import ServerContext
from vitrine.models.accounts import User

LOADERS = [
    load_demo_accounts,
    load_demo_catalog,
    load_demo_collections,
    load_demo_market,
    load_demo_orders,
    load_demo_progress,
    load_demo_moderation,
    load_demo_scans,
]


async def load_demo_data_once(context: ServerContext) -> None:
    """Load nothing into a database that already has an account.

    The loaders share one transaction, so that an interrupted load starts again from nothing.
    """
    async with context.sessions.begin() as session:
        if await session.scalar(select(exists().select_from(User))):
            return
        nested_sessions = async_sessionmaker(
            await session.connection(),
            expire_on_commit=False,
            join_transaction_mode="create_savepoint",
        )
        for load in LOADERS:
            await load(replace(context, sessions=nested_sessions))
