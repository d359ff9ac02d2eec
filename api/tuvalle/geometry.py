"""PostGIS column types and expressions over Shapely geometries in WGS84."""

from collections.abc import Callable
from typing import Any

import shapely
from sqlalchemy import ColumnElement, Dialect, func
from sqlalchemy.types import UserDefinedType

from tuvalle.coordinates import Position

WGS84_SRID = 4326
# ETRS-TM35FIN, the national projection. Its unit is the metre.
FINLAND_SRID = 3067


class Geometry(UserDefinedType[shapely.Geometry]):
    """A `geometry` column, exchanged with PostGIS as hexadecimal extended WKB."""

    cache_ok = True

    def __init__(self, geometry_type: str = "Geometry", srid: int = WGS84_SRID) -> None:
        self.geometry_type = geometry_type
        self.srid = srid

    def get_col_spec(self, **_options: object) -> str:
        return f"geometry({self.geometry_type},{self.srid})"

    def bind_processor(self, dialect: Dialect) -> Callable[[shapely.Geometry | None], str | None]:
        return lambda geometry: None if geometry is None else encode_geometry(geometry, self.srid)

    def result_processor(
        self, dialect: Dialect, coltype: object
    ) -> Callable[[str | None], shapely.Geometry | None]:
        return lambda wkb: None if wkb is None else shapely.from_wkb(bytes.fromhex(wkb))


class Geography(Geometry):
    """A `geography` column: distances on it are in metres."""

    cache_ok = True

    def get_col_spec(self, **_options: object) -> str:
        return f"geography({self.geometry_type},{self.srid})"


def encode_geometry(geometry: shapely.Geometry, srid: int = WGS84_SRID) -> str:
    """Return `geometry` in the text form that PostGIS accepts in parameters and in COPY."""
    wkb: bytes = shapely.to_wkb(shapely.set_srid(geometry, srid), include_srid=True)
    return wkb.hex()


def build_geography_point(position: Position) -> ColumnElement[Any]:
    return func.geography(func.ST_Point(position.lon, position.lat, WGS84_SRID))
