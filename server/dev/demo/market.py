"""Demo data of market."""

from vitrine.context import ServerContext


async def load_demo_market(context: ServerContext) -> None:
    pass
