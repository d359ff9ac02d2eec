"""Converts one row of a file to a place, or to a segment of a route."""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
import shapely
from pyproj import Transformer

from tuvalle.coordinates import Position
from tuvalle.importers.classification import read_access_type_from_name
from tuvalle.importers.errors import InvalidRecordError
from tuvalle.importers.files.fields import FieldReader
from tuvalle.importers.files.layers import Row, transform_geometries
from tuvalle.importers.files.mapping import FieldName
from tuvalle.importers.files.values import (
    build_enum_parser,
    parse_boolean,
    parse_name,
    parse_number,
    parse_text,
    quote_value,
)
from tuvalle.importers.finland import (
    require_line_in_finland,
    require_position_in_finland,
)
from tuvalle.importers.records import PlaceRecord, RouteRecord
from tuvalle.importers.shapes import build_outline, find_marker_position, select_route_parts
from tuvalle.places.enums import AccessType, Category
from tuvalle.projection import project_points
from tuvalle.routes.enums import RouteType

MAX_LIT_LENGTH_KM = 5000

parse_category = build_enum_parser(Category)
parse_access_type = build_enum_parser(AccessType)
parse_route_type = build_enum_parser(RouteType)


def parse_wkt(text: str) -> shapely.Geometry:
    geometry = shapely.from_wkt(text, on_invalid="ignore")
    if geometry is None:
        raise ValueError(f"{quote_value(text)} is not WKT")
    return geometry


def parse_lit_length_m(text: str) -> int:
    length_km = parse_number(text)
    if not 0 <= length_km <= MAX_LIT_LENGTH_KM:
        raise ValueError(f"{quote_value(text)} is not from 0 to {MAX_LIT_LENGTH_KM} km")
    return round(length_km * 1000)


class RowConverter:
    def __init__(self, fields: FieldReader, transformer: Transformer) -> None:
        """`transformer` converts the coordinates that are written in cells to WGS84."""
        self.fields = fields
        self.transformer = transformer

    def convert_row(self, row: Row, source_id: str) -> PlaceRecord | RouteRecord:
        if any(row.cells[len(self.fields.column_names) :]):
            raise InvalidRecordError(
                self.fields.column_names[-1], "has cells after it; quote the delimiters in values"
            )
        geometry = row.geometry
        if geometry is None and (wkt := self.fields.read_optional(row, "geometry", parse_wkt)):
            geometry = transform_geometries(wkt, self.transformer)
        if geometry is None or geometry.is_empty:
            if not self.fields.has_field("lat"):
                raise InvalidRecordError("geometry", "is missing or invalid")
            return self.build_place(row, source_id, self.read_position(row, "lat", "lon"))

        if isinstance(geometry, shapely.Point):
            return self.build_place(row, source_id, read_point(geometry))
        parts = shapely.get_parts(shapely.get_parts(geometry))
        dimension = shapely.get_dimensions(geometry)
        if dimension == 1:
            return self.build_segment(row, source_id, parts)
        if dimension == 2:
            return self.build_area_place(row, source_id, geometry)
        if len(parts) > 1:
            raise InvalidRecordError("geometry", f"has {len(parts)} points; a place has one")
        return self.build_place(row, source_id, read_point(parts[0]))

    def read_position(self, row: Row, lat_field: FieldName, lon_field: FieldName) -> Position:
        northing = self.fields.read_required(row, lat_field, parse_number)
        easting = self.fields.read_required(row, lon_field, parse_number)
        lon, lat = self.transformer.transform(easting, northing)
        column_names = "/".join(map(self.fields.get_column_name, (lat_field, lon_field)))
        require_position_in_finland(column_names, lat, lon)
        return Position(lat, lon)

    def build_place(self, row: Row, source_id: str, position: Position) -> PlaceRecord:
        read = self.fields.read_optional
        name = self.fields.read_required(row, "name", parse_name)
        # A GPX waypoint has a type and no category.
        is_typed = self.fields.has_field("type") and not self.fields.has_field("category")
        category = self.fields.read_required(
            row, "type" if is_typed else "category", parse_category
        )
        access_type = read(row, "access_type", parse_access_type)
        place = PlaceRecord(
            source_id=source_id,
            name=name,
            category=category,
            lat=position.lat,
            lon=position.lon,
            firewood=read(row, "firewood", parse_boolean),
            overnight=read(row, "overnight", parse_boolean),
            free=read(row, "free", parse_boolean),
            wheelchair=read(row, "wheelchair", parse_boolean),
            dogs_allowed=read(row, "dogs_allowed", parse_boolean),
            lit=read(row, "lit", parse_boolean),
            keys_info=read(row, "keys_info", parse_text),
            cost_info=read(row, "cost_info", parse_text),
            description=read(row, "description", parse_text),
            access_type=access_type or read_access_type_from_name(name, category),
            temporarily_closed=bool(read(row, "temporarily_closed", parse_boolean)),
            municipality_name=read(row, "municipality_name", parse_name),
        )
        if self.fields.get_cell(row, "access_lat") or self.fields.get_cell(row, "access_lon"):
            access = self.read_position(row, "access_lat", "access_lon")
            place.access_lat, place.access_lon = access.lat, access.lon
        return place

    def build_area_place(self, row: Row, source_id: str, area: shapely.Geometry) -> PlaceRecord:
        require_line_in_finland("geometry", shapely.get_coordinates(area))
        outline = build_outline([area])
        place = self.build_place(row, source_id, find_marker_position(outline))
        if place.category == Category.NATIONAL_PARK:
            place.outline = outline
        return place

    def build_segment(
        self, row: Row, source_id: str, lines: Sequence[shapely.Geometry]
    ) -> RouteRecord:
        read = self.fields.read_optional
        parts = select_route_parts(shapely.get_coordinates(line, include_z=True) for line in lines)
        if not parts:
            raise InvalidRecordError("geometry", "has no length")
        lit_length_m = read(row, "lit_length_km", parse_lit_length_m)
        return RouteRecord(
            source_id=source_id,
            name=self.fields.read_required(row, "name", parse_name),
            type=self.fields.read_required(row, "type", parse_route_type),
            parts=parts,
            lit=read(row, "lit", parse_boolean) if lit_length_m is None else lit_length_m > 0,
            lit_length_m=lit_length_m,
            description=read(row, "description", parse_text),
            temporarily_closed=bool(read(row, "temporarily_closed", parse_boolean)),
            municipality_name=read(row, "municipality_name", parse_name),
        )


def read_point(point: shapely.Point) -> Position:
    lon, lat = shapely.get_coordinates(point)[0].tolist()
    require_position_in_finland("geometry", lat, lon)
    return Position(lat, lon)


def measure_segment_length_m(segment: RouteRecord) -> float:
    return sum(
        float(shapely.LineString(project_points(part[:, :2])).length) for part in segment.parts
    )


def join_segments(segments: Sequence[RouteRecord]) -> RouteRecord:
    """Return the route made of `segments`, which share an id. The first one names it."""
    if len({segment.type for segment in segments}) > 1:
        raise InvalidRecordError("type", "differs between the segments that share this id")
    route = replace(
        segments[0],
        parts=[part for segment in segments for part in segment.parts],
        temporarily_closed=any(segment.temporarily_closed for segment in segments),
    )
    require_line_in_finland("geometry", np.concatenate(route.parts))
    if len({segment.lit for segment in segments}) > 1:
        lit_segments = [segment for segment in segments if segment.lit]
        route.lit = True if lit_segments else None
        route.lit_length_m = round(sum(map(measure_segment_length_m, lit_segments))) or None
    return route
