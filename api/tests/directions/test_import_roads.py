import pytest
from typer.testing import CliRunner

from tuvalle.cli import cli
from tuvalle.directions.osm import read_road_network
from tuvalle.directions.storage import replace_road_graph
from tuvalle.places.models import Provider


def run_import(database_url, path):
    return CliRunner().invoke(
        cli, ["import", "roads", str(path)], env={"DATABASE_URL": database_url}
    )


def test_command_reports_the_reachable_roads(road_map, database_url):
    road_map.add_road((0, 0), (2000, 0), (5000, 0))
    road_map.add_road((2000, 0), (2000, 1000))
    road_map.add_road((0, 3000), (1000, 3000))

    result = run_import(database_url, road_map.write_file())

    assert result.stdout.splitlines()[-1] == "Roads: 3 reachable edges, 6 km"


def test_running_planner_picks_up_a_new_graph(road_map):
    road_map.add_road((0, 0), (1000, 0))
    assert road_map.import_and_plan((0, 0), (2000, 0)).distance_m == 1000

    road_map.add_road((1000, 0), (1500, 0), (2000, 0))

    assert road_map.import_and_plan((0, 0), (2000, 0)).distance_m == 2000


def test_interrupted_import_keeps_the_old_graph(road_map, engine):
    road_map.add_road((0, 0), (1000, 0))
    road_map.import_roads()
    road_map.add_road((1000, 0), (2000, 0))

    with engine.connect() as connection:
        replace_road_graph(connection, read_road_network(road_map.write_file()))
        connection.rollback()

    assert road_map.plan_trip((0, 0), (2000, 0)).distance_m == 1000


@pytest.mark.filterwarnings("ignore:driver GeoJSON does not support")
@pytest.mark.parametrize(
    ("change_content", "expected_message"),
    [
        (lambda content: content[:-20], "cannot read roads.osm"),
        (lambda content: '{"type": "FeatureCollection", "features": []}', "cannot read roads.osm"),
        (lambda content: content.replace("unclassified", "footway"), "has no roads"),
        (lambda content: content.replace("unclassified", "motorway"), "no roads form a network"),
    ],
    ids=["truncated", "another format", "footpaths only", "a one-way dead end"],
)
def test_unusable_file_is_refused(road_map, database_url, change_content, expected_message):
    road_map.add_road((0, 0), (1000, 0))
    road_map.add_road((1000, 0), (2000, 0))
    path = road_map.write_file()
    path.write_text(change_content(path.read_text()))

    result = run_import(database_url, path)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_database_with_sample_data_is_refused(road_map, database_url, session):
    session.add(Provider(name="sample", source="registry", is_sample=True))
    session.commit()
    road_map.add_road((0, 0), (1000, 0))

    assert "holds sample data" in run_import(database_url, road_map.write_file()).stderr
