"""The arcs that leave each node, in compressed sparse row form."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array

from tuvalle.directions.edges import Edges
from tuvalle.directions.projection import Indices, Points
from tuvalle.directions.roads import RoadNetwork


class Exit(NamedTuple):
    edge_id: int
    bearing: int
    rank: int


@dataclass(frozen=True)
class Adjacency:
    """Node `n` has the arcs from `offsets[n]` to `offsets[n + 1]` of the other arrays."""

    offsets: Indices
    heads: Indices
    durations_s: Points
    edge_ids: Indices
    bearings: Indices
    # The `RoadClass.rank` of each arc.
    ranks: Indices

    @property
    def node_count(self) -> int:
        return len(self.offsets) - 1

    def build_matrix(self, values: Points | Indices) -> csr_array:
        return csr_array((values, self.heads, self.offsets), (self.node_count, self.node_count))

    def find_edge_ids(self, path: list[int]) -> list[int]:
        """Return the edge between each two consecutive nodes of `path`."""
        if len(path) < 2:
            return []
        edge_ids: list[int] = self.build_matrix(self.edge_ids)[path[:-1], path[1:]].tolist()
        return edge_ids

    def get_exits(self, node: int) -> list[Exit]:
        arcs = slice(self.offsets[node], self.offsets[node + 1])
        columns = (self.edge_ids, self.bearings, self.ranks)
        return list(map(Exit, *(column[arcs].tolist() for column in columns)))


def build_adjacency(network: RoadNetwork, edges: Edges) -> Adjacency:
    """An edge's id is its index in `edges`."""
    edge_ids, entry_ends = np.nonzero(edges.allows_entry)
    tails, heads = edges.nodes[edge_ids, entry_ends], edges.nodes[edge_ids, 1 - entry_ends]
    order = np.lexsort((edges.durations_s[edge_ids], heads, tails))
    # A sparse matrix holds one value per pair of nodes, so only the fastest parallel arc is kept.
    is_fastest = (np.diff(tails[order], prepend=-1) != 0) | (np.diff(heads[order], prepend=-1) != 0)
    arcs = order[is_fastest]
    ranks = np.array([road.road_class.rank for road in network.roads], np.uint8)
    return Adjacency(
        offsets=np.searchsorted(tails[arcs], np.arange(edges.nodes.max() + 2)).astype(np.int32),
        heads=heads[arcs].astype(np.int32),
        durations_s=edges.durations_s[edge_ids[arcs]],
        edge_ids=edge_ids[arcs].astype(np.int32),
        bearings=edges.bearings[edge_ids[arcs], entry_ends[arcs]],
        ranks=ranks[edges.road_indices[edge_ids[arcs]]],
    )
