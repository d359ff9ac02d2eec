import shapely

from tests.directions.road_map import get_point, get_position
from tests.support.records import insert_place


def insert_place_at(session, point, access_point=None, **columns):
    if access_point:
        access = get_position(access_point)
        columns |= {"access_lat": access.lat, "access_lon": access.lon}
    insert_place(session, **vars(get_position(point)), **columns)


def test_isolated_fragment_loses_to_a_connected_road(road_map):
    road_map.add_road((0, 0), (5000, 0))
    road_map.add_road((2900, 320), (3100, 320), highway="track")

    directions = road_map.import_and_plan((0, 0), (3000, 300))

    assert (get_point(directions.road_end), directions.off_road_distance_m) == ((3000, 0), 300)


def test_drive_ends_at_the_gate_and_not_across_the_lake(road_map):
    road_map.add_road((-3000, 0), (-3000, 400), (2000, 400))
    road_map.add_road((-3000, 0), (-1500, 0), (0, 0), highway="track")
    road_map.add_barrier((-1500, 0))
    road_map.add_lake(shapely.box(-2500, 50, 2500, 350))

    directions = road_map.import_and_plan((2000, 400), (0, 0))

    assert get_point(directions.road_end) == (-1500, 0)
    assert (directions.off_road_distance_m, directions.crosses_water) == (1500, False)


def test_island_without_a_ferry_has_water_between_and_no_walking_time(road_map):
    road_map.add_road((0, 0), (5000, 0))
    road_map.add_road((2950, 1000), (3050, 1000))
    road_map.add_lake(shapely.box(0, 100, 6000, 2000) - shapely.box(2800, 800, 3200, 1200))

    directions = road_map.import_and_plan((0, 0), (3000, 1000))

    assert get_point(directions.road_end) == (3000, 0)
    assert (directions.crosses_water, directions.off_road_duration_s) == (True, None)


def test_beach_recorded_just_off_the_shore_is_not_across_water(road_map):
    road_map.add_road((0, 0), (5000, 0))
    road_map.add_lake(shapely.box(0, 100, 6000, 2000))

    assert road_map.import_and_plan((0, 0), (3000, 115)).crosses_water is False


def test_walk_on_land_has_a_duration(road_map):
    road_map.add_road((0, 0), (5000, 0))

    assert road_map.import_and_plan((0, 0), (3000, 500)).off_road_duration_s == 600


def test_access_point_beats_parking_and_a_nearer_road(road_map, session):
    road_map.add_road((0, 0), (5000, 0))
    insert_place_at(session, (3000, 300), access_point=(3400, 0))
    insert_place_at(session, (2900, 10), category="parking")

    directions = road_map.import_and_plan((0, 0), (3000, 300))

    assert (directions.road_end.kind, get_point(directions.road_end)) == ("access_point", (3400, 0))
    assert directions.off_road_distance_m == 500


def test_access_point_behind_a_gate_ends_at_the_gate(road_map, session):
    road_map.add_road((0, 0), (4000, 0), (5000, 0), highway="track")
    road_map.add_barrier((4000, 0))
    insert_place_at(session, (5100, 0), access_point=(5000, 0))

    road_end = road_map.import_and_plan((0, 0), (5100, 0)).road_end

    assert (road_end.kind, get_point(road_end)) == ("nearest_road", (4000, 0))


def test_parking_within_a_kilometre_beats_a_nearer_road(road_map, session):
    road_map.add_road((0, 0), (5000, 0))
    insert_place_at(session, (2200, 10), category="parking", name="Kivilahden P-alue")

    road_end = road_map.import_and_plan((0, 0), (3000, 300)).road_end

    assert (road_end.kind, road_end.parking_name) == ("parking", "Kivilahden P-alue")
    assert get_point(road_end) == (2200, 0)


def test_parking_beyond_a_kilometre_is_ignored(road_map, session):
    road_map.add_road((0, 0), (5000, 0))
    insert_place_at(session, (2000, 10), category="parking")

    assert road_map.import_and_plan((0, 0), (3000, 300)).road_end.kind == "nearest_road"


def test_parking_that_no_road_reaches_is_ignored(road_map, session):
    road_map.add_road((0, 0), (5000, 0))
    insert_place_at(session, (3500, 400), category="parking")

    assert road_map.import_and_plan((0, 0), (3000, 300)).road_end.kind == "nearest_road"


def test_parking_across_water_loses_to_a_road_on_the_same_side(road_map, session):
    road_map.add_road((0, 0), (5000, 0))
    road_map.add_lake(shapely.box(2400, 50, 2800, 500))
    insert_place_at(session, (2300, 10), category="parking")

    assert get_point(road_map.import_and_plan((0, 0), (3000, 300)).road_end) == (3000, 0)


def test_car_is_not_left_on_a_motorway(road_map):
    road_map.add_road((0, 0), (5000, 0), highway="motorway")
    road_map.add_road((5000, 0), (5000, 800), (0, 800), (0, 0))

    assert get_point(road_map.import_and_plan((0, 0), (3000, 100)).road_end) == (3000, 800)


def test_origin_at_the_place_needs_no_drive_to_its_access_point(road_map, session):
    road_map.add_road((0, 0), (5000, 0))
    insert_place_at(session, (3000, 300), access_point=(3400, 0))

    assert road_map.import_and_plan((3000, 300), (3000, 300)).distance_m == 0
