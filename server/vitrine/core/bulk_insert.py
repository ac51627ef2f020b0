"""An INSERT of many rows whose text does not grow with their number."""

from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import column, func, literal, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.orm import DeclarativeBase


def build_bulk_insert(model: type[DeclarativeBase], rows: Sequence[dict[str, Any]]) -> Insert:
    """Send `rows` as one JSON parameter, which is several times faster than binding each value.

    `rows` is not empty and every row has the same keys. Only server-side defaults apply.
    """
    names = list(rows[0])
    records = (
        func.json_to_recordset(literal(to_json(rows).decode()).cast(JSON))
        .table_valued(*(column(name, model.__table__.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(names, select(records), include_defaults=False)
