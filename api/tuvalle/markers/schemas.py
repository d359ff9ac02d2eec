from datetime import datetime

from pydantic import Field

from tuvalle.coordinates import RequiredBoundingBoxParameter
from tuvalle.pagination import MAX_PAGE_SIZE
from tuvalle.places.enums import Source
from tuvalle.places.schemas import PlaceSummary
from tuvalle.routes.enums import RouteType
from tuvalle.routes.schemas import RouteSummary
from tuvalle.schemas import ApiModel, RecordIdInput, RecordIdOutput


class DatasetProvider(ApiModel):
    name: str
    source: Source
    credit: str | None
    imported_at: datetime


class DatasetTile(ApiModel):
    x: int
    y: int
    hash: str


class Dataset(ApiModel):
    version: str = Field(description="Changes whenever a place or a route does.")
    is_sample: bool
    providers: list[DatasetProvider]
    tiles: list[DatasetTile] = Field(description="The zoom 7 tiles that hold a marker.")


class MarkerRecordsQuery(ApiModel):
    place_id: list[RecordIdInput] = Field(default=[], max_length=MAX_PAGE_SIZE)
    route_id: list[RecordIdInput] = Field(default=[], max_length=MAX_PAGE_SIZE)


class MarkerRecords(ApiModel):
    places: list[PlaceSummary]
    routes: list[RouteSummary]


class MapShapesQuery(ApiModel):
    bbox: RequiredBoundingBoxParameter
    zoom: int = Field(ge=0, le=22, description="Sets the precision. Routes start at zoom 10.")


class RouteLine(ApiModel):
    id: RecordIdOutput
    type: RouteType
    lit: bool | None
    lat: float = Field(description="Of the route's marker.")
    lon: float = Field(description="Of the route's marker.")
    coordinates: list[list[list[float]]] = Field(description="Of a GeoJSON MultiLineString.")


class ParkOutline(ApiModel):
    id: RecordIdOutput
    coordinates: list[list[list[list[float]]]] = Field(description="Of a GeoJSON MultiPolygon.")


class MapShapes(ApiModel):
    routes: list[RouteLine]
    parks: list[ParkOutline]
