"""Demo data of orders."""

from vitrine.context import ServerContext


async def load_demo_orders(context: ServerContext) -> None:
    pass
