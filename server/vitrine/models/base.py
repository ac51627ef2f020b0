"""The declarative base and the column types that tables share."""

from datetime import datetime
from enum import Enum as PythonEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

MEDIA_COLUMN_FLAG = "holds_media_urls"

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]

# An uploaded image is deleted once no column of these two types refers to it.
MediaUrl = Annotated[str, mapped_column(info={MEDIA_COLUMN_FLAG: True})]
MediaUrls = Annotated[
    list[str], mapped_column(ARRAY(Text), server_default="{}", info={MEDIA_COLUMN_FLAG: True})
]


def get_enum_values(enum_class: type[PythonEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_index",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
            dict[str, Any]: JSONB,
            PythonEnum: Enum(
                PythonEnum, native_enum=False, length=40, values_callable=get_enum_values
            ),
        },
    )
