"""Turns a source's line parts into a route's stored geometry and metrics."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from tuvalle.routes.assembly import assemble_lines
from tuvalle.routes.elevation import clean_elevations, measure_elevation
from tuvalle.routes.enums import Topology
from tuvalle.routes.polyline import Polyline


@dataclass(frozen=True)
class RouteMeasurement:
    """The fields are named after their columns in `routes`."""

    geometry: shapely.MultiLineString
    branch_count: int
    topology: Topology
    lat: float
    lon: float
    length_m: int
    ascent_m: int | None
    descent_m: int | None
    elevation_profile: list[tuple[float, float]] | None


def measure_route(parts: Sequence[NDArray[np.float64]]) -> RouteMeasurement:
    """Each part has rows of longitude, latitude and elevation, which may be unknown."""
    (lines, branches), topology = assemble_lines(
        [Polyline(clean_elevations(part)) for part in parts]
    )
    elevation = measure_elevation(lines)
    start_lon, start_lat = lines[0].vertices[0, :2].tolist()
    return RouteMeasurement(
        geometry=shapely.multilinestrings(
            [shapely.linestrings(line.vertices[:, :2]) for line in [*lines, *branches]]
        ),
        branch_count=len(branches),
        topology=topology,
        lat=start_lat,
        lon=start_lon,
        length_m=round(sum(line.length_m for line in lines)),
        ascent_m=elevation.ascent_m if elevation else None,
        descent_m=elevation.descent_m if elevation else None,
        elevation_profile=elevation.profile if elevation else None,
    )
