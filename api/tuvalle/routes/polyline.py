"""A line of a route, with its geodesic distances and its shape in metres."""

from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import Geod

from tuvalle.projection import project_points

FloatArray = NDArray[np.float64]

ELLIPSOID = Geod(ellps="WGS84")


@dataclass(frozen=True, eq=False)
class Polyline:
    # Rows of longitude, latitude and, optionally, elevation.
    vertices: FloatArray

    @cached_property
    def distances_m(self) -> FloatArray:
        """The geodesic distance from the first vertex to each vertex."""
        lengths = ELLIPSOID.line_lengths(self.vertices[:, 0], self.vertices[:, 1])
        return np.concatenate([[0.0], np.cumsum(lengths)])

    @cached_property
    def projected_vertices(self) -> FloatArray:
        return project_points(self.vertices[:, :2])

    @cached_property
    def projected_line(self) -> shapely.LineString:
        return shapely.LineString(self.projected_vertices)

    @property
    def length_m(self) -> float:
        return float(self.distances_m[-1])

    def reverse(self) -> "Polyline":
        return Polyline(self.vertices[::-1])

    def interpolate(self, distances_m: FloatArray) -> FloatArray:
        """Return the vertex at each of `distances_m` from the start."""
        columns = [np.interp(distances_m, self.distances_m, column) for column in self.vertices.T]
        return np.column_stack(columns)

    def locate(self, points: NDArray[np.object_]) -> tuple[list[float], list[float]]:
        """Return the distance along the line, and from it, of each projected Shapely point."""
        steps = np.hypot(*np.diff(self.projected_vertices, axis=0).T)
        distances_m = np.interp(
            shapely.line_locate_point(self.projected_line, points),
            np.concatenate([[0.0], np.cumsum(steps)]),
            self.distances_m,
        )
        return distances_m.tolist(), shapely.distance(self.projected_line, points).tolist()

    def cut(self, start_m: float, end_m: float) -> "Polyline":
        is_inside = (self.distances_m > start_m) & (self.distances_m < end_m)
        first, last = self.interpolate(np.array([start_m, end_m]))
        return Polyline(np.vstack([first, self.vertices[is_inside], last]))


class RouteLines(NamedTuple):
    # What the metrics cover, in walking order, with a gap between each two. All of a network.
    main: list[Polyline]
    branches: list[Polyline]
