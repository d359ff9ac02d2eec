"""Chooses where to leave the car."""

from dataclasses import dataclass, replace

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from tuvalle.coordinates import Position
from tuvalle.directions.schemas import RoadEndKind
from tuvalle.directions.snapping import (
    NO_STOP_CLASSES,
    find_dry_road_point,
    find_nearest_road_point,
)
from tuvalle.directions.traversals import RoadPoint
from tuvalle.directions.water import crosses_water
from tuvalle.geometry import build_geography_point
from tuvalle.places.enums import Category
from tuvalle.places.models import Place
from tuvalle.projection import project_position

# Map markers carry rounded coordinates.
SAME_PLACE_DISTANCE_M = 3
MAX_PARKING_DISTANCE_M = 1000
MAX_PARKING_COUNT = 10
# A parking area further than this from a reachable road lies behind a gate or on an island.
MAX_PARKING_TO_ROAD_M = 150


@dataclass(frozen=True)
class Stop:
    kind: RoadEndKind
    road_point: RoadPoint
    parking_name: str | None = None
    # True when the walk to the destination has been tested and crosses no water.
    is_known_dry: bool = False


def choose_stop(session: Session, destination: Position) -> Stop | None:
    """Return None when `destination` is far from any road."""
    if access_stop := find_access_stop(session, destination):
        return access_stop

    target = project_position(destination)
    nearest = find_nearest_road_point(session, target, NO_STOP_CLASSES)
    if nearest is None:
        return None
    parking_stops = find_parking_stops(session, destination)
    for stop in parking_stops:
        if not crosses_water(session, stop.road_point.point, target):
            return replace(stop, is_known_dry=True)
    if dry_point := find_dry_road_point(session, target, nearest):
        return Stop(RoadEndKind.NEAREST_ROAD, dry_point, is_known_dry=True)
    return parking_stops[0] if parking_stops else Stop(RoadEndKind.NEAREST_ROAD, nearest)


def select_nearby_places(
    position: Position, radius_m: float, *conditions: ColumnElement[bool]
) -> Select[Place]:
    point = build_geography_point(position)
    return (
        select(Place)
        .where(Place.is_visible, func.ST_DWithin(Place.position, point, radius_m), *conditions)
        .order_by(func.ST_Distance(Place.position, point), Place.id)
    )


def find_access_stop(session: Session, destination: Position) -> Stop | None:
    query = select_nearby_places(destination, SAME_PLACE_DISTANCE_M, Place.access_lat.is_not(None))
    place = session.scalar(query.limit(1))
    if place is None or place.access_lat is None or place.access_lon is None:
        return None
    access_point = project_position(Position(place.access_lat, place.access_lon))
    nearest = find_nearest_road_point(session, access_point, NO_STOP_CLASSES)
    if nearest is None:
        return None
    if nearest.point.distance(access_point) <= MAX_PARKING_TO_ROAD_M:
        return Stop(RoadEndKind.ACCESS_POINT, nearest)
    # No car gets to the access point itself, so the walk there must be possible.
    dry_point = find_dry_road_point(session, access_point, nearest)
    return Stop(RoadEndKind.NEAREST_ROAD, dry_point or nearest)


def find_parking_stops(session: Session, destination: Position) -> list[Stop]:
    """Return the open parking areas near `destination` that a car can reach, nearest first."""
    query = select_nearby_places(
        destination,
        MAX_PARKING_DISTANCE_M,
        Place.category == Category.PARKING,
        ~Place.temporarily_closed,
    )
    stops = []
    for parking in session.scalars(query.limit(MAX_PARKING_COUNT)):
        point = project_position(Position(parking.lat, parking.lon))
        road_point = find_nearest_road_point(session, point, NO_STOP_CLASSES)
        if road_point and road_point.point.distance(point) <= MAX_PARKING_TO_ROAD_M:
            stops.append(Stop(RoadEndKind.PARKING, road_point, parking.name))
    return stops
