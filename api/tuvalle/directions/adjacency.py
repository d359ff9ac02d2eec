"""The arcs that leave each node, in compressed sparse row form."""

from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from tuvalle.directions.edges import Edges
from tuvalle.directions.roads import RoadNetwork
from tuvalle.projection import Indices, Mask, Points


class Exit(NamedTuple):
    edge_id: int
    bearing: int
    rank: int


@dataclass(frozen=True)
class Adjacency:
    """Node `n` has the arcs from `offsets[n]` to `offsets[n + 1]` of the other arrays."""

    offsets: Indices
    heads: Indices
    durations_s: NDArray[np.float32]
    edge_ids: Indices
    bearings: Indices
    # The `RoadClass.rank` of each arc.
    ranks: Indices

    @property
    def node_count(self) -> int:
        return len(self.offsets) - 1

    def build_matrix(self, values: NDArray[np.number]) -> csr_array:
        return csr_array((values, self.heads, self.offsets), (self.node_count, self.node_count))

    def find_edge_ids(self, path: Indices) -> Indices:
        """Return the edge between each two consecutive nodes of `path`."""
        edge_ids: Indices = self.build_matrix(self.edge_ids)[path[:-1], path[1:]]
        return edge_ids

    def find_rivals(self, path: Indices) -> Mask:
        """Return whether each arc of `path` starts beside another of at least its rank."""
        ranks = self.build_matrix(self.ranks)
        exits = ranks[path[:-1]].tocoo()
        is_rival = (
            (exits.data <= ranks[path[:-1], path[1:]][exits.row])
            & (exits.col != path[exits.row + 1])
            & (exits.col != path[exits.row - 1])
        )
        return np.bincount(exits.row[is_rival], minlength=len(path) - 1) > 0

    def find_exits(self, nodes: list[int]) -> list[list[Exit]]:
        """Return the arcs that leave each of `nodes`."""
        rows = self.build_matrix(self.edge_ids)[nodes]
        bearings, ranks = (
            self.build_matrix(values)[nodes] for values in (self.bearings, self.ranks)
        )
        exits = list(map(Exit, rows.data.tolist(), bearings.data.tolist(), ranks.data.tolist()))
        return [exits[start:end] for start, end in pairwise(rows.indptr.tolist())]


def select_fastest_arcs(tails: Indices, heads: Indices, costs: Points) -> Indices:
    """Return one arc per pair of nodes, in row order: a sparse matrix would sum parallel arcs."""
    order = np.lexsort((costs, heads, tails))
    is_first = (np.diff(tails[order], prepend=-1) != 0) | (np.diff(heads[order], prepend=-1) != 0)
    arcs: Indices = order[is_first]
    return arcs


def build_adjacency(network: RoadNetwork, edges: Edges) -> Adjacency:
    """An edge's id is its index in `edges`."""
    edge_ids, entry_ends = np.nonzero(edges.allows_entry)
    tails, heads = edges.nodes[edge_ids, entry_ends], edges.nodes[edge_ids, 1 - entry_ends]
    arcs = select_fastest_arcs(tails, heads, edges.durations_s[edge_ids])
    ranks = np.array([road.road_class.rank for road in network.roads], np.uint8)
    return Adjacency(
        offsets=np.searchsorted(tails[arcs], np.arange(edges.nodes.max() + 2)).astype(np.int32),
        heads=heads[arcs].astype(np.int32),
        durations_s=edges.durations_s[edge_ids[arcs]].astype(np.float32),
        edge_ids=edge_ids[arcs].astype(np.int32),
        bearings=edges.bearings[edge_ids[arcs], entry_ends[arcs]],
        ranks=ranks[edges.road_indices[edge_ids[arcs]]],
    )
