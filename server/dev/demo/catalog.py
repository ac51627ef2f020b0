"""Demo data of catalog."""

from vitrine.context import ServerContext


async def load_demo_catalog(context: ServerContext) -> None:
    pass
