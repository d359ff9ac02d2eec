from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tuvalle.accounts.content import ContentStatus
from tuvalle.schemas import STORABLE_TEXT, ApiModel, Page

MAX_TEXT_LENGTH = 2000


class ReviewInput(ApiModel):
    id: UUID = Field(description="Becomes the id of a new review. An existing one keeps its id.")
    stars: int = Field(ge=1, le=5, strict=True)
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH), STORABLE_TEXT
    ] = ""


class ReviewOutput(ApiModel):
    id: UUID
    author_uid: UUID
    author_name: str | None
    stars: int
    text: str
    status: ContentStatus
    created_at: datetime
    updated_at: datetime


class ReviewPage(Page[ReviewOutput]):
    star_counts: list[int] = Field(description="The number of reviews with 1, 2, 3, 4 and 5 stars.")
