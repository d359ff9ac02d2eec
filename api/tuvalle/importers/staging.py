"""Streams records into temporary tables with COPY."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, fields
from operator import attrgetter
from typing import cast

import orjson
import psycopg
from sqlalchemy import Connection, text

from tuvalle.geometry import encode_geometry
from tuvalle.importers.records import (
    PlaceRecord,
    RouteRecord,
    SkippedRecord,
    SourceNotice,
    SourceRecord,
)
from tuvalle.routes.measurement import RouteMeasurement, measure_route


@dataclass(frozen=True, eq=False)
class RecordTable:
    name: str
    # The columns that a source supplies, in the order of the COPY rows.
    columns: tuple[str, ...]
    kind_column: str
    batch_size: int

    @property
    def staging_name(self) -> str:
        return f"staged_{self.name}"


@dataclass
class StagingResult:
    record_counts: Counter[RecordTable] = field(default_factory=Counter)
    skipped_records: list[SkippedRecord] = field(default_factory=list)
    notices: list[SourceNotice] = field(default_factory=list)


def get_field_names(record_class: type, *excluded_names: str) -> tuple[str, ...]:
    return tuple(item.name for item in fields(record_class) if item.name not in excluded_names)


PLACE_FIELDS = get_field_names(PlaceRecord, "outline")
ROUTE_FIELDS = get_field_names(RouteRecord, "parts")
METRIC_FIELDS = get_field_names(RouteMeasurement, "geometry", "elevation_profile")
PLACES = RecordTable("places", (*PLACE_FIELDS, "outline"), "category", batch_size=5000)
ROUTES = RecordTable(
    "routes", (*ROUTE_FIELDS, *METRIC_FIELDS, "geometry", "elevation_profile"), "type", 200
)

get_place_values = attrgetter(*PLACE_FIELDS)
get_route_values = attrgetter(*ROUTE_FIELDS)
get_metric_values = attrgetter(*METRIC_FIELDS)


def encode_place(place: PlaceRecord) -> Sequence[object]:
    outline = None if place.outline is None else encode_geometry(place.outline)
    return (*get_place_values(place), outline)


def encode_route(route: RouteRecord) -> Sequence[object]:
    measurement = measure_route(route.parts)
    profile = measurement.elevation_profile
    return (
        *get_route_values(route),
        *get_metric_values(measurement),
        encode_geometry(measurement.geometry),
        None if profile is None else orjson.dumps(profile).decode(),
    )


def copy_rows(
    connection: Connection,
    table_name: str,
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    statement = f"COPY {table_name} ({', '.join(columns)}) FROM STDIN"
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def create_staging_table(connection: Connection, table: RecordTable) -> None:
    connection.execute(
        text(f"""
            CREATE TEMPORARY TABLE {table.staging_name} ON COMMIT DROP AS
            SELECT {", ".join(table.columns)} FROM {table.name} WITH NO DATA;
            ALTER TABLE {table.staging_name} ADD source_order serial
        """)
    )


def stage_records(connection: Connection, records: Iterable[SourceRecord]) -> StagingResult:
    """Fill both staging tables, with one batch in memory at a time."""
    batches: dict[RecordTable, list[Sequence[object]]] = {PLACES: [], ROUTES: []}
    result = StagingResult()
    for table in batches:
        create_staging_table(connection, table)

    for record in records:
        if isinstance(record, SkippedRecord):
            result.skipped_records.append(record)
            continue
        if isinstance(record, SourceNotice):
            result.notices.append(record)
            continue
        if isinstance(record, PlaceRecord):
            table, row = PLACES, encode_place(record)
        else:
            table, row = ROUTES, encode_route(record)
        result.record_counts[table] += 1
        batch = batches[table]
        batch.append(row)
        if len(batch) == table.batch_size:
            copy_rows(connection, table.staging_name, table.columns, batch)
            batch.clear()

    for table, batch in batches.items():
        copy_rows(connection, table.staging_name, table.columns, batch)
        connection.execute(text(f"CREATE UNIQUE INDEX ON {table.staging_name} (source_id)"))
        connection.execute(text(f"ANALYZE {table.staging_name} (source_id)"))
    return result
