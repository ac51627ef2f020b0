"""Collects everything that is stored about one user, for them to download."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, LargeBinary, select
from sqlalchemy.ext.asyncio import AsyncSession

from vitrine.core.settings import ServerSettings
from vitrine.flows.profile import build_profile
from vitrine.models.accounts import User
from vitrine.models.base import Base
from vitrine.models.catalog import Game
from vitrine.orders.account_closure import export_user_orders

# A row belongs to the user whom one of these columns names, so a new table needs no entry here.
OWNER_COLUMN_NAMES = {
    "blocker_id",
    "creator_id",
    "owner_id",
    "reporter_id",
    "sender_id",
    "user_id",
}
OTHER_OWNER_COLUMNS = {"listings.seller_id", "moderation_decisions.subject_id"}
# Credentials and caches; and payout accounts, which the orders domain decrypts and exports.
WITHHELD_TABLES = {"cached_totals", "mail_tokens", "payout_accounts", "queued_mails"}
# Who moderated and who was reported is other people's data; the rest is bookkeeping.
WITHHELD_COLUMN_NAMES = {
    "change_id",
    "current_serial",
    "moderator_id",
    "previous_serial",
    "search_keys",
    "subject_id",
}


async def collect_personal_data(
    session: AsyncSession, settings: ServerSettings, user: User, now: datetime
) -> dict[str, Any]:
    data = {
        "exportedAt": now,
        "mediaBaseUrl": settings.public_url,
        "profile": await build_profile(session, user),
        "marketplace": await export_user_orders(session, settings, user.id, now),
    }
    for owner_column in _list_owner_columns():
        data[to_camel(owner_column.table.name)] = await _fetch_rows(session, owner_column, user.id)
    return data


def _list_owner_columns() -> list[Column[Any]]:
    return [
        column
        for table in Base.metadata.sorted_tables
        if table.name not in WITHHELD_TABLES
        for column in table.columns
        if column.name in OWNER_COLUMN_NAMES or str(column) in OTHER_OWNER_COLUMNS
    ]


async def _fetch_rows(
    session: AsyncSession, owner_column: Column[Any], user_id: UUID
) -> list[dict[str, Any]]:
    table = owner_column.table
    statement = select(
        *(
            column.label(to_camel(column.name))
            for column in table.columns
            if column.name not in WITHHELD_COLUMN_NAMES and not isinstance(column.type, LargeBinary)
        )
    ).where(owner_column == user_id)
    if "game_id" in table.columns:
        game_title = select(Game.title).where(Game.id == table.c.game_id)
        statement = statement.add_columns(game_title.label("gameTitle"))
    return [row._asdict() for row in await session.execute(statement)]
