"""Detects the damage that GDAL passes over in silence, returning the rest of the file."""

import re
from pathlib import Path

from tuvalle.importers.errors import ImportFailedError

MAX_FILE_BYTES = 1024**3
GEOJSON_SUFFIXES = {".geojson", ".json"}
GEOJSON_GEOMETRY_MEMBER = re.compile(rb'"geometry"\s*:\s*\{')


def require_supported_size(path: Path) -> None:
    size = path.stat().st_size
    if size == 0:
        raise ImportFailedError(f"{path.name} is empty")
    if size > MAX_FILE_BYTES:
        raise ImportFailedError(f"{path.name} exceeds 1 GB; split it between providers")


def read_declared_shapefile_size(path: Path) -> int:
    """Bytes 24 to 27 of the header hold the file's length in 16-bit words."""
    with path.open("rb") as file:
        return int.from_bytes(file.read(28)[24:], "big") * 2


def require_all_features_read(path: Path, feature_count: int) -> None:
    suffix = path.suffix.lower()
    if suffix == ".shp" and path.stat().st_size < read_declared_shapefile_size(path):
        raise ImportFailedError(f"{path.name} is truncated: it is shorter than its header says")
    if suffix in GEOJSON_SUFFIXES:
        geometry_count = len(GEOJSON_GEOMETRY_MEMBER.findall(path.read_bytes()))
        if geometry_count > feature_count:
            raise ImportFailedError(
                f"{path.name} has {geometry_count:,} geometries, but only {feature_count:,} of "
                'them are in an object with "type": "Feature"'
            )
