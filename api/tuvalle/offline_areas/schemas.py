from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    StringConstraints,
    model_validator,
)

from tuvalle.coordinates import (
    BoundingBox,
    RequiredBoundingBoxParameter,
    require_valid_bounding_box,
)
from tuvalle.markers.schemas import ParkOutline
from tuvalle.offline_areas.models import DownloadStatus
from tuvalle.places.schemas import PlaceDetail
from tuvalle.routes.schemas import RouteDetail
from tuvalle.schemas import STORABLE_TEXT, ApiModel, TimestampInput

MAX_NAME_LENGTH = 60


def validate_bbox(bbox: list[float]) -> list[float]:
    require_valid_bounding_box(BoundingBox(*bbox))
    return bbox


AreaName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    STORABLE_TEXT,
]
Bbox = Annotated[
    list[float],
    Field(min_length=4, max_length=4, description="West, south, east and north."),
    AfterValidator(validate_bbox),
]
Zoom = Annotated[int, Field(ge=0, le=16)]


class OfflineAreaInput(ApiModel):
    id: UUID = Field(description="Chosen by the client, so that a repeated request adds nothing.")
    name: AreaName
    bbox: Bbox
    min_zoom: Zoom
    max_zoom: Zoom
    size_bytes: int = Field(ge=0)

    @model_validator(mode="after")
    def require_zoom_order(self) -> Self:
        if self.min_zoom > self.max_zoom:
            raise ValueError("minZoom must not exceed maxZoom")
        return self


class OfflineAreaUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    name: AreaName | None = None
    size_bytes: int | None = Field(default=None, ge=0)
    status: DownloadStatus | None = None
    progress: float | None = Field(default=None, ge=0, le=1)
    dataset_version: Annotated[str, Field(max_length=100), STORABLE_TEXT] | None = None
    downloaded_at: TimestampInput | None = None


class OfflineAreaOutput(ApiModel):
    id: UUID
    name: str
    bbox: list[float]
    min_zoom: int
    max_zoom: int
    size_bytes: int
    status: DownloadStatus | Literal["stale"]
    progress: float
    downloaded_at: datetime | None


class OfflineAreaPreviewQuery(ApiModel):
    bbox: RequiredBoundingBoxParameter


class OfflineAreaPreview(ApiModel):
    place_count: int
    route_count: int
    suggested_name: str | None


class OfflineAreaContent(ApiModel):
    dataset_version: str
    places: list[PlaceDetail] = Field(
        description="The places inside the area, and those along its routes wherever they are."
    )
    routes: list[RouteDetail] = Field(description="Every route that crosses the area, whole.")
    parks: list[ParkOutline] = Field(description="The whole outline of each park in the area.")
