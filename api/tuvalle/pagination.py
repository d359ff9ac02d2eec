"""The `limit` and `cursor` parameters of list endpoints."""

from typing import Annotated

from pydantic import Field, WithJsonSchema

from tuvalle.schemas import ApiModel

MAX_PAGE_SIZE = 200
MAX_OFFSET = 1_000_000


class PageQuery(ApiModel):
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)
    # The cursor is a row offset. It is a string in the API so that its form can change.
    cursor: Annotated[int, Field(ge=0, le=MAX_OFFSET), WithJsonSchema({"type": "string"})] = 0

    def get_next_cursor(self, total_count: int) -> str | None:
        next_offset = self.cursor + self.limit
        return str(next_offset) if next_offset < total_count else None
