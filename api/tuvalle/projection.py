"""Converts rows of longitude and latitude to and from ETRS-TM35FIN, whose unit is the metre."""

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from pyproj import Transformer

from tuvalle.coordinates import Position
from tuvalle.geometry import FINLAND_SRID, WGS84_SRID

Points = NDArray[np.float64]
Indices = NDArray[np.integer]
Mask = NDArray[np.bool_]

TRANSFORMER = Transformer.from_crs(WGS84_SRID, FINLAND_SRID, always_xy=True)


def project_points(lon_lat: ArrayLike) -> Points:
    return np.column_stack(TRANSFORMER.transform(*np.atleast_2d(lon_lat).T))


def unproject_points(points: ArrayLike) -> Points:
    """The result is rounded to six decimals, which is 0.1 m."""
    x, y = np.atleast_2d(points).T
    return np.column_stack(TRANSFORMER.transform(x, y, direction="INVERSE")).round(6)


def project_position(position: Position) -> shapely.Point:
    return shapely.Point(TRANSFORMER.transform(position.lon, position.lat))
