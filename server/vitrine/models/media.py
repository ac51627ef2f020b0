"""Images that users uploaded."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.models.base import Base


class MediaFile(Base):
    __tablename__ = "media_files"

    url: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
    # Set when the image must leave the media store; a job removes it, then this row.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
