"""Builds source records and files, and reads back what an import stored."""

import json

import numpy as np
from sqlalchemy import text

from tuvalle.importers.records import PlaceRecord, ProviderRecord, RouteRecord
from tuvalle.importers.service import import_records
from tuvalle.places.enums import Source

# Of latitude, anywhere in Finland.
DEGREES_PER_METRE = 1 / 111_450


def build_place(source_id="1", north_m=0, **fields):
    defaults = {"name": "Niittylahden laavu", "category": "lean_to", "lon": 27.7}
    defaults["lat"] = 62.9 + north_m * DEGREES_PER_METRE
    return PlaceRecord(source_id=source_id, **defaults | fields)


def build_places(count, **fields):
    return [build_place(str(index), north_m=index * 1000, **fields) for index in range(count)]


def build_route(source_id="r1", line=((27.7, 62.9), (27.72, 62.9)), **fields):
    part = np.array([(*point, np.nan)[:3] for point in line], dtype=float)
    defaults = {"name": "Orinoron kierros", "type": "hiking", "parts": [part]}
    return RouteRecord(source_id=source_id, **defaults | fields)


def write_records(engine, records, provider="town", **options):
    return import_records(engine, ProviderRecord(provider, Source.MUNICIPALITY), records, **options)


def run_sql(engine, statement):
    """Run `statement` as a maintainer would, and return its rows as tuples."""
    with engine.begin() as connection:
        result = connection.execute(text(statement))
        return [tuple(row) for row in result] if result.returns_rows else None


def list_visible(engine, table="places", column="source_id"):
    rows = run_sql(engine, f"SELECT {column} FROM {table} WHERE is_visible ORDER BY id")
    return [value for (value,) in rows]


def build_feature(geometry_type="Point", coordinates=(27.7, 62.9), **properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_square(lon, lat, size):
    return [(lon, lat), (lon + size, lat), (lon + size, lat + size), (lon, lat + size), (lon, lat)]


def write_geojson(path, features, encoding="utf-8", **members):
    collection = {"type": "FeatureCollection", **members, "features": features}
    path.write_text(json.dumps(collection, ensure_ascii=False), encoding=encoding)
    return path
