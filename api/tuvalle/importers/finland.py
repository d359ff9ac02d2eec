"""Refuses positions outside Finland."""

import numpy as np
import shapely
from numpy.typing import NDArray

from tuvalle.importers.errors import InvalidRecordError

# Finland and its territorial sea, with a margin of up to 30 km. A bounding box would let in
# Tallinn, St Petersburg and much of northern Sweden.
FINLAND_OUTLINE = shapely.from_wkt("""POLYGON ((
    19.0 60.1, 19.7 59.6, 22.5 59.4, 24.5 59.75, 26.7 60.0, 27.6 60.1, 28.1 60.5, 29.4 61.2,
    31.4 62.4, 31.8 62.95, 30.7 63.6, 30.8 64.2, 30.3 64.8, 30.0 65.3, 30.4 65.7, 29.9 66.4,
    29.4 66.9, 30.3 67.6, 29.5 68.15, 28.9 68.35, 29.1 68.9, 29.5 69.3, 29.5 69.75, 28.0 70.2,
    26.3 70.05, 25.5 69.4, 25.4 69.0, 24.7 68.8, 23.9 68.95, 22.6 68.85, 21.6 69.4, 20.9 69.35,
    20.3 69.05, 21.0 68.65, 22.8 68.2, 23.25 67.9, 23.2 67.4, 23.4 67.1, 23.7 66.8, 23.45 66.3,
    23.9 65.8, 23.9 65.2, 23.0 64.4, 21.4 63.7, 20.9 63.55, 20.1 63.2, 20.4 62.0, 20.4 61.0,
    19.4 60.75, 19.0 60.4, 19.0 60.1
))""")
shapely.prepare(FINLAND_OUTLINE)
# Trails cross the border, but a vertex this many degrees away is a typing or GPS error.
ROUTE_AREA = FINLAND_OUTLINE.envelope.buffer(3)


def build_outside_error(field: str, lat: float, lon: float) -> InvalidRecordError:
    position = f"latitude {lat:.8g}, longitude {lon:.8g}"
    if shapely.contains_xy(FINLAND_OUTLINE, lat, lon):
        return InvalidRecordError(field, f"{position} look swapped")
    if min(abs(lat), abs(lon)) > 1000:
        return InvalidRecordError(field, f"{position} are not degrees; pass --crs, e.g. EPSG:3067")
    return InvalidRecordError(field, f"{position} is outside Finland")


def require_position_in_finland(field: str, lat: float, lon: float) -> None:
    if not shapely.contains_xy(FINLAND_OUTLINE, lon, lat):
        raise build_outside_error(field, lat, lon)


def require_line_in_finland(field: str, coordinates: NDArray[np.float64]) -> None:
    """`coordinates` has rows that start with longitude and latitude."""
    lons, lats = coordinates[:, 0], coordinates[:, 1]
    is_plausible = shapely.contains_xy(ROUTE_AREA, lons, lats)
    if not is_plausible.all() or not shapely.contains_xy(FINLAND_OUTLINE, lons, lats).any():
        index = int(np.argmin(is_plausible))
        raise build_outside_error(field, lats[index], lons[index])
