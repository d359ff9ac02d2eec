import pytest
import shapely
from hypothesis import given
from hypothesis import strategies as st

from tests.routes.plane import get_lines, measure_parts
from tuvalle.routes.main_line import MAX_LINE_COUNT

LINE = [(0, 0), (5000, 0)]
RING = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]

PARTS = st.lists(
    st.lists(
        # Points near a coarse grid make touches, small gaps, crossings and overlaps common.
        st.tuples(*[st.sampled_from([0, 3, 30, 400, 404, 800, 3000])] * 2),
        min_size=2,
        max_size=5,
        unique=True,
    ),
    min_size=2,
    max_size=5,
)


def get_summary(route):
    return route.topology, route.length_m, route.branch_count


def test_a_spur_is_kept_as_a_branch_after_the_main_line():
    route = measure_parts([(2000, 0), (2000, 300)], LINE)

    assert get_summary(route) == ("line", 5000, 1)
    assert get_lines(route) == [LINE, [(2000, 0), (2000, 300)]]


def test_the_main_line_turns_off_a_part_that_ends_in_a_spur():
    route = measure_parts([(0, 0), (2200, 0)], [(2000, 0), (2000, 3000)])

    assert get_lines(route) == [[(0, 0), (2000, 0), (2000, 3000)], [(2000, 0), (2200, 0)]]


def test_the_main_line_turns_where_two_parts_cross():
    route = measure_parts([(0, 0), (2100, 0)], [(2000, -100), (2000, 3000)])

    assert get_summary(route) == ("line", 5000, 2)


def test_parts_that_cross_are_not_also_linked_across_a_gap():
    route = measure_parts(
        [(3000, 404), (800, 3000), (400, 400), (800, 400)],
        [(404, 3), (404, 404), (30, 3), (0, 800)],
    )

    assert route.topology == "line"


def test_a_spur_that_stops_short_of_the_line_is_not_a_section():
    assert get_summary(measure_parts(LINE, [(2000, 20), (2000, 300)])) == ("line", 5000, 1)


def test_sections_may_have_spurs():
    route = measure_parts(LINE, [(6000, 0), (8000, 0)], [(2000, 0), (2000, 300)])

    assert get_summary(route) == ("sections", 7000, 1)


def test_the_longer_of_two_ways_round_a_pond_is_a_branch():
    route = measure_parts(LINE, [(2000, 0), (2000, 200), (2300, 200), (2300, 0)])

    assert get_summary(route) == ("line", 5000, 1)


def test_a_line_drawn_twice_ten_metres_apart_is_one_line():
    route = measure_parts(LINE, [(500, 0), (510, 10), (4000, 10)])

    assert get_summary(route) == ("line", 5000, 1)


def test_a_ring_starts_where_its_access_trail_joins():
    route = measure_parts(RING, [(1000, 500), (1300, 500)])

    assert get_summary(route) == ("loop", 4000, 1)
    assert get_lines(route)[0][0] == (1000, 500)


def test_a_ring_with_a_shortcut_stays_whole():
    assert get_summary(measure_parts(RING, [(600, 0), (1000, 400)])) == ("loop", 4000, 1)


def test_a_ring_with_an_opening_starts_at_the_opening():
    route = measure_parts([*RING[:-1], (0, 30)], [(1000, 500), (1300, 500)])

    assert get_summary(route) == ("loop", 3970, 1)
    assert get_lines(route)[0][0] == (0, 0)


def test_a_long_stem_is_walked_out_and_back():
    route = measure_parts(RING, [(1000, 500), (3000, 500)])

    [line] = get_lines(route)
    assert get_summary(route) == ("loop", 8000, 0)
    assert (line[0], line[-1]) == ((3000, 500), (3000, 500))


def test_ascent_leaves_out_the_branches():
    route = measure_parts([(0, 0, 100), (5000, 0, 150)], [(2000, 0, 120), (2000, 300, 200)])

    assert route.ascent_m == 50


@pytest.mark.parametrize(
    "parts",
    [
        pytest.param([LINE, [(2500, 0), (2500, 2000)]], id="three long arms"),
        pytest.param([RING, [(0, 0), (-900, 0), (-900, -900), (0, -900), (0, 0)]], id="two rings"),
        pytest.param([LINE, *([(x, 0), (x, 800)] for x in (1500, 2500, 3500))], id="many branches"),
    ],
)
def test_a_real_choice_of_ways_stays_a_network(parts):
    route = measure_parts(*parts)

    assert (route.topology, route.branch_count) == ("network", 0)


def test_too_many_lines_are_not_searched():
    spurs = [[(20 * index, 0), (20 * index, 10)] for index in range(1, MAX_LINE_COUNT + 1)]

    assert measure_parts(LINE, *spurs).topology == "network"


@given(
    st.dictionaries(st.integers(2, 8), st.integers(-300, 300).filter(bool), min_size=1, max_size=5),
    st.randoms(use_true_random=False),
)
def test_short_spurs_never_change_the_main_line(spur_lengths_m, random):
    points = [(500 * index, 0) for index in range(11)]
    parts = [points[index : index + 2] for index in range(10)]
    parts += [[points[index], (500 * index, y)] for index, y in spur_lengths_m.items()]
    parts = [part[:: random.choice([1, -1])] for part in parts]
    random.shuffle(parts)

    route = measure_parts(*parts)

    main_line = get_lines(route)[0]
    assert (route.topology, route.length_m) == ("line", 5000)
    assert {main_line[0], main_line[-1]} == {(0, 0), (5000, 0)}


@given(PARTS)
def test_no_geometry_is_lost_or_invented(parts):
    source = shapely.MultiLineString(parts)

    assembled = shapely.MultiLineString(get_lines(measure_parts(*parts)))

    assert shapely.hausdorff_distance(source, assembled, densify=0.05) <= 5


@given(PARTS)
def test_the_length_is_that_of_the_lines_before_the_branches(parts):
    route = measure_parts(*parts)

    lines = get_lines(route)
    main_line = shapely.MultiLineString(lines[: len(lines) - route.branch_count])
    assert route.length_m == pytest.approx(main_line.length, abs=10)
