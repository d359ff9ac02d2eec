import pytest

from tests.directions.road_map import get_point
from tuvalle.coordinates import Position


def list_steps(directions):
    return [(step.maneuver, step.road_name, step.distance_m) for step in directions.steps]


def list_maneuvers(directions):
    return [step.maneuver for step in directions.steps]


def test_turn_names_the_new_road(road_map):
    road_map.add_road((0, 0), (1000, 0), (2000, 0), name="Kylätie")
    road_map.add_road((1000, 0), (1000, 600), name="Rantatie")

    assert list_steps(road_map.import_and_plan((200, 0), (1000, 500))) == [
        ("depart", "Kylätie", 800),
        ("turn_left", "Rantatie", 500),
        ("arrive", "Rantatie", 0),
    ]


def test_step_is_at_its_junction(road_map):
    road_map.add_road((0, 0), (1000, 0), (2000, 0))
    road_map.add_road((1000, 0), (1000, -600))

    assert get_point(road_map.import_and_plan((0, 0), (1000, -500)).steps[1]) == (1000, 0)


def test_departure_gives_the_compass_bearing(road_map):
    road_map.add_road((0, 0), (1000, 0), (1000, 1000))

    assert road_map.import_and_plan((1000, 800), (0, 0)).steps[0].bearing == 180


def test_bend_of_the_main_road_past_a_side_road_is_no_step(road_map):
    road_map.add_road((0, 0), (1000, 0), (1000, 1000), highway="secondary", ref="551")
    road_map.add_road((1000, 0), (2000, 0), highway="track")

    assert list_maneuvers(road_map.import_and_plan((0, 0), (1000, 1000))) == ["depart", "arrive"]


def test_new_name_is_announced(road_map):
    road_map.add_road((0, 0), (1000, 0), name="Kylätie")
    road_map.add_road((1000, 0), (1500, 0), name="Myllytie")

    directions = road_map.import_and_plan((0, 0), (1500, 0))

    assert list_steps(directions)[1] == ("continue", "Myllytie", 500)


@pytest.mark.parametrize(
    ("destination", "expected_maneuver"),
    [
        ((2000, 300), "keep_left"),
        ((2000, -300), "keep_right"),
        ((1000, -1000), "turn_right"),
        ((0, 500), "sharp_left"),
    ],
)
def test_junction_of_unnamed_forest_roads_is_a_step(road_map, destination, expected_maneuver):
    for end in ((0, 0), (2000, 300), (2000, -300), (1000, -1000), (0, 500)):
        road_map.add_road((1000, 0), end, highway="track")

    step = road_map.import_and_plan((0, 0), destination).steps[1]

    assert (step.maneuver, step.road_class) == (expected_maneuver, "forest_road")


def test_crossroads_of_unnamed_roads_says_to_continue(road_map):
    road_map.add_road((0, 0), (1000, 0), (2000, 0), highway="track")
    road_map.add_road((1000, -500), (1000, 0), (1000, 500), highway="track")

    assert list_maneuvers(road_map.import_and_plan((0, 0), (2000, 0)))[1] == "continue"


@pytest.mark.parametrize(
    ("destination", "expected_exit"),
    [((500, 0), (1, "Itätie")), ((0, 500), (2, "Pohjoistie")), ((-500, 0), (3, "Länsitie"))],
)
def test_roundabout_counts_the_exits_and_skips_an_entry(road_map, destination, expected_exit):
    ring = ((0, -20), (20, 0), (14, 14), (0, 20), (-20, 0), (0, -20))
    road_map.add_road(*ring, junction="roundabout")
    road_map.add_road((0, -500), (0, -20), name="Etelätie")
    road_map.add_road((20, 0), (500, 0), (600, 0), name="Itätie")
    road_map.add_road((600, 0), (600, 600), (14, 14), oneway="yes")
    road_map.add_road((0, 20), (0, 500), name="Pohjoistie")
    road_map.add_road((-20, 0), (-500, 0), name="Länsitie")

    _, roundabout, _ = road_map.import_and_plan((0, -500), destination).steps

    assert roundabout.maneuver == "roundabout"
    assert (roundabout.exit_number, roundabout.road_name) == expected_exit


def test_ferry_is_boarded_and_left(road_map):
    road_map.add_road((0, 0), (1000, 0), name="Lossitie")
    road_map.add_way((1000, 0), (1400, 0), route="ferry", ferry="tertiary", name="Puutossalmi")
    road_map.add_road((1400, 0), (2000, 0), name="Lossitie")

    assert list_steps(road_map.import_and_plan((0, 0), (2000, 0)))[1:3] == [
        ("board_ferry", "Puutossalmi", 400),
        ("leave_ferry", "Lossitie", 600),
    ]


def test_motorway_is_joined_and_left_by_ramps(road_map):
    road_map.add_road((0, 0), (1000, 0), (9000, 0), (10_000, 0), highway="motorway", ref="7")
    road_map.add_road((0, 0), (0, -100), (500, -100), (9500, -100), (10_000, -100), (10_000, 0))
    road_map.add_road((500, -100), (1000, 0), highway="motorway_link", oneway="yes")
    road_map.add_road((9000, 0), (9500, -100), highway="motorway_link", oneway="yes")

    maneuvers = list_maneuvers(road_map.import_and_plan((400, -100), (9600, -100)))

    assert maneuvers == ["depart", "ramp_left", "merge", "ramp_right", "arrive"]


def test_ramp_is_announced_where_the_motorway_leaves_the_extract(road_map):
    road_map.add_road((0, 0), (1000, 0), (2000, 0), highway="motorway")
    road_map.add_road((1000, 0), (1500, -100), highway="motorway_link", oneway="yes")
    road_map.add_road((1500, -100), (0, -100), (0, 0))

    assert list_maneuvers(road_map.import_and_plan((500, 0), (1000, -100)))[1] == "ramp_right"


def test_line_follows_a_road_of_many_edges_against_its_direction(road_map):
    bends = [(x, 200 * (x // 500 % 2)) for x in range(0, 3001, 500)]
    road_map.add_road(*bends, highway="secondary", name="Mutkatie")
    for x, y in bends:
        road_map.add_road((x, y), (x, y - 100), highway="service")

    directions = road_map.import_and_plan(bends[-1], bends[0])

    points = [get_point(Position(lat, lon)) for lon, lat in directions.geometry.coordinates]
    assert points == bends[::-1]
