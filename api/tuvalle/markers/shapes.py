"""Route lines and park outlines, clipped to a bounding box and simplified for a zoom."""

from typing import Any

from sqlalchemy import ColumnElement, cast, func, select
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import InstrumentedAttribute, Session

from tuvalle.coordinates import BoundingBox
from tuvalle.errors import InvalidRequestError
from tuvalle.geometry import WGS84_SRID
from tuvalle.markers.schemas import MapShapes, ParkOutline, RouteLine
from tuvalle.places.models import Place
from tuvalle.routes.models import Route

MIN_ROUTE_ZOOM = 10
MAX_ROUTE_COUNT = 2000
MAX_BBOX_SIDE_PT = 8192
WORLD_SIZE_PT = 512
COORDINATE_DECIMALS = 5
# The type codes of ST_CollectionExtract.
LINE_TYPE = 2
POLYGON_TYPE = 3


def get_degrees_per_point(zoom: int) -> float:
    return 360 / (WORLD_SIZE_PT << zoom)


def build_envelope(bbox: BoundingBox) -> ColumnElement[Any]:
    return func.ST_MakeEnvelope(bbox.west, bbox.south, bbox.east, bbox.north, WGS84_SRID)


def build_coordinates(
    column: InstrumentedAttribute[Any], type_code: int, bbox: BoundingBox, zoom: int
) -> ColumnElement[Any]:
    clipped = func.ST_ClipByBox2D(column, build_envelope(bbox))
    simplified = func.ST_Simplify(clipped, get_degrees_per_point(zoom) / 4, True)
    geometry = func.ST_Multi(func.ST_CollectionExtract(simplified, type_code))
    geojson = cast(func.ST_AsGeoJSON(geometry, COORDINATE_DECIMALS), JSON)
    return geojson["coordinates"].label("coordinates")


def find_park_outlines(session: Session, bbox: BoundingBox, zoom: int) -> list[ParkOutline]:
    rows = session.execute(
        select(Place.id, build_coordinates(Place.outline, POLYGON_TYPE, bbox, zoom))
        .where(Place.is_visible, Place.outline.op("&&")(build_envelope(bbox)))
        .order_by(Place.id)
    )
    return [ParkOutline.model_validate(row) for row in rows if row.coordinates]


def find_route_lines(session: Session, bbox: BoundingBox, zoom: int) -> list[RouteLine]:
    """Past `MAX_ROUTE_COUNT`, the shortest routes have only their markers."""
    coordinates = build_coordinates(Route.geometry, LINE_TYPE, bbox, zoom)
    rows = session.execute(
        select(Route.id, Route.type, Route.lit, Route.lat, Route.lon, coordinates)
        .where(Route.is_visible, Route.geometry.op("&&")(build_envelope(bbox)))
        .order_by(Route.length_m.desc(), Route.id)
        .limit(MAX_ROUTE_COUNT)
    )
    return [RouteLine.model_validate(row) for row in rows if row.coordinates]


def find_shapes(session: Session, bbox: BoundingBox, zoom: int) -> MapShapes:
    max_side = MAX_BBOX_SIDE_PT * get_degrees_per_point(zoom)
    if max(bbox.east - bbox.west, bbox.north - bbox.south) > max_side:
        raise InvalidRequestError(f"bbox: must span at most {max_side:g} degrees at zoom {zoom}")
    return MapShapes(
        routes=find_route_lines(session, bbox, zoom) if zoom >= MIN_ROUTE_ZOOM else [],
        parks=find_park_outlines(session, bbox, zoom),
    )
