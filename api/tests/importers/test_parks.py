import httpx
import pytest

from tests.importers.support import (
    build_feature,
    build_square,
    list_visible,
    run_sql,
    write_geojson,
)

SERVICE_URL = "http://parks.test/wfs?request=GetFeature"


def build_park(code="KPU010001", rings=None, **fields):
    properties = {"LsAlueTunn": code, "Nimi": "Korven kansallispuisto", "TyyppiLyhe": "KPU"}
    return build_feature("Polygon", rings or [build_square(24.5, 61, 0.1)], **properties | fields)


@pytest.fixture
def import_park_file(run_import, tmp_path):
    def run(features, *options):
        return run_import("parks", write_geojson(tmp_path / "parks.geojson", features), *options)

    return run


def test_marker_is_inside_a_park_whose_centre_is_a_hole(engine, import_park_file):
    import_park_file(
        [build_park(rings=[build_square(24.5, 61, 0.1), build_square(24.52, 61.02, 0.06)])]
    )

    assert run_sql(
        engine, "SELECT category, ST_Contains(outline, position::geometry) FROM places"
    ) == [("national_park", True)]


def test_features_with_one_code_are_one_park(engine, import_park_file):
    import_park_file([build_park(), build_park(rings=[build_square(24.8, 61, 0.01)])])

    assert list_visible(engine, column="ST_NumGeometries(outline)") == [2]


def test_skips_other_reserves_and_abolished_parks(engine, import_park_file):
    import_park_file(
        [build_park(), build_park("LPU1", TyyppiLyhe="LPU"), build_park("KPU2", Olotila="Lakannut")]
    )

    assert list_visible(engine) == ["KPU010001"]


def test_files_of_single_parks_add_up(engine, import_park_file):
    import_park_file([build_park("KPU1")])

    import_park_file([build_park("KPU2")])

    assert list_visible(engine) == ["KPU1", "KPU2"]


def test_complete_file_retires_absent_parks(engine, import_park_file):
    import_park_file([build_park("KPU1"), build_park("KPU2")])

    import_park_file([build_park("KPU2")], "--complete")

    assert list_visible(engine) == ["KPU2"]


def test_reads_the_wfs_field_names(engine, run_import, respx_mock):
    park = build_feature(
        "Polygon",
        [build_square(24.5, 61, 0.1)],
        lsaluetunnus="KPM1",
        nimi="Saaristo",
        tyyppilyhenne="KPM",
    )
    respx_mock.get(SERVICE_URL).respond(json={"type": "FeatureCollection", "features": [park]})

    run_import("parks", "--url", SERVICE_URL)

    assert list_visible(engine, column="name") == ["Saaristo"]


@pytest.mark.parametrize("marker", [{"numberMatched": 41}, {"exceededTransferLimit": True}])
def test_refuses_a_truncated_response(run_import, respx_mock, marker):
    collection = {"type": "FeatureCollection", "features": [build_park()], **marker}
    respx_mock.get(SERVICE_URL).mock(httpx.Response(200, json=collection))

    result = run_import("parks", "--url", SERVICE_URL)

    assert result.exit_code == 1
    assert "truncated its response at 1 features" in result.output
