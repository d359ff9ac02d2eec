import pytest

from tests.importers.support import build_feature, list_visible, write_geojson


@pytest.fixture
def import_file(run_import, tmp_path):
    features = [
        build_feature(id=1, name="Särkikota", category="kota"),
        build_feature(id=2, name="[red]Iglu", category="[/iglu]"),
    ]
    path = write_geojson(tmp_path / "places.geojson", features)
    return lambda *options: run_import(
        "file", path, "--source", "owner", "--provider", "club", *options
    )


def test_prints_the_summary_with_reasons(import_file):
    result = import_file()

    assert result.exit_code == 0
    assert "Places: 1 added, 0 changed, 0 retired, 0 unchanged" in result.output
    assert "Skipped: 1\n  row 2: field 'category': unknown value '[/iglu]'" in result.output


def test_credit_and_source_reach_the_api(import_file, engine, client):
    import_file("--credit", "Seura ry, CC0")

    place = client.get(f"/places/{list_visible(engine, column='id')[0]}").json()

    assert (place["sourceId"], place["source"], place["credit"]) == ("1", "owner", "Seura ry, CC0")


def test_dry_run_says_that_it_changed_nothing(import_file, engine):
    assert import_file("--dry-run").output.endswith("Dry run: nothing was changed.\n")
    assert list_visible(engine) == []


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [("[fields", "is not TOML"), ('[fields]\nfirewod = "puut"', "key fields.firewod")],
)
def test_refuses_an_invalid_mapping(import_file, tmp_path, content, expected_error):
    (tmp_path / "mapping.toml").write_text(content)

    result = import_file("--mapping", tmp_path / "mapping.toml")

    assert result.exit_code == 1
    assert expected_error in result.output


@pytest.mark.parametrize("option", [("--crs", "EPSG:0"), ("--encoding", "finnish")])
def test_refuses_an_unknown_option_value(import_file, option):
    result = import_file(*option)

    assert result.exit_code != 0
    assert option[1] in result.output
