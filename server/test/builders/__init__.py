"""Builders insert rows directly and commit; keyword arguments override their defaults."""


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row
