import os
import shutil
import zipfile

import numpy as np
import pytest
import shapely

from tests.importers.files.support import list_skips, read_file, write_layer
from tests.importers.support import build_feature, build_square, write_geojson
from tuvalle.importers.errors import ImportFailedError

KOTA = {"id": "1", "name": "Särkikota", "category": "kota"}
KOTA_COLUMNS = {field: [value] for field, value in KOTA.items()}
PROJECTED_POINT = shapely.Point(500_000, 6_900_000)

GPX = """<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
<wpt lat="62.9" lon="27.7"><name>Särkikota</name><desc>Rannalla</desc><type>kota</type></wpt>
<trk><name>Kierros</name><type>hiking</type><trkseg>
<trkpt lat="62.1" lon="25.1"><ele>100</ele></trkpt><trkpt lat="62.2" lon="25.1"></trkpt>
</trkseg></trk></gpx>"""

KML = """<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<Placemark id="k7"><name>Särkikota</name>
<ExtendedData><Data name="category"><value>kota</value></Data></ExtendedData>
<Point><coordinates>27.7,62.9</coordinates></Point></Placemark></Document></kml>"""


@pytest.fixture
def read_features(tmp_path):
    def read(features, mapping=None, **options):
        return read_file(write_geojson(tmp_path / "data.geojson", features, **options), mapping)

    return read


def build_segment(start_lat, **properties):
    line = [(25, start_lat), (25, start_lat + 0.01)]
    return build_feature(
        "LineString", line, **{"id": 7, "name": "Latu", "type": "ski"} | properties
    )


@pytest.mark.parametrize("suffix", ["shp", "gpkg", "geojson"])
def test_converts_the_declared_coordinate_system(tmp_path, suffix):
    path = write_layer(tmp_path / f"a.{suffix}", KOTA_COLUMNS, [PROJECTED_POINT], crs="EPSG:3067")

    [place] = read_file(path)

    assert place.name == "Särkikota"
    assert (place.lat, place.lon) == pytest.approx((62.2318, 27), abs=0.0001)


def test_refuses_a_shapefile_without_a_coordinate_system(tmp_path):
    path = write_layer(tmp_path / "a.shp", KOTA_COLUMNS, [PROJECTED_POINT], crs="EPSG:3067")
    path.with_suffix(".prj").unlink()

    with pytest.raises(ImportFailedError, match="declares no coordinate system"):
        read_file(path)


def test_reads_field_names_that_a_shapefile_cut(tmp_path):
    columns = KOTA_COLUMNS | {"temporaril": ["kyllä"], "access_typ": ["day_use"]}

    [place] = read_file(
        write_layer(tmp_path / "a.shp", columns, [PROJECTED_POINT], crs="EPSG:3067")
    )

    assert (place.temporarily_closed, place.access_type) == (True, "day_use")


