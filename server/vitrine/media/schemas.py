"""Bodies of the media routes."""

from vitrine.core.schemas import ApiModel


class MediaResponse(ApiModel):
    url: str
    thumbnail_url: str
