"""Base class and shared shapes of request and response bodies."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """A JSON body: camelCase on the wire, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
        # A length constraint also makes pydantic reject lone surrogates, which UTF-8 cannot encode.
        str_max_length=100_000,
    )


class ErrorResponse(ApiModel):
    code: str
    detail: str


class ItemList(ApiModel, Generic[ItemT]):
    """A list that is short by construction and needs no paging."""

    items: list[ItemT]


class CursorPage(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
