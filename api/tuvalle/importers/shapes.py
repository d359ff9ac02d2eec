"""Converts a source's WGS84 geometry to route parts, a park's outline or a marker position."""

from collections.abc import Iterable

import numpy as np
import shapely
from numpy.typing import NDArray

from tuvalle.coordinates import Position
from tuvalle.importers.errors import InvalidRecordError
from tuvalle.routes.elevation import clean_elevations

# About 1 to 2 m. Survey boundaries have several times the vertices that a screen can show.
OUTLINE_TOLERANCE_DEGREES = 0.00002


def select_route_parts(parts: Iterable[NDArray[np.float64]]) -> list[NDArray[np.float64]]:
    """Drop the parts that have no length, and mark the unknown elevations as NaN."""
    return [clean_elevations(part) for part in parts if (part[1:, :2] != part[:1, :2]).any()]


def build_outline(polygons: Iterable[shapely.Geometry]) -> shapely.MultiPolygon:
    valid_polygons = shapely.make_valid(list(polygons), method="structure", keep_collapsed=False)
    area = shapely.force_2d(shapely.union_all(valid_polygons))
    if area.area == 0:
        raise InvalidRecordError("geometry", "has no area")
    return shapely.multipolygons(shapely.get_parts(area.simplify(OUTLINE_TOLERANCE_DEGREES)))


def find_marker_position(outline: shapely.MultiPolygon) -> Position:
    """Return the point deepest inside `outline`. The centroid may fall outside it or in a hole."""
    lon, lat = shapely.maximum_inscribed_circle(outline).coords[0]
    return Position(lat, lon)
