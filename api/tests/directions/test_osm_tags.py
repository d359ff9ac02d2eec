import pytest
from hypothesis import given
from hypothesis import strategies as st

from tuvalle.directions.osm_tags import parse_road


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "path"},
        {"highway": "construction"},
        {"highway": "track", "motor_vehicle": "forestry"},
        {"highway": "track", "motor_vehicle": "agricultural;forestry"},
        {"highway": "service", "access": "yes", "motorcar": "no"},
        {"highway": "secondary", "ice_road": "yes"},
        {"highway": "track", "seasonal": "winter"},
        {"route": "ferry", "foot": "yes"},
        {"route": "ferry", "motor_vehicle": "no"},
    ],
)
def test_way_is_closed_to_cars(tags):
    assert parse_road(tags) is None


def test_specific_access_overrides_general_access():
    assert parse_road({"highway": "service", "access": "no", "motorcar": "yes"}) is not None


@pytest.mark.parametrize(
    ("tags", "expected_speed_kmh"),
    [
        ({"highway": "secondary"}, 70),
        ({"highway": "secondary", "surface": "gravel"}, 50),
        ({"highway": "secondary", "maxspeed": "40"}, 36),
        ({"highway": "secondary", "maxspeed": "FI:rural"}, 70),
        ({"highway": "track", "maxspeed": "80"}, 20),
        ({"highway": "track", "tracktype": "grade4"}, 10),
        ({"highway": "residential", "motor_vehicle": "destination"}, 10),
    ],
)
def test_speed_is_the_lowest_that_applies(tags, expected_speed_kmh):
    assert parse_road(tags).speed_kmh == expected_speed_kmh


@pytest.mark.parametrize(
    "tags", [{"highway": "motorway"}, {"highway": "primary", "junction": "roundabout"}]
)
def test_one_way_is_implied(tags):
    assert parse_road(tags).allows_backward is False


@given(st.sampled_from([{"highway": "primary"}, {"route": "ferry"}]), st.text("0123456789:.-²h "))
def test_any_speed_limit_or_duration_gives_a_finite_travel_time(tags, value):
    road = parse_road(tags | {"maxspeed": value, "duration": value})

    assert 0 < 3600 / road.speed_kmh + road.delay_s < 10**7
