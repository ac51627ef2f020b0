"""Demo data of scans."""

from vitrine.context import ServerContext


async def load_demo_scans(context: ServerContext) -> None:
    pass
