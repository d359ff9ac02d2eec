"""Finds points on the road graph."""

from collections.abc import Sequence
from typing import Any

import numpy as np
import shapely
from sqlalchemy import Select, func, literal
from sqlalchemy.orm import Session

from tuvalle.directions.models import RoadEdge
from tuvalle.directions.roads import RoadClass
from tuvalle.directions.stretches import load_edges, select_edges
from tuvalle.directions.traversals import RoadPoint
from tuvalle.directions.water import crosses_water, find_water_crossings

# The remotest huts of Lapland lie about 40 km from a Finnish road.
MAX_OFF_ROAD_DISTANCE_M = 50_000
# How much further than the nearest road a road on the same side of the water may be.
MAX_DRY_DETOUR_M = 5000
MAX_CANDIDATE_EDGE_COUNT = 1000
CANDIDATE_SPACING_M = 100

NO_START_CLASSES = (RoadClass.FERRY,)
NO_STOP_CLASSES = (RoadClass.FERRY, RoadClass.MOTORWAY, RoadClass.RAMP)


def select_nearest_edges(
    point: shapely.Point, excluded_classes: Sequence[RoadClass]
) -> Select[*tuple[Any, ...]]:
    return (
        select_edges()
        .where(RoadEdge.road_class.not_in(excluded_classes))
        .order_by(RoadEdge.geometry.op("<->")(literal(point, RoadEdge.geometry.type)))
    )


def find_nearest_road_point(
    session: Session, point: shapely.Point, excluded_classes: Sequence[RoadClass]
) -> RoadPoint | None:
    """Return None when no road is within MAX_OFF_ROAD_DISTANCE_M."""
    # The projection has no finite value for the other side of the world.
    if not point.is_valid:
        return None
    edges = load_edges(session, select_nearest_edges(point, excluded_classes).limit(1))
    if not edges or (line := edges[0].decode_line()).distance(point) > MAX_OFF_ROAD_DISTANCE_M:
        return None
    return RoadPoint(edges[0], line.project(point, normalized=True))


def find_dry_road_point(
    session: Session, target: shapely.Point, nearest: RoadPoint
) -> RoadPoint | None:
    """Return the nearest stopping point whose line to `target` crosses no water."""
    if not crosses_water(session, nearest.point, target):
        return nearest

    radius_m = nearest.point.distance(target) + MAX_DRY_DETOUR_M
    is_near = func.ST_DWithin(RoadEdge.geometry, literal(target, RoadEdge.geometry.type), radius_m)
    query = select_nearest_edges(target, NO_STOP_CLASSES).where(is_near)
    edges = load_edges(session, query.limit(MAX_CANDIDATE_EDGE_COUNT))
    lines = [edge.decode_line() for edge in edges]
    # A road's nearest point may face the water while its end, or a bend, does not.
    fractions = [
        [
            line.project(target, normalized=True),
            *np.linspace(0, 1, int(line.length / CANDIDATE_SPACING_M) + 2),
        ]
        for line in lines
    ]
    edge_indices = np.repeat(np.arange(len(edges)), [len(row) for row in fractions])
    all_fractions = np.concatenate(fractions)
    points = shapely.line_interpolate_point(
        np.array(lines)[edge_indices], all_fractions, normalized=True
    )
    distances_m = shapely.distance(points, target)

    candidates = np.flatnonzero(distances_m <= radius_m)
    starts = shapely.get_coordinates(points[candidates])
    dry_candidates = candidates[~find_water_crossings(session, starts, target)]
    if len(dry_candidates) == 0:
        return None
    best = dry_candidates[distances_m[dry_candidates].argmin()]
    return RoadPoint(edges[edge_indices[best]], float(all_fractions[best]))
