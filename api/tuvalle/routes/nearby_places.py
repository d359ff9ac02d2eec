"""The places along routes. They are found on each read, so they are never out of date."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
from sqlalchemy import func, select, true
from sqlalchemy.orm import Session

from tuvalle.places.enums import Category
from tuvalle.places.models import Place
from tuvalle.places.schemas import PlaceSummary
from tuvalle.places.service import serialize_places
from tuvalle.projection import project_points
from tuvalle.routes.models import Route
from tuvalle.routes.polyline import FloatArray, RouteLines
from tuvalle.routes.schemas import RoutePlace
from tuvalle.routes.segments import SegmentIndex, SegmentMatches

CORRIDOR_RADIUS_M = 200
# The database selects candidates along a line simplified by at most 22 m; the exact distance is
# measured afterwards.
SIMPLIFICATION_DEGREES = 0.0002
CANDIDATE_RADIUS_M = 260
# Small pieces have small bounding boxes, so a long route does not scan half of the country.
MAX_PIECE_VERTEX_COUNT = 32
# An earlier pass of the route is preferred unless a later one is nearer by more than this.
PASS_TOLERANCE_M = 30

LISTED_CATEGORIES = (
    Category.LEAN_TO,
    Category.KOTA,
    Category.WILDERNESS_HUT,
    Category.SAUNA,
    Category.CAMPFIRE,
    Category.PARKING,
)


class Location(NamedTuple):
    distance_along_m: int
    distance_from_route_m: int


def find_places_along(
    session: Session, lines_by_route_id: Mapping[int, RouteLines]
) -> dict[int, list[RoutePlace]]:
    """Return each route's places in order of distance along it. A route may have no entry."""
    candidates = find_candidates(session, lines_by_route_id.keys())
    return {
        route_id: locate_places(lines_by_route_id[route_id], places)
        for route_id, places in candidates.items()
    }


def find_candidates(session: Session, route_ids: Collection[int]) -> dict[int, list[PlaceSummary]]:
    simplified = func.ST_Simplify(Route.geometry, SIMPLIFICATION_DEGREES, True)
    piece = func.geography(func.ST_Subdivide(simplified, MAX_PIECE_VERTEX_COUNT))
    pieces = select(piece.label("shape")).correlate(Route).lateral()
    is_near = func.ST_DWithin(Place.position, pieces.c.shape, CANDIDATE_RADIUS_M, False)
    rows = (
        session.execute(
            select(Route.id, Place)
            .select_from(Route)
            .join(pieces, true())
            .join(Place, is_near)
            .where(Route.id.in_(route_ids), Place.is_visible, Place.category.in_(LISTED_CATEGORIES))
            .order_by(Place.id)
        )
        .unique()
        .all()
    )
    summaries = serialize_places(session, [place for _, place in rows], PlaceSummary)
    candidates = defaultdict(list)
    for (route_id, _), summary in zip(rows, summaries, strict=True):
        candidates[route_id].append(summary)
    return candidates


def locate_places(lines: RouteLines, places: Sequence[PlaceSummary]) -> list[RoutePlace]:
    """A place beside a branch is located at the nearest point of the main line."""
    points = project_points([(place.lon, place.lat) for place in places])
    main_index = SegmentIndex(lines.main)
    located = locate_within(main_index, CORRIDOR_RADIUS_M, points)
    if lines.branches:
        main_shape = shapely.MultiLineString([line.projected_line for line in lines.main])
        matches = SegmentIndex(lines.branches).find_matches(points, CORRIDOR_RADIUS_M)
        for index in sorted(set(matches.point_indexes.tolist()) - located.keys()):
            radius_m = main_shape.distance(shapely.Point(points[index])) + PASS_TOLERANCE_M
            located[index] = locate_within(main_index, radius_m, points[[index]])[0]
    route_places = [
        RoutePlace(**vars(places[index]), **location._asdict())
        for index, location in located.items()
    ]
    return sorted(route_places, key=lambda place: place.distance_along_m)


def locate_within(index: SegmentIndex, radius_m: float, points: FloatArray) -> dict[int, Location]:
    """Return the location of each point within `radius_m` of the lines, by the point's index."""
    matches = index.find_matches(points, radius_m)
    boundaries = np.searchsorted(matches.point_indexes, np.arange(len(points) + 1)).tolist()
    return {
        point_index: Location(
            distance_along_m=round(locate_first_pass(matches, slice(start, end))),
            distance_from_route_m=round(matches.offsets_m[start:end].min()),
        )
        for point_index, (start, end) in enumerate(pairwise(boundaries))
        if end > start
    }


def locate_first_pass(matches: SegmentMatches, rows: slice) -> float:
    """Return the distance along the route at which it first passes the point of `rows`.

    The car park of a loop is at 0 km, also when the loop's end is a few metres nearer to it.
    """
    offsets_m = matches.offsets_m[rows]
    close_rows = np.flatnonzero(offsets_m <= offsets_m.min() + PASS_TOLERANCE_M)
    close_segments = matches.segment_indexes[rows][close_rows]
    first_pass = close_rows[close_segments - close_segments[0] == np.arange(len(close_rows))]
    return float(matches.distances_along_m[rows][first_pass[offsets_m[first_pass].argmin()]])
