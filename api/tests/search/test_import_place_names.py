import pytest
from typer.testing import CliRunner

from tests.support.records import insert_place
from tuvalle.cli import cli
from tuvalle.search.storage import replace_locations


def build_gazetteer_line(name, lat=62.76, lon=28.02, feature="P\tPPL", alternates="", code="297"):
    columns = ["1", name, name, alternates, lat, lon, feature, "FI", "", "11", "112", code]
    return "\t".join(map(str, [*columns, "", 0, "", 90, "Europe/Helsinki", "2026-01-01"]))


@pytest.fixture
def run_import(engine, database_url, tmp_path):
    def run(*lines):
        path = tmp_path / "FI.txt"
        path.write_text("\n".join(lines), encoding="utf-8")
        arguments = ["import", "place-names", str(path)]
        return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})

    yield run
    with engine.begin() as connection:
        replace_locations(connection, [], is_bundled=False)


def geocode(client, q):
    items = client.get("/geocode", params={"q": q}).json()["items"]
    return [(item["name"], item["kind"], item["municipalityName"]) for item in items]


def parse_location(client, text):
    near = client.post("/search/parse", json={"text": text}).json()["filters"]["near"]
    return near and near["name"]


def test_an_imported_name_resolves_in_its_inflected_form(run_import, client):
    run_import(build_gazetteer_line("Vehmersalmi"))

    assert parse_location(client, "laavu vehmersalmella") == "Vehmersalmi"
    assert parse_location(client, "Vehmersalmen laavut") == "Vehmersalmi"


def test_the_name_of_a_place_takes_precedence_over_an_imported_name(run_import, client, session):
    run_import(build_gazetteer_line("Niittylahti"))
    insert_place(session, name="Niittylahden laavu")

    assert parse_location(client, "Niittylahden laavu") is None


def test_an_ordinary_word_is_a_location_only_with_a_cue(run_import, client):
    run_import(build_gazetteer_line("Kallio"))

    assert parse_location(client, "laavu kalliolla") is None
    assert parse_location(client, "laavu Kallion lähellä") == "Kallio"


def test_imports_alternate_names_and_the_kind(run_import, client):
    run_import(build_gazetteer_line("Suvasvesi", feature="H\tLK", alternates="Suvas sjö,SVV"))

    assert geocode(client, "Suvas sjö") == [("Suvasvesi", "lake", "Kuopio")]


def test_imports_the_postal_code_format(run_import, client):
    run_import("FI\t71310\tVehmersalmi\tSavo\t11\tKuopio\t112\tKuopio\t297\t62.76\t28.02\t6")

    assert geocode(client, "Vehmers") == [("Vehmersalmi", "village", "Kuopio")]


def test_skips_a_repeat_of_a_bundled_name(run_import, client):
    run_import(build_gazetteer_line("Puijo", 62.9, 27.66), build_gazetteer_line("Vehmersalmi"))

    assert geocode(client, "Puijo") == [("Puijo", "area", "Kuopio")]


def test_replaces_the_previous_import(run_import, client):
    run_import(build_gazetteer_line("Vehmersalmi"))
    run_import(build_gazetteer_line("Riistavesi"))

    assert geocode(client, "Vehmersalmi") == []


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("name,lat,lon", "line 1: expected 19 or 12 tab-separated columns, found 1"),
        (build_gazetteer_line("Riistavesi", lat="north"), "line 1: could not convert"),
        (build_gazetteer_line("Riista\0vesi"), "the database refused the import"),
        ("", "has no new place name in Finland"),
    ],
)
def test_a_bad_file_changes_nothing(run_import, client, line, expected_message):
    run_import(build_gazetteer_line("Vehmersalmi"))

    result = run_import(line)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert geocode(client, "Vehmersalmi") == [("Vehmersalmi", "village", "Kuopio")]
