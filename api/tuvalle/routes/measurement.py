"""Turns a source's line parts into a route's stored geometry and metrics."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import Geod

from tuvalle.routes.enums import Topology


@dataclass(frozen=True)
class RouteMeasurement:
    """The fields are named after their columns in `routes`."""

    geometry: shapely.MultiLineString
    topology: Topology
    lat: float
    lon: float
    length_m: int
    ascent_m: int | None
    descent_m: int | None
    elevation_profile: list[tuple[float, float]] | None


def measure_route(parts: Sequence[NDArray[np.float64]]) -> RouteMeasurement:
    """Each part has rows of longitude, latitude and elevation; an unknown elevation is NaN."""
    geometry = shapely.MultiLineString([part[:, :2] for part in parts])
    return RouteMeasurement(
        geometry=geometry,
        topology=Topology.LINE if len(parts) == 1 else Topology.SECTIONS,
        lat=float(parts[0][0, 1]),
        lon=float(parts[0][0, 0]),
        length_m=round(Geod(ellps="WGS84").geometry_length(geometry)),
        ascent_m=None,
        descent_m=None,
        elevation_profile=None,
    )
