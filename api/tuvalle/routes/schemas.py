from typing import Literal

from pydantic import Field

from tuvalle.places.listing import RecordQuery
from tuvalle.places.schemas import PlaceSummary, RecordProvenance, RecordSummary
from tuvalle.routes.enums import RouteType, Topology
from tuvalle.schemas import ApiModel


class RouteQuery(RecordQuery):
    type: list[RouteType] = Field(default=[], max_length=len(RouteType))


class RouteSummary(RecordSummary):
    type: RouteType
    topology: Topology
    length_m: int
    ascent_m: int | None
    descent_m: int | None
    lit_length_m: int | None


class RouteGeometry(ApiModel):
    type: Literal["MultiLineString"] = "MultiLineString"
    coordinates: list[list[list[float]]]


class RoutePlace(PlaceSummary):
    distance_along_m: int = Field(description="At the first pass; gaps are not counted.")
    distance_from_route_m: int = Field(description="From the main line, not from a branch.")


class RouteDetail(RouteSummary, RecordProvenance):
    description: str | None
    geometry: RouteGeometry
    branch_count: int = Field(
        description="The last lines of `geometry` are spurs and alternatives, which no length, "
        "distance or elevation includes. Absent when there are none.",
        exclude_if=lambda branch_count: branch_count == 0,
    )
    elevation_profile: list[list[float]] | None = Field(
        description="Pairs of distance along the route and elevation, in metres."
    )
    places: list[RoutePlace]
