"""SQL expressions that several domains need."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import ColumnElement, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import QueryableAttribute

SqlColumn = QueryableAttribute[Any] | ColumnElement[Any]


def match_any(column: SqlColumn, values: Iterable[object]) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter: the statement is the same for any number of values."""
    return column == any_(literal(list(values), ARRAY(column.type)))
