"""Finds fast paths: on all roads near both ends of a trip, and on major roads in between."""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from tuvalle.directions.adjacency import Adjacency
from tuvalle.directions.shortcuts import ShortcutGraph
from tuvalle.projection import Indices, Points

LOCAL_SEARCH_S = 30 * 60
# Searches from both ends meet at a node only if they overlap by the length of an edge.
OVERLAP_S = 5 * 60
# On a trip shorter than this a shortcut over minor roads matters, so the searches are widened
# until they meet.
MAX_REFINED_S = 120 * 60
# Where roads are sparse, such shortcuts matter on longer trips too, and widening visits few nodes.
MAX_CHEAP_NODE_COUNT = 200_000

# The time that it takes to get to each node from the origin, or from it to the destination.
NodeCosts = Mapping[int, float]


@dataclass(frozen=True)
class Path:
    nodes: list[int]
    cost_s: float


@dataclass(frozen=True)
class SearchTree:
    costs_s: Points
    predecessors: Indices

    def count_reached(self) -> int:
        return int(np.count_nonzero(self.predecessors >= 0))

    def trace_path(self, node: int) -> list[int]:
        """Return the nodes from the source to `node`."""
        nodes = []
        while node != len(self.costs_s):
            nodes.append(int(node))
            node = self.predecessors[node]
        return nodes[::-1]


class SearchMatrix:
    """A graph plus a virtual node, whose arcs give each source its own starting cost."""

    def __init__(self, matrix: csr_array, max_source_count: int) -> None:
        self.node_count: int = matrix.shape[0]
        self.offsets = np.pad(matrix.indptr, (0, 1))
        self.heads = np.pad(matrix.indices, (0, max_source_count))
        self.costs_s = np.concatenate([matrix.data, np.zeros(max_source_count)])

    def search(self, sources: NodeCosts, limit_s: float = np.inf) -> SearchTree:
        start = self.offsets[-2]
        end = self.offsets[-1] = start + len(sources)
        self.heads[start:end] = list(sources)
        self.costs_s[start:end] = list(sources.values())
        shape = (self.node_count + 1, self.node_count + 1)
        matrix = csr_array((self.costs_s[:end], self.heads[:end], self.offsets), shape)
        costs_s, predecessors = dijkstra(
            matrix, indices=self.node_count, limit=limit_s, return_predecessors=True
        )
        return SearchTree(costs_s[:-1], predecessors)


class PathFinder:
    """Not thread-safe. Origins and destinations are the ends of one edge: at most two nodes."""

    def __init__(self, adjacency: Adjacency) -> None:
        # Built first, so that the matrices below reuse the memory of its temporary arrays.
        self.shortcuts = ShortcutGraph(adjacency)
        self.major = SearchMatrix(self.shortcuts.matrix, len(self.shortcuts.junctions))
        matrix = adjacency.build_matrix(adjacency.durations_s)
        self.backward = SearchMatrix(matrix.T.tocsr(), max_source_count=2)
        self.forward = SearchMatrix(matrix, max_source_count=2)

    def find_path(self, origins: NodeCosts, destinations: NodeCosts) -> Path:
        origin_tree = self.forward.search(origins, LOCAL_SEARCH_S)
        local_path = trace_fastest_path(origin_tree, destinations)
        if local_path.cost_s <= LOCAL_SEARCH_S:
            return local_path

        destination_tree = self.backward.search(destinations, LOCAL_SEARCH_S)
        path = min(
            join_directly(origin_tree, destination_tree),
            self.join_over_major_roads(origin_tree, destination_tree),
            key=get_cost,
        )
        if path.cost_s == np.inf:
            return self.find_exact_path(origins, destinations)
        meeting_limit_s = (path.cost_s + OVERLAP_S) / 2
        local_node_count = origin_tree.count_reached() + destination_tree.count_reached()
        is_cheap = local_node_count * (meeting_limit_s / LOCAL_SEARCH_S) ** 2 < MAX_CHEAP_NODE_COUNT
        if meeting_limit_s <= LOCAL_SEARCH_S or (path.cost_s > MAX_REFINED_S and not is_cheap):
            return path
        refined_path = join_directly(
            self.forward.search(origins, meeting_limit_s),
            self.backward.search(destinations, meeting_limit_s),
        )
        return min(path, refined_path, key=get_cost)

    def find_exact_path(self, origins: NodeCosts, destinations: NodeCosts) -> Path:
        return trace_fastest_path(self.forward.search(origins), destinations)

    def join_over_major_roads(self, origin_tree: SearchTree, destination_tree: SearchTree) -> Path:
        entries = self.get_major_node_costs(origin_tree)
        exits = self.get_major_node_costs(destination_tree)
        major_path = trace_fastest_path(self.major.search(entries), exits)
        if not major_path.nodes:
            return major_path
        middle = self.shortcuts.expand_path(major_path.nodes)
        start, end = origin_tree.trace_path(middle[0]), destination_tree.trace_path(middle[-1])
        return Path(start[:-1] + middle + end[-2::-1], major_path.cost_s)

    def get_major_node_costs(self, tree: SearchTree) -> NodeCosts:
        """The keys are nodes of the shortcut graph."""
        costs_s = tree.costs_s[self.shortcuts.junctions]
        reached = np.flatnonzero(costs_s < np.inf)
        return dict(zip(reached.tolist(), costs_s[reached].tolist(), strict=True))


NO_PATH = Path([], np.inf)


def get_cost(path: Path) -> float:
    return path.cost_s


def trace_fastest_path(tree: SearchTree, destinations: NodeCosts) -> Path:
    nodes = list(destinations)
    costs_s = tree.costs_s[nodes] + list(destinations.values())
    if not np.isfinite(costs_s).any():
        return NO_PATH
    return Path(tree.trace_path(nodes[costs_s.argmin()]), costs_s.min())


def join_directly(origin_tree: SearchTree, destination_tree: SearchTree) -> Path:
    costs_s = origin_tree.costs_s + destination_tree.costs_s
    node = int(costs_s.argmin())
    if costs_s[node] == np.inf:
        return NO_PATH
    nodes = origin_tree.trace_path(node) + destination_tree.trace_path(node)[-2::-1]
    return Path(nodes, costs_s[node])
