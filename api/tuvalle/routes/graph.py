"""The lines of a route as a graph, with a node wherever they end, meet or cross."""

import heapq
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from itertools import pairwise
from typing import NamedTuple

import numpy as np
import shapely
from scipy.cluster.hierarchy import DisjointSet

from tuvalle.routes.joining import TOUCH_TOLERANCE_M, get_ends
from tuvalle.routes.polyline import Polyline

# A dead end this close to a line was probably meant to reach it.
MAX_SMALL_GAP_M = 50.0
# A path crosses a gap only where the lines would take it this many times farther.
GAP_COST_RATIO = 10.0
# An end can meet its own line only beyond this distance along it.
MIN_RING_LENGTH_M = 200.0


class Node(NamedTuple):
    line_index: int
    distance_m: float


class Edge(NamedTuple):
    """A directed stretch of one line or, with `is_link`, a step between two nearby points."""

    start: Node
    end: Node
    length_m: float
    is_link: bool

    @property
    def is_gap(self) -> bool:
        return self.is_link and self.length_m > TOUCH_TOLERANCE_M

    def reverse(self) -> "Edge":
        return Edge(self.end, self.start, self.length_m, self.is_link)


Path = list[Edge]
# The edges that leave each node.
Graph = dict[Node, list[Edge]]


class Arrival(NamedTuple):
    """How the cheapest path reaches a node. `edge` is None at an origin."""

    line_length_m: float
    edge: Edge | None


def build_graph(lines: Sequence[Polyline]) -> Graph:
    """Return a connected graph: separate groups of lines are linked across the narrowest gaps."""
    candidates = [*find_end_links(lines), *find_closing_links(lines), *find_crossings(lines)]
    links = list(select_links(candidates, len(lines)))
    nodes = {node for link in links for node in (link.start, link.end)}
    for index, line in enumerate(lines):
        nodes.update(get_end_nodes(index, line))
    stretches = [
        Edge(start, end, end.distance_m - start.distance_m, is_link=False)
        for start, end in pairwise(sorted(nodes))
        if start.line_index == end.line_index
    ]
    graph: Graph = defaultdict(list)
    for edge in [*stretches, *links]:
        graph[edge.start].append(edge)
        graph[edge.end].append(edge.reverse())
    return graph


def find_end_links(lines: Sequence[Polyline]) -> Iterator[Edge]:
    """Yield a link from each end to the nearest point of every other line."""
    ends = [end for index, line in enumerate(lines) for end in get_end_nodes(index, line)]
    points = shapely.points(get_ends(lines))
    for index, line in enumerate(lines):
        for end, distance_m, gap_m in zip(ends, *line.locate(points), strict=True):
            if end.line_index != index:
                yield Edge(end, Node(index, distance_m), gap_m, is_link=True)


def find_closing_links(lines: Sequence[Polyline]) -> Iterator[Edge]:
    """Yield a link from each end to the nearest point of its own line that makes a ring."""
    for index, line in enumerate(lines):
        if line.length_m <= MIN_RING_LENGTH_M:
            continue
        far_ranges_m = [(MIN_RING_LENGTH_M, line.length_m), (0, line.length_m - MIN_RING_LENGTH_M)]
        points = shapely.points(get_ends([line]))
        for end, point, (start_m, end_m) in zip(
            get_end_nodes(index, line), points, far_ranges_m, strict=True
        ):
            [distance_m], [gap_m] = line.cut(start_m, end_m).locate(np.array([point]))
            yield Edge(end, Node(index, min(start_m + distance_m, end_m)), gap_m, is_link=True)


def get_end_nodes(line_index: int, line: Polyline) -> list[Node]:
    return [Node(line_index, 0.0), Node(line_index, line.length_m)]


def select_links(candidates: Sequence[Edge], line_count: int) -> Iterator[Edge]:
    """Yield the touches, the small gaps at dead ends, and the gaps that connect the rest."""
    touching_ends = {link.start for link in candidates if link.length_m <= TOUCH_TOLERANCE_M}
    groups = DisjointSet(range(line_count))
    for link in sorted(candidates, key=lambda link: link.length_m):
        max_gap_m = TOUCH_TOLERANCE_M if link.start in touching_ends else MAX_SMALL_GAP_M
        joins_groups = groups.merge(link.start.line_index, link.end.line_index)
        if joins_groups or link.length_m <= max_gap_m:
            yield link


def select_line(graph: Graph, line_index: int) -> Graph:
    """Return the part of `graph` that stays on one line."""
    return {
        node: [edge for edge in edges if edge.end.line_index == line_index]
        for node, edges in graph.items()
        if node.line_index == line_index
    }


def find_crossings(lines: Sequence[Polyline]) -> Iterator[Edge]:
    shapes = [line.projected_line for line in lines]
    for first, second in shapely.STRtree(shapes).query(shapes, "crosses").T.tolist():
        if first < second:
            points = shapely.points(shapely.get_coordinates(shapes[first] & shapes[second]))
            first_distances_m, _ = lines[first].locate(points)
            second_distances_m, _ = lines[second].locate(points)
            for first_m, second_m in zip(first_distances_m, second_distances_m, strict=True):
                yield Edge(Node(first, first_m), Node(second, second_m), 0.0, is_link=True)


def search_paths(
    graph: Graph, origins: Iterable[Node], excluded_edge: Edge | None = None
) -> dict[Node, Arrival]:
    """Return the cheapest arrival at each reachable node, by Dijkstra's algorithm.

    SciPy's takes no parallel edges, and every ring here is made of them.
    """
    arrivals = dict.fromkeys(origins, Arrival(0.0, None))
    queue = sorted((get_cost(edge), edge) for node in arrivals for edge in graph[node])
    while queue:
        cost, edge = heapq.heappop(queue)
        if edge.end in arrivals or edge == excluded_edge:
            continue
        length_m = arrivals[edge.start].line_length_m + (0 if edge.is_link else edge.length_m)
        arrivals[edge.end] = Arrival(length_m, edge)
        for next_edge in graph[edge.end]:
            if next_edge.end not in arrivals:
                heapq.heappush(queue, (cost + get_cost(next_edge), next_edge))
    return arrivals


def get_cost(edge: Edge) -> float:
    return edge.length_m * (GAP_COST_RATIO if edge.is_link else 1)


def trace_path(arrivals: dict[Node, Arrival], destination: Node) -> Path:
    path = []
    while edge := arrivals[destination].edge:
        path.append(edge)
        destination = edge.start
    return path[::-1]


def reverse_path(path: Path) -> Path:
    return [edge.reverse() for edge in reversed(path)]


def measure_path_m(path: Path) -> float:
    return sum(edge.length_m for edge in path if not edge.is_link)
