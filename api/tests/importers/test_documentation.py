"""Executes the maintainer's SQL and the mapping example as the documentation gives them."""

import re
from pathlib import Path

import pytest

from tests.importers.support import (
    build_feature,
    build_place,
    list_visible,
    run_sql,
    write_geojson,
    write_records,
)

DOCS_DIRECTORY = Path(__file__).parents[3] / "docs"
SOURCE = [build_place("first", firewood=True), build_place("second", 400, name="Kota")]


def read_code_block(page_name, heading, language):
    page = (DOCS_DIRECTORY / page_name).read_text(encoding="utf-8")
    return re.search(rf"^## {heading}\n.*?```{language}\n(.*?)```", page, re.S | re.M)[1]


@pytest.fixture
def ids(engine):
    write_records(engine, SOURCE)
    return list_visible(engine, column="id")


@pytest.fixture
def run_section(engine, ids):
    example_ids = {"1234": str(ids[0]), "5678": str(ids[1])}

    def run(heading):
        statements = read_code_block("corrections.md", heading, "sql")
        return run_sql(engine, re.sub("1234|5678", lambda match: example_ids[match[0]], statements))

    return run


def test_find(run_section, ids):
    assert [row[0] for row in run_section("Find a record")] == [ids[0]]


def test_correction_changes_the_dataset_version_of_a_running_server(run_section, client):
    version = client.get("/dataset").json()["version"]

    run_section("Correct")

    assert client.get("/dataset").json()["version"] != version


def test_correction_survives_an_import(run_section, engine, client, ids):
    run_section("Correct")

    write_records(engine, SOURCE)

    place = client.get(f"/places/{ids[0]}").json()
    assert (place["firewood"], place["keysInfo"]) == (False, "Avain kirjastosta")


def test_undo_restores_the_source_value(run_section, engine):
    run_section("Correct")
    run_section("Undo a correction")

    write_records(engine, SOURCE)

    assert list_visible(engine, column="firewood") == [True, None]


def test_added_place_survives_an_import(run_section, engine):
    run_section("Add")

    write_records(engine, SOURCE)

    assert list_visible(engine, column="name")[-1] == "Koivusaaren laavu"


def test_hidden_place_stays_hidden(run_section, engine):
    run_section("Hide")

    write_records(engine, SOURCE)

    assert list_visible(engine) == ["second"]


def test_merged_id_leads_to_the_kept_place(run_section, engine, client, ids):
    run_section("Merge")

    write_records(engine, SOURCE)

    assert client.get(f"/places/{ids[1]}").json()["id"] == str(ids[0])


def test_separated_duplicate_stays_apart(run_section, engine):
    write_records(engine, [build_place("twin")], "club")
    run_section("Separate")

    write_records(engine, [build_place("twin")], "club")

    assert list_visible(engine) == ["first", "second", "twin"]


def test_kept_place_is_not_retired_again(run_section, engine):
    write_records(engine, SOURCE[1:])
    run_section("Keep a retired place")

    write_records(engine, SOURCE[1:])

    assert list_visible(engine) == ["first", "second"]


def test_lists_the_corrections(run_section):
    run_section("Correct")

    assert [row[2] for row in run_section("List the corrections")] == [["firewood", "keys_info"]]


def test_mapping_example(run_import, engine, tmp_path):
    mapping_path = tmp_path / "mapping.toml"
    mapping_path.write_text(read_code_block("importing.md", "Files", "toml"), encoding="utf-8")
    features = [
        build_feature("LineString", [(25, 62), (25, 62.1)], kohde_id=kind, nimi="Reitti", laji=kind)
        for kind in ("HIIHTOLATU", "Moottorikelkkaura")
    ]
    path = write_geojson(tmp_path / "tracks.geojson", features)

    run_import("file", path, "--source=municipality", "--provider=town", "--mapping", mapping_path)

    assert run_sql(engine, "SELECT type, municipality_name FROM routes") == [("ski", "Alajärvi")]
