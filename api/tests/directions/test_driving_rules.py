import pytest


def add_shortcut_and_detour(road_map, **shortcut_tags):
    """From (0, 0) to (1000, 0) the shortcut is 1,000 m and the detour 41,000 m."""
    road_map.add_way((0, 0), (100, 0), (500, 0), (900, 0), (1000, 0), **shortcut_tags)
    road_map.add_road((0, 0), (0, 20_000), (1000, 20_000), (1000, 0))


def test_one_way_street_differs_by_direction(road_map):
    add_shortcut_and_detour(road_map, highway="residential", oneway="yes")
    road_map.import_roads()

    assert road_map.plan_trip((100, 0), (900, 0)).distance_m == 800
    assert road_map.plan_trip((900, 0), (100, 0)).distance_m == 41_200


def test_origin_equal_to_destination_has_only_an_arrival(road_map):
    road_map.add_road((0, 0), (1000, 0))

    directions = road_map.import_and_plan((400, 0), (400, 0))

    assert (directions.distance_m, directions.duration_s) == (0, 0)
    assert [step.maneuver for step in directions.steps] == ["arrive"]
    assert len(directions.geometry.coordinates) == 2


@pytest.mark.parametrize(
    ("tags", "expected_distance_m"),
    [
        ({"highway": "track"}, 1000),
        ({"route": "ferry", "motor_vehicle": "yes"}, 1000),
        ({"highway": "footway"}, 41_000),
        ({"highway": "track", "access": "private"}, 41_000),
        ({"highway": "unclassified", "winter_road": "yes"}, 41_000),
        ({"highway": "residential", "oneway": "-1"}, 41_000),
    ],
)
def test_shortcut_is_taken_only_when_a_car_may_use_it(road_map, tags, expected_distance_m):
    add_shortcut_and_detour(road_map, **tags)

    assert road_map.import_and_plan((0, 0), (1000, 0)).distance_m == expected_distance_m


@pytest.mark.parametrize(
    ("highway", "barrier_tags", "expected_distance_m"),
    [
        ("track", {"barrier": "gate"}, 41_000),
        ("track", {"barrier": "gate", "access": "yes"}, 1000),
        ("track", {"barrier": "cattle_grid"}, 1000),
        ("track", {"barrier": ""}, 1000),
        ("residential", {"barrier": "bollard"}, 41_000),
        ("secondary", {"barrier": "lift_gate"}, 1000),
        ("secondary", {"barrier": "lift_gate", "locked": "yes"}, 41_000),
    ],
)
def test_barrier_blocks_unless_it_is_open(road_map, highway, barrier_tags, expected_distance_m):
    add_shortcut_and_detour(road_map, highway=highway)
    road_map.add_barrier((500, 0), **barrier_tags)

    assert road_map.import_and_plan((0, 0), (1000, 0)).distance_m == expected_distance_m


def test_gate_at_a_ferry_quay_opens(road_map):
    road_map.add_road((0, 0), (4950, 0), (5000, 0))
    road_map.add_barrier((4950, 0), "lift_gate")
    road_map.add_way((5000, 0), (5500, 0), route="ferry", motorcar="yes")
    road_map.add_road((5500, 0), (6000, 0))

    assert road_map.import_and_plan((0, 0), (6000, 0)).off_road_distance_m == 0


def test_faster_of_two_parallel_roads_is_taken(road_map):
    road_map.add_road((-100, 0), (0, 0))
    road_map.add_road((0, 0), (800, 0), highway="track")
    road_map.add_road((0, 0), (400, 300), (800, 0), highway="primary")
    road_map.add_road((800, 0), (900, 0))

    assert road_map.import_and_plan((-100, 0), (900, 0)).distance_m == 1200


def test_roads_that_cross_on_a_bridge_do_not_meet(road_map):
    road_map.add_road((-500, 0), (500, 0), (500, 500), (0, 500), (0, -500))

    assert road_map.import_and_plan((-500, 0), (0, -500)).distance_m == 3000


def test_ferry_takes_its_timetabled_duration_and_a_wait(road_map):
    road_map.add_road((0, 0), (1000, 0))
    road_map.add_way((1000, 0), (9000, 0), route="ferry", motorcar="yes", duration="00:25")
    road_map.add_road((9000, 0), (10_000, 0))

    assert road_map.import_and_plan((0, 0), (10_000, 0)).steps[1].duration_s == 2100
