from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AwareDatetime, Field, StringConstraints

from tuvalle.places.schemas import PlaceDetail
from tuvalle.routes.schemas import RouteSummary
from tuvalle.schemas import STORABLE_TEXT, ApiModel

MAX_NAME_LENGTH = 60


class ItemType(StrEnum):
    PLACE = "place"
    ROUTE = "route"


class ListUpdate(ApiModel):
    name: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
        STORABLE_TEXT,
    ]


class ListInput(ListUpdate):
    id: UUID = Field(default_factory=uuid4, description="A repeated id creates nothing new.")


class ListItemInput(ApiModel):
    added_at: AwareDatetime | None = Field(
        default=None, description="Restores a removed item to its position. The default is now."
    )


class ListSummary(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    updated_at: datetime = Field(description="Changes with the name and with the set of items.")


class ListItemOutput(ApiModel):
    item_type: ItemType
    item_id: str
    added_at: datetime
    record: PlaceDetail | RouteSummary


class ListDetail(ListSummary):
    items: list[ListItemOutput] = Field(description="The most recently added first.")
