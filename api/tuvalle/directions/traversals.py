"""A drive as a sequence of whole and partial stretches."""

from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

import numpy as np
import shapely
from shapely.ops import substring
from sqlalchemy.orm import Session

from tuvalle.directions.adjacency import Adjacency
from tuvalle.directions.search import PathFinder
from tuvalle.directions.stretches import Stretch, load_stretches
from tuvalle.projection import Points

# The first and last edge are left out when less of them is driven.
MIN_TRAVERSAL_M = 0.5
# The line is simplified by a metre per hour of driving, which keeps a long trip's response small.
LINE_TOLERANCE_RANGE_M = (1, 10)


@dataclass(frozen=True)
class RoadPoint:
    stretch: Stretch
    # From 0 at the edge's source node to 1 at its target node.
    fraction: float

    @cached_property
    def point(self) -> shapely.Point:
        return self.stretch.decode_line().interpolate(self.fraction, normalized=True)


class Traversal(NamedTuple):
    stretch: Stretch
    start_fraction: float
    end_fraction: float

    @property
    def is_forward(self) -> bool:
        return self.end_fraction > self.start_fraction

    @property
    def is_allowed(self) -> bool:
        allows_direction = (
            self.stretch.allows_forward if self.is_forward else self.stretch.allows_backward
        )
        return allows_direction or self.length_m < MIN_TRAVERSAL_M

    @property
    def length_m(self) -> float:
        return self.stretch.length_m * abs(self.end_fraction - self.start_fraction)

    @property
    def duration_s(self) -> float:
        return self.stretch.duration_s * abs(self.end_fraction - self.start_fraction)

    @property
    def start_bearing(self) -> int:
        return self.stretch.source_bearing if self.is_forward else self.stretch.target_bearing

    @property
    def end_bearing(self) -> int:
        return (
            self.stretch.target_bearing if self.is_forward else self.stretch.source_bearing
        ) + 180

    @property
    def end_node(self) -> int:
        return self.get_node(self.end_fraction)

    def get_node(self, fraction: float) -> int:
        return self.stretch.target_node if fraction == 1 else self.stretch.source_node

    def build_line(self) -> shapely.LineString:
        line = self.stretch.decode_line()
        return substring(line, self.start_fraction, self.end_fraction, normalized=True)


def build_vertices(traversals: list[Traversal]) -> Points:
    """Only the first and the last traversal can be partial or backward."""
    lines = shapely.from_wkb([traversal.stretch.wkb for traversal in traversals])
    lines[0], lines[-1] = traversals[0].build_line(), traversals[-1].build_line()
    line = shapely.remove_repeated_points(shapely.linestrings(shapely.get_coordinates(lines)))
    vertices: Points = shapely.get_coordinates(line)
    return vertices


def find_traversals(
    session: Session, adjacency: Adjacency, finder: PathFinder, start: RoadPoint, end: RoadPoint
) -> list[Traversal]:
    """Return the drive from `start` to `end`, which is empty when they are the same point."""
    departures = {
        traversal.end_node: traversal
        for traversal in sort_allowed(
            [Traversal(start.stretch, start.fraction, to) for to in (0, 1)]
        )
    }
    arrivals = {
        traversal.get_node(traversal.start_fraction): traversal
        for traversal in sort_allowed([Traversal(end.stretch, at, end.fraction) for at in (0, 1)])
    }
    path = finder.find_path(
        {node: traversal.duration_s for node, traversal in departures.items()},
        {node: traversal.duration_s for node, traversal in arrivals.items()},
    )
    direct = Traversal(start.stretch, start.fraction, end.fraction)
    if start.stretch == end.stretch and direct.is_allowed and direct.duration_s <= path.cost_s:
        first, middle, last = [direct], [], []
    else:
        first, last = [departures[path.nodes[0]]], [arrivals[path.nodes[-1]]]
        tolerance_m = float(np.clip(path.cost_s / 3600, *LINE_TOLERANCE_RANGE_M))
        stretches = load_stretches(session, adjacency, path.nodes, tolerance_m)
        middle = [Traversal(stretch, 0, 1) for stretch in stretches]
    return [*drop_negligible(first), *middle, *drop_negligible(last)]


def sort_allowed(traversals: list[Traversal]) -> list[Traversal]:
    """The fastest comes last, so that it wins when both ends of a loop are the same node."""
    allowed = [traversal for traversal in traversals if traversal.is_allowed]
    return sorted(allowed, key=lambda traversal: -traversal.duration_s)


def drop_negligible(traversals: list[Traversal]) -> list[Traversal]:
    return [traversal for traversal in traversals if traversal.length_m >= MIN_TRAVERSAL_M]
