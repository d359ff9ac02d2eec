from datetime import datetime
from uuid import UUID

from tuvalle.schemas import ApiModel


class PhotoOutput(ApiModel):
    id: UUID
    author_uid: UUID
    author_name: str | None
    url: str
    thumbnail_url: str
    width: int
    height: int
    created_at: datetime
