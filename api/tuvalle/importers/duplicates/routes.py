"""Decides whether two providers' routes are the same route."""

from collections.abc import Iterator

import numpy as np
import shapely
from scipy.spatial import KDTree
from sqlalchemy import Connection, select, text

from tuvalle.importers.duplicates.candidates import Match, find_neighbour_pairs
from tuvalle.projection import project_points
from tuvalle.routes.models import Route

# Between the corners of two bounding boxes, taken together as one four-dimensional point.
MAX_BOUNDS_DISTANCE_M = 500
MAX_LINE_DISTANCE_M = 30
MIN_OVERLAP_RATIO = 0.9
SAMPLE_INTERVAL_M = 15


def measure_overlap_ratio(first_line: shapely.Geometry, second_line: shapely.Geometry) -> float:
    """Return the fraction of a line that runs along the other: the smaller of both directions."""
    first_points, second_points = (
        shapely.get_coordinates(
            shapely.segmentize(shapely.transform(line, project_points), SAMPLE_INTERVAL_M)
        )
        for line in (first_line, second_line)
    )
    ratios = []
    for points, other_points in ((first_points, second_points), (second_points, first_points)):
        distances, _ = KDTree(other_points).query(points, distance_upper_bound=MAX_LINE_DISTANCE_M)
        ratios.append(float(np.isfinite(distances).mean()))
    return min(ratios)


def find_route_matches(connection: Connection) -> Iterator[Match]:
    routes = connection.execute(
        text("""
            SELECT id, provider_name, type, name,
                ARRAY[ST_XMin(geometry), ST_YMin(geometry), ST_XMax(geometry), ST_YMax(geometry)]
                    AS bounds
            FROM routes WHERE retired_at IS NULL
        """)
    ).all()
    corners = project_points(np.array([route.bounds for route in routes]).reshape(-1, 2))
    provider_names = [route.provider_name for route in routes]
    pairs = find_neighbour_pairs(corners.reshape(-1, 4), provider_names, MAX_BOUNDS_DISTANCE_M)
    for first_index, second_index, distance_m in pairs:
        first, second = routes[first_index], routes[second_index]
        # A ski track and a hiking trail may share one line.
        if first.type != second.type:
            continue
        lines = connection.scalars(
            select(Route.geometry).where(Route.id.in_([first.id, second.id]))
        )
        if measure_overlap_ratio(*lines) >= MIN_OVERLAP_RATIO:
            has_different_names = first.name.casefold() != second.name.casefold()
            yield Match(has_different_names, distance_m, first.id, second.id)
