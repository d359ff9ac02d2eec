"""Roads as a source describes them, before they are split at junctions."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

from tuvalle.projection import Indices, Points


class RoadClass(StrEnum):
    """In descending order of importance."""

    MOTORWAY = "motorway"
    MAIN_ROAD = "main_road"
    REGIONAL_ROAD = "regional_road"
    FERRY = "ferry"
    RAMP = "ramp"
    CONNECTING_ROAD = "connecting_road"
    LOCAL_ROAD = "local_road"
    FOREST_ROAD = "forest_road"
    SERVICE_ROAD = "service_road"

    @property
    def rank(self) -> int:
        return RANKS[self]


RANKS = {road_class: rank for rank, road_class in enumerate(RoadClass)}
# The classes up to this rank are public through roads, which carry the middle of a long trip.
MAX_MAJOR_RANK = RoadClass.CONNECTING_ROAD.rank


class Road(NamedTuple):
    road_class: RoadClass
    speed_kmh: float
    name: str | None = None
    number: str | None = None
    allows_forward: bool = True
    allows_backward: bool = True
    is_roundabout: bool = False
    # Added to the travel time of the whole line, such as the wait for a ferry.
    delay_s: float = 0


@dataclass(frozen=True)
class RoadNetwork:
    """Lines in metres. Two lines meet where they share a vertex."""

    roads: Sequence[Road]
    vertices: Points
    # The index in `roads` of each vertex, ascending.
    road_indices: Indices
    # Vertices that no car passes.
    barriers: Points
