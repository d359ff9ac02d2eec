"""Stores lakes and sea, and flags the places within 200 m of them."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path

import shapely
from rich.progress import Progress
from sqlalchemy import Connection, Engine, text

from tuvalle.geometry import FINLAND_SRID, encode_geometry
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.files.layers import ReadOptions, read_rows_in_batches
from tuvalle.importers.finland import FINLAND_OUTLINE, build_outside_error
from tuvalle.importers.records import ProviderRecord, SkippedRecord
from tuvalle.importers.staging import copy_rows
from tuvalle.importers.synchronization import MAX_RETIRED_RATIO
from tuvalle.importers.transaction import begin_import

# Saimaa has hundreds of thousands of vertices; small pieces keep each distance test fast.
MAX_PIECE_VERTICES = 128
BATCH_SIZE = 5000


@dataclass(frozen=True)
class WaterSummary:
    polygon_count: int
    added_piece_count: int
    removed_piece_count: int
    changed_place_count: int


def read_water_polygons(
    path: Path, options: ReadOptions, progress: Progress, skipped_records: list[SkippedRecord]
) -> Iterator[shapely.Geometry]:
    """Yield the file's polygons, and append its other rows to `skipped_records`."""
    rows = read_rows_in_batches(path, options, BATCH_SIZE)
    for location, _, geometry in progress.track(rows, description="Reading water"):
        if geometry is None or geometry.is_empty or shapely.get_dimensions(geometry) < 2:
            skipped_records.append(SkippedRecord(location, "field 'geometry': is not a polygon"))
        elif not FINLAND_OUTLINE.intersects(geometry.envelope):
            lon, lat = shapely.get_coordinates(geometry)[0]
            error = build_outside_error("geometry", lat, lon)
            skipped_records.append(SkippedRecord(location, str(error)))
        else:
            yield geometry


def import_water(
    engine: Engine,
    provider: ProviderRecord,
    file_name: str,
    polygons: Iterable[shapely.Polygon | shapely.MultiPolygon],
    *,
    is_dry_run: bool = False,
    allow_mass_retirement: bool = False,
) -> WaterSummary:
    """Replace the provider's water from `file_name` with `polygons`, which are in WGS84."""
    file_key = {"provider_name": provider.name, "file_name": file_name}
    with begin_import(engine, provider, is_dry_run) as connection:
        polygon_count = stage_water(connection, polygons)
        if not allow_mass_retirement:
            refuse_water_loss(connection, file_key)
        removed_count = connection.execute(DELETE_ABSENT_PIECES, file_key).rowcount
        added_count = connection.execute(INSERT_NEW_PIECES, file_key).rowcount
        changed_place_count = 0
        if added_count or removed_count:
            connection.execute(text("ANALYZE water_areas"))
            changed_place_count = connection.execute(UPDATE_NEAR_WATER).rowcount
    return WaterSummary(polygon_count, added_count, removed_count, changed_place_count)


def stage_water(connection: Connection, polygons: Iterable[shapely.Geometry]) -> int:
    connection.execute(
        text("CREATE TEMPORARY TABLE staged_water (polygon geometry) ON COMMIT DROP")
    )
    rows = ((encode_geometry(polygon),) for polygon in polygons)
    copy_rows(connection, "staged_water", ["polygon"], rows)
    polygon_count: int = connection.scalars(text("SELECT count(*) FROM staged_water")).one()
    if polygon_count == 0:
        raise ImportFailedError(
            "the source has no polygon in Finland; check its coordinate system (--crs)"
        )
    connection.execute(
        text(f"""
            CREATE TEMPORARY TABLE staged_pieces ON COMMIT DROP AS
            SELECT piece.geom AS geometry, md5(ST_AsBinary(piece.geom)) AS digest
            FROM staged_water,
                ST_MakeValid(ST_Transform(ST_Force2D(polygon), {FINLAND_SRID})) AS valid_polygon,
                ST_Subdivide(ST_CollectionExtract(valid_polygon, 3), {MAX_PIECE_VERTICES}) AS part,
                ST_Dump(part) AS piece;
            ANALYZE staged_pieces (digest)
        """)
    )
    return polygon_count


def refuse_water_loss(connection: Connection, file_key: dict[str, str]) -> None:
    statement = text("""
        SELECT (SELECT sum(ST_Area(geometry)) FROM staged_pieces) / sum(ST_Area(geometry))
        FROM water_areas WHERE provider_name = :provider_name AND file_name = :file_name
    """)
    remaining_ratio = connection.scalar(statement, file_key)
    if remaining_ratio is not None and remaining_ratio < 1 - MAX_RETIRED_RATIO:
        raise ImportFailedError(
            f"{file_key['file_name']} lost {1 - remaining_ratio:.0%} of its water area. If that is "
            "intended, run again with --allow-mass-retirement"
        )


DELETE_ABSENT_PIECES = text("""
    DELETE FROM water_areas AS stored
    WHERE provider_name = :provider_name AND file_name = :file_name
        AND NOT EXISTS (SELECT FROM staged_pieces WHERE digest = md5(ST_AsBinary(stored.geometry)))
""")

INSERT_NEW_PIECES = text("""
    INSERT INTO water_areas (provider_name, file_name, geometry)
    SELECT :provider_name, :file_name, geometry FROM staged_pieces
    WHERE digest IN (
        SELECT digest FROM staged_pieces
        EXCEPT SELECT md5(ST_AsBinary(geometry)) FROM water_areas
        WHERE provider_name = :provider_name AND file_name = :file_name
    )
""")

UPDATE_NEAR_WATER = text("""
    UPDATE places SET near_water = is_near_water(lat, lon)
    WHERE 'near_water' <> ALL (corrected_columns)
        AND near_water IS DISTINCT FROM is_near_water(lat, lon)
""")