@pytest.mark.parametrize("suffix", ["shp", "gpkg", "geojson"])
def test_refuses_a_truncated_file(tmp_path, suffix):
    path = write_layer(tmp_path / f"a.{suffix}", KOTA_COLUMNS, [PROJECTED_POINT], crs="EPSG:3067")
    os.truncate(path, path.stat().st_size * 9 // 10)

    with pytest.raises(ImportFailedError, match=f"a.{suffix}"):
        read_file(path)


def test_reads_gpx_waypoints_and_tracks(tmp_path):
    (tmp_path / "a.gpx").write_text(GPX, encoding="utf-8")

    place, route = read_file(tmp_path / "a.gpx")

    assert (place.source_id, place.category, place.description) == ("Särkikota", "kota", "Rannalla")
    np.testing.assert_equal(route.parts, [[[25.1, 62.1, 100], [25.1, 62.2, np.nan]]])


def test_reads_kmz(tmp_path):
    with zipfile.ZipFile(tmp_path / "a.kmz", "w") as archive:
        archive.writestr("doc.kml", KML)

    [place] = read_file(tmp_path / "a.kmz")

    assert (place.source_id, place.name, place.category) == ("k7", "Särkikota", "kota")


def test_refuses_a_path_that_would_open_another_file(tmp_path):
    (tmp_path / "new!.kml").write_text(KML)

    with pytest.raises(ImportFailedError, match='remove the "!" from its path'):
        read_file(tmp_path / "new!.kml")


def test_says_to_unzip_a_shapefile_inside_a_zipped_directory(tmp_path):
    (tmp_path / "places").mkdir()
    write_layer(tmp_path / "places/a.shp", KOTA_COLUMNS, [PROJECTED_POINT], crs="EPSG:3067")
    shutil.make_archive(tmp_path / "a", "zip", tmp_path, "places")

    with pytest.raises(ImportFailedError, match="Unzip it"):
        read_file(tmp_path / "a.zip")


def test_keeps_yes_no_and_not_known_apart(read_features):
    values = {"a": True, "b": False, "c": None}

    places = read_features(
        [build_feature(**KOTA | {"id": k, "free": v}) for k, v in values.items()]
    )

    assert [place.free for place in places] == [True, False, None]


def test_reads_the_id_member_of_a_feature(read_features):
    [place] = read_features([build_feature(name="Kota", category="kota") | {"id": 41}])

    assert place.source_id == "41"


def test_never_uses_row_numbers_as_ids(read_features):
    with pytest.raises(ImportFailedError, match="no field 'id'"):
        read_features([build_feature(name="Kota", category="kota")])


def test_refuses_a_feature_that_gdal_would_drop(read_features):
    with pytest.raises(ImportFailedError, match="2 geometries, but only 1"):
        read_features([build_feature(**KOTA) | {"type": "Feature."}, build_feature(**KOTA)])


def test_refuses_an_unknown_encoding_with_its_row_and_field(read_features):
    with pytest.raises(ImportFailedError, match="row 1, field 'name'"):
        read_features([build_feature(**KOTA)], encoding="latin-1")


def test_reservable_hut_is_recognised_by_its_name(read_features):
    [place] = read_features([build_feature(id=1, name="Varaustupa", category="wilderness_hut")])

    assert place.access_type == "reservation"


def test_reports_half_an_access_point(read_features):
    records = read_features([build_feature(**KOTA, access_lat=62.9)])

    assert list_skips(records) == ["row 1: field 'access_lon': is missing"]


def test_area_becomes_a_place_inside_it(read_features):
    [place] = read_features([build_feature("Polygon", [build_square(25, 62, 0.02)], **KOTA)])

    assert (place.lat, place.lon) == pytest.approx((62.01, 25.01))


def test_segments_with_one_id_become_one_route(read_features):
    routes = read_features([build_segment(62), build_segment(63, id=8), build_segment(62.01)])

    assert [(route.source_id, len(route.parts)) for route in routes] == [("7", 2), ("8", 1)]


def test_partly_lit_route_has_the_length_of_its_lit_segments(read_features):
    [route] = read_features([build_segment(62, lit="ei"), build_segment(62.01, lit="kyllä")])

    assert (route.lit, route.lit_length_m) == (True, 1114)


def test_invalid_segment_withholds_its_whole_route(read_features):
    [skipped] = read_features([build_segment(62), build_segment(62.01, type="sledge")])

    assert (skipped.location, skipped.retained_source_id) == ("row 2", "7")


def test_reports_a_route_with_a_stray_vertex(read_features):
    line = build_feature("LineString", [(25, 62), (0, 0)], id=1, name="Latu", type="ski")

    assert list_skips(read_features([line])) == [
        "row 1: field 'geometry': latitude 0, longitude 0 is outside Finland"
    ]


def test_missing_elevation_marker_becomes_unknown(read_features):
    line = [(25, 62, 80), (25, 62.1, -9999)]

    [route] = read_features([build_feature("LineString", line, id=1, name="Latu", type="ski")])

    np.testing.assert_equal(route.parts[0][:, 2], [80, np.nan])


def test_mapping_translates_fields_values_and_defaults(read_features):
    mapping = {
        "fields": {"id": "Tunnus", "name": "Nimi", "firewood": "Puut"},
        "values": {"firewood": {"omat puut": False}},
        "defaults": {"category": "lean_to"},
    }

    [place] = read_features([build_feature(TUNNUS=5, NIMI="Laavu", PUUT="Omat Puut")], mapping)

    assert (place.source_id, place.category, place.firewood) == ("5", "lean_to", False)


def test_mapping_ignores_rows(read_features):
    records = read_features([build_segment(62, type="Kelkka")], {"ignore": {"type": ["kelkka"]}})

    assert list_skips(records) == ["row 1: the mapping ignores type 'Kelkka'"]


def test_refuses_a_mapped_field_that_the_file_lacks(read_features):
    with pytest.raises(ImportFailedError, match="reads firewood from 'puut'"):
        read_features([build_feature(**KOTA)], {"fields": {"firewood": "puut"}})
