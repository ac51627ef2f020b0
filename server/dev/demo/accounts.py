"""Demo data of accounts."""

from vitrine.context import ServerContext


async def load_demo_accounts(context: ServerContext) -> None:
    pass
