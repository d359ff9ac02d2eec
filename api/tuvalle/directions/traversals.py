"""A drive as a sequence of whole and partial edges."""

from dataclasses import dataclass

import shapely
from shapely.ops import substring
from sqlalchemy import Integer, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from tuvalle.directions.adjacency import Adjacency
from tuvalle.directions.models import RoadEdge
from tuvalle.directions.search import PathFinder

# The first and last edge are left out when less of them is driven.
MIN_TRAVERSAL_M = 0.5


@dataclass(frozen=True)
class RoadPoint:
    edge: RoadEdge
    # From 0 at the edge's source node to 1 at its target node.
    fraction: float

    @property
    def point(self) -> shapely.Point:
        return self.edge.geometry.interpolate(self.fraction, normalized=True)


@dataclass(frozen=True)
class Traversal:
    edge: RoadEdge
    start_fraction: float
    end_fraction: float

    @property
    def is_forward(self) -> bool:
        return self.end_fraction > self.start_fraction

    @property
    def is_allowed(self) -> bool:
        allows_direction = (
            self.edge.allows_forward if self.is_forward else self.edge.allows_backward
        )
        return allows_direction or self.length_m < MIN_TRAVERSAL_M

    @property
    def length_m(self) -> float:
        return self.edge.length_m * abs(self.end_fraction - self.start_fraction)

    @property
    def duration_s(self) -> float:
        return self.edge.duration_s * abs(self.end_fraction - self.start_fraction)

    @property
    def start_bearing(self) -> int:
        return self.edge.source_bearing if self.is_forward else self.edge.target_bearing

    @property
    def end_bearing(self) -> int:
        return (self.edge.target_bearing if self.is_forward else self.edge.source_bearing) + 180

    @property
    def end_node(self) -> int:
        return self.get_node(self.end_fraction)

    def get_node(self, fraction: float) -> int:
        return self.edge.target_node if fraction == 1 else self.edge.source_node

    def build_line(self) -> shapely.LineString:
        line, fractions = self.edge.geometry, (self.start_fraction, self.end_fraction)
        if fractions in ((0, 1), (1, 0)):
            return line if self.is_forward else shapely.reverse(line)
        return substring(line, *fractions, normalized=True)


def find_traversals(
    session: Session, adjacency: Adjacency, finder: PathFinder, start: RoadPoint, end: RoadPoint
) -> list[Traversal]:
    """Return the drive from `start` to `end`, which is empty when they are the same point."""
    departures = {
        traversal.end_node: traversal
        for traversal in sort_allowed([Traversal(start.edge, start.fraction, to) for to in (0, 1)])
    }
    arrivals = {
        traversal.get_node(traversal.start_fraction): traversal
        for traversal in sort_allowed([Traversal(end.edge, at, end.fraction) for at in (0, 1)])
    }
    path = finder.find_path(
        {node: traversal.duration_s for node, traversal in departures.items()},
        {node: traversal.duration_s for node, traversal in arrivals.items()},
    )
    direct = Traversal(start.edge, start.fraction, end.fraction)
    if start.edge.id == end.edge.id and direct.is_allowed and direct.duration_s <= path.cost_s:
        first, middle, last = [direct], [], []
    else:
        first, last = [departures[path.nodes[0]]], [arrivals[path.nodes[-1]]]
        middle = load_traversals(session, adjacency, path.nodes)
    return [*drop_negligible(first), *middle, *drop_negligible(last)]


def sort_allowed(traversals: list[Traversal]) -> list[Traversal]:
    """The fastest comes last, so that it wins when both ends of a loop are the same node."""
    allowed = [traversal for traversal in traversals if traversal.is_allowed]
    return sorted(allowed, key=lambda traversal: -traversal.duration_s)


def drop_negligible(traversals: list[Traversal]) -> list[Traversal]:
    return [traversal for traversal in traversals if traversal.length_m >= MIN_TRAVERSAL_M]


def load_traversals(session: Session, adjacency: Adjacency, nodes: list[int]) -> list[Traversal]:
    edge_ids = adjacency.find_edge_ids(nodes)
    query = select(RoadEdge).where(RoadEdge.id == any_(literal(edge_ids, ARRAY(Integer))))
    edges_by_id = {edge.id: edge for edge in session.scalars(query)}
    edges = [edges_by_id[edge_id] for edge_id in edge_ids]
    return [
        Traversal(edge, 0, 1) if edge.source_node == node else Traversal(edge, 1, 0)
        for edge, node in zip(edges, nodes[:-1], strict=True)
    ]
