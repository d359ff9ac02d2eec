"""Reads a municipality's or an owner's file in the import format."""

from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path

from rich.progress import Progress

from tuvalle.geometry import WGS84_SRID
from tuvalle.importers.errors import ImportFailedError, InvalidRecordError
from tuvalle.importers.files.conversion import RowConverter, join_segments
from tuvalle.importers.files.fields import FieldReader
from tuvalle.importers.files.integrity import require_supported_size
from tuvalle.importers.files.layers import (
    Layer,
    ReadOptions,
    Row,
    create_transformer,
    read_vector_layers,
)
from tuvalle.importers.files.mapping import FieldMapping, FieldName
from tuvalle.importers.files.tables import read_csv_layer, read_workbook_layers
from tuvalle.importers.files.values import parse_name, quote_value
from tuvalle.importers.records import (
    PlaceRecord,
    RouteRecord,
    SkippedRecord,
    SourceNotice,
    SourceRecord,
)

CSV_SUFFIXES = {".csv", ".tsv", ".txt"}
WORKBOOK_SUFFIXES = {".xlsx", ".xlsm", ".ods"}
# GPS programs save these without ids, so the name identifies a record that has none.
GPS_SUFFIXES = {".gpx", ".kml", ".kmz"}


class FileSource:
    def __init__(self, path: Path, mapping: FieldMapping, options: ReadOptions) -> None:
        self.path = path
        self.mapping = mapping
        self.options = options
        self.is_gps_file = path.suffix.lower() in GPS_SUFFIXES
        self.place_locations: dict[str, str] = {}
        self.route_locations: dict[str, str] = {}
        self.segments: defaultdict[str, list[RouteRecord]] = defaultdict(list)
        self.invalid_ids: set[str] = set()

    def read_records(self, progress: Progress) -> Iterator[SourceRecord]:
        require_supported_size(self.path)
        transformer = create_transformer(self.options.crs or f"EPSG:{WGS84_SRID}")
        found_fields: set[FieldName] = set()
        for layer in self.read_layers():
            fields = FieldReader(layer.column_names, self.mapping)
            found_fields.update(fields.indexes)
            if not self.is_gps_file:
                fields.require_field("id")
                fields.require_field("name")
                if unused_columns := fields.list_unused_columns():
                    yield SourceNotice(f"unused fields: {', '.join(map(repr, unused_columns))}")
            converter = RowConverter(fields, transformer)
            for row in progress.track(layer.rows, layer.row_count, description="Reading rows"):
                if record := self.read_row(converter, row):
                    yield record
        self.require_mapped_fields(found_fields)
        for source_id in progress.track(self.segments, description="Measuring routes"):
            if source_id not in self.invalid_ids:
                yield self.build_route(source_id)

    def read_layers(self) -> Iterator[Layer]:
        suffix = self.path.suffix.lower()
        if suffix in CSV_SUFFIXES:
            yield read_csv_layer(self.path, self.mapping, self.options)
        elif suffix in WORKBOOK_SUFFIXES:
            yield from read_workbook_layers(self.path, self.mapping, self.options)
        else:
            yield from read_vector_layers(self.path, self.options)

    def require_mapped_fields(self, found_fields: set[FieldName]) -> None:
        """A renamed column would otherwise erase that field from every record."""
        for field, column_name in self.mapping.fields.items():
            if field not in found_fields:
                raise ImportFailedError(
                    f"the mapping reads {field} from {column_name!r}, which the file does not have"
                )

    def read_source_id(self, fields: FieldReader, row: Row) -> str:
        uses_name = self.is_gps_file and not fields.get_cell(row, "id")
        return fields.read_required(row, "name" if uses_name else "id", parse_name)

    def read_row(self, converter: RowConverter, row: Row) -> PlaceRecord | SkippedRecord | None:
        """Return None for a segment, which is kept until its route's other segments are read."""
        source_id = None
        try:
            if ignore_reason := converter.fields.find_ignore_reason(row):
                return SkippedRecord(row.location, ignore_reason)
            source_id = self.read_source_id(converter.fields, row)
            record = converter.convert_row(row, source_id)
        except InvalidRecordError as error:
            if source_id:
                self.invalid_ids.add(source_id)
            return SkippedRecord(row.location, str(error), source_id)

        if isinstance(record, RouteRecord):
            self.route_locations.setdefault(source_id, row.location)
            self.segments[source_id].append(record)
            return None
        first_location = self.place_locations.setdefault(source_id, row.location)
        if first_location != row.location:
            reason = f"field 'id': {quote_value(source_id)} is already used on {first_location}"
            return SkippedRecord(row.location, reason)
        return record

    def build_route(self, source_id: str) -> RouteRecord | SkippedRecord:
        try:
            return join_segments(self.segments[source_id])
        except InvalidRecordError as error:
            return SkippedRecord(self.route_locations[source_id], str(error), source_id)
