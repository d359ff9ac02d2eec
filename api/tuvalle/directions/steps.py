"""Groups a drive's traversals into steps."""

import math
from dataclasses import dataclass
from itertools import pairwise

import shapely

from tuvalle.directions.adjacency import Adjacency
from tuvalle.directions.maneuvers import choose_maneuver
from tuvalle.directions.schemas import DirectionsStep, Maneuver
from tuvalle.directions.traversals import RoadPoint, Traversal
from tuvalle.projection import unproject_points

DEPARTURE_BEARING_DISTANCE_M = 30


@dataclass
class Leg:
    maneuver: Maneuver
    traversals: list[Traversal]
    exit_number: int | None = None


def build_steps(
    adjacency: Adjacency, traversals: list[Traversal], end: RoadPoint
) -> list[DirectionsStep]:
    legs = split_legs(adjacency, traversals)
    firsts = [leg.traversals[0] for leg in legs]
    starts = shapely.line_interpolate_point(
        shapely.from_wkb([first.stretch.wkb for first in firsts]),
        [first.start_fraction for first in firsts],
        normalized=True,
    )
    points = shapely.get_coordinates([*starts, end.point])
    *positions, (lon, lat) = unproject_points(points).tolist()
    steps = [build_step(leg, *position) for leg, position in zip(legs, positions, strict=True)]
    arrival = DirectionsStep(
        maneuver=Maneuver.ARRIVE,
        lat=lat,
        lon=lon,
        bearing=traversals[-1].end_bearing % 360 if traversals else 0,
        road_class=end.stretch.road_class,
        road_name=end.stretch.name,
        road_number=end.stretch.number,
        distance_m=0,
        duration_s=0,
    )
    return [*steps, arrival]


def split_legs(adjacency: Adjacency, traversals: list[Traversal]) -> list[Leg]:
    legs = [Leg(Maneuver.DEPART, traversals[:1])] if traversals else []
    passed_exit_count = 0
    exits_by_junction = adjacency.find_exits([item.end_node for item in traversals[:-1]])
    for (arrival, departure), exits in zip(pairwise(traversals), exits_by_junction, strict=True):
        leg = legs[-1]
        driven_edge_ids = (arrival.stretch.last_edge_id, departure.stretch.first_edge_id)
        other_exits = [other for other in exits if other.edge_id not in driven_edge_ids]
        if departure.stretch.is_roundabout and arrival.stretch.is_roundabout:
            passed_exit_count += bool(other_exits)
        elif departure.stretch.is_roundabout:
            passed_exit_count = 0
            legs.append(Leg(Maneuver.ROUNDABOUT, []))
        elif arrival.stretch.is_roundabout and leg.maneuver == Maneuver.ROUNDABOUT:
            leg.exit_number = passed_exit_count + 1
        elif maneuver := choose_maneuver(arrival, departure, other_exits):
            legs.append(Leg(maneuver, []))
        legs[-1].traversals.append(departure)
    return legs


def build_step(leg: Leg, lon: float, lat: float) -> DirectionsStep:
    first = leg.traversals[0]
    # A roundabout's step is about the road that leaves it.
    main = next((item for item in leg.traversals if not item.stretch.is_roundabout), first)
    return DirectionsStep(
        maneuver=leg.maneuver,
        lat=lat,
        lon=lon,
        bearing=measure_bearing(first) if leg.maneuver == Maneuver.DEPART else main.start_bearing,
        exit_number=leg.exit_number,
        road_class=main.stretch.road_class,
        road_name=main.stretch.name,
        road_number=main.stretch.number,
        distance_m=round(sum(traversal.length_m for traversal in leg.traversals)),
        duration_s=round(sum(traversal.duration_s for traversal in leg.traversals)),
    )


def measure_bearing(traversal: Traversal) -> int:
    """The stored bearings do not apply to a traversal that starts between two junctions."""
    line = traversal.build_line()
    start, ahead = line.interpolate([0, DEPARTURE_BEARING_DISTANCE_M])
    return round(math.degrees(math.atan2(ahead.x - start.x, ahead.y - start.y))) % 360
