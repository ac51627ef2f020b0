"""Demo data of progress."""

from vitrine.context import ServerContext


async def load_demo_progress(context: ServerContext) -> None:
    pass
