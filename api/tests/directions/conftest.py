import pytest

from tests.directions.road_map import RoadMap


@pytest.fixture
def road_map(engine, tmp_path):
    return RoadMap(engine, tmp_path / "roads.osm")
