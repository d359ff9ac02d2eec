from enum import StrEnum
from typing import Literal

from pydantic import Field

from tuvalle.directions.roads import RoadClass
from tuvalle.schemas import ApiModel


class Maneuver(StrEnum):
    DEPART = "depart"
    CONTINUE = "continue"
    SLIGHT_LEFT = "slight_left"
    SLIGHT_RIGHT = "slight_right"
    TURN_LEFT = "turn_left"
    TURN_RIGHT = "turn_right"
    SHARP_LEFT = "sharp_left"
    SHARP_RIGHT = "sharp_right"
    KEEP_LEFT = "keep_left"
    KEEP_RIGHT = "keep_right"
    RAMP_LEFT = "ramp_left"
    RAMP_RIGHT = "ramp_right"
    MERGE = "merge"
    ROUNDABOUT = "roundabout"
    BOARD_FERRY = "board_ferry"
    LEAVE_FERRY = "leave_ferry"
    ARRIVE = "arrive"


class DirectionsStep(ApiModel):
    """A manoeuvre at `lat` and `lon`, and the road that follows it up to the next step."""

    maneuver: Maneuver
    lat: float
    lon: float
    bearing: int = Field(description="After the manoeuvre, in degrees clockwise from north.")
    exit_number: int | None = Field(default=None, description="Counted from 1 at a roundabout.")
    road_class: RoadClass
    road_name: str | None
    road_number: str | None
    distance_m: int
    duration_s: int


class RoadEndKind(StrEnum):
    ACCESS_POINT = "access_point"
    PARKING = "parking"
    NEAREST_ROAD = "nearest_road"


class RoadEnd(ApiModel):
    """Where the drive ends and the car is left."""

    kind: RoadEndKind
    lat: float
    lon: float
    parking_name: str | None


class DirectionsGeometry(ApiModel):
    """A GeoJSON LineString."""

    type: Literal["LineString"] = "LineString"
    coordinates: list[list[float]]


class Directions(ApiModel):
    distance_m: int
    duration_s: int
    geometry: DirectionsGeometry
    steps: list[DirectionsStep]
    road_end: RoadEnd
    origin_off_road_distance_m: int = Field(description="From `from` to the start of the drive.")
    off_road_distance_m: int = Field(description="From the road end to `to`, in a straight line.")
    crosses_water: bool = Field(description="Whether that line crosses imported water.")
    off_road_duration_s: int | None = Field(description="On foot; null when water lies between.")
    is_sample: bool = Field(description="True for generated roads, false for OpenStreetMap's.")


class Refusal(StrEnum):
    """Why there are no directions. The value is the error code."""

    NO_ROAD_GRAPH = "no_road_graph"
    ORIGIN_FAR_FROM_ROAD = "origin_far_from_road"
    DESTINATION_FAR_FROM_ROAD = "destination_far_from_road"
