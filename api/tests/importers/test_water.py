import pytest
import shapely

from tests.importers.files.support import write_layer
from tests.importers.support import (
    build_feature,
    build_place,
    build_square,
    list_visible,
    run_sql,
    write_geojson,
    write_records,
)
from tuvalle.importers.files.layers import ReadOptions, read_rows_in_batches

# Its northern shore is at latitude 62.9, where `north_m` is 0.
LAKE = build_feature("Polygon", [build_square(27.69, 62.88, 0.02)])
PLACES = [build_place("shore", 190), build_place("inland", 210), build_place("unmapped", 90_000)]


@pytest.fixture
def lakes_path(tmp_path):
    return write_geojson(tmp_path / "lakes.geojson", [LAKE])


def test_flags_places_imported_before_the_water(engine, run_import, lakes_path):
    write_records(engine, PLACES)

    run_import("water", lakes_path)

    assert list_visible(engine, column="near_water") == [True, False, None]


def test_flags_places_imported_after_the_water(engine, run_import, lakes_path):
    run_import("water", lakes_path)

    write_records(engine, PLACES)

    assert list_visible(engine, column="near_water") == [True, False, None]


def test_moved_place_is_flagged_again(engine, run_import, lakes_path):
    run_import("water", lakes_path)
    write_records(engine, [build_place(north_m=900)])

    run_sql(engine, "UPDATE places SET lat = 62.9")

    assert run_sql(engine, "SELECT near_water, corrected_columns FROM places") == [
        (True, ["lat", "lon"])
    ]


def test_corrected_flag_survives_a_water_import(engine, run_import, lakes_path):
    write_records(engine, [build_place(north_m=50)])
    run_sql(engine, "UPDATE places SET near_water = false")

    run_import("water", lakes_path)

    assert list_visible(engine, column="near_water") == [False]


def test_rerun_changes_nothing(run_import, lakes_path):
    run_import("water", lakes_path)

    assert "0 pieces added, 0 removed" in run_import("water", lakes_path).output


def test_second_file_adds_to_the_first(engine, run_import, lakes_path, tmp_path):
    sea = build_feature("Polygon", [build_square(24.9, 60.0, 0.1)])
    run_import("water", lakes_path)

    run_import("water", write_geojson(tmp_path / "sea.geojson", [sea]))

    assert run_sql(engine, "SELECT file_name FROM water_areas ORDER BY id") == [
        ("lakes",),
        ("sea",),
    ]


def test_refuses_a_file_that_lost_most_of_its_water(run_import, lakes_path):
    run_import("water", lakes_path)
    write_geojson(lakes_path, [build_feature("Polygon", [build_square(27.69, 62.88, 0.01)])])

    result = run_import("water", lakes_path)

    assert result.exit_code == 1
    assert "lost 75% of its water area" in result.output


def test_repairs_a_self_intersecting_shore(engine, run_import, tmp_path):
    bow_tie = [(27.69, 62.88), (27.71, 62.9), (27.71, 62.88), (27.69, 62.9), (27.69, 62.88)]

    run_import(
        "water", write_geojson(tmp_path / "a.geojson", [build_feature("Polygon", [bow_tie])])
    )

    assert run_sql(engine, "SELECT count(*) FROM water_areas") == [(2,)]


def test_refuses_a_file_without_polygons(run_import, tmp_path):
    result = run_import("water", write_geojson(tmp_path / "points.geojson", [build_feature()]))

    assert result.exit_code == 1
    assert "no polygon in Finland" in result.output


@pytest.fixture
def land_cover_path(tmp_path):
    path = tmp_path / "land_cover.gpkg"
    squares = [shapely.box(500_000, y, 500_100, y + 100) for y in range(6_900_000, 6_905_000, 1000)]
    for layer in ("lakes", "fields"):
        write_layer(path, {"class": [1] * 5}, squares, crs="EPSG:3067", layer=layer)
    return path


def test_refuses_to_take_every_layer_for_water(run_import, land_cover_path):
    result = run_import("water", land_cover_path)

    assert result.exit_code == 1
    assert "['lakes', 'fields']; name one with --layer" in result.output


@pytest.mark.parametrize("batch_size", [2, 5])
def test_reads_each_row_of_the_named_layer_once(land_cover_path, batch_size):
    rows = read_rows_in_batches(land_cover_path, ReadOptions(layer_name="lakes"), batch_size)

    assert [row.location for row in rows] == ["row 1", "row 2", "row 3", "row 4", "row 5"]
