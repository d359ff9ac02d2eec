"""National park boundaries from the Metsähallitus / Syke service, or from saved files."""

import tempfile
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from pathlib import Path

import orjson
import shapely

from tuvalle.importers.download import Downloader
from tuvalle.importers.errors import ImportFailedError, InvalidRecordError
from tuvalle.importers.files.layers import ReadOptions, read_vector_layers
from tuvalle.importers.files.mapping import SHAPEFILE_NAME_LENGTH
from tuvalle.importers.files.values import parse_name
from tuvalle.importers.finland import require_line_in_finland
from tuvalle.importers.records import (
    PlaceRecord,
    ProviderRecord,
    SkippedRecord,
    SourceNotice,
    SourceRecord,
)
from tuvalle.importers.shapes import build_outline, find_marker_position
from tuvalle.places.enums import Category, Source

PROVIDER = ProviderRecord("parks", Source.PARKS, credit="Metsähallitus / Syke, CC BY 4.0")
DEFAULT_URL = (
    "https://paikkatiedot.ymparisto.fi/geoserver/inspire_ps/wfs?service=WFS&version=2.0.0"
    "&request=GetFeature&typeNames=inspire_ps:PS.ProtectedSitesValtionOmistamaLuonnonsuojelualue"
    "&outputFormat=application/json&srsName=EPSG:4326&cql_filter=tyyppilyhenne IN ('KPU','KPM')"
)
PARK_TYPES = {"KPU", "KPM"}
# The ArcGIS service and Shapefiles cut the WFS field names to their first ten letters.
ID_FIELD, NAME_FIELD, TYPE_FIELD, STATE_FIELD = "lsaluetunn", "nimi", "tyyppilyhe", "olotila"
DIRECTORY_SUFFIXES = {".geojson", ".gpkg", ".shp", ".zip"}


def build_park(source_id: str, name: str, areas: Sequence[shapely.Geometry | None]) -> PlaceRecord:
    if not source_id or not name:
        raise InvalidRecordError(NAME_FIELD if source_id else ID_FIELD, "is missing")
    if any(area is None or area.is_empty for area in areas):
        raise InvalidRecordError("geometry", "is missing or invalid")
    require_line_in_finland("geometry", shapely.get_coordinates(areas))
    outline = build_outline(areas)
    position = find_marker_position(outline)
    try:
        name = parse_name(name)
    except ValueError as error:
        raise InvalidRecordError(NAME_FIELD, str(error)) from error
    return PlaceRecord(
        source_id=source_id,
        name=name,
        category=Category.NATIONAL_PARK,
        lat=position.lat,
        lon=position.lon,
        outline=outline,
    )


def read_parks(paths: Iterable[Path]) -> Iterator[SourceRecord]:
    """Features that share a `LsAlueTunn` are the parts of one park."""
    names = {}
    areas = defaultdict(list)
    for path in paths:
        for layer in read_vector_layers(path, ReadOptions()):
            keys = [name.lower()[:SHAPEFILE_NAME_LENGTH] for name in layer.column_names]
            if ID_FIELD not in keys or NAME_FIELD not in keys:
                raise ImportFailedError(f"{path.name} lacks the fields 'LsAlueTunn' and 'Nimi'")
            for row in layer.rows:
                cells = dict(zip(keys, row.cells, strict=True))
                source_id = cells[ID_FIELD]
                if cells.get(TYPE_FIELD, source_id[:3]) not in PARK_TYPES:
                    yield SkippedRecord(f"{path.name} {row.location}", "not a national park")
                elif cells.get(STATE_FIELD, "").casefold() not in ("", "voimassa"):
                    yield SkippedRecord(f"{path.name} {row.location}", "not in force")
                else:
                    names[source_id] = cells[NAME_FIELD]
                    areas[source_id].append(row.geometry)
    for source_id, name in names.items():
        try:
            yield build_park(source_id, name, areas[source_id])
        except InvalidRecordError as error:
            yield SkippedRecord(f"park {source_id!r}", str(error), source_id)


def read_saved_parks(paths: Iterable[Path], is_complete: bool) -> Iterator[SourceRecord]:
    """`paths` are files, or directories of files. A saved file often holds a single park."""
    file_paths = []
    for path in paths:
        if path.is_dir():
            file_paths += sorted(
                p for p in path.iterdir() if p.suffix.lower() in DIRECTORY_SUFFIXES
            )
        else:
            file_paths.append(path)
    yield from read_parks(file_paths)
    if not is_complete:
        message = "parks absent from the files were kept; pass --complete to retire them"
        yield SourceNotice(message, prevents_retirement=True)


def download_parks(downloader: Downloader, url: str) -> Iterator[SourceRecord]:
    collection = downloader.fetch_json(url)
    if not isinstance(collection, dict) or not isinstance(collection.get("features"), list):
        raise ImportFailedError("the parks service returned no feature collection")
    feature_count = len(collection["features"])
    matched_count = collection.get("numberMatched")
    is_truncated = isinstance(matched_count, int) and matched_count > feature_count
    if is_truncated or collection.get("exceededTransferLimit"):
        raise ImportFailedError(
            f"the parks service truncated its response at {feature_count} features"
        )
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "parks.geojson")
        path.write_bytes(orjson.dumps(collection))
        yield from read_parks([path])
