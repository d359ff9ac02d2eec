"""Reads the two tab-separated GeoNames formats: the gazetteer dump and the postal codes."""

import math
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

from tuvalle.coordinates import FINLAND_BOUNDS, Position
from tuvalle.importers.errors import ImportFailedError
from tuvalle.search.bundled_names import read_bundled_locations
from tuvalle.search.enums import LocationKind
from tuvalle.search.models import MAX_NAME_LENGTH
from tuvalle.search.municipalities import load_municipality_names
from tuvalle.search.storage import LocationRecord

GAZETTEER_COLUMN_COUNT = 19
POSTAL_COLUMN_COUNT = 12
COUNTRY_CODES = ("FI", "AX")
# About 11 km. Namesakes closer than this are one location to someone searching around it.
DUPLICATE_DISTANCE_DEGREES = 0.1

KINDS_BY_FEATURE_CODE = {
    "LK": LocationKind.LAKE,
    "LKS": LocationKind.LAKE,
    "RSV": LocationKind.LAKE,
    "ISL": LocationKind.ISLAND,
    "ISLS": LocationKind.ISLAND,
    "MT": LocationKind.FELL,
}
KINDS_BY_FEATURE_CLASS = {"P": LocationKind.VILLAGE, "L": LocationKind.AREA}
# Administrative areas are bundled, and buildings are too many and too small to search around.
SKIPPED_FEATURE_CLASSES = ("A", "S")


def get_municipality_name(code: str) -> str | None:
    return load_municipality_names().get(int(code)) if code.isdecimal() else None


def parse_line(line: str) -> LocationRecord | None:
    """Return the location of one line, or None for one that is not imported."""
    columns = line.rstrip("\r\n").split("\t")
    if len(columns) == POSTAL_COLUMN_COUNT:
        country, name, municipality_code, lat, lon = (columns[index] for index in (0, 2, 8, 9, 10))
        kind, other_names = LocationKind.VILLAGE, []
    elif len(columns) == GAZETTEER_COLUMN_COUNT:
        country, name, municipality_code, lat, lon = (columns[index] for index in (8, 1, 12, 4, 5))
        feature_class, feature_code = columns[6:8]
        if feature_class in SKIPPED_FEATURE_CLASSES:
            return None
        default_kind = KINDS_BY_FEATURE_CLASS.get(feature_class, LocationKind.OTHER)
        kind = KINDS_BY_FEATURE_CODE.get(feature_code, default_kind)
        # Lower-case alternate names are machine transliterations, and upper-case ones are codes.
        other_names = [other for other in columns[3].split(",") if other[:2].istitle()]
    else:
        raise ValueError(
            f"expected {GAZETTEER_COLUMN_COUNT} or {POSTAL_COLUMN_COUNT} tab-separated columns, "
            f"found {len(columns)}"
        )
    if country not in COUNTRY_CODES or not 0 < len(name) <= MAX_NAME_LENGTH:
        return None
    if not FINLAND_BOUNDS.contains(Position(float(lat), float(lon))):
        return None
    return LocationRecord(
        kind,
        name,
        float(lat),
        float(lon),
        other_names=[other for other in other_names if len(other) <= MAX_NAME_LENGTH],
        municipality_name=get_municipality_name(municipality_code),
    )


def read_lines(path: Path) -> Iterator[LocationRecord]:
    with path.open("rb") as file:
        for line_number, line in enumerate(file, start=1):
            try:
                record = parse_line(line.decode("utf-8-sig")) if line.strip() else None
            except ValueError as error:
                raise ImportFailedError(f"{path.name}, line {line_number}: {error}") from error
            if record:
                yield record


def get_grid_cell(record: LocationRecord) -> tuple[int, int]:
    # A degree of longitude is about half a degree of latitude in Finland.
    size = DUPLICATE_DISTANCE_DEGREES
    return math.floor(record.lat / size), math.floor(record.lon / (2 * size))


def read_geonames(path: Path) -> list[LocationRecord]:
    """Return the locations of `path`, except repeats of a bundled or an earlier nearby name."""
    cells_by_name = defaultdict(set)
    for record in read_bundled_locations():
        for name in (record.name, record.swedish_name, *record.other_names):
            cells_by_name[name].add(get_grid_cell(record))

    records = []
    for record in read_lines(path):
        row, column = get_grid_cell(record)
        neighborhood = {(row + dy, column + dx) for dy in (-1, 0, 1) for dx in (-1, 0, 1)}
        is_municipality_seat = record.name == record.municipality_name
        if not is_municipality_seat and neighborhood.isdisjoint(cells_by_name[record.name]):
            cells_by_name[record.name].add((row, column))
            records.append(record)
    if not records:
        raise ImportFailedError(f"{path.name} has no new place name in Finland")
    return records
