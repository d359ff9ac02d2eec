from itertools import pairwise

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from scipy.sparse.csgraph import dijkstra

from tuvalle.directions.adjacency import build_adjacency
from tuvalle.directions.edges import build_edges
from tuvalle.directions.roads import Road, RoadClass, RoadNetwork
from tuvalle.directions.search import LOCAL_SEARCH_S, MAX_REFINED_S, PathFinder

GRID_SIZE = 40
SPACING_M = 4000


def build_grid(highway_interval):
    """A square grid of partly one-way minor roads, with a highway on some rows and columns."""
    rng = np.random.default_rng(6)
    roads, vertices = [], []
    for line in range(GRID_SIZE):
        for step in range(GRID_SIZE - 1):
            for ends in (((line, step), (line, step + 1)), ((step, line), (step + 1, line))):
                vertices += ends
                if line % highway_interval == highway_interval - 1:
                    roads.append(Road(RoadClass.MAIN_ROAD, 90))
                else:
                    speed_kmh, is_two_way = rng.uniform(20, 50), rng.random() < 0.9
                    roads.append(Road(RoadClass.LOCAL_ROAD, speed_kmh, allows_backward=is_two_way))
    road_indices = np.repeat(np.arange(len(roads)), 2)
    network = RoadNetwork(roads, np.array(vertices) * SPACING_M, road_indices, np.empty((0, 2)))
    adjacency = build_adjacency(network, build_edges(network))
    return adjacency.build_matrix(adjacency.durations_s), PathFinder(adjacency)


MATRIX, FINDER = build_grid(highway_interval=6)
nodes = st.integers(0, MATRIX.shape[0] - 1)


@given(nodes, nodes)
def test_path_is_drivable_and_costs_what_it_claims(origin, destination):
    path = FINDER.find_path({origin: 5}, {destination: 7})

    arc_costs = [MATRIX[tail, head] for tail, head in pairwise(path.nodes)]
    assert (path.nodes[0], path.nodes[-1]) == (origin, destination)
    assert all(arc_costs)
    assert path.cost_s == pytest.approx(12 + sum(map(float, arc_costs)))


@given(nodes, nodes)
def test_path_is_exact_on_a_short_trip_and_close_on_a_long_one(origin, destination):
    exact_cost_s = dijkstra(MATRIX, indices=origin)[destination]

    cost_s = FINDER.find_path({origin: 0}, {destination: 0}).cost_s

    assert cost_s == pytest.approx(exact_cost_s, rel=1e-9 if cost_s <= MAX_REFINED_S else 0.05)


@given(nodes, nodes)
def test_shortcuts_expand_to_a_drivable_path_of_the_same_cost(origin, destination):
    path = FINDER.join_over_major_roads(
        FINDER.forward.search({origin: 0}, 2 * LOCAL_SEARCH_S),
        FINDER.backward.search({destination: 0}, 2 * LOCAL_SEARCH_S),
    )

    arc_costs = [MATRIX[tail, head] for tail, head in pairwise(path.nodes)]
    assert (path.nodes[0], path.nodes[-1]) == (origin, destination)
    assert all(arc_costs)
    assert path.cost_s == pytest.approx(sum(map(float, arc_costs)))


def test_long_trip_without_major_roads_is_found():
    matrix, finder = build_grid(highway_interval=GRID_SIZE + 1)
    costs_s = dijkstra(matrix, indices=0)

    assert finder.find_path({0: 0}, {costs_s.argmax(): 0}).cost_s == pytest.approx(costs_s.max())
