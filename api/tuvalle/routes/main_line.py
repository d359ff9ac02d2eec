"""Separates the way that a hiker would take from the spurs and alternatives beside it."""

from collections.abc import Iterator, Sequence
from itertools import groupby

import numpy as np
import shapely

from tuvalle.routes.graph import (
    MIN_RING_LENGTH_M,
    Edge,
    Graph,
    Node,
    Path,
    build_graph,
    measure_path_m,
    reverse_path,
    search_paths,
    select_line,
    trace_path,
)
from tuvalle.routes.joining import join_in_order, orient_lines
from tuvalle.routes.overlaps import MIN_REMAINDER_M, cut_out
from tuvalle.routes.polyline import Polyline, RouteLines

# Relative to the main line's length: the longest branch, and all of them together.
MAX_BRANCH_RATIO = 0.2
MAX_TOTAL_BRANCH_RATIO = 0.4
# A branch this close to the main line is the same trail drawn twice, or too short to matter.
SAME_TRAIL_DISTANCE_M = 25.0
SAMPLES_PER_BRANCH = 40
# A shorter stem does not move the start of a ring.
MIN_STEM_M = 50.0
# Relative to the ring's length. With a longer stem the route is a line that ends in a ring.
MAX_STEM_RATIO = 2.0
# The search is quadratic in both. The largest of Finland's public routes have 39 and 198.
MAX_LINE_COUNT = 200
MAX_NODE_COUNT = 800


def find_main_line(lines: Sequence[Polyline]) -> RouteLines | None:
    """Return None when no path has only minor branches beside it."""
    if len(lines) > MAX_LINE_COUNT:
        return None
    lines = sorted(lines, key=lambda line: -line.length_m)
    graph = build_graph(lines)
    if len(graph) > MAX_NODE_COUNT:
        return None
    for path in generate_candidates(lines, graph):
        candidate = split_lines(lines, path)
        if candidate.main and has_only_minor_branches(candidate, path):
            return candidate
    return None


def generate_candidates(lines: Sequence[Polyline], graph: Graph) -> Iterator[Path]:
    """Yield a ring, a path from end to end, and the ring with its stem walked out and back."""
    ring = choose_ring(lines, graph)
    stem = find_longest_path(graph, [edge.start for edge in ring]) if ring else []
    if ring:
        yield rotate_ring(ring, choose_ring_start(ring, stem))
    yield find_end_to_end_path(graph)
    has_gap = any(edge.is_gap for edge in stem)
    if stem and not has_gap and measure_path_m(stem) < MAX_STEM_RATIO * measure_path_m(ring):
        yield [*reverse_path(stem), *rotate_ring(ring, stem[0].start), *stem]


def find_longest_path(graph: Graph, origins: Sequence[Node]) -> Path:
    """Return the longest of the cheapest paths from `origins`."""
    arrivals = search_paths(graph, origins)
    return trace_path(arrivals, max(arrivals, key=lambda node: arrivals[node].line_length_m))


def find_end_to_end_path(graph: Graph) -> Path:
    """The node farthest from any node is one end, and the node farthest from it is the other."""
    first_path = find_longest_path(graph, [min(graph)])
    return find_longest_path(graph, [first_path[-1].end]) if first_path else []


def find_ring(graph: Graph) -> Path:
    """Return the longest ring that has no shortcut, or an empty path."""
    rings: list[Path] = [[]]
    for edges in graph.values():
        for edge in edges:
            if not edge.is_link and edge.start < edge.end:
                arrivals = search_paths(graph, [edge.end], excluded_edge=edge.reverse())
                if edge.start in arrivals:
                    rings.append([edge, *trace_path(arrivals, edge.start)])
    # Of the rotations of one ring, rounding keeps the first: it starts where a line does.
    return max(rings, key=lambda ring: round(measure_path_m(ring)))


def choose_ring(lines: Sequence[Polyline], graph: Graph) -> Path:
    """A ring drawn as the longest line stays whole where another line cuts across it."""
    drawn_ring, ring = find_ring(select_line(graph, 0)), find_ring(graph)
    is_longer = measure_path_m(ring) > max(measure_path_m(drawn_ring), MIN_RING_LENGTH_M)
    return ring if is_longer and not is_drawn_twice(lines, ring) else drawn_ring


def is_drawn_twice(lines: Sequence[Polyline], ring: Path) -> bool:
    """Two drawings of one trail form a ring that encloses almost nothing."""
    outline = np.vstack([line.projected_vertices for line in split_lines(lines, ring).main])
    area = shapely.make_valid(shapely.Polygon([*outline, outline[0]])).area
    return bool(area / (measure_path_m(ring) / 2) < SAME_TRAIL_DISTANCE_M)


def choose_ring_start(ring: Path, stem: Path) -> Node:
    """Start at the ring's opening, or else where its longest stem, the likely access, joins."""
    if gaps := [edge for edge in ring if edge.is_gap]:
        return max(gaps, key=lambda gap: gap.length_m).end
    return stem[0].start if measure_path_m(stem) >= MIN_STEM_M else ring[0].start


def rotate_ring(ring: Path, start: Node) -> Path:
    index = [edge.start for edge in ring].index(start)
    return [*ring[index:], *ring[:index]]


def merge_stretches(path: Path) -> Iterator[Edge]:
    """Yield each run of `path` along one line in one direction as a single edge."""
    runs = groupby(path, key=lambda edge: (edge.is_link, edge.start < edge.end))
    for (is_link, _), run in runs:
        edges = list(run)
        if (length_m := measure_path_m(edges)) >= MIN_REMAINDER_M:
            yield Edge(edges[0].start, edges[-1].end, length_m, is_link)


def split_lines(lines: Sequence[Polyline], path: Path) -> RouteLines:
    pieces, entry_ends = [], []
    used_ranges_m: list[list[list[float]]] = [[] for _ in lines]
    for index, (start, end, *_) in enumerate(merge_stretches(path)):
        range_m = sorted([start.distance_m, end.distance_m])
        pieces.append(lines[start.line_index].cut(*range_m))
        entry_ends.append(2 * index + (start > end))
        used_ranges_m[start.line_index].append(range_m)
    branches = [
        branch
        for line, ranges_m in zip(lines, used_ranges_m, strict=True)
        for branch in cut_out(line, np.unique(ranges_m, axis=0))
    ]
    return RouteLines(join_in_order(orient_lines(pieces, entry_ends)), branches)


def has_only_minor_branches(candidate: RouteLines, path: Path) -> bool:
    lengths_m = measure_separate_lengths_m(candidate)
    # A stem that is walked twice counts once.
    main_length_m = measure_path_m(list({min(edge, edge.reverse()) for edge in path}))
    return (
        max(lengths_m, default=0) <= MAX_BRANCH_RATIO * main_length_m
        and sum(lengths_m) <= MAX_TOTAL_BRANCH_RATIO * main_length_m
    )


def measure_separate_lengths_m(candidate: RouteLines) -> list[float]:
    """Return how much of each branch is beyond `SAME_TRAIL_DISTANCE_M` from the main line."""
    main_shape = shapely.MultiLineString([line.projected_line for line in candidate.main])
    shapely.prepare(main_shape)
    lengths_m = []
    for branch in candidate.branches:
        fractions = np.linspace(0, 1, SAMPLES_PER_BRANCH)
        samples = shapely.line_interpolate_point(branch.projected_line, fractions, normalized=True)
        is_separate = ~shapely.dwithin(main_shape, samples, SAME_TRAIL_DISTANCE_M)
        lengths_m.append(branch.length_m * float(is_separate.mean()))
    return lengths_m
