"""Assembles a source's unordered parts into the lines of a route."""

from collections.abc import Sequence

import shapely

from tuvalle.routes.enums import Topology
from tuvalle.routes.joining import TOUCH_TOLERANCE_M, join_parts, measure_gap_m, order_lines
from tuvalle.routes.main_line import find_main_line
from tuvalle.routes.overlaps import remove_overlaps
from tuvalle.routes.polyline import Polyline, RouteLines

MAX_LOOP_OPENING_M = 50.0
MAX_LOOP_OPENING_RATIO = 0.1


def assemble_lines(parts: Sequence[Polyline]) -> tuple[RouteLines, Topology]:
    parts = [part for part in parts if part.length_m > 0] or parts[:1]
    lines = join_parts(remove_overlaps(parts)) if len(parts) > 1 else list(parts)
    route_lines = find_main_line(lines) if len(lines) > 1 else RouteLines(lines, branches=[])
    if route_lines:
        return route_lines, classify_sections(route_lines.main)
    topology = Topology.NETWORK if has_junction(lines) else Topology.SECTIONS
    return RouteLines(order_lines(lines), branches=[]), topology


def classify_sections(sections: Sequence[Polyline]) -> Topology:
    if len(sections) > 1:
        return Topology.SECTIONS
    [line] = sections
    max_opening_m = min(MAX_LOOP_OPENING_M, MAX_LOOP_OPENING_RATIO * line.length_m)
    return Topology.LOOP if measure_gap_m(line, line) <= max_opening_m else Topology.LINE


def has_junction(lines: Sequence[Polyline]) -> bool:
    shapes = [line.projected_line for line in lines]
    first, second = shapely.STRtree(shapes).query(shapes, "dwithin", TOUCH_TOLERANCE_M)
    return bool((first != second).any())
