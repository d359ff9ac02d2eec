"""Reads a vector file through GDAL into rows of text and WGS84 geometries."""

import itertools
import math
import warnings
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj import Transformer
from pyproj.exceptions import ProjError

from tuvalle.geometry import WGS84_SRID
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.files.integrity import GEOJSON_SUFFIXES, require_all_features_read

# These repeat the vertices of the routes and tracks.
GPX_VERTEX_LAYERS = {"route_points", "track_points"}
# Without this, GDAL leaves the elevations out of the geometry.
GPX_OPEN_OPTIONS = {"ELE_AS_25D": "YES"}


class Row(NamedTuple):
    location: str
    # Stripped text; an empty cell is "".
    cells: Sequence[str]
    geometry: shapely.Geometry | None


@dataclass(frozen=True)
class Layer:
    column_names: Sequence[str]
    rows: Iterable[Row]
    row_count: int


@dataclass(frozen=True)
class ReadOptions:
    # These two override what the file declares.
    crs: str | None = None
    encoding: str | None = None
    # None reads every layer.
    layer_name: str | None = None


@contextmanager
def translate_gdal_errors(path: Path) -> Iterator[None]:
    """GDAL reports some damage only as a warning, and then returns the part that it could read."""
    # pyogrio would take the part after "!" for the path, and could open another file.
    if "!" in str(path):
        raise ImportFailedError(f'cannot read {path}: remove the "!" from its path')
    with warnings.catch_warnings(record=True) as caught_warnings:
        warnings.simplefilter("always")
        try:
            yield
        except (DataSourceError, DataLayerError) as error:
            cause = str(error).split("; It might help")[0]
            if path.suffix.lower() == ".zip":
                cause = "its top level holds no supported file. Unzip it and name the file inside"
            raise ImportFailedError(f"cannot read {path.name}: {cause}") from error
    for warning in caught_warnings:
        if any(word in str(warning.message).lower() for word in ("error", "fail", "corrupt")):
            raise ImportFailedError(f"cannot read {path.name}: {warning.message}")


def build_encoding_error(location: str, column_name: str, encoding: str) -> ImportFailedError:
    return ImportFailedError(
        f"{location}, field {column_name!a}: the text is not valid in encoding {encoding}. Save "
        "the file as UTF-8, or name its encoding, e.g. --encoding windows-1252 or --encoding utf-16"
    )


def create_transformer(crs: str) -> Transformer:
    try:
        return Transformer.from_crs(crs, WGS84_SRID, always_xy=True)
    except ProjError as error:
        raise ImportFailedError(f"unknown coordinate system {crs[:80]!r}; pass --crs") from error


def transform_geometries(geometries: Any, transformer: Transformer) -> Any:
    """Convert a geometry or an array of them to WGS84. Elevations stay as they are."""

    def transform_coordinates(coordinates: Any) -> Any:
        coordinates[:, 0], coordinates[:, 1] = transformer.transform(*coordinates[:, :2].T)
        return coordinates

    return shapely.transform(geometries, transform_coordinates, include_z=None)


def format_cell(value: object) -> str:
    # GDAL turns an integer or boolean column that has empty cells into floats with NaN.
    if isinstance(value, float):
        return "" if math.isnan(value) else str(int(value) if value.is_integer() else value)
    return "" if value is None else str(value).strip()


def list_layer_names(path: Path, options: ReadOptions) -> Sequence[str | None]:
    if options.layer_name:
        return [options.layer_name]
    suffix = path.suffix.lower()
    # GDAL would parse the whole file once more, only to list its single layer.
    if suffix in GEOJSON_SUFFIXES:
        return [None]
    with translate_gdal_errors(path):
        layers = pyogrio.list_layers(path)
    return [
        name
        for name, geometry_type in layers
        if geometry_type and not (suffix == ".gpx" and name in GPX_VERTEX_LAYERS)
    ]


def locate_invalid_utf8(path: Path, layer_name: str | None) -> ImportFailedError:
    """Latin-1 decodes any byte, so reading with it reveals the row and field that UTF-8 refused."""
    metadata, _, _, columns = pyogrio.raw.read(path, layer=layer_name, encoding="ISO-8859-1")
    for row_number, values in enumerate(zip(*columns, strict=True), start=1):
        for name, value in zip(metadata["fields"], values, strict=True):
            if "\ufffd" in str(value).encode("latin-1").decode(errors="replace"):
                return build_encoding_error(f"row {row_number}", name, "UTF-8")
    return build_encoding_error("header", "name", "UTF-8")


def find_feature_id_name(path: Path, layer_name: str | None, feature_ids: Any) -> str | None:
    """GDAL removes an integer id from the fields. Return its name, unless GDAL made the ids up."""
    if path.suffix.lower() == ".gpkg":
        return str(pyogrio.read_info(path, layer=layer_name)["fid_column"])
    is_numbered_by_gdal = np.array_equal(feature_ids, np.arange(len(feature_ids)))
    return "id" if layer_name is None and not is_numbered_by_gdal else None


def read_layer(
    path: Path,
    layer_name: str | None,
    options: ReadOptions,
    location_prefix: str = "",
    offset: int = 0,
    limit: int | None = None,
) -> Layer:
    open_options = GPX_OPEN_OPTIONS if path.suffix.lower() == ".gpx" else {}
    try:
        with translate_gdal_errors(path):
            metadata, feature_ids, wkb, columns = pyogrio.raw.read(
                path,
                layer=layer_name,
                encoding=options.encoding,
                skip_features=offset,
                max_features=limit,
                return_fids=True,
                datetime_as_string=True,
                **open_options,
            )
    except UnicodeDecodeError as error:
        raise locate_invalid_utf8(path, layer_name) from error

    require_all_features_read(path, len(feature_ids))
    crs = options.crs or metadata["crs"]
    if not crs:
        raise ImportFailedError(f"{path.name} declares no coordinate system; pass --crs")
    geometries = shapely.from_wkb(wkb, on_invalid="ignore")
    geometries = transform_geometries(geometries, create_transformer(crs))

    named_columns = dict(zip(metadata["fields"], columns, strict=True))
    id_name = find_feature_id_name(path, layer_name, feature_ids)
    if id_name and id_name not in map(str.lower, named_columns):
        named_columns[id_name] = feature_ids
    value_rows = zip(
        geometries, *(column.tolist() for column in named_columns.values()), strict=True
    )
    rows = (
        Row(f"{location_prefix}row {number}", [format_cell(value) for value in values], geometry)
        for number, (geometry, *values) in enumerate(value_rows, start=offset + 1)
    )
    return Layer(list(named_columns), rows, len(geometries))


def read_vector_layers(path: Path, options: ReadOptions) -> Iterator[Layer]:
    layer_names = list_layer_names(path, options)
    for name in layer_names:
        layer = read_layer(path, name, options, f"layer {name!r} " if len(layer_names) > 1 else "")
        if layer.row_count:
            yield layer


def read_rows_in_batches(path: Path, options: ReadOptions, batch_size: int) -> Iterator[Row]:
    """Read the file's only layer, or the named one, without holding all of it in memory."""
    layer_names = list_layer_names(path, options)
    if len(layer_names) != 1:
        raise ImportFailedError(f"{path.name} has the layers {layer_names}; name one with --layer")
    # Each batch of GeoJSON would parse the file from its start.
    limit = None if path.suffix.lower() in GEOJSON_SUFFIXES else batch_size
    for offset in itertools.count(step=batch_size):
        layer = read_layer(path, layer_names[0], options, offset=offset, limit=limit)
        yield from layer.rows
        if limit is None or layer.row_count < limit:
            return
