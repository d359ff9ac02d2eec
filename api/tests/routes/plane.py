"""Writes test geometry in metres east and north of a point near Kuopio."""

import numpy as np
from pyproj import Proj

from tuvalle.routes.measurement import measure_route

PLANE = Proj(proj="aeqd", lat_0=62.9, lon_0=27.7, ellps="WGS84")


def to_coordinates(points):
    """Return rows of longitude, latitude and elevation for (x, y) or (x, y, elevation) points."""
    return np.array([(*PLANE(x, y, inverse=True), *(rest or [np.nan])) for x, y, *rest in points])


def to_columns(x, y):
    lon, lat = PLANE(x, y, inverse=True)
    return {"lat": lat, "lon": lon}


def measure_parts(*parts):
    return measure_route([to_coordinates(part) for part in parts])


def get_lines(measurement):
    return [
        [tuple(round(value) for value in PLANE(*vertex)) for vertex in line.coords]
        for line in measurement.geometry.geoms
    ]
