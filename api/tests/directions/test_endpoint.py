import os

import pytest

from tests.directions.road_map import get_position
from tuvalle.coordinates import Position
from tuvalle.directions.router import DIRECTIONS_LIMIT
from tuvalle.directions.worker import MAX_PENDING_COUNT

TRIP = {"from": "62.2,27.0", "to": "62.21,27.0"}


def format_point(point):
    position = get_position(point)
    return f"{position.lat},{position.lon}"


def test_guest_gets_the_line_the_totals_and_the_steps(client, road_map):
    road_map.add_road((0, 0), (0, 2000), name="Kylätie")
    road_map.import_roads()

    query = {"from": format_point((0, 0)), "to": format_point((650, 1000))}
    body = client.get("/directions", params=query).json()

    assert (body["distanceM"], body["durationS"], body["offRoadDistanceM"]) == (1000, 90, 650)
    assert [step["roadName"] for step in body["steps"]] == ["Kylätie", "Kylätie"]
    assert body["geometry"]["coordinates"][0] == [27.0, get_position((0, 0)).lat]


def test_missing_graph_has_its_own_code(client):
    response = client.get("/directions", params=TRIP)

    assert (response.status_code, response.json()["code"]) == (503, "no_road_graph")


@pytest.mark.parametrize("value", ["", "62.2", "62,27,1", "nan,27", "91,27", "62,2\x007"])
def test_malformed_coordinates_name_the_parameter(client, value):
    response = client.get("/directions", params=TRIP | {"to": value})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_coordinates")
    assert response.json()["message"].startswith("to: ")


@pytest.mark.parametrize("far", [Position(65, 27), Position(0, 117), Position(-90, -180)])
def test_point_far_from_any_road_is_refused(road_map, session, far):
    road_map.add_road((0, 0), (1000, 0))
    road_map.import_roads()
    near = get_position((0, 0))

    assert road_map.planner.plan_trip(session, far, near) == "origin_far_from_road"
    assert road_map.planner.plan_trip(session, near, far) == "destination_far_from_road"


def test_client_is_rate_limited(client):
    for _ in range(DIRECTIONS_LIMIT.max_requests):
        client.get("/directions")

    assert client.get("/directions", params=TRIP).status_code == 429


def test_full_queue_refuses_at_once(client):
    client.app.state.directions_worker.pending_count = MAX_PENDING_COUNT

    assert client.get("/directions", params=TRIP).json()["code"] == "unavailable"


def test_crashed_process_is_replaced(client):
    worker = client.app.state.directions_worker
    client.get("/directions", params=TRIP)
    worker.executor.submit(os._exit, 1).exception()

    codes = [client.get("/directions", params=TRIP).json()["code"] for _ in range(2)]

    assert codes == ["unavailable", "no_road_graph"]
