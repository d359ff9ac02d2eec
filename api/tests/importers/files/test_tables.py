import pytest

from tests.importers.files.support import list_skips, read_file, write_layer
from tuvalle.importers.errors import ImportFailedError
from tuvalle.importers.records import PlaceRecord, SourceNotice

HEADER = "id;name;category;lat;lon;firewood\n"
KOTA = PlaceRecord(
    source_id="1", name="Särkikota", category="kota", lat=62.9, lon=27.7, firewood=True
)


@pytest.fixture
def read_csv(tmp_path):
    def read(content, file_encoding="utf-8", **options):
        path = tmp_path / "places.csv"
        path.write_bytes(content.encode(file_encoding))
        return read_file(path, **options)

    return read


@pytest.mark.parametrize(
    "content",
    [
        "id,name,category,lat,lon,firewood\n1,Särkikota,kota,62.9,27.7,yes",
        HEADER + "1;Särkikota;kota;62,9;27,7;kyllä\n",
        "\ufeffID;Name;CATEGORY;Lat;Lon;Firewood\r\n1; Särkikota ;KOTA;62,9;27,7;KYLLÄ\r\n",
        "Kodat, laavut ja tuvat\n\n" + HEADER + ";;;;;\n1;Särkikota;kota;62,9;27,7;Kyllä\n\n",
        "id\tname\tcategory\tlatitude\tlongitude\tfirewood\n1\tSärkikota\tkota\t62,9\t27,7\tx\n",
    ],
    ids=["plain", "finnish", "excel", "title and empty rows", "tabs"],
)
def test_reads_a_spreadsheet_export(read_csv, content):
    assert read_csv(content) == [KOTA]


@pytest.mark.parametrize(
    ("row", "expected_skip"),
    [
        ("1;A;kota;27,7;62,9;", "field 'lat/lon': latitude 27.7, longitude 62.9 look swapped"),
        ("1;A;kota;59,44;24,75;", "latitude 59.44, longitude 24.75 is outside Finland"),
        ("1;A;kota;6974000;535000;", "are not degrees; pass --crs"),
        ("1;A;kota;NaN;27,7;", "field 'lat': 'NaN' is not a number"),
        ("1;A;kota;;27,7;", "field 'lat': is missing"),
        ("1;A;iglu;62,9;27,7;", "field 'category': unknown value 'iglu'"),
        ("1;A;kota;62,9;27,7;ehkä", "field 'firewood': 'ehkä' is not kyllä/yes"),
        (";A;kota;62,9;27,7;", "field 'id': is missing"),
        ("1;SÃ¤rki;kota;62,9;27,7;", "field 'name': 'SÃ¤rki' is garbled"),
        (f"1;{'A' * 201};kota;62,9;27,7;", "field 'name': is longer than 200 characters"),
        ("1;A;kota;62;9;27;7", "field 'firewood': has cells after it"),
    ],
)
def test_reports_an_ambiguous_row_by_its_number_in_the_file(read_csv, row, expected_skip):
    [skip] = list_skips(read_csv(f"Otsikko\n{HEADER}\n{row}\n"))

    assert skip.startswith("row 4: ")
    assert expected_skip in skip


def test_reports_a_repeated_id(read_csv):
    records = read_csv(HEADER + "1;A;kota;62;27;\n1;B;kota;63;27;\n")

    assert list_skips(records) == ["row 3: field 'id': '1' is already used on row 2"]


def test_names_the_unused_fields(read_csv):
    records = read_csv("id;name;category;lat;lon;firewod\n1;A;kota;62;27;ei\n")

    assert records[0] == SourceNotice("unused fields: 'firewod'")


def test_refuses_an_unknown_encoding_with_its_row_and_field(read_csv):
    with pytest.raises(ImportFailedError, match=r"row 3, field 'name'.*--encoding"):
        read_csv(HEADER + "1;A;kota;62;27;\n2;Särki;kota;62;27;\n", "windows-1252")


@pytest.mark.parametrize("encoding", ["windows-1252", "utf-16"])
def test_reads_a_named_encoding(read_csv, encoding):
    assert read_csv(HEADER + "1;Särkikota;kota;62,9;27,7;kyllä\n", encoding, encoding=encoding) == [
        KOTA
    ]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (HEADER + "1;A;kota;62;27;\n2;B;kota;62,9;27", "truncated: it ends inside row 3"),
        (HEADER + '1;"A;kota;62;27;\n2;B;kota;62;27;\n', "row 2 has an unbalanced quote"),
        ("nimi;pohjoinen;itä\nA;62;27\n", "no header with the columns 'lat' and 'lon'"),
        ("name;category;lat;lon\nA;kota;62;27\n", "no field 'id'"),
        ("", "is empty"),
    ],
)
def test_refuses_a_broken_file(read_csv, content, expected_error):
    with pytest.raises(ImportFailedError, match=expected_error):
        read_csv(content)


def test_projects_table_coordinates(read_csv):
    [place] = read_csv(HEADER + "1;A;kota;6 900 000,0;500 000;\n", crs="EPSG:3067")

    assert (place.lat, place.lon) == pytest.approx((62.2318, 27), abs=0.0001)


def test_reads_a_route_from_wkt(read_csv):
    [route] = read_csv('id,name,type,wkt\n1,Latu,ski,"LINESTRING (25 62, 25.1 62)"\n')

    assert route.parts[0][:, :2].tolist() == [[25, 62], [25.1, 62]]


def test_reads_the_data_sheet_after_a_sheet_of_notes(tmp_path):
    path = write_layer(tmp_path / "places.xlsx", {"Ohje": ["Täytä taulukko"]}, layer="Ohje")
    columns = {"id": [1], "name": ["Särkikota"], "category": ["Kota"], "lat": [62.9], "lon": [27.7]}
    write_layer(path, columns | {"firewood": ["kyllä"]}, layer="Kohteet", append=True)

    assert read_file(path) == [KOTA]
