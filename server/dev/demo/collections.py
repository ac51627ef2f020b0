"""Demo data of collections."""

from vitrine.context import ServerContext


async def load_demo_collections(context: ServerContext) -> None:
    pass
