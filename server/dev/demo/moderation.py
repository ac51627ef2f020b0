"""Demo data of moderation."""

from vitrine.context import ServerContext


async def load_demo_moderation(context: ServerContext) -> None:
    pass
