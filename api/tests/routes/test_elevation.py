import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.routes.plane import measure_parts


def measure_elevations(elevations, spacing_m):
    return measure_parts([(index * spacing_m, 0, z) for index, z in enumerate(elevations)])


def test_noise_on_a_flat_route_is_not_ascent():
    noise = np.random.default_rng(1).uniform(-1, 1, 2001)

    assert measure_elevations(100 + noise, spacing_m=5).ascent_m == 0


def test_ten_hills_of_eight_metres_are_all_counted():
    route = measure_elevations([100, 108] * 10 + [100], spacing_m=500)

    assert (route.ascent_m, route.descent_m) == (80, 80)


def test_a_gentle_slope_is_counted_in_full():
    route = measure_elevations([100, 150], spacing_m=10_000)

    assert (route.ascent_m, route.descent_m) == (50, 0)


def test_a_dip_under_three_metres_does_not_interrupt_a_climb():
    route = measure_elevations([100, 110, 108, 120], spacing_m=100)

    assert (route.ascent_m, route.descent_m) == (20, 0)


@pytest.mark.parametrize(
    "elevations", [[np.nan] * 4, [0] * 4, [-9999] * 4, [100, 120, np.nan, np.nan]]
)
def test_missing_elevation_is_null_rather_than_zero(elevations):
    route = measure_elevations(elevations, spacing_m=100)

    assert (route.ascent_m, route.descent_m, route.elevation_profile) == (None, None, None)


def test_a_vertex_without_elevation_is_interpolated():
    assert measure_elevations([100, -9999, 120], spacing_m=100).ascent_m == 20


def test_the_step_across_a_gap_is_not_ascent():
    route = measure_parts([(0, 0, 100), (1000, 0, 110)], [(2000, 0, 300), (3000, 0, 305)])

    assert route.ascent_m == 15


def test_the_profile_of_a_long_route_is_short_and_keeps_the_summit():
    elevations = [100] * 1001
    elevations[333] = 400

    profile = measure_elevations(elevations, spacing_m=100).elevation_profile

    assert len(profile) <= 303
    assert max(elevation for _, elevation in profile) == pytest.approx(400, abs=1)


@given(st.lists(st.integers(50, 400), min_size=2, max_size=30))
def test_ascent_minus_descent_is_the_height_difference_of_the_ends(elevations):
    route = measure_elevations(elevations, spacing_m=100)

    assert route.ascent_m - route.descent_m == pytest.approx(elevations[-1] - elevations[0], abs=6)
