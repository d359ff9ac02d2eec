import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.routes.plane import get_lines, measure_parts
from tuvalle.routes.measurement import measure_route


def test_length_is_geodesic():
    one_degree_north = np.array([(25, 65, np.nan), (25, 66, np.nan)])

    assert measure_route([one_degree_north]).length_m == 111_500


def test_three_touching_parts_shuffled_and_one_reversed_become_one_line():
    route = measure_parts([(2000, 0), (3000, 0)], [(0, 0), (1000, 0)], [(2000, 0), (1000, 0)])

    assert get_lines(route) == [[(0, 0), (1000, 0), (2000, 0), (3000, 0)]]
    assert (route.topology, route.length_m) == ("line", 3000)


def test_ends_a_few_metres_apart_touch():
    assert measure_parts([(0, 0), (1000, 0)], [(1003, 0), (2000, 0)]).topology == "line"


def test_a_very_short_part_between_two_others_is_not_a_junction():
    route = measure_parts([(0, 0), (500, 0)], [(500, 0), (500, 4)], [(500, 4), (1000, 4)])

    assert (route.topology, route.length_m) == ("line", 1004)


def test_parts_that_close_a_ring_are_a_loop():
    route = measure_parts([(0, 0), (1000, 0), (1000, 1000)], [(0, 0), (0, 1000), (1000, 1000)])

    assert (route.topology, route.length_m) == ("loop", 4000)


def test_a_gap_is_neither_bridged_nor_counted():
    route = measure_parts([(0, 0), (1000, 0)], [(1020, 0), (1520, 0)])

    assert get_lines(route) == [[(0, 0), (1000, 0)], [(1020, 0), (1520, 0)]]
    assert (route.topology, route.length_m) == ("sections", 1500)


def test_sections_are_put_in_walking_order():
    route = measure_parts([(1000, 0), (3000, 0)], [(4000, 0), (3500, 0)], [(0, 0), (500, 0)])

    assert [line[0][0] for line in get_lines(route)] == [0, 1000, 3500]


@pytest.mark.parametrize(
    "duplicate",
    [
        [(0, 0), (1000, 0)],
        [(1000, 0), (0, 0)],
        [(200, 0), (450, 0), (700, 0)],
        [(0, 1), (999, 1)],
    ],
)
def test_a_duplicate_part_counts_once(duplicate):
    route = measure_parts([(0, 0), (1000, 0)], duplicate)

    assert (route.topology, route.length_m) == ("line", 1000)


def test_partly_overlapping_parts_become_one_line():
    route = measure_parts([(0, 0), (2000, 0)], [(1500, 0), (3000, 0)])

    assert (route.topology, route.length_m) == ("line", 3000)


def test_a_part_that_meets_another_at_its_ends_and_middle_is_no_overlap():
    route = measure_parts([(0, 0), (300, 400), (900, -400), (1200, 0)], [(0, 0), (1200, 0)])

    assert route.length_m == 3200


def test_an_out_and_back_line_keeps_both_passes():
    assert measure_parts([(0, 0), (2000, 0), (0, 0)]).length_m == 4000


def test_three_parts_at_one_junction_are_a_network_with_every_branch():
    route = measure_parts([(0, 0), (1000, 0)], [(1000, 0), (2000, 0)], [(1000, 0), (1000, 500)])

    assert (route.topology, route.length_m, len(get_lines(route))) == ("network", 2500, 3)


def test_a_long_branch_from_the_middle_of_a_part_makes_a_network():
    assert measure_parts([(0, 0), (2000, 0)], [(700, 0), (700, 500)]).topology == "network"


def test_a_part_of_no_length_is_dropped():
    assert measure_parts([(0, 0), (1000, 0)], [(50, 500), (50, 500)]).topology == "line"


@given(
    st.lists(st.integers(-300, 300), min_size=3, max_size=12),
    st.randoms(use_true_random=False),
)
def test_any_order_direction_and_duplication_of_parts_gives_the_same_line(offsets, random):
    points = [(index * 400, offset) for index, offset in enumerate(offsets)]
    parts = [points[index : index + 2] for index in range(len(points) - 1)]
    parts = [part[:: random.choice([1, -1])] for part in [*parts, random.choice(parts)]]
    random.shuffle(parts)

    assert get_lines(measure_parts(*parts)) in ([points], [points[::-1]])
